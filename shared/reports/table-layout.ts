import { max, sum } from "d3-array";

import type { NumberFormat } from "@/config/settings-types";
import { escapeMarkup } from "@/shared/format/escape-markup";
import { formatValue } from "@/shared/format/format-number";

import type { Block } from "./paginate";
import type { ReportCell, ReportColumn, ReportColumnStyle, ReportTable } from "./report";
import { CELL_PADDING_EM, METRICS } from "./report-stylesheet";
import { formatReportDate, formatReportText, formatTime } from "./report-text";
import { BOLD_WIDTH_RATIO, estimateLineCount, estimateTextWidth } from "./text-metrics";

export interface TableLayout {
  readonly rows: readonly Block[];
  /** Returns the table of one page: the column headers and `rows`. */
  readonly renderTable: (rows: readonly Block[]) => string;
}

const MIN_TEXT_COLUMN_WIDTH_EM = 16;
const CELL_CLASSES: Partial<Record<ReportColumnStyle, string>> = {
  date: ' class="left"',
  dateTime: ' class="left"',
  label: ' class="left"',
  text: ' class="wrap"',
};

function formatCell(cell: ReportCell, style: ReportColumnStyle, format: NumberFormat): string {
  if (cell === null) return "";
  if (typeof cell !== "number") return formatReportText(cell, format);
  if (style === "date") return formatReportDate(cell);
  if (style === "dateTime") return `${formatReportDate(cell)} ${formatTime(cell)}`;
  return formatValue(cell, style === "label" || style === "text" ? "plain" : style, format);
}

/** Returns the width in em below which the column would clip. */
function getMinColumnWidth(column: ReportColumn, cells: readonly string[]): number {
  const contentWidth =
    column.style === "text" ? MIN_TEXT_COLUMN_WIDTH_EM : (max(cells, estimateTextWidth) ?? 0);
  const headerWidth = estimateTextWidth(column.header) * BOLD_WIDTH_RATIO;
  return Math.max(contentWidth, headerWidth) + 2 * CELL_PADDING_EM;
}

/** Shares the spare width between the wrapping columns or, without any, all but the first. */
function distributeWidth(
  columns: readonly ReportColumn[],
  minWidths: readonly number[],
  tableWidth: number,
): number[] {
  const hasTextColumn = columns.some((column) => column.style === "text");
  const weights = columns.map((column, index) =>
    Number(hasTextColumn ? column.style === "text" : index > 0 || columns.length === 1),
  );
  const spareWidthPerWeight = (tableWidth - sum(minWidths)) / sum(weights);
  return minWidths.map((minWidth, index) => minWidth + weights[index] * spareWidthPerWeight);
}

/** Formats every cell, and reduces the font size until the widest cells fit `width` pixels. */
export function layOutTable(table: ReportTable, width: number, format: NumberFormat): TableLayout {
  const { columns } = table;
  const cellsByColumn = columns.map((column, index) =>
    table.rows.map((row) => formatCell(row[index], column.style, format)),
  );
  const minWidths = columns.map((column, index) => getMinColumnWidth(column, cellsByColumn[index]));
  const fontSize = Math.min(METRICS.fontSize, width / sum(minWidths));
  const columnWidths = distributeWidth(columns, minWidths, width / fontSize);
  const cellClasses = columns.map((column) => CELL_CLASSES[column.style] ?? "");

  const rows = table.rows.map((_, rowIndex) => {
    let html = "";
    let lineCount = 1;
    columns.forEach((column, index) => {
      const text = cellsByColumn[index][rowIndex];
      html += `<td${cellClasses[index]}>${escapeMarkup(text)}</td>`;
      if (column.style !== "text") return;
      const lineWidth = columnWidths[index] - 2 * CELL_PADDING_EM;
      lineCount = Math.max(lineCount, estimateLineCount(text, lineWidth));
    });
    return {
      html: `<tr>${html}</tr>`,
      height: lineCount * METRICS.lineHeight + 2 * METRICS.rowPadding,
    };
  });

  const columnGroup = columnWidths
    .map((columnWidth) => `<col style="width:${(columnWidth * fontSize).toFixed(1)}px">`)
    .join("");
  const headers = columns
    .map((column, index) => `<th${cellClasses[index]}>${escapeMarkup(column.header)}</th>`)
    .join("");
  return {
    rows,
    renderTable: (pageRows) =>
      `<table style="font-size:${fontSize.toFixed(2)}px">${columnGroup}` +
      `<thead><tr>${headers}</tr></thead>` +
      `<tbody>${pageRows.map((row) => row.html).join("")}</tbody></table>`,
  };
}
