import fc from "fast-check";

import { SEPARATORS } from "@/config/settings-types";

import { formatFeetInches } from "./format-imperial";
import { formatLengthText } from "./length-text";
import { evaluateLengthText, parseLength } from "./parse-length";

const METERS_PER_INCH = 0.0254;

function parseInches(text: string): number | null {
  const meters = parseLength(text, { defaultUnit: "in", separator: "period" });
  return meters === null ? null : meters / METERS_PER_INCH;
}

test.each([
  ["3 5/8", 3.625],
  ["3-5/8", 3.625],
  ["3 - 5/8", 3.625],
  ["3⅝", 3.625],
  ["5/8", 0.625],
  [".75", 0.75],
  ["3 101/128", 3.7890625],
  [`12'6"`, 150],
  ["12'6", 150],
  [`12'-6 1/2"`, 150.5],
  [`12' - 6-1/2"`, 150.5],
  [`12'-1/2"`, 144.5],
  ["12 ft 6 in", 150],
  ["12 Ft. 6 In.", 150],
  ["12 feet 6 inches", 150],
  ["12.5'", 150],
  ["12 1/2'", 150],
  ["12’ 6”", 150],
  ["12′–6″", 150],
  ["12'6''", 150],
  [`6" 1/2`, 6.5],
  ["1,200'", 14_400],
  ["  7  ", 7],
])("%s is %p inches", (text, expected) => {
  expect(parseInches(text)).toBeCloseTo(expected, 10);
});

test.each([
  ["2.4 m", "period", 2.4],
  ["2,4 m", "comma", 2.4],
  ["2.4 m", "comma", 2.4],
  ["1.200", "comma", 1.2],
  ["1.200", "period", 0.0012],
  ["1 200 mm", "period", 1.2],
  ["1 m 20 cm", "period", 1.2],
  ["3 metres", "period", 3],
] as const)("%s with the %s separator is %p m", (text, separator, expected) => {
  expect(parseLength(text, { defaultUnit: "mm", separator })).toBeCloseTo(expected, 12);
});

test.each([
  [`12'6" + 3'4 1/2"`, `15'-10 1/2"`],
  [`12' − 6"`, `11'-6"`],
  [`12' - 6"`, `12'-6"`],
  [`1' − 2' + 3'`, `2'-0"`],
  [`1' + 304.8 mm`, `2'-0"`],
  [`5' +`, `5'-0"`],
])("%s is %s", (text, expected) => {
  const meters = parseLength(text, { defaultUnit: "ft", separator: "period" });

  expect(formatFeetInches(meters!)).toBe(expected);
});

test("a difference of equal lengths is exactly 0", () => {
  expect(parseLength("0.3 − 0.1 − 0.2", { defaultUnit: "mm", separator: "period" })).toBe(0);
});

test.each(["", "abc", "1.2.3", "1e6", "12 yd", `6" 12'`, "1' 2'", `1 m 2"`, "1 m 20", "2++3", "'"])(
  "%p is not a length",
  (text) => {
    expect(parseInches(text)).toBeNull();
  },
);

test.each([
  ["−3", "A length can’t be negative"],
  ["-3", "A length can’t be negative"],
  ["3−4", "A length can’t be negative"],
  ["40-5", `A hyphen joins parts, as in 12'-6". To subtract, use the − key`],
  [`12'6" - 3'`, `A hyphen joins parts, as in 12'-6". To subtract, use the − key`],
  [`10 1/2" - 1/4"`, `A hyphen joins parts, as in 12'-6". To subtract, use the − key`],
  [`12.5'6"`, `This isn’t a length. Try 40, 3 5/8 or 12'6"`],
  ["1m1000mm", "The second part is too large. To add, use the + key"],
  ["1/0", "A fraction can’t divide by zero"],
  ["12 yd", `This isn’t a length. Try 40, 3 5/8 or 12'6"`],
  ["1".repeat(121), "Use at most 120 characters"],
])("%s gets the message: %s", (text, error) => {
  expect(evaluateLengthText(text, "in")).toEqual({ error });
});

test("12 inches cannot follow feet", () => {
  expect(evaluateLengthText(`3'12"`, "ft")).toMatchObject({
    error: "After feet, use under 12 inches",
  });
});

test("inches after feet are not read as grouped thousands", () => {
  expect(parseLength(`12'-6.125"`, { defaultUnit: "ft", separator: "comma" })).toBeNull();
});

test.each(["3 5", "3 5/", "3 5/1", "5/", `6"1`, `6"3/1`])(
  "%s is an unfinished fraction",
  (text) => {
    expect(evaluateLengthText(text, "in")).toEqual({
      error: "Finish the fraction, as in 3 5/8",
      isIncomplete: true,
    });
  },
);

test.each([
  [`12'6 1/2"+3'4"`, "period", `12'-6 1/2" + 3'-4"`],
  ["1250.50−2.4m", "comma", "1.250,50 − 2,4 m"],
  ["12.", "comma", "12,"],
] as const)("%s with the %s separator displays as %s", (text, separator, expected) => {
  expect(formatLengthText(text, separator)).toBe(expected);
});

test("parsing formatted feet and inches returns the length within 1/32 inch", () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0, max: 1e5, noNaN: true }),
      fc.constantFrom(...SEPARATORS),
      (meters, separator) => {
        const text = formatFeetInches(meters);
        const parsedMeters = parseLength(text, { defaultUnit: "mm", separator })!;
        expect(Math.abs(parsedMeters - meters)).toBeLessThanOrEqual(METERS_PER_INCH / 32 + 1e-9);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("whole sixteenths survive formatting and parsing", () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (sixteenthCount) => {
      const inches = parseInches(formatFeetInches((sixteenthCount / 16) * METERS_PER_INCH));
      expect(inches! * 16).toBeCloseTo(sixteenthCount, 6);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("any text gives null or a finite length of at least 0", () => {
  const characterArbitrary = fc.constantFrom(..."0123456789.,/ '\"-+−mfti½");

  fc.assert(
    fc.property(fc.string({ unit: characterArbitrary }), (text) => {
      const inches = parseInches(text) ?? 0;
      expect(Number.isFinite(inches) && inches >= 0).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
