import { MAX_EXPRESSION_TOKENS } from "@/config/limits";
import type { EvaluationMode } from "@/config/settings-types";
import {
  isBinaryOperator,
  isPostfixFunction,
  type ExpressionSymbol,
} from "@/shared/math/expression";
import { addWithoutResidue } from "@/shared/math/rounding";

import {
  createResultState,
  evaluateDisplay,
  IDLE_STATUS,
  INITIAL_STATE,
  type CalculatorInputs,
  type CalculatorState,
  type MemoryKey,
} from "./calculator-state";
import { trimIncompleteEnd } from "./calculator-tokens";
import {
  appendDecimalMark,
  appendDigit,
  appendFunction,
  appendOperator,
  clearEntry,
  closeParenthesis,
  commitEntry,
  deleteLastInput,
  getCurrentTokens,
  insertValue,
  openParenthesis,
  toggleSign,
} from "./edit-expression";

export const DIGIT_KEYS = ["0", "1", "2", "3", "4", "5", "6", "7", "8", "9"] as const;
type DigitKey = (typeof DIGIT_KEYS)[number];
type EditKey = DigitKey | Exclude<ExpressionSymbol, "negate"> | "±" | "." | "C" | "CE" | "⌫";
export type CalculatorKey = EditKey | MemoryKey | "=";

interface CalculatorContext {
  readonly evalMode: EvaluationMode;
  readonly memoryValues: readonly (number | null)[];
}

/** A write that the caller performs. */
export type CalculatorEffect =
  | { readonly type: "setMemory"; readonly index: number; readonly value: number }
  | { readonly type: "recordHistory"; readonly inputs: CalculatorInputs; readonly value: number };

interface Transition {
  readonly state: CalculatorState;
  readonly effect?: CalculatorEffect;
}

export function isDigitKey(key: CalculatorKey): key is DigitKey {
  return DIGIT_KEYS.some((digit) => digit === key);
}

function applyEditKey(
  state: CalculatorState,
  key: EditKey,
  evalMode: EvaluationMode,
): CalculatorState {
  if (key === "C") return INITIAL_STATE;
  if (key === "⌫") return deleteLastInput(state);

  const display = evaluateDisplay(state, evalMode);
  if ("error" in display) {
    const needsOperand =
      isBinaryOperator(key) || isPostfixFunction(key) || key === "±" || key === ")";
    return needsOperand ? state : applyEditKey(INITIAL_STATE, key, evalMode);
  }

  if (isDigitKey(key)) return appendDigit(state, key);
  if (isBinaryOperator(key)) return appendOperator(state, key);
  switch (key) {
    case ".":
      return appendDecimalMark(state);
    case "±":
      return toggleSign(state);
    case "(":
      return openParenthesis(state, evalMode);
    case ")":
      return closeParenthesis(state, evalMode);
    case "CE":
      return clearEntry(state);
    default:
      return appendFunction(state, key, display.value);
  }
}

function applyEquals(state: CalculatorState, evalMode: EvaluationMode): Transition {
  const { result } = state;
  const tokens = result === null ? trimIncompleteEnd(getCurrentTokens(state)) : state.tokens;
  if (tokens.length === 0 || result?.isRecorded) return { state };

  const inputs = { evalMode: result?.evalMode ?? evalMode, tokens };
  const resultState = createResultState(inputs, { isRecorded: true });
  const display = evaluateDisplay(resultState, evalMode);
  if ("error" in display) return { state: resultState };
  return { state: resultState, effect: { type: "recordHistory", inputs, value: display.value } };
}

function applyValue(state: CalculatorState, value: number, evalMode: EvaluationMode): Transition {
  const hasError = "error" in evaluateDisplay(state, evalMode);
  return { state: insertValue(hasError ? INITIAL_STATE : state, value) };
}

function applyMemoryKey(
  state: CalculatorState,
  key: MemoryKey,
  index: number,
  { evalMode, memoryValues }: CalculatorContext,
): Transition {
  const storedValue = memoryValues[index];
  if (key === "RCL") {
    if (storedValue === null) return { state: { ...state, notice: `M${index} is empty` } };
    return applyValue(state, storedValue, evalMode);
  }

  const display = evaluateDisplay(state, evalMode);
  if ("error" in display) return { state: { ...state, notice: "There is no number to store" } };
  const value = key === "STO" ? display.value : addWithoutResidue(storedValue ?? 0, display.value);
  if (!Number.isFinite(value)) {
    return { state: { ...state, notice: `The sum is too large for M${index}` } };
  }
  const notice = key === "STO" ? `Stored in M${index}` : `Added to M${index}`;
  return { state: { ...commitEntry(state), notice }, effect: { type: "setMemory", index, value } };
}

function applyKey(
  state: CalculatorState,
  key: CalculatorKey,
  pendingMemoryKey: MemoryKey | null,
  context: CalculatorContext,
): Transition {
  if (pendingMemoryKey !== null) {
    if (isDigitKey(key)) return applyMemoryKey(state, pendingMemoryKey, Number(key), context);
    const isCancelKey = [pendingMemoryKey, "C", "CE", "⌫"].includes(key);
    if (isCancelKey) return { state };
  }
  if (key === "STO" || key === "RCL" || key === "M+") {
    return { state: { ...state, pendingMemoryKey: key } };
  }
  if (key === "=") return applyEquals(state, context.evalMode);
  return { state: applyEditKey(state, key, context.evalMode) };
}

/**
 * Returns the state after one key press, and the write to memory or History that it causes.
 * A number as `input` is a pasted value.
 */
export function reduceCalculator(
  previousState: CalculatorState,
  input: CalculatorKey | number,
  context: CalculatorContext,
): Transition {
  const state = { ...previousState, ...IDLE_STATUS };
  const transition =
    typeof input === "number"
      ? applyValue(state, input, context.evalMode)
      : applyKey(state, input, previousState.pendingMemoryKey, context);
  if (getCurrentTokens(transition.state).length > MAX_EXPRESSION_TOKENS) {
    return { state: { ...state, notice: "The calculation is full. Press =" } };
  }
  return transition;
}
