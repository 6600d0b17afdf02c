import { MAX_INPUT_DIGITS } from "@/config/limits";

import { MAX_LENGTH_TEXT_LENGTH } from "./length-text";

export const FRACTION_KEYS = ["1/8", "1/4", "3/8", "1/2", "5/8", "3/4", "7/8"] as const;
type FractionKey = (typeof FRACTION_KEYS)[number];
type DigitKey = "0" | "1" | "2" | "3" | "4" | "5" | "6" | "7" | "8" | "9";

export type LengthKey =
  | DigitKey
  | FractionKey
  | "."
  | "'"
  | '"'
  | "m"
  | "mm"
  | "00"
  | " "
  | "/"
  | "+"
  | "−"
  | "backspace";

/** Returns the text of the length that is being typed: `3'4` of `12'6"+3'4`. */
function getLastTerm(text: string): string {
  return text.replace(/^.*[+−]/, "");
}

/** Returns the text after the last unit or operator: "6 1/2" of `12'6 1/2`. */
function getLastQuantity(text: string): string {
  return text.replace(/^.*[^\d./ ]/, "").trimStart();
}

function appendDigit(text: string, digit: DigitKey): string {
  const lastNumber = text.replace(/^.*[^\d.]/, "");
  if (lastNumber === "0") return text.slice(0, -1) + digit;
  return lastNumber.replace(".", "").length < MAX_INPUT_DIGITS ? text + digit : text;
}

function appendDecimalMark(text: string): string {
  const quantity = getLastQuantity(text);
  if (!/^\d*$/.test(quantity)) return text;
  return quantity === "" ? `${text}0.` : `${text}.`;
}

/** Appends ' or ", or corrects the other one. A length has each once, feet first. */
function appendUnitMark(text: string, mark: "'" | '"'): string {
  const unmarkedText = text.replace(/['". ]$/, "");
  const blockingUnit = mark === "'" ? /['"a-z]/ : /"[^/]*$|m/;
  const isAllowed = /\d$/.test(unmarkedText) && !blockingUnit.test(getLastTerm(unmarkedText));
  return isAllowed ? unmarkedText + mark : text;
}

/** A second "m" makes "mm", as on a hardware keyboard. */
function appendMetricUnit(text: string, unit: "m" | "mm"): string {
  if (/\dm$/.test(text)) return `${text}m`;
  const unmarkedText = text.replace(/(?:[. ]| ?[a-z]+)$/, "");
  const isAllowed = /\d$/.test(unmarkedText) && !/['"]/.test(getLastTerm(unmarkedText));
  return isAllowed ? unmarkedText + unit : text;
}

/** Completes the length with a fraction of an inch, replacing a fraction that it ends in. */
function appendFraction(text: string, fraction: FractionKey): string {
  const wholeText = text.replace(/(?: ?\d+\/\d*)?"?$/, "").trimEnd();
  const quantity = getLastQuantity(wholeText);
  if (!/^\d*$/.test(quantity) || /["m]/.test(getLastTerm(wholeText))) return text;
  return `${wholeText}${quantity === "" ? "" : " "}${fraction}"`;
}

function appendOperator(text: string, operator: "+" | "−"): string {
  const operand = text.replace(/[+− ]$/, "");
  return operand === "" ? text : operand + operator;
}

function editText(text: string, key: LengthKey): string {
  switch (key) {
    case "backspace":
      return text.replace(/ ?[a-z]+\.?$|.$/, "");
    case ".":
      return appendDecimalMark(text);
    case " ":
      return /^\d+$/.test(getLastQuantity(text)) ? `${text} ` : text;
    case "/":
      return /^(?:\d+ )?\d+$/.test(getLastQuantity(text)) ? `${text}/` : text;
    case "'":
    case '"':
      return appendUnitMark(text, key);
    case "m":
    case "mm":
      return appendMetricUnit(text, key);
    case "00":
      return appendDigit(appendDigit(text, "0"), "0");
    case "+":
    case "−":
      return appendOperator(text, key);
    default:
      return isFractionKey(key) ? appendFraction(text, key) : appendDigit(text, key);
  }
}

function isFractionKey(key: LengthKey): key is FractionKey {
  return FRACTION_KEYS.some((fraction) => fraction === key);
}

/** Returns canonical length text after one key. A key that does not fit there changes nothing. */
export function applyLengthKey(text: string, key: LengthKey): string {
  const editedText = editText(text, key);
  const exceedsLimit = editedText.length > Math.max(text.length, MAX_LENGTH_TEXT_LENGTH);
  return exceedsLimit ? text : editedText;
}
