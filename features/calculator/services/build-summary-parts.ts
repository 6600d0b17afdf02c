import type { TextPart } from "@/config/number-styles";
import { evaluateExpression } from "@/shared/math/expression";

import type { CalculatorInputs } from "./calculator-state";
import { describeClosedExpression } from "./describe-expression";

/** Returns "2 + 3 = 5.00" as text parts. A result that ALG mode would not give is marked "CHN". */
export function buildSummaryParts({ tokens }: CalculatorInputs, value: number): TextPart[] {
  const algebraic = evaluateExpression(tokens, "ALG");
  const isAlgebraicResult = "value" in algebraic && algebraic.value === value;
  return [
    ...describeClosedExpression(tokens),
    " = ",
    { value, style: "significant" },
    ...(isAlgebraicResult ? [] : [" · ", "CHN"]),
  ];
}
