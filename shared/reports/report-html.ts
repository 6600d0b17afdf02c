import { DISCLAIMER } from "@/config/disclaimer";
import type { NumberFormat } from "@/config/settings-types";
import { escapeMarkup } from "@/shared/format/escape-markup";

import { paginate } from "./paginate";
import { getContentSize, type Paper } from "./paper";
import type { Report } from "./report";
import {
  renderChart,
  renderHeader,
  renderNotes,
  renderSection,
  renderTotals,
} from "./report-blocks";
import { createStylesheet, getPreviewWidth, METRICS } from "./report-stylesheet";
import { layOutTable } from "./table-layout";

export interface ReportHtmlOptions {
  readonly numberFormat: NumberFormat;
  readonly paper: Paper;
  /** Epoch milliseconds. */
  readonly createdAt: number;
  readonly preparedFor?: string;
}

export interface ReportDocument {
  readonly html: string;
  readonly pageCount: number;
}

const EMPTY_TABLE = { columns: [], rows: [] };

function renderFooter(pageNumber: number, pageCount: number): string {
  return `<footer class="line"><p>${DISCLAIMER}</p><p>Page ${pageNumber} of ${pageCount}</p></footer>`;
}

function renderDocument(title: string, paper: Paper, body: string): string {
  return `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${getPreviewWidth(paper)}">
<meta name="format-detection" content="telephone=no">
<title>${escapeMarkup(title)}</title><style>${createStylesheet(paper)}</style></head>
<body>${body}</body></html>`;
}

/**
 * Returns the HTML that the preview shows and the printer receives. Each page is a separate element
 * with its own header, totals and table, because WebKit does not repeat `thead` across pages.
 */
export function renderReportHtml(report: Report, options: ReportHtmlOptions): ReportDocument {
  const { numberFormat, paper, createdAt, preparedFor = "" } = options;
  const { width, height } = getContentSize(paper);
  const context = { width, numberFormat };

  const header = renderHeader(report, { preparedFor: preparedFor.trim(), createdAt }, context);
  const totals = renderTotals(report.totals, context);
  const table = layOutTable(report.table ?? EMPTY_TABLE, width, numberFormat);
  const pages = paginate({
    blocks: [
      ...report.sections.map((section) => renderSection(section, context)),
      ...(report.notes?.length ? [renderNotes(report.notes, context)] : []),
      ...(report.chart ? [renderChart(report.chart, context)] : []),
    ],
    rows: table.rows,
    tableHeaderHeight: METRICS.blockGap + METRICS.tableHeaderHeight,
    availableHeight: height - header.height - totals.height - METRICS.footerHeight,
  });

  const pageElements = pages.map(({ blocks, rows }, index) => {
    const content = [header, totals, ...blocks].map((block) => block.html).join("");
    const tableHtml = rows.length > 0 ? table.renderTable(rows) : "";
    const footer = renderFooter(index + 1, pages.length);
    return `<section class="page">${content}${tableHtml}${footer}</section>`;
  });
  return {
    html: renderDocument(report.title, paper, pageElements.join("\n")),
    pageCount: pages.length,
  };
}
