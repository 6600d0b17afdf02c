import fc from "fast-check";

import { SEPARATORS } from "@/config/settings-types";

import { formatNumber } from "./format-number";
import { parseLocalizedNumber } from "./parse-localized-number";

describe.each(SEPARATORS)("with the %s separator", (separator) => {
  test.each([
    ["42", 42],
    ["  +42\n", 42],
    ["-0", 0],
    ["1.1", 1.1],
    ["1,1", 1.1],
    [".5", 0.5],
    ["0.125", 0.125],
    ["0,125", 0.125],
    ["1234.567", 1234.567],
    ["1,400.82", 1400.82],
    ["1.400,82", 1400.82],
    ["1.234.567", 1234567],
    ["1\u202f234,5 €", 1234.5],
    ["CHF 1’234.50", 1234.5],
    ["₹12,34,567.89", 1234567.89],
    ["R$ 1.234,56", 1234.56],
    ["-$5", -5],
    ["$−5", -5],
    ["500-", -500],
    ["(500)", -500],
    ["($1,200.50)", -1200.5],
    ["6.5 %", 6.5],
    ["1e6", 1e6],
    ["1.234E+5", 123400],
    ["1,5e−3", 0.0015],
  ])("reads %j as %d", (text, expected) => {
    expect(parseLocalizedNumber(text, separator)).toBe(expected);
  });

  test.each([
    "",
    "-",
    ".",
    "Q1",
    "12 kg",
    "5k",
    "1 2",
    "1\t234",
    "1.2.3",
    "1,23,4",
    "1,234.567,8",
    "2024-01-05",
    "12.05.2024",
    "1/2",
    "--5",
    "(-5)",
    "(5",
    "0x10",
    "1e999",
    "Infinity",
    "9".repeat(400),
  ])("refuses %j", (text) => {
    expect(parseLocalizedNumber(text, separator)).toBeNull();
  });
});

test.each([
  ["1,400", "period", 1400],
  ["1,400", "comma", 1.4],
  ["1.400", "period", 1.4],
  ["1.400", "comma", 1400],
] as const)("the ambiguous %j with the %s separator is %d", (text, separator, expected) => {
  expect(parseLocalizedNumber(text, separator)).toBe(expected);
});

test("an amount displayed with either separator is read back with either separator", () => {
  const separators = fc.constantFrom(...SEPARATORS);
  const centAmounts = fc.integer({ min: -1e14, max: 1e14 });
  fc.assert(
    fc.property(centAmounts, separators, separators, (cents, separator, parseSeparator) => {
      const text = formatNumber(cents / 100, { decimals: 2, separator });
      expect(parseLocalizedNumber(text, parseSeparator)).toBe(cents / 100);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ["€ 1.500,-", 1500],
  ["1.500,–", 1500],
  ["CHF 1'200.–", 1200],
  ["499,- kr", 499],
  ["-499,--", -499],
])("the dash for zero decimals in %j is not a sign", (text, expected) => {
  expect(SEPARATORS.map((separator) => parseLocalizedNumber(text, separator))).toEqual([
    expected,
    expected,
  ]);
});
