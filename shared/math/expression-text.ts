import {
  evaluateExpression,
  isBinaryOperator,
  type Evaluation,
  type ExpressionToken,
} from "./expression";

const TRAILING_OPERATORS = /[+−×÷]+$/;
/** A signed number, then an operator or the end of the text. */
const TERM = /^(−?(?:\d+\.?\d*|\.\d*)(?:e−?\d+)?)([+−×÷]|$)/;

/** Converts one number in canonical typed text, such as "−1250.5", "3." or ".". */
export function parseTypedNumber(text: string): number {
  return Number(text.replace(/−/g, "-").replace(/\.$/, ".0"));
}

/**
 * Evaluates canonical typed text, such as "−1250.5×12", with algebraic precedence.
 * A trailing operator is ignored.
 */
export function evaluateTypedText(canonical: string): Evaluation {
  let remainingText = canonical.replace(TRAILING_OPERATORS, "");
  if (remainingText === "") return { error: "Enter a number" };

  const tokens: ExpressionToken[] = [];
  while (remainingText !== "") {
    const match = TERM.exec(remainingText);
    if (match === null) return { error: "This is not a number" };
    const [term, numberText, operator] = match;
    tokens.push({ value: parseTypedNumber(numberText) });
    if (isBinaryOperator(operator)) tokens.push(operator);
    remainingText = remainingText.slice(term.length);
  }
  return evaluateExpression(tokens, "ALG");
}
