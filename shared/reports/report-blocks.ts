import { max, range, sum } from "d3-array";

import { LIGHT_COLORS } from "@/config/design-tokens";
import type { NumberFormat } from "@/config/settings-types";
import { escapeMarkup } from "@/shared/format/escape-markup";

import type { Block } from "./paginate";
import type { Report, ReportChart, ReportField, ReportSection, ReportText } from "./report";
import { METRICS } from "./report-stylesheet";
import { formatReportDate, formatReportText } from "./report-text";
import { BOLD_WIDTH_RATIO, estimateLineCount, estimateTextWidth } from "./text-metrics";

export interface BlockContext {
  /** The content width in CSS pixels. */
  readonly width: number;
  readonly numberFormat: NumberFormat;
}

const BRAND_WIDTH = 150;
const MIN_TOTAL_FONT_SIZE = 9;
const FIELD_GAP = 12;

function countLines(text: string, width: number, fontSize: number = METRICS.fontSize): number {
  return estimateLineCount(text, width / fontSize);
}

export function renderHeader(
  report: Report,
  { preparedFor, createdAt }: { readonly preparedFor: string; readonly createdAt: number },
  { width, numberFormat }: BlockContext,
): Block {
  const lines = [
    formatReportText(report.subtitle ?? "", numberFormat),
    preparedFor && `Prepared for ${preparedFor}`,
  ].filter(Boolean);
  const titleWidth = (width - BRAND_WIDTH) / BOLD_WIDTH_RATIO;
  return {
    html:
      `<header><div class="line"><h1>${escapeMarkup(report.title)}</h1>` +
      `<p class="brand" style="width:${BRAND_WIDTH}px"><b>QUOIN</b>${formatReportDate(createdAt)}</p></div>` +
      lines.map((line) => `<p class="muted">${escapeMarkup(line)}</p>`).join("") +
      "</header>",
    height:
      countLines(report.title, titleWidth, METRICS.titleFontSize) * METRICS.titleLineHeight +
      sum(lines, (line) => countLines(line, width)) * METRICS.lineHeight +
      METRICS.headerPadding,
  };
}

/** The figures share one font size, which shrinks until the widest fits; below that they wrap. */
export function renderTotals(totals: readonly ReportField[], context: BlockContext): Block {
  if (totals.length === 0) return { html: "", height: 0 };

  const tileWidth = (context.width / totals.length - 2 * METRICS.totalPadding) / BOLD_WIDTH_RATIO;
  const values = totals.map((total) => formatReportText(total.value, context.numberFormat));
  const fittingFontSize = Math.floor(tileWidth / Math.max(...values.map(estimateTextWidth)));
  const fontSize = Math.max(MIN_TOTAL_FONT_SIZE, Math.min(METRICS.totalFontSize, fittingFontSize));
  const tiles = totals.map(
    ({ label }, index) =>
      `<div><span class="muted">${escapeMarkup(label)}</span> ` +
      `<b style="font-size:${fontSize}px">${escapeMarkup(values[index])}</b></div>`,
  );
  const tileHeights = totals.map(
    ({ label }, index) =>
      countLines(label, tileWidth) * METRICS.lineHeight +
      countLines(values[index], tileWidth, fontSize) * METRICS.totalLineHeight,
  );
  return {
    html: `<div class="totals">${tiles.join("")}</div>`,
    height: Math.max(...tileHeights) + 2 * METRICS.totalPadding,
  };
}

/** Label and value share a line where they fit, and otherwise each wraps in half of the width. */
function renderField({ label, value }: ReportField, { width, numberFormat }: BlockContext): Block {
  const valueText = formatReportText(value, numberFormat);
  const textWidth = (width - METRICS.columnGap) / 2 - FIELD_GAP;
  const labelWidth = Math.min(estimateTextWidth(label) * METRICS.fontSize + 1, textWidth / 2);
  const valueWidth = textWidth - labelWidth;
  const lineCount = Math.max(
    countLines(label, labelWidth),
    countLines(valueText, valueWidth / BOLD_WIDTH_RATIO),
  );
  return {
    html:
      `<div><span class="muted" style="width:${Math.ceil(labelWidth)}px">${escapeMarkup(label)}</span> ` +
      `<b style="width:${Math.ceil(valueWidth)}px">${escapeMarkup(valueText)}</b></div>`,
    height: lineCount * METRICS.lineHeight + 2 * METRICS.rowPadding,
  };
}

/** Fields run down the left column and then down the right one. */
export function renderSection(section: ReportSection, context: BlockContext): Block {
  const fields = section.fields.map((field) => renderField(field, context));
  const rowCount = Math.ceil(fields.length / 2);
  const fieldsHeight = sum(range(rowCount), (index) =>
    max([fields[index], fields[index + rowCount]], (field) => field?.height),
  );
  return {
    html:
      `<div class="block"><h2>${escapeMarkup(section.title)}</h2>` +
      `<div class="fields" style="grid-template-rows:repeat(${rowCount},auto)">` +
      `${fields.map((field) => field.html).join("")}</div></div>`,
    height: METRICS.blockGap + METRICS.headingHeight + fieldsHeight,
  };
}

export function renderNotes(notes: readonly ReportText[], context: BlockContext): Block {
  const sentences = notes.map((note) => formatReportText(note, context.numberFormat));
  const lineCount = sum(sentences, (sentence) => countLines(sentence, context.width));
  return {
    html: `<div class="block">${sentences.map((text) => `<p>${escapeMarkup(text)}</p>`).join("")}</div>`,
    height: METRICS.blockGap + lineCount * METRICS.lineHeight,
  };
}

export function renderChart(chart: ReportChart, { width, numberFormat }: BlockContext): Block {
  const legend = (chart.legend ?? []).map(
    ({ label, color }) => `<i style="background:${LIGHT_COLORS[color]}"></i>${escapeMarkup(label)}`,
  );
  const svg = chart.renderSvg({ width, height: chart.height, colors: LIGHT_COLORS, numberFormat });
  return {
    html:
      `<div class="block"><div class="line"><h2>${escapeMarkup(chart.title)}</h2>` +
      `<p class="legend muted">${legend.join("")}</p></div>${svg}</div>`,
    height: METRICS.blockGap + METRICS.headingHeight + chart.height,
  };
}
