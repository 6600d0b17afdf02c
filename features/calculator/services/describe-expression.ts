import type { TextPart } from "@/config/number-styles";
import { isBinaryOperator, type PostfixFunction } from "@/shared/math/expression";

import { countOpenParentheses, type Tokens } from "./calculator-tokens";

/** An `atom` (a non-negative number) and a `group` need no further parentheses. */
type OperandKind = "atom" | "group" | "compound";

interface Operand {
  readonly parts: readonly TextPart[];
  readonly kind: OperandKind;
}

function toGroup({ parts, kind }: Operand): readonly TextPart[] {
  return kind === "group" ? parts : ["(", ...parts, ")"];
}

function toFactor(operand: Operand): readonly TextPart[] {
  return operand.kind === "atom" ? operand.parts : toGroup(operand);
}

function describeFunction(name: PostfixFunction, operand: Operand): Operand {
  switch (name) {
    case "percent":
      return { parts: [...toFactor(operand), "%"], kind: "compound" };
    case "square":
      return { parts: [...toFactor(operand), "²"], kind: "compound" };
    case "sqrt":
      return { parts: ["√", ...toFactor(operand)], kind: "compound" };
    case "negate":
      return { parts: ["−", ...toFactor(operand)], kind: "compound" };
    case "reciprocal":
      return { parts: ["(1/", ...toFactor(operand), ")"], kind: "group" };
    case "ln":
    case "exp":
      return { parts: [name, ...toGroup(operand)], kind: "compound" };
  }
}

/** Writes keypad tokens in mathematical notation: `9 sqrt + 2 square` gives "√9 + 2²". */
export function describeExpression(tokens: Tokens): TextPart[] {
  const parts: TextPart[] = [];
  const groupStarts: number[] = [];
  let operandStart = 0;
  let kind: OperandKind = "atom";

  for (const token of tokens) {
    if (typeof token === "object") {
      operandStart = parts.length;
      kind = token.value < 0 ? "compound" : "atom";
      parts.push(token);
    } else if (token === "(") {
      groupStarts.push(parts.length);
      parts.push(token);
    } else if (token === ")") {
      operandStart = groupStarts.pop() ?? 0;
      kind = "group";
      parts.push(token);
    } else if (token === "^") {
      const base = toFactor({ parts: parts.splice(operandStart), kind });
      parts.push(...base, " ^ ");
    } else if (isBinaryOperator(token)) {
      parts.push(` ${token} `);
    } else {
      const operand = describeFunction(token, { parts: parts.splice(operandStart), kind });
      kind = operand.kind;
      parts.push(...operand.parts);
    }
  }
  return parts;
}

/** As `describeExpression`, with the open parentheses closed as "=" closes them. */
export function describeClosedExpression(tokens: Tokens): TextPart[] {
  return describeExpression([...tokens, ...Array<")">(countOpenParentheses(tokens)).fill(")")]);
}
