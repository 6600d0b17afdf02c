import type { NumberStyle, TextPart } from "@/config/number-styles";
import type { NumberFormat } from "@/config/settings-types";
import type { FigureContent } from "@/shared/components/figure";
import type { ResultContent } from "@/shared/components/result-card";
import { describeCount } from "@/shared/format/describe-count";
import { formatTextParts, NO_VALUE } from "@/shared/format/format-number";
import { getInputStyle } from "@/shared/forms/field-value";

import type { CashFlowAnalysis, CashFlowInputs } from "./analyze-cash-flows";
import { countPeriods } from "./cash-flows";
import type { Measure } from "./measure";

export interface CashFlowSolution {
  readonly inputs: CashFlowInputs;
  readonly analysis: CashFlowAnalysis;
}

/** One result, ready for the screen and for the report. */
export interface LabelledMeasure {
  readonly label: string;
  readonly parts: readonly TextPart[];
  readonly value: number | null;
  /** Why `value` is `null`. */
  readonly reason?: string;
}

const IRR_UNDEFINED = "IRR undefined";

function labelMeasure(
  label: string,
  measure: Measure,
  style: NumberStyle,
  unit: readonly string[] = [],
): LabelledMeasure {
  return "reason" in measure
    ? { label, parts: [NO_VALUE], value: null, reason: measure.reason }
    : { label, parts: [{ value: measure.value, style }, ...unit], value: measure.value };
}

function labelIrr({ irrPercents }: CashFlowAnalysis): LabelledMeasure {
  if (irrPercents.length === 0) return { label: "IRR", parts: [IRR_UNDEFINED], value: null };
  const label = irrPercents.length === 1 ? "IRR" : `IRR 1 of ${irrPercents.length}`;
  return labelMeasure(label, { value: irrPercents[0] }, "percent");
}

/** Returns the results that head the screen and the report, and then the others. */
export function listMeasures({ analysis }: CashFlowSolution): {
  readonly npv: LabelledMeasure;
  readonly irr: LabelledMeasure;
  readonly total: LabelledMeasure;
  /** Payback, or MIRR where several IRRs make it the better guide. */
  readonly featured: LabelledMeasure;
  readonly others: readonly LabelledMeasure[];
} {
  const { irrPercents } = analysis;
  const mirr = labelMeasure("MIRR", analysis.mirrPercent, "percent");
  const payback = labelMeasure("Payback", analysis.payback, "significant", [" periods"]);
  const featured = irrPercents.length > 1 ? mirr : payback;
  const others = [
    ...irrPercents
      .map((value, index) =>
        labelMeasure(`IRR ${index + 1} of ${irrPercents.length}`, { value }, "percent"),
      )
      .slice(1),
    labelMeasure("Net future value", analysis.netFutureValue, "amount"),
    mirr,
    payback,
    labelMeasure("Discounted payback", analysis.discountedPayback, "significant", [" periods"]),
    labelMeasure("Profitability index", analysis.profitabilityIndex, "significant"),
  ];
  return {
    npv: labelMeasure("NPV", analysis.npv, "amount"),
    irr: labelIrr(analysis),
    total: labelMeasure("Total of all flows", { value: analysis.total }, "amount"),
    featured,
    // A missing featured measure is listed again, since only this list shows reasons.
    others: others.filter((measure) => measure !== featured || measure.value === null),
  };
}

export function toInputRateParts(ratePercent: number): TextPart[] {
  return [{ value: ratePercent, style: getInputStyle(ratePercent) }, "%"];
}

/** Returns "10%, 20% and 30%", with `conjunction` before the last rate. */
function joinRates(percents: readonly number[], conjunction: string): TextPart[] {
  return percents
    .flatMap((value, index): TextPart[] => [
      index === percents.length - 1 ? ` ${conjunction} ` : ", ",
      { value, style: "percent" },
    ])
    .slice(1);
}

function describeNpv({ inputs, analysis: { npv } }: CashFlowSolution): TextPart[] {
  if (inputs.discountRatePercent === null) return ["Enter a discount rate to get the NPV."];
  if ("reason" in npv) return ["The NPV is too large to calculate at this rate."];

  const opening = ["At ", ...toInputRateParts(inputs.discountRatePercent), " a period, "];
  if (npv.value === 0) return [...opening, "these flows break even."];
  return [
    ...opening,
    npv.value > 0 ? "you gain " : "you lose ",
    { value: Math.abs(npv.value), style: "amount" },
    " in today’s money.",
  ];
}

/** Returns what the results mean, or why the IRR is missing or ambiguous. */
export function explainSolution(solution: CashFlowSolution): TextPart[] {
  const { irrPercents, missingIrrReason, npv } = solution.analysis;
  if (missingIrrReason !== null) {
    return "reason" in npv ? [missingIrrReason, " ", ...describeNpv(solution)] : [missingIrrReason];
  }
  if (irrPercents.length === 1) return describeNpv(solution);
  return [
    "NPV is zero at ",
    ...joinRates(irrPercents, "and"),
    ", so judge by NPV and MIRR. ",
    ...describeNpv(solution),
  ];
}

export function toFigure(
  { label, parts, value }: LabelledMeasure,
  numberFormat: NumberFormat,
): FigureContent {
  return { label, value, text: formatTextParts(parts, numberFormat) };
}

export function describeSolution(
  solution: CashFlowSolution,
  numberFormat: NumberFormat,
): ResultContent {
  const { npv, irr, total, featured } = listMeasures(solution);
  return {
    figures: [npv, irr].map((measure) => toFigure(measure, numberFormat)),
    message: formatTextParts(explainSolution(solution), numberFormat),
    details: [total, featured].map((measure) => toFigure(measure, numberFormat)),
  };
}

/** Returns the chart's text alternative. */
export function describeChart({ analysis }: CashFlowSolution): TextPart[] {
  const { total, irrPercents } = analysis;
  return [
    "Chart of NPV against the rate per period. NPV is ",
    { value: total, style: "amount" },
    " at 0%, and ",
    ...(irrPercents.length === 0 ? ["never zero"] : ["zero at ", ...joinRates(irrPercents, "and")]),
    ".",
  ];
}

/** Returns the history summary, such as "IRR 23.38% · NPV 243.43 at 10% · 3 periods". */
export function summarizeSolution({ inputs, analysis }: CashFlowSolution): TextPart[] {
  const { irrPercents, npv } = analysis;
  const irrParts =
    irrPercents.length === 0 ? [IRR_UNDEFINED] : ["IRR ", ...joinRates(irrPercents, "or")];
  const npvParts: TextPart[] =
    "value" in npv && inputs.discountRatePercent !== null
      ? [
          " · ",
          "NPV ",
          { value: npv.value, style: "amount" },
          " at ",
          ...toInputRateParts(inputs.discountRatePercent),
        ]
      : [];
  return [...irrParts, ...npvParts, " · ", ...describeCount(countPeriods(inputs), "period")];
}
