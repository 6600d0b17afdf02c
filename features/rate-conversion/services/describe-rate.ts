import type { TextPart } from "@/config/number-styles";
import type { NumberFormat } from "@/config/settings-types";
import type { FigureContent } from "@/shared/components/figure";
import type { ResultContent } from "@/shared/components/result-card";
import { formatTextParts, formatValue } from "@/shared/format/format-number";
import { describeCompounding } from "@/shared/forms/describe-compounding";
import { getInputStyle } from "@/shared/forms/field-value";
import { FREQUENCIES } from "@/shared/forms/frequencies";

import { calculateNominalRate } from "./convert-rate";
import type { RateFieldName, RateSolution } from "./rate-problem";

export const CONTINUOUS_OPTION = { value: "continuous", label: "Continuous" } as const;

/** Shows the answer at the chosen decimals, and the given rate as it was typed. */
function toRateParts(solution: RateSolution, name: RateFieldName): TextPart[] {
  const value = solution[name];
  return [{ value, style: name === solution.unknown ? "significant" : getInputStyle(value) }, "%"];
}

function createRateFigure(label: string, value: number, format: NumberFormat): FigureContent {
  return { label, value, text: formatValue(value, "percent", format) };
}

export function describeRateSolution(
  solution: RateSolution,
  numberFormat: NumberFormat,
): Partial<ResultContent> {
  const { periodsPerYear } = solution.options;
  const messageParts = [
    ...toRateParts(solution, "nominalRatePercent"),
    " compounded ",
    ...describeCompounding(periodsPerYear),
    " equals ",
    ...toRateParts(solution, "effectiveRatePercent"),
    " paid once a year.",
  ];
  const message = formatTextParts(messageParts, numberFormat);
  if (periodsPerYear === "continuous") return { message };

  const periodicRatePercent = solution.nominalRatePercent / periodsPerYear;
  return {
    message,
    details: [createRateFigure("Rate per period", periodicRatePercent, numberFormat)],
  };
}

/** Returns the nominal rate that gives `effectiveRatePercent` at each common frequency. */
export function listEquivalentRates(
  effectiveRatePercent: number,
  numberFormat: NumberFormat,
): FigureContent[] {
  const options = FREQUENCIES.map(({ name, periodsPerYear }) => ({
    label: name,
    value: periodsPerYear,
  }));
  return [...options, CONTINUOUS_OPTION].map(({ label, value }) =>
    createRateFigure(label, calculateNominalRate(effectiveRatePercent, value), numberFormat),
  );
}

/** Returns the history summary, such as "Effective 12.68% · nominal 12% compounded monthly". */
export function summarizeRateSolution(solution: RateSolution): TextPart[] {
  const nominal = toRateParts(solution, "nominalRatePercent");
  const effective = toRateParts(solution, "effectiveRatePercent");
  const compounding = ["compounded ", ...describeCompounding(solution.options.periodsPerYear)];
  return solution.unknown === "effectiveRatePercent"
    ? ["Effective ", ...effective, " · ", "nominal ", ...nominal, " ", ...compounding]
    : ["Nominal ", ...nominal, " · ", ...compounding, " · ", "effective ", ...effective];
}
