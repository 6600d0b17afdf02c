import type { TextPart } from "@/config/number-styles";
import type { NumberFormat } from "@/config/settings-types";
import type { FigureContent } from "@/shared/components/figure";
import type { ResultContent } from "@/shared/components/result-card";
import { formatTextParts, formatValue, NO_VALUE } from "@/shared/format/format-number";
import { getInputStyle } from "@/shared/forms/field-value";
import { getSolvedValues } from "@/shared/forms/solver/solve-draft";
import { addWithoutResidue } from "@/shared/math/rounding";

import type { PercentFieldName, PercentSolution } from "./percent-problem";
import { PERCENT_TOOL_DEFINITIONS } from "./percent-tools";
import { solvePercent } from "./solve-percent";

/** Shows the answer at the chosen decimals, and an input as it was typed. */
function toValueParts(name: PercentFieldName, value: number, isAnswer: boolean): TextPart[] {
  if (isAnswer) return [{ value, style: name === "percent" ? "percent" : "amount" }];
  return [{ value, style: getInputStyle(value) }, ...(name === "percent" ? ["%"] : [])];
}

function describeAnswer(solution: PercentSolution, numberFormat: NumberFormat): string {
  const values = getSolvedValues(solution);
  const formatField = (name: PercentFieldName, value = values[name]): string =>
    formatTextParts(toValueParts(name, value, name === solution.unknown), numberFormat);
  const base = formatField("base");
  const amount = formatField("amount");
  const magnitude = formatField("percent", Math.abs(values.percent));
  const isNegative = values.percent < 0;

  switch (solution.options.tool) {
    case "margin":
      return `You ${isNegative ? "lose" : "keep"} ${magnitude} of the price when you buy at ${base} and sell at ${amount}.`;
    case "markup":
      return `A price of ${amount} is ${magnitude} ${isNegative ? "below" : "above"} the cost of ${base}.`;
    case "change":
      return values.percent === 0
        ? `The value stays at ${base}.`
        : `From ${base} to ${amount} is a ${isNegative ? "fall" : "rise"} of ${magnitude}.`;
    case "total":
      return `${amount} is ${formatField("percent")} of ${base}.`;
  }
}

function listDetails(solution: PercentSolution, numberFormat: NumberFormat): FigureContent[] {
  const { base, amount } = getSolvedValues(solution);
  const difference = addWithoutResidue(amount, -base);
  const createAmount = (label: string, value: number): FigureContent => ({
    label,
    value,
    text: formatValue(value, "amount", numberFormat),
  });
  const createRatio = (tool: "margin" | "markup"): FigureContent => {
    const label = `As a ${tool}`;
    const ratio = solvePercent({ tool, base, amount, percent: null });
    return "error" in ratio
      ? { label: `${label} (undefined)`, text: NO_VALUE }
      : { label, value: ratio.value, text: formatValue(ratio.value, "percent", numberFormat) };
  };

  switch (solution.options.tool) {
    case "margin":
      return [createAmount("Profit", difference), createRatio("markup")];
    case "markup":
      return [createAmount("Profit", difference), createRatio("margin")];
    case "change":
      return [createAmount("Difference", difference)];
    case "total":
      return [createAmount("Rest of the total", -difference)];
  }
}

export function describePercentSolution(
  solution: PercentSolution,
  numberFormat: NumberFormat,
): Partial<ResultContent> {
  return {
    message: describeAnswer(solution, numberFormat),
    details: listDetails(solution, numberFormat),
  };
}

/** Returns the history summary, such as "Margin 40.00% · cost 60 · price 100". */
export function summarizePercentSolution(solution: PercentSolution): TextPart[] {
  const values = getSolvedValues(solution);
  const { fields } = PERCENT_TOOL_DEFINITIONS[solution.options.tool];
  const answerParts = fields
    .filter(({ name }) => name === solution.unknown)
    .flatMap(({ name, label }) => [`${label} `, ...toValueParts(name, values[name], true)]);
  const inputParts = fields
    .filter(({ name }) => name !== solution.unknown)
    .flatMap(({ name, label }) => [
      " · ",
      `${label.toLowerCase()} `,
      ...toValueParts(name, values[name], false),
    ]);
  return [...answerParts, ...inputParts];
}
