// A length field stores canonical text, which reads the same under either separator setting:
// "." as the decimal mark, no grouping, straight quotes, and + or U+2212 between lengths.
// `12'6 1/2"+0.5m` is displayed as `12'-6 1/2" + 0,5 m` with the comma setting.
import type { Separator } from "@/config/settings-types";
import { parseLocalizedNumber } from "@/shared/format/parse-localized-number";
import { localizeDigits } from "@/shared/format/separators";
import { toDecimal } from "@/shared/math/rounding";

export const MAX_LENGTH_TEXT_LENGTH = 120;

/** Digits with their marks. A space groups thousands ("1 200 mm") unless a fraction follows. */
const WRITTEN_NUMBER = /[.,]?\d(?:[\d.,]| (?=\d{3}(?![\d/])))*/g;

function normalizeCharacters(text: string): string {
  return (
    text
      .toLowerCase()
      .replace(/[‘’′´]/g, "'")
      .replace(/[“”″]|''/g, '"')
      .replace(/[‐‑–—]/g, "-")
      // NFKD expands "½" to 1, U+2044, 2.
      .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKD")}`)
      .replace(/⁄/g, "/")
      .replace(/\s+/g, " ")
      .replace(/ ?([+−]) ?/g, "$1")
      .trim()
  );
}

/** Converts a length as people write it to canonical text. What is unreadable stays unreadable. */
export function toCanonicalLengthText(text: string, separator: Separator): string {
  return normalizeCharacters(text).replace(WRITTEN_NUMBER, (digits) => {
    const value = parseLocalizedNumber(digits, separator);
    return value === null ? digits : toDecimal(value).toFixed();
  });
}

/** Formats canonical text for display, keeping a trailing decimal mark, zeros and space. */
export function formatLengthText(canonical: string, separator: Separator): string {
  return canonical
    .replace(/[\d.]*\d[\d.]*/g, (digits) => localizeDigits(digits, separator))
    .replace(/'(\d)/g, "'-$1")
    .replace(/(\d)([a-z])/g, "$1 $2")
    .replace(/([a-z])(\d)/g, "$1 $2")
    .replace(/[+−]/g, " $& ")
    .trimStart();
}
