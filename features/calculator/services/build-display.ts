import type { EvaluationMode, NumberFormat } from "@/config/settings-types";
import { formatTextParts, formatValue } from "@/shared/format/format-number";
import { formatTypedText } from "@/shared/format/typed-text";

import { evaluateDisplay, type Calculation } from "./calculator-state";
import { describeClosedExpression, describeExpression } from "./describe-expression";

export interface Display {
  readonly expression: string;
  readonly figure: string;
  /** The unrounded value of `figure`; null for an error. */
  readonly value: number | null;
  readonly errorCause: string | null;
}

function formatExpression(
  { tokens, entry, result }: Calculation,
  evalMode: EvaluationMode,
  format: NumberFormat,
): string {
  if (result !== null) {
    // Under another mode's badge, the expression would not give this result.
    if (result.evalMode !== evalMode) return "";
    return `${formatTextParts(describeClosedExpression(tokens), format)} =`;
  }
  const isLoneNumber = tokens.length === 1 && typeof tokens[0] === "object";
  if (tokens.length === 0 || isLoneNumber) return "";
  const entryText = formatTypedText(entry ?? "", format.separator);
  return (formatTextParts(describeExpression(tokens), format) + entryText).trimEnd();
}

export function buildDisplay(
  state: Calculation,
  evalMode: EvaluationMode,
  format: NumberFormat,
): Display {
  const expression = formatExpression(state, evalMode, format);
  const evaluation = evaluateDisplay(state, evalMode);
  if ("error" in evaluation) {
    return { expression, figure: "Error", value: null, errorCause: evaluation.error };
  }

  const { value } = evaluation;
  const isAwaitingNumber = state.tokens.length === 0 || state.tokens.at(-1) === "(";
  const figure =
    state.entry !== null || isAwaitingNumber
      ? formatTypedText(state.entry || "0", format.separator)
      : formatValue(value, "significant", format);
  return { expression, figure, value, errorCause: null };
}
