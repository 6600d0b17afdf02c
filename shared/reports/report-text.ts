import dayjs from "dayjs";

import type { TextPart } from "@/config/number-styles";
import type { NumberFormat } from "@/config/settings-types";
import { formatTextParts } from "@/shared/format/format-number";

import type { ReportText } from "./report";

function toTextParts(text: ReportText): readonly TextPart[] {
  return typeof text === "string" || "value" in text ? [text] : text;
}

export function formatReportText(text: ReportText, numberFormat: NumberFormat): string {
  return formatTextParts(toTextParts(text), numberFormat);
}

export function formatReportDate(epochMilliseconds: number): string {
  return dayjs(epochMilliseconds).format("MMM D, YYYY");
}
