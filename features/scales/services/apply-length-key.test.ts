import fc from "fast-check";

import { SEPARATORS } from "@/config/settings-types";

import { applyLengthKey, FRACTION_KEYS, type LengthKey } from "./apply-length-key";
import { formatLengthText, MAX_LENGTH_TEXT_LENGTH } from "./length-text";
import { evaluateLengthText, parseLength } from "./parse-length";

/** `keys` are separated by spaces; "_" is the space key. */
function typeKeys(keys: string, initialText = ""): string {
  return keys
    .split(" ")
    .map((key) => (key === "_" ? " " : key) as LengthKey)
    .reduce(applyLengthKey, initialText);
}

test.each([
  ["a fraction key completes the inches", "3 5/8", `3 5/8"`],
  ["a fraction key follows feet and inches", `1 2 ' 6 1/2`, `12'6 1/2"`],
  ["a fraction key goes before the inch mark", `6 " 1/2`, `6 1/2"`],
  ["a fraction key replaces the last fraction", "3 1/2 3/4", `3 3/4"`],
  ["a fraction key does not follow a decimal", "3 . 5 1/2", "3.5"],
  ["space and slash type any fraction", "3 _ 1 1 / 1 6", "3 11/16"],
  ["the feet key corrects an inch mark", `1 2 1/2 '`, "12 1/2'"],
  ["a length has one feet mark", `1 ' 2 '`, "1'2"],
  ["a unit mark needs a number", `' "`, ""],
  ["a decimal mark starts with 0", ". 5", "0.5"],
  ["a number has one decimal mark", "1 . 5 .", "1.5"],
  ["a denominator has no decimal mark", "1 / 2 .", "1/2"],
  ["a leading 0 is replaced", "0 7", "7"],
  ["an operator replaces the last operator", "4 + −", "4−"],
  ["an operator needs a length", "−", ""],
  ["each length of a sum has its own marks", `1 ' + 2 ' 1/2`, `1'+2'1/2"`],
  ["backspace removes one character", `1 2 ' backspace`, "12"],
  ["metric units mix in a sum", "2 m + 3 00 mm", "2m+300mm"],
  ["a metric unit corrects the last one", "2 mm m", "2m"],
  ["a metric unit follows a space", "4 0 _ m", "40m"],
  ["a second m makes mm", "2 m m", "2mm"],
])("%s", (_title, keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

test("backspace removes a pasted unit whole", () => {
  expect(typeKeys("backspace", "2.4 mm")).toBe("2.4");
});

test("a number stops at 15 digits", () => {
  expect(typeKeys("6", "123456789012345")).toBe("123456789012345");
});

test("the text stops at its maximum length", () => {
  const fullText = "1+".repeat(MAX_LENGTH_TEXT_LENGTH / 2);

  expect(typeKeys("1", fullText)).toBe(fullText);
});

test("a typed length has the same value when read from its display, under either separator", () => {
  const keyArbitrary = fc.constantFrom(...([..."01259.'\" /+−", ...FRACTION_KEYS] as LengthKey[]));

  fc.assert(
    fc.property(fc.array(keyArbitrary), fc.constantFrom(...SEPARATORS), (keys, separator) => {
      const text = keys.reduce(applyLengthKey, "");
      const evaluation = evaluateLengthText(text, "in");
      fc.pre("meters" in evaluation);
      const displayText = formatLengthText(text, separator);
      expect(parseLength(displayText, { defaultUnit: "in", separator })).toBe(evaluation.meters);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
