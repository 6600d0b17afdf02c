import type { EvaluationMode } from "@/config/settings-types";

import { addWithoutResidue, toDecimal } from "./rounding";

export const BINARY_OPERATORS = ["+", "−", "×", "÷", "^"] as const;
export type BinaryOperator = (typeof BINARY_OPERATORS)[number];

/** Each applies to the operand before it, as on a keypad: 9 sqrt is 3. */
export const POSTFIX_FUNCTIONS = [
  "percent",
  "negate",
  "sqrt",
  "square",
  "reciprocal",
  "ln",
  "exp",
] as const;
export type PostfixFunction = (typeof POSTFIX_FUNCTIONS)[number];

export type ExpressionSymbol = BinaryOperator | PostfixFunction | "(" | ")";
export type ExpressionToken = { readonly value: number } | ExpressionSymbol;

/** `error` is a message for users. */
export type Evaluation = { readonly value: number } | { readonly error: string };

interface Stacks {
  readonly operands: number[];
  readonly operators: (BinaryOperator | "(")[];
}

const ALGEBRAIC_PRECEDENCE = { "+": 1, "−": 1, "×": 2, "÷": 2, "^": 3 } as const;

class ArithmeticError extends Error {}

export function isBinaryOperator(token: unknown): token is BinaryOperator {
  return BINARY_OPERATORS.some((operator) => operator === token);
}

export function isPostfixFunction(token: unknown): token is PostfixFunction {
  return POSTFIX_FUNCTIONS.some((name) => name === token);
}

function divide(dividend: number, divisor: number): number {
  if (divisor === 0) throw new ArithmeticError("Can't divide by zero");
  return dividend / divisor;
}

/** Returns the integer within round-off of `value` (3 for 0.3 ÷ 0.1), or else `value`. */
function snapToInteger(value: number): number {
  return toDecimal(value).isInteger() ? Math.round(value) : value;
}

function raiseToPower(base: number, unsnappedExponent: number): number {
  const exponent = snapToInteger(unsnappedExponent);
  if (base === 0 && exponent <= 0) throw new ArithmeticError("Zero needs a positive power");
  if (base < 0 && !Number.isInteger(exponent)) {
    throw new ArithmeticError("A negative number needs a whole power");
  }
  return base ** exponent;
}

function applyOperator(operator: BinaryOperator, left: number, right: number): number {
  switch (operator) {
    case "+":
      return addWithoutResidue(left, right);
    case "−":
      return addWithoutResidue(left, -right);
    case "×":
      return left * right;
    case "÷":
      return divide(left, right);
    case "^":
      return raiseToPower(left, right);
  }
}

function applyFunction(name: PostfixFunction, operand: number, percentBase: number): number {
  switch (name) {
    case "percent":
      return (percentBase * operand) / 100;
    case "negate":
      return -operand;
    case "sqrt":
      if (operand < 0) throw new ArithmeticError("A negative number has no square root");
      return Math.sqrt(operand);
    case "square":
      return operand * operand;
    case "reciprocal":
      return divide(1, operand);
    case "ln":
      if (operand <= 0) throw new ArithmeticError("ln needs a number above zero");
      return Math.log(snapToInteger(operand));
    case "exp":
      return Math.exp(operand);
  }
}

function pushOperand({ operands }: Stacks, value: number): void {
  if (!Number.isFinite(value)) throw new ArithmeticError("The result is too large");
  operands.push(value === 0 ? 0 : value);
}

function popOperand({ operands }: Stacks): number {
  const operand = operands.pop();
  if (operand === undefined) throw new Error("tokens has an operator without an operand");
  return operand;
}

/** Applies pending operators, back to the last open parenthesis, while `isDue` accepts them. */
function applyPendingOperators(
  stacks: Stacks,
  isDue: (pending: BinaryOperator) => boolean = () => true,
): void {
  let pending = stacks.operators.at(-1);
  while (isBinaryOperator(pending) && isDue(pending)) {
    stacks.operators.pop();
    const right = popOperand(stacks);
    pushOperand(stacks, applyOperator(pending, popOperand(stacks), right));
    pending = stacks.operators.at(-1);
  }
}

function closeGroup(stacks: Stacks): void {
  applyPendingOperators(stacks);
  stacks.operators.pop();
}

/** In ALG mode, ^ is right-associative and the other operators are left-associative. */
function isAppliedBefore(
  earlier: BinaryOperator,
  later: BinaryOperator,
  mode: EvaluationMode,
): boolean {
  if (mode === "CHN") return true;
  return later !== "^" && ALGEBRAIC_PRECEDENCE[earlier] >= ALGEBRAIC_PRECEDENCE[later];
}

/** After + or −, a percentage is a share of the left operand. Elsewhere it is a share of 1. */
function getPercentBase({ operands, operators }: Stacks): number {
  const pending = operators.at(-1);
  return pending === "+" || pending === "−" ? operands[operands.length - 1] : 1;
}

/** The shunting-yard algorithm, applying each operator as soon as its operands are known. */
function readTokens(tokens: readonly ExpressionToken[], mode: EvaluationMode): Stacks {
  const stacks: Stacks = { operands: [], operators: [] };
  for (const token of tokens) {
    if (typeof token === "object") {
      pushOperand(stacks, token.value);
    } else if (token === "(") {
      stacks.operators.push(token);
    } else if (token === ")") {
      closeGroup(stacks);
    } else if (isBinaryOperator(token)) {
      applyPendingOperators(stacks, (pending) => isAppliedBefore(pending, token, mode));
      stacks.operators.push(token);
    } else {
      const operand = popOperand(stacks);
      pushOperand(stacks, applyFunction(token, operand, getPercentBase(stacks)));
    }
  }
  return stacks;
}

function catchArithmeticError(calculateValue: () => number): Evaluation {
  try {
    return { value: calculateValue() };
  } catch (error) {
    if (error instanceof ArithmeticError) return { error: error.message };
    throw error;
  }
}

/** Evaluates a well-formed expression that ends with an operand. Open parentheses are closed. */
export function evaluateExpression(
  tokens: readonly ExpressionToken[],
  mode: EvaluationMode,
): Evaluation {
  return catchArithmeticError(() => {
    const stacks = readTokens(tokens, mode);
    while (stacks.operators.length > 0) closeGroup(stacks);
    return popOperand(stacks);
  });
}

/**
 * Returns the latest intermediate value of an unfinished expression, or 0 if it has none:
 * in ALG mode, 6 for `2 × 3 +` and 3 for `2 + 3 ×`.
 */
export function evaluateLastOperand(
  tokens: readonly ExpressionToken[],
  mode: EvaluationMode,
): Evaluation {
  return catchArithmeticError(() => readTokens(tokens, mode).operands.at(-1) ?? 0);
}
