import Papa from "papaparse";

import type { TableRow } from "./table";
import { TableError } from "./table-error";

/** A control character that no table contains, so that each line is one cell. */
const NO_DELIMITER = "\u0001";

/** Removes padding, and the marks that keep a number as text in a spreadsheet: ="12" and '12. */
function cleanCell(cell: string): string {
  const trimmed = cell.trim();
  const first = trimmed[0];
  return first === '"' || first === "'" || first === "="
    ? trimmed.replace(/^=?"(.*)"$|^'(.*?)'?$/, "$1$2").trim()
    : trimmed;
}

/**
 * Splits `text`, whose lines end with "\n", into its non-empty rows. A space as `delimiter` stands
 * for any run of spaces.
 */
export function splitRows(text: string, delimiter: string | null): TableRow[] {
  const input = delimiter === " " ? text.replace(/ +/g, " ").replace(/^ | $/gm, "") : text;
  const { data, errors } = Papa.parse<string[]>(input, {
    delimiter: delimiter ?? NO_DELIMITER,
    newline: "\n",
  });
  const malformedRowIndex = errors[0]?.row;
  const hasQuotes = input.includes('"');

  const rows: TableRow[] = [];
  let lineNumber = 1;
  data.forEach((rawCells, rowIndex) => {
    if (rowIndex === malformedRowIndex) {
      throw new TableError(`Line ${lineNumber} has a quotation mark that is not closed properly.`);
    }
    const cells = rawCells.map(cleanCell);
    if (cells.some(Boolean)) rows.push({ lineNumber, cells });
    // A quoted cell can span lines.
    lineNumber += hasQuotes ? rawCells.join("").split("\n").length : 1;
  });
  return rows;
}
