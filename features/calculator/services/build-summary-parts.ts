import type { TextPart } from "@/config/number-styles";
import { evaluateExpression } from "@/shared/math/expression";

import type { CalculatorInputs } from "./calculator-state";
import { describeClosedExpression } from "./describe-expression";

/** A longer expression is cut, which leaves room for its result in History's summary. */
const MAX_EXPRESSION_PARTS = 15;

/** Returns "2 + 3 = 5.00" as text parts. A result that ALG mode would not give is marked "CHN". */
export function buildSummaryParts({ tokens }: CalculatorInputs, value: number): TextPart[] {
  const parts = describeClosedExpression(tokens);
  const expression =
    parts.length > MAX_EXPRESSION_PARTS ? [...parts.slice(0, MAX_EXPRESSION_PARTS), " …"] : parts;
  const algebraic = evaluateExpression(tokens, "ALG");
  const isAlgebraicResult = "value" in algebraic && algebraic.value === value;
  return [
    ...expression,
    " = ",
    { value, style: "significant" },
    ...(isAlgebraicResult ? [] : [" · ", "CHN"]),
  ];
}
