import fc from "fast-check";

import { evaluateTypedText } from "@/shared/math/expression-text";

import { formatTypedText, toTypedText } from "./typed-text";

test.each([
  ["−1250.5×12", "period", "−1,250.5 × 12"],
  ["1234567.0500", "comma", "1.234.567,0500"],
  ["1000.", "period", "1,000."],
  ["5−−3", "period", "5 − −3"],
  ["5÷", "period", "5 ÷"],
  ["1.5e−20", "comma", "1,5e−20"],
  ["", "period", ""],
] as const)("displays %j with a %s as %j", (canonical, separator, expected) => {
  expect(formatTypedText(canonical, separator)).toBe(expected);
});

test.each([
  [-1250.5, "−1250.5"],
  [0.1 + 0.2, "0.3"],
  [-0, "0"],
  [1 / 240, "0.00416666666666667"],
  [1e-14, "0.00000000000001"],
  [1.5e-20, "1.5e−20"],
  [999999999999999, "999999999999999"],
  [1e15, "1e15"],
])("converts %d to %j", (value, expected) => {
  expect(toTypedText(value)).toBe(expected);
});

test("typed text evaluates to the first 15 digits of its value", () => {
  fc.assert(
    fc.property(fc.double({ min: -1e308, max: 1e308, noNaN: true }), (value) => {
      expect(evaluateTypedText(toTypedText(value))).toEqual({
        value: Number(value.toPrecision(15)),
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
