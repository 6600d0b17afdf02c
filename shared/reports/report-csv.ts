import Papa from "papaparse";

import { DISCLAIMER } from "@/config/disclaimer";
import type { NumberFormat, Separator } from "@/config/settings-types";

import type { Report, ReportCell, ReportColumnStyle, ReportField } from "./report";
import { formatIsoDate, formatIsoDateTime, formatReportText } from "./report-text";

/** Excel reads a file without this mark in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const SPREADSHEET_SIGNIFICANT_DIGITS = 15;
const PERCENT_STYLES: readonly ReportColumnStyle[] = ["percent", "plainPercent"];

const NUMBER_SOURCE = String.raw`-?\d+([.,]\d+)?(e[+-]\d+)?%?$`;
const NUMBER_PATTERN = new RegExp(`^${NUMBER_SOURCE}`);
/** Text that a spreadsheet would evaluate, full-width signs included. A negative number is not. */
const FORMULA_PATTERN = new RegExp(String.raw`^(?!${NUMBER_SOURCE})(\s*[=+\-@＝＋－＠]|[\t\r\n])`);

/** Returns `value` unrounded, without grouping and with an ASCII minus. */
function formatCsvNumber(value: number, style: ReportColumnStyle, separator: Separator): string {
  if (!Number.isFinite(value)) return "";
  const digits = String(Number(value.toPrecision(SPREADSHEET_SIGNIFICANT_DIGITS)));
  const localized = separator === "comma" ? digits.replace(".", ",") : digits;
  return PERCENT_STYLES.includes(style) ? `${localized}%` : localized;
}

function formatCsvCell(cell: ReportCell, style: ReportColumnStyle, format: NumberFormat): string {
  if (cell === null) return "";
  if (typeof cell === "object" && "value" in cell) {
    return formatCsvNumber(cell.value, cell.style, format.separator);
  }
  if (typeof cell !== "number") return formatReportText(cell, format);
  if (style === "date") return formatIsoDate(cell);
  if (style === "dateTime") return formatIsoDateTime(cell);
  return formatCsvNumber(cell, style, format.separator);
}

/**
 * Returns the report's text and fields, then its table, in blocks that an empty line separates.
 * The delimiter is a semicolon where the decimal separator is a comma, as spreadsheets expect.
 */
export function renderReportCsv(report: Report, format: NumberFormat): string {
  const toTextRow = (text: ReportCell): string[] => [formatCsvCell(text, "text", format)];
  const toFieldRow = ({ label, value }: ReportField): string[] => [label, ...toTextRow(value)];
  const { columns = [], rows = [] } = report.table ?? {};

  const blocks: string[][][] = [
    [report.title, ...(report.subtitle ? [report.subtitle] : [])].map(toTextRow),
    report.totals.map(toFieldRow),
    ...report.sections.map(({ title, fields }) => [[title], ...fields.map(toFieldRow)]),
    [...(report.notes ?? []), DISCLAIMER].map(toTextRow),
    [
      ...(columns.length > 0 ? [columns.map((column) => column.header)] : []),
      ...rows.map((row) =>
        columns.map(({ style }, index) => formatCsvCell(row[index], style, format)),
      ),
    ],
  ];
  const csvBlocks = blocks
    .filter((block) => block.length > 0)
    .map((block) =>
      Papa.unparse(block, {
        delimiter: format.separator === "comma" ? ";" : ",",
        escapeFormulae: FORMULA_PATTERN,
        quotes: (cell: string) => cell !== "" && !NUMBER_PATTERN.test(cell),
      }),
    );
  return `${BYTE_ORDER_MARK}${csvBlocks.join("\r\n\r\n")}\r\n`;
}
