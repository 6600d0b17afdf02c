import type { TextPart } from "@/config/number-styles";
import type { NumberFormat } from "@/config/settings-types";
import type { ResultContent } from "@/shared/components/result-card";
import { formatTextParts, formatValue } from "@/shared/format/format-number";
import { describeCompounding } from "@/shared/forms/describe-compounding";
import { getInputStyle } from "@/shared/forms/field-value";
import { findFrequency } from "@/shared/forms/frequencies";
import { getSolvedValues } from "@/shared/forms/solver/solve-draft";
import { calculatePeriodicRate } from "@/shared/math/compounding";
import { addWithoutResidue, roundHalfAwayFromZero } from "@/shared/math/rounding";

import { TVM_FIELDS } from "./tvm-fields";
import { type TvmSolution, type TvmValues } from "./tvm-problem";

/** Returns "30 years" for 360 monthly periods. */
export function formatTerm(
  periodCount: number,
  paymentsPerYear: number,
  numberFormat: NumberFormat,
): string {
  const exactYears = periodCount / paymentsPerYear;
  const years = roundHalfAwayFromZero(exactYears, 2) || Number(exactYears.toPrecision(2));
  return `${formatValue(years, "plain", numberFormat)} ${years === 1 ? "year" : "years"}`;
}

function sumAmounts(values: TvmValues): { paid: number; received: number } {
  const amounts = [values.presentValue, values.payment * values.periodCount, values.futureValue];
  return {
    paid: amounts.reduce((total, amount) => total - Math.min(amount, 0), 0),
    received: amounts.reduce((total, amount) => total + Math.max(amount, 0), 0),
  };
}

/**
 * A borrower pays more than is received at a positive rate, and less at a negative one. Without
 * interest, a borrower is one whose first amount is money received.
 */
function isBorrower(values: TvmValues): boolean {
  const { paid, received } = sumAmounts(values);
  const netCost = addWithoutResidue(paid, -received) * values.annualRatePercent;
  return (netCost || values.presentValue || values.payment) > 0;
}

/** PV and FV of one sign are often a sign mistake. An FV below one payment is a rounding remainder. */
function describeSignWarning({ presentValue, payment, futureValue }: TvmValues): string | null {
  if (presentValue * futureValue <= 0 || Math.abs(futureValue) < Math.abs(payment)) return null;
  return `PV and FV are both money you ${presentValue > 0 ? "receive" : "pay"}, so check the signs.`;
}

export function calculateTvmTotals(values: TvmValues): { label: string; value: number }[] {
  const { paid, received } = sumAmounts(values);
  return isBorrower(values)
    ? [
        { label: "Total paid", value: paid },
        { label: "Total interest", value: addWithoutResidue(paid, -received) },
      ]
    : [
        { label: "Total paid in", value: paid },
        { label: "Interest earned", value: addWithoutResidue(received, -paid) },
      ];
}

function describeUnknown(solution: TvmSolution, numberFormat: NumberFormat): string {
  const { paymentsPerYear, compounding } = solution.options;
  const values = getSolvedValues(solution);
  const term = formatTerm(values.periodCount, paymentsPerYear, numberFormat);
  const frequency = findFrequency(paymentsPerYear)?.phrase ?? "each period";
  const describeAmount = (amount: number): string =>
    `You ${amount > 0 ? "receive" : "pay"} ${formatValue(Math.abs(amount), "amount", numberFormat)}`;

  switch (solution.unknown) {
    case "payment":
      return `${describeAmount(values.payment)} ${frequency} for ${term}.`;
    case "presentValue":
      return `${describeAmount(values.presentValue)} today.`;
    case "futureValue":
      return `${describeAmount(values.futureValue)} at the end of ${term}.`;
    case "periodCount":
      return values.payment === 0
        ? `It takes ${term} to reach the future value.`
        : `${describeAmount(values.payment)} ${frequency} for ${term}.`;
    case "annualRatePercent": {
      if (solution.solutions.length > 1) {
        return "Two rates fit, because the money changes direction twice.";
      }
      const effectiveRatePercent =
        100 * calculatePeriodicRate(solution.value, 1, compounding ?? paymentsPerYear);
      const effectiveRate = formatValue(effectiveRatePercent, "percent", numberFormat);
      return `You ${isBorrower(values) ? "pay" : "earn"} an effective ${effectiveRate} a year.`;
    }
  }
}

/** Returns what the answer means in one plain sentence, then any unusual compounding or signs. */
export function describeTvmAnswer(solution: TvmSolution, numberFormat: NumberFormat): string {
  const { paymentsPerYear, compounding = paymentsPerYear } = solution.options;
  const sentences = [
    describeUnknown(solution, numberFormat),
    compounding !== paymentsPerYear &&
      `Interest compounds ${formatTextParts(describeCompounding(compounding), numberFormat)}.`,
    solution.solutions.length === 1 && describeSignWarning(getSolvedValues(solution)),
  ];
  return sentences.filter(Boolean).join(" ");
}

export function describeTvmSolution(
  solution: TvmSolution,
  numberFormat: NumberFormat,
): Partial<ResultContent> {
  const content = {
    message: describeTvmAnswer(solution, numberFormat),
    details: calculateTvmTotals(getSolvedValues(solution)).map((total) => ({
      ...total,
      text: formatValue(total.value, "amount", numberFormat),
    })),
  };
  if (solution.solutions.length === 1) return content;

  const otherRates = solution.solutions.filter((rate) => rate !== solution.value);
  const figures = [solution.value, ...otherRates].map((value, index) => ({
    label: index === 0 ? "Annual rate" : "Other rate",
    text: formatValue(value, "percent", numberFormat),
    value,
  }));
  return { ...content, figures };
}

/** Returns the history summary, such as "PMT −1,199.10 · 360 at 6%". */
export function summarizeTvmSolution(solution: TvmSolution): TextPart[] {
  const { symbol, style } = TVM_FIELDS[solution.unknown];
  const { periodCount, annualRatePercent } = getSolvedValues(solution);
  const answerParts = solution.solutions.flatMap((value) => [" or ", { value, style }]).slice(1);
  const periodPart = { value: periodCount, style: getInputStyle(periodCount) };
  const rateParts = [{ value: annualRatePercent, style: getInputStyle(annualRatePercent) }, "%"];

  const headline = [`${symbol} `, ...answerParts, " · "];
  if (solution.unknown === "periodCount") return [...headline, "at ", ...rateParts];
  if (solution.unknown === "annualRatePercent") return [...headline, periodPart, " periods"];
  return [...headline, periodPart, " at ", ...rateParts];
}
