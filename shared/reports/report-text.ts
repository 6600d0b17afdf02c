import type { TextPart } from "@/config/number-styles";
import type { NumberFormat } from "@/config/settings-types";
import { formatTextParts } from "@/shared/format/format-number";

import type { ReportText } from "./report";

const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

function toTextParts(text: ReportText): readonly TextPart[] {
  return typeof text === "string" || "value" in text ? [text] : text;
}

export function formatReportText(text: ReportText, numberFormat: NumberFormat): string {
  return formatTextParts(toTextParts(text), numberFormat);
}

// A table has up to 1,200 dates, and each read of a local date field is slow on Hermes. dayjs reads
// every field, so these functions read only those that they write.

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, "0");
}

/** Returns the local date as "Jan 31, 2030". */
export function formatReportDate(epochMilliseconds: number): string {
  const date = new Date(epochMilliseconds);
  return `${MONTH_NAMES[date.getMonth()]} ${date.getDate()}, ${date.getFullYear()}`;
}

/** Returns the local date as "2030-01-31". */
export function formatIsoDate(epochMilliseconds: number): string {
  const date = new Date(epochMilliseconds);
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Returns the local time as "09:05". */
export function formatTime(epochMilliseconds: number): string {
  const date = new Date(epochMilliseconds);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** Returns the local date and time as "2030-01-31 09:05:00". */
export function formatIsoDateTime(epochMilliseconds: number): string {
  const seconds = padNumber(new Date(epochMilliseconds).getSeconds());
  return `${formatIsoDate(epochMilliseconds)} ${formatTime(epochMilliseconds)}:${seconds}`;
}
