import BigNumber from "bignumber.js";
import fc from "fast-check";

import { DEFAULT_SCALES } from "./built-in-scales";
import { evaluateLengthFields } from "./evaluate-fields";
import { formatFeetInches, formatFractionalInches } from "./format-imperial";

const METERS_PER_INCH = 0.0254;

test.each([
  [0, `0'-0"`],
  [0.5, `0'-0 1/2"`],
  [150.5, `12'-6 1/2"`],
  [35.9952, `3'-0"`],
  [11.96875, `1'-0"`],
  [11.968, `0'-11 15/16"`],
])("%p inches is %s", (inches, expected) => {
  expect(formatFeetInches(inches * METERS_PER_INCH)).toBe(expected);
});

test.each([
  [0, `0"`],
  [0.09375, `3/32"`],
  [3.625, `3 5/8"`],
  [13.99, `14"`],
])("%p inches on a drawing is %s", (inches, expected) => {
  expect(formatFractionalInches(inches * METERS_PER_INCH)).toBe(expected);
});

test("a typed length that lands on a tie rounds up to the next sixteenth", () => {
  const ratioArbitrary = fc.constantFrom(1, 2, 5, 10, 20, 25, 50, 100, 200, 500, 1250);

  fc.assert(
    fc.property(fc.nat(2_000_000), ratioArbitrary, (sixteenthCount, ratio) => {
      const millimeters = new BigNumber(sixteenthCount)
        .plus(0.5)
        .times(25.4)
        .div(16 * ratio);
      const { result } = evaluateLengthFields(
        { length: millimeters.toFixed(), unit: "mm" },
        { ...DEFAULT_SCALES.metric, ratio },
      );
      expect(formatFeetInches(result!.realMeters)).toBe(
        formatFeetInches(((sixteenthCount + 1) / 16) * METERS_PER_INCH),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
