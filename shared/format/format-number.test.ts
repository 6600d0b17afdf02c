import fc from "fast-check";

import { NUMBER_STYLES } from "@/config/number-styles";
import { DECIMALS_OPTIONS } from "@/config/settings-types";

import { formatNumber, formatTextParts, formatValue } from "./format-number";

const DEFAULT_FORMAT = { decimals: 2, separator: "period" } as const;

test.each([
  [20, 2, "period", "20.00"],
  [1234.5, 4, "comma", "1.234,5000"],
  [-1199.101, 2, "period", "−1,199.10"],
  [1.005, 2, "period", "1.01"],
  [1.15 * 1.5, 2, "period", "1.73"],
  [999.995, 2, "period", "1,000.00"],
  [1234567.5, 0, "period", "1,234,568"],
  [-0.004, 2, "period", "0.00"],
  [-0, 2, "period", "0.00"],
  [123456789012.1, 6, "period", "123,456,789,012.100000"],
  [999999999999999, 0, "period", "999,999,999,999,999"],
  [999999999999999.9, 2, "period", "1.00e15"],
  [-1.235e21, 0, "comma", "−1,24e21"],
  [1.23456789e100, 6, "period", "1.234568e100"],
  [Number.MAX_VALUE, 2, "period", "1.80e308"],
  [NaN, 2, "period", "—"],
  [-Infinity, 2, "period", "—"],
] as const)("formats %d at %d decimals with a %s as %s", (value, decimals, separator, expected) => {
  expect(formatNumber(value, { decimals, separator })).toBe(expected);
});

test.each([
  [0.00125, "amount", "0.00"],
  [0.00125, "significant", "0.00125"],
  [0.005, "significant", "0.01"],
  [-0.0009996, "significant", "−0.00100"],
  [1e-6, "significant", "0.00000100"],
  [1.255e-7, "significant", "1.26e−7"],
  [0, "significant", "0.00"],
  [23.375, "percent", "23.38%"],
  [200000, "plain", "200,000"],
  [6.125, "plainPercent", "6.125%"],
  [2, "meters", "2.000"],
  [0.99987, "correlation", "0.9999"],
  [NaN, "percent", "—"],
] as const)("formats %d in the %s style as %s", (value, style, expected) => {
  expect(formatValue(value, style, DEFAULT_FORMAT)).toBe(expected);
});

test("formats each number of a sentence in its own style", () => {
  const parts = [
    "PMT ",
    { value: -1199.101, style: "amount" },
    " at ",
    { value: 6.5, style: "plainPercent" },
  ] as const;

  expect(formatTextParts(parts, { decimals: 2, separator: "comma" })).toBe("PMT −1.199,10 at 6,5%");
});

test("no double is displayed as NaN, Infinity, −0 or with a hyphen", () => {
  const styles = fc.constantFrom(...NUMBER_STYLES);
  fc.assert(
    fc.property(
      fc.double(),
      styles,
      fc.constantFrom(...DECIMALS_OPTIONS),
      (value, style, decimals) => {
        const text = formatValue(value, style, { decimals, separator: "period" });
        expect(text).toMatch(/^(—|−?\d{1,3}(,\d{3})*(\.\d+)?(e−?\d+)?%?)$/);
        expect(text).not.toMatch(/^−[0.]+%?$/);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
