import type { NumberFormat } from "@/config/settings-types";
import { type Statistic, toTextPart } from "@/features/statistics/services/describe-analysis";
import type { FigureContent } from "@/shared/components/figure";
import { formatTextParts } from "@/shared/format/format-number";

export function toFigure(statistic: Statistic, numberFormat: NumberFormat): FigureContent {
  const { label, value } = statistic;
  return { label, value, text: formatTextParts([toTextPart(statistic)], numberFormat) };
}
