import type { EvaluationMode } from "@/config/settings-types";
import { evaluateExpression, evaluateLastOperand, type Evaluation } from "@/shared/math/expression";
import { parseTypedNumber } from "@/shared/math/expression-text";

import type { Tokens } from "./calculator-tokens";

export type MemoryKey = "STO" | "RCL" | "M+";

/** What History stores for a calculation, and reloads. */
export interface CalculatorInputs {
  readonly evalMode: EvaluationMode;
  readonly tokens: Tokens;
}

interface CalculatorResult {
  readonly evaluation: Evaluation;
  readonly evalMode: EvaluationMode;
  /** False for a reloaded result, which "=" saves to History again. */
  readonly isRecorded: boolean;
}

export interface CalculatorState {
  /** The expression, without the number that is being typed. */
  readonly tokens: Tokens;
  /** The number that is being typed, as canonical typed text. It is "" after CE. */
  readonly entry: string | null;
  /** The outcome of "=", until a key edits the expression. */
  readonly result: CalculatorResult | null;
  /** The memory key that waits for a register's digit. */
  readonly pendingMemoryKey: MemoryKey | null;
  /** A message about the last key press. */
  readonly notice: string | null;
}

export const INITIAL_STATE: CalculatorState = {
  tokens: [],
  entry: null,
  result: null,
  pendingMemoryKey: null,
  notice: null,
};

export function createResultState(
  { tokens, evalMode }: CalculatorInputs,
  { isRecorded }: Pick<CalculatorResult, "isRecorded">,
): CalculatorState {
  const evaluation = evaluateExpression(tokens, evalMode);
  return { ...INITIAL_STATE, tokens, result: { evaluation, evalMode, isRecorded } };
}

/** Returns the value of the entry, or null if it has no digit. */
export function getEntryValue({ entry }: CalculatorState): number | null {
  return entry !== null && /\d/.test(entry) ? parseTypedNumber(entry) : null;
}

/** Returns the value that the display shows, or its error. */
export function evaluateDisplay(state: CalculatorState, evalMode: EvaluationMode): Evaluation {
  if (state.result !== null) return state.result.evaluation;
  if (state.entry !== null) return { value: getEntryValue(state) ?? 0 };
  if (state.tokens.at(-1) === "(") return { value: 0 };
  return evaluateLastOperand(state.tokens, evalMode);
}
