import { MAX_INPUT_DIGITS, MAX_OPEN_PARENTHESES } from "@/config/limits";
import type { EvaluationMode } from "@/config/settings-types";
import { MINUS_SIGN } from "@/shared/format/format-number";
import { toggleTypedSign, toTypedText } from "@/shared/format/typed-text";
import {
  evaluateExpression,
  isBinaryOperator,
  type BinaryOperator,
  type PostfixFunction,
} from "@/shared/math/expression";

import { getEntryValue, INITIAL_STATE, type CalculatorState } from "./calculator-state";
import {
  countOpenParentheses,
  endsWithOperand,
  removeLastOperand,
  type Tokens,
} from "./calculator-tokens";

function createState(tokens: Tokens, entry: string | null = null): CalculatorState {
  return { ...INITIAL_STATE, tokens, entry };
}

/** Returns the expression that the next key continues: a result, or the tokens with the entry. */
export function getCurrentTokens(state: CalculatorState): Tokens {
  if (state.result !== null) {
    const evaluation = evaluateExpression(state.tokens, state.result.evalMode);
    return "value" in evaluation ? [{ value: evaluation.value, style: "significant" }] : [];
  }
  const value = getEntryValue(state);
  return value === null ? state.tokens : [...state.tokens, { value, style: "plain" }];
}

/** Returns the tokens that precede a new number. It multiplies a group and replaces any other operand. */
function getTokensBeforeNumber(state: CalculatorState): Tokens {
  const tokens = getCurrentTokens(state);
  return tokens.at(-1) === ")" ? [...tokens, "×"] : removeLastOperand(tokens);
}

/** Ends the entry, so that the next digit starts a new number. */
export function commitEntry(state: CalculatorState): CalculatorState {
  return state.entry === null ? state : createState(getCurrentTokens(state));
}

export function insertValue(state: CalculatorState, value: number): CalculatorState {
  const signedValue = state.entry === MINUS_SIGN ? -value : value;
  return createState([
    ...getTokensBeforeNumber(state),
    { value: signedValue, style: "significant" },
  ]);
}

export function appendDigit(state: CalculatorState, digit: string): CalculatorState {
  if (state.entry === null) return createState(getTokensBeforeNumber(state), digit);
  if (state.entry.replace(/\D/g, "").length >= MAX_INPUT_DIGITS) {
    return { ...state, notice: `A number can have ${MAX_INPUT_DIGITS} digits` };
  }
  return { ...state, entry: state.entry.replace(/^(−?)0$/, "$1") + digit };
}

export function appendDecimalMark(state: CalculatorState): CalculatorState {
  const { tokens, entry } = getEntryValue(state) === null ? appendDigit(state, "0") : state;
  return entry?.includes(".") ? state : createState(tokens, `${entry}.`);
}

export function toggleSign(state: CalculatorState): CalculatorState {
  const { entry } = state;
  if (entry !== null) {
    return { ...state, entry: toggleTypedSign(entry) };
  }

  const tokens = getCurrentTokens(state);
  const lastToken = tokens.at(-1);
  if (!endsWithOperand(tokens)) return createState(tokens, MINUS_SIGN);
  if (typeof lastToken === "object") {
    return createState([...tokens.slice(0, -1), { ...lastToken, value: -lastToken.value }]);
  }
  return createState(lastToken === "negate" ? tokens.slice(0, -1) : [...tokens, "negate"]);
}

function removeTrailingOperator(tokens: Tokens): Tokens {
  return isBinaryOperator(tokens.at(-1)) ? tokens.slice(0, -1) : tokens;
}

/** An operator replaces the one before it. With nothing before it, its left operand is 0. */
export function appendOperator(state: CalculatorState, operator: BinaryOperator): CalculatorState {
  const tokens = removeTrailingOperator(getCurrentTokens(state));
  return createState(
    endsWithOperand(tokens)
      ? [...tokens, operator]
      : [...tokens, { value: 0, style: "plain" }, operator],
  );
}

/** With no operand to apply to, a function applies to `displayedValue`: 5 × x² is 5 × 5². */
export function appendFunction(
  state: CalculatorState,
  name: PostfixFunction,
  displayedValue: number,
): CalculatorState {
  const tokens = getCurrentTokens(state);
  return createState(
    endsWithOperand(tokens)
      ? [...tokens, name]
      : [...tokens, { value: displayedValue, style: "significant" }, name],
  );
}

const CHAIN_MODE_NOTICE = "For parentheses, switch CHN to ALG";

export function openParenthesis(state: CalculatorState, evalMode: EvaluationMode): CalculatorState {
  if (evalMode === "CHN") return { ...state, notice: CHAIN_MODE_NOTICE };
  if (state.result !== null) return createState(["("]);
  if (state.entry === MINUS_SIGN) {
    return { ...state, notice: "Press ± after the closing parenthesis" };
  }

  const tokens = getCurrentTokens(state);
  if (countOpenParentheses(tokens) >= MAX_OPEN_PARENTHESES) {
    return { ...state, notice: `${MAX_OPEN_PARENTHESES} parentheses can be open at once` };
  }
  return createState(endsWithOperand(tokens) ? [...tokens, "×", "("] : [...tokens, "("]);
}

/** A group that was opened in ALG mode can still be closed after a switch to CHN. */
export function closeParenthesis(
  state: CalculatorState,
  evalMode: EvaluationMode,
): CalculatorState {
  const tokens = removeTrailingOperator(getCurrentTokens(state));
  if (countOpenParentheses(tokens) === 0) {
    return { ...state, notice: evalMode === "CHN" ? CHAIN_MODE_NOTICE : "No parenthesis is open" };
  }
  return endsWithOperand(tokens) ? createState([...tokens, ")"]) : state;
}

export function clearEntry(state: CalculatorState): CalculatorState {
  const tokens = removeLastOperand(getCurrentTokens(state));
  return tokens.length === 0 ? INITIAL_STATE : createState(tokens, "");
}

/** Makes a final typed number editable again. */
function reopenEntry(tokens: Tokens): CalculatorState {
  const lastToken = tokens.at(-1);
  return typeof lastToken === "object" && lastToken.style === "plain"
    ? createState(tokens.slice(0, -1), toTypedText(lastToken.value))
    : createState(tokens);
}

/** Deletes the last character or token. After "=", returns to the expression. */
export function deleteLastInput(state: CalculatorState): CalculatorState {
  if (state.result !== null) return reopenEntry(state.tokens);

  const { tokens, entry } = state.entry === null ? reopenEntry(state.tokens) : state;
  if (entry === null || entry === "") return reopenEntry(tokens.slice(0, -1));
  return createState(tokens, entry.slice(0, -1));
}
