import type { Separator } from "@/config/settings-types";

/** Longer text is refused before any pattern runs on it. */
const MAX_TEXT_LENGTH = 100;

/** No sign but "-", and no grouping but the separator's own: the usual cell of an imported table. */
const CLEAN_NUMBER = {
  period: /^-?(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d+)?$/,
  comma: /^-?(?:\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?$/,
} as const;
const OTHER_SEPARATOR = { period: "comma", comma: "period" } as const;

const PLAIN_CHARACTERS: Readonly<Record<string, string>> = {
  "\u00a0": " ",
  "\u2007": " ",
  "\u2009": " ",
  "\u202f": " ",
  "−": "-",
  "–": "-",
  "’": "'",
};
const TYPOGRAPHIC_CHARACTER = new RegExp(`[${Object.keys(PLAIN_CHARACTERS).join("")}]`, "g");

const CURRENCY_CODES = "USD|EUR|GBP|JPY|CHF|CAD|AUD|NZD|CNY|INR|BRL|MXN|SEK|NOK|DKK|PLN|CZK|ZAR";
const UNIT = new RegExp(
  `(?:US|CA|AU|NZ|HK|MX|[ACRS])?\\$|[¢£¥\\u20a0-\\u20c0%]|${CURRENCY_CODES}|(?:kr|zł|Kč)$`,
);
/** What stands before the digits, the digits with their marks and exponent, and what follows. */
const NUMBER_PARTS = /^([^\d.,]*)([\d.,](?:.*[\d.,])?)([^\d.,]*)$/;

/** The text around the digits, with "#" in their position, and the sign that it stands for. */
const SIGN_BY_AFFIXES = new Map([
  ["#", 1],
  ["+#", 1],
  ["-#", -1],
  ["#-", -1],
  ["(#)", -1],
]);

/**
 * Returns a pattern for unsigned digits: either ungrouped with an optional exponent, or grouped in
 * threes (1,234,567) or in the Indian way (12,34,567) by one kind of mark.
 */
function createDigitsPattern(decimalMark: string, groupMark: string): RegExp {
  const fraction = `(?:[${decimalMark}]\\d*)?`;
  const ungrouped = `(?:\\d+${fraction}|[${decimalMark}]\\d+)(?:[eE][+-]?\\d+)?`;
  const groupings = [groupMark, " ", "'"].flatMap((mark) => [
    `[1-9]\\d{0,2}(?:[${mark}]\\d{3})+`,
    `[1-9]\\d?(?:[${mark}]\\d{2})+[${mark}]\\d{3}`,
  ]);
  return new RegExp(`^(?:${ungrouped}|(?:${groupings.join("|")})${fraction})$`);
}

const DIGITS_PATTERNS = {
  period: createDigitsPattern(".", ","),
  comma: createDigitsPattern(",", "."),
} as const;

function convertDigits(digits: string, separator: Separator): number {
  return Number(
    separator === "period"
      ? digits.replaceAll(",", "")
      : digits.replaceAll(".", "").replace(",", "."),
  );
}

function parseDigits(digits: string, separator: Separator): number | null {
  if (!DIGITS_PATTERNS[separator].test(digits)) return null;
  return convertDigits(digits.replaceAll(" ", "").replaceAll("'", ""), separator);
}

/** A column repeats a few notations, such as "# €" and "-# €", in thousands of cells. */
const signsByNotation = new Map<string, number>();

function parseSign(prefix: string, suffix: string): number | null {
  const notation = `${prefix}#${suffix}`;
  const sign =
    signsByNotation.get(notation) ??
    SIGN_BY_AFFIXES.get(notation.replace(UNIT, "").replace(/ /g, ""));
  if (sign !== undefined) signsByNotation.set(notation, sign);
  return sign ?? null;
}

function normalizeCharacters(text: string): string {
  return text.trim().replace(TYPOGRAPHIC_CHARACTER, (character) => PLAIN_CHARACTERS[character]);
}

/**
 * Reads a number as people write it: with grouping, a currency or percent sign ("6%" is 6), either
 * minus, accounting parentheses or an exponent. Text that does not fit `separator` is read with the
 * other one: with "comma", "1.400" is 1400 and "1.1" is 1.1. Returns null for anything else.
 */
export function parseLocalizedNumber(text: string, separator: Separator): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (CLEAN_NUMBER[separator].test(text)) return convertDigits(text, separator) || 0;

  const parts = NUMBER_PARTS.exec(normalizeCharacters(text));
  if (parts === null) return null;

  const [, prefix, digits, suffix] = parts;
  // In the price "1.500,-" the dash stands for zero decimals, and is not a sign.
  const sign = parseSign(prefix, /[.,]$/.test(digits) ? suffix.replace(/^-+/, "") : suffix);
  const magnitude =
    parseDigits(digits, separator) ?? parseDigits(digits, OTHER_SEPARATOR[separator]);
  if (sign === null || magnitude === null || !Number.isFinite(magnitude)) return null;
  return magnitude === 0 ? 0 : sign * magnitude;
}
