import { MAX_EXPRESSION_TOKENS, MAX_INPUT_DIGITS } from "@/config/limits";
import { MINUS_SIGN } from "@/shared/format/format-number";
import { parseLocalizedNumber } from "@/shared/format/parse-localized-number";
import { toggleTypedSign, formatTypedText, toTypedText } from "@/shared/format/typed-text";

import type { FieldEditor } from "./field-editor";
import {
  evaluateFieldValue,
  formatInputNumber,
  toFieldNumber,
  type FieldValue,
} from "./field-value";
import { createDigitKeys, STANDARD_KEYS } from "./standard-keys";

const OPERATORS = ["+", "−", "×", "÷"];
/** An operator follows a digit or a decimal mark. Any other minus is a sign. */
const OPERATOR_PATTERN = /[\d.][+−×÷]/g;
const LAST_OPERAND_PATTERN = /^(.*[\d.][+−×÷])?(.*)$/;

function toText(value: FieldValue): string {
  return typeof value === "number" ? toTypedText(value) : value;
}

/** Splits "12×−3" into the prefix "12×" and the operand "−3". */
function splitLastOperand(value: FieldValue): { prefix: string; operand: string } {
  const [, prefix = "", operand = ""] = LAST_OPERAND_PATTERN.exec(toText(value)) ?? [];
  return { prefix, operand };
}

function appendDigit(operand: string, digit: string): string {
  const digitCount = operand.replace(/^−?0?|\./g, "").length;
  if (digitCount >= MAX_INPUT_DIGITS || operand.includes("e")) return operand;
  return operand.replace(/^(−?)0$/, "$1") + digit;
}

function appendDecimalMark(operand: string): string {
  if (/[.e]/.test(operand)) return operand;
  return /\d/.test(operand) ? `${operand}.` : `${operand}0.`;
}

function appendOperator(prefix: string, operand: string, operator: string): string {
  if (/\d/.test(operand)) {
    const tokenCount = 2 * (prefix.match(OPERATOR_PATTERN)?.length ?? 0) + 1;
    return prefix + operand + (tokenCount + 2 <= MAX_EXPRESSION_TOKENS ? operator : "");
  }
  // With no operand yet, minus starts a negative number where it cannot be a correction of + or −.
  if (operator === MINUS_SIGN && !/[+−]$/.test(prefix)) return prefix + MINUS_SIGN;
  return prefix === "" ? operand : prefix.slice(0, -1) + operator;
}

function applyKey(value: FieldValue, keyId: string): FieldValue {
  if (typeof value === "number" && keyId === "±") return value === 0 ? value : -value;
  const { prefix, operand } = splitLastOperand(value);
  if (keyId === "±") return prefix + toggleTypedSign(operand);
  if (keyId === ".") return prefix + appendDecimalMark(operand);
  if (OPERATORS.includes(keyId)) return appendOperator(prefix, operand, keyId);
  return prefix + appendDigit(operand, keyId);
}

function insertNumber(value: FieldValue, number: number): FieldValue {
  const { prefix, operand } = splitLastOperand(value);
  const signedNumber = operand === MINUS_SIGN ? -number : number;
  return prefix === "" ? signedNumber : prefix + toTypedText(signedNumber);
}

/** Edits a number, or arithmetic such as 30 × 12, which becomes its result when entry ends. */
export const NUMBER_EDITOR: FieldEditor = {
  keyRows: [
    [...createDigitKeys("7", "8", "9"), STANDARD_KEYS.divide],
    [...createDigitKeys("4", "5", "6"), STANDARD_KEYS.multiply],
    [...createDigitKeys("1", "2", "3"), STANDARD_KEYS.subtract],
    [STANDARD_KEYS.sign, ...createDigitKeys("0"), STANDARD_KEYS.decimal, STANDARD_KEYS.add],
  ],
  continuesValue: (keyId) => keyId === "±" || OPERATORS.includes(keyId),
  applyKey,
  // An exponent is deleted whole: "1e−" is not a number, and "1e2" is not part of 1e20.
  applyBackspace: (value) => toText(value).replace(/e−?\d+$|.$/, ""),
  insertNumber,
  insertText: (value, text, separator) => {
    const number = parseLocalizedNumber(text, separator);
    return number === null ? null : insertNumber(value, number);
  },
  completeEntry: (value) => {
    if (value === MINUS_SIGN) return "";
    const hasArithmetic = splitLastOperand(value).prefix !== "";
    return hasArithmetic ? (toFieldNumber(value) ?? value) : value;
  },
  evaluate: evaluateFieldValue,
  format: (value, numberFormat) =>
    typeof value === "number"
      ? formatInputNumber(value, numberFormat)
      : formatTypedText(value, numberFormat.separator),
};
