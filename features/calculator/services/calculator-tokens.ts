import { MAX_OPEN_PARENTHESES } from "@/config/limits";
import {
  isBinaryOperator,
  isPostfixFunction,
  type ExpressionSymbol,
} from "@/shared/math/expression";

/** A typed number has the `plain` style; a result or a recalled value has `significant`. */
export interface NumberToken {
  readonly value: number;
  readonly style: "plain" | "significant";
}

export type CalculatorToken = NumberToken | ExpressionSymbol;
export type Tokens = readonly CalculatorToken[];

function isOperandEnd(token: CalculatorToken | undefined): boolean {
  return token !== undefined && token !== "(" && !isBinaryOperator(token);
}

function getDepthChange(token: CalculatorToken): number {
  if (token === "(") return 1;
  return token === ")" ? -1 : 0;
}

export function endsWithOperand(tokens: Tokens): boolean {
  return isOperandEnd(tokens.at(-1));
}

export function countOpenParentheses(tokens: Tokens): number {
  return tokens.reduce((depth, token) => depth + getDepthChange(token), 0);
}

/** Removes the operators and open parentheses that still wait for an operand. */
export function trimIncompleteEnd(tokens: Tokens): Tokens {
  let end = tokens.length;
  while (end > 0 && !isOperandEnd(tokens[end - 1])) end--;
  return tokens.slice(0, end);
}

/** Removes a final number or parenthesized group, with the functions applied to it. */
export function removeLastOperand(tokens: Tokens): Tokens {
  if (!endsWithOperand(tokens)) return tokens;
  let start = tokens.length;
  let depth = 0;
  do {
    start--;
    depth -= getDepthChange(tokens[start]);
  } while (depth > 0 || isPostfixFunction(tokens[start]));
  return tokens.slice(0, start);
}

/** Whether operands and operators alternate, and every ")" closes a "(" within the depth limit. */
export function isWellFormed(tokens: Tokens): boolean {
  let depth = 0;
  for (const [index, token] of tokens.entries()) {
    const isOperandStart = typeof token === "object" || token === "(";
    if (isOperandStart === isOperandEnd(tokens[index - 1])) return false;
    depth += getDepthChange(token);
    if (depth < 0 || depth > MAX_OPEN_PARENTHESES) return false;
  }
  return true;
}
