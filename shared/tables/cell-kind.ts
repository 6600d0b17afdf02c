import { parseLocalizedNumber } from "@/shared/format/parse-localized-number";

/** `invalid` is a value that cannot be read ("12kg", "1O5", "N/A"), as opposed to a name. */
export type CellKind = "empty" | "number" | "invalid" | "text";

const MISSING_VALUE =
  /^(?:n\/?a|nan|null|none|-?inf(?:inity)?|[$€£¥]? *[-–—?.]+ *[$€£¥]?|#[a-z/0]+[!?]|#n\/a)$/i;
const MALFORMED_NUMBER =
  /^[-−+<>~]?\.?\d[\d.,]*(?:[a-z][-+]?\d[\d.,]*| ?[a-z°]{1,3})?$|^[０-９．，－]+$/i;
const DOTTED_DATE = /^\d{1,4}\.\d{1,2}\.\d{1,4}$/;
const MAX_VALUE_LENGTH = 100;

/** Either separator gives the same answer, since the parser falls back to the other one. */
export function isNumberCell(cell: string): boolean {
  return parseLocalizedNumber(cell, "period") !== null;
}

export function getCellKind(cell: string | undefined): CellKind {
  if (cell === undefined || cell === "") return "empty";
  if (isNumberCell(cell)) return "number";
  if (cell.length > MAX_VALUE_LENGTH || DOTTED_DATE.test(cell)) return "text";
  return MISSING_VALUE.test(cell) || MALFORMED_NUMBER.test(cell) ? "invalid" : "text";
}

/** Whether the cell stands for a value, readable or not. */
export function isValueCell(cell: string | undefined): boolean {
  const kind = getCellKind(cell);
  return kind === "number" || kind === "invalid";
}

export function isUnreadableCell(cell: string | undefined): boolean {
  const kind = getCellKind(cell);
  return kind === "text" || kind === "invalid";
}
