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
  /** The mode in which "=" was pressed. A later change of mode does not change the value. */
  readonly evalMode: EvaluationMode;
  /** False for a reloaded result, which "=" saves to History again. */
  readonly isRecorded: boolean;
}

/** The part of the state that survives a restart. */
export interface Calculation {
  /** The expression, without the number that is being typed. */
  readonly tokens: Tokens;
  /** The number that is being typed, as canonical typed text. It is "" after CE. */
  readonly entry: string | null;
  /** The outcome of "=", until a key edits the expression. */
  readonly result: CalculatorResult | null;
}

export interface KeypadStatus {
  /** The memory key that waits for a register's digit. */
  readonly pendingMemoryKey: MemoryKey | null;
  /** A message about the last key press. */
  readonly notice: string | null;
}

export type CalculatorState = Calculation & KeypadStatus;

export const EMPTY_CALCULATION: Calculation = { tokens: [], entry: null, result: null };
export const IDLE_STATUS: KeypadStatus = { pendingMemoryKey: null, notice: null };
export const INITIAL_STATE: CalculatorState = { ...EMPTY_CALCULATION, ...IDLE_STATUS };

export function createResultState(
  { tokens, evalMode }: CalculatorInputs,
  { isRecorded }: Pick<CalculatorResult, "isRecorded">,
): CalculatorState {
  return { ...INITIAL_STATE, tokens, result: { evalMode, isRecorded } };
}

/** Returns the value of the entry, or null if it has no digit. */
export function getEntryValue({ entry }: Calculation): number | null {
  return entry !== null && /\d/.test(entry) ? parseTypedNumber(entry) : null;
}

/** Returns the value that the display shows, or its error. */
export function evaluateDisplay(state: Calculation, evalMode: EvaluationMode): Evaluation {
  if (state.result !== null) return evaluateExpression(state.tokens, state.result.evalMode);
  if (state.entry !== null) return { value: getEntryValue(state) ?? 0 };
  if (state.tokens.at(-1) === "(") return { value: 0 };
  return evaluateLastOperand(state.tokens, evalMode);
}
