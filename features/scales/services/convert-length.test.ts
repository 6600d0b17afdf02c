import fc from "fast-check";

import reference from "@/tests/fixtures/reference/scales.json";

import { BUILT_IN_SCALES } from "./built-in-scales";
import { convertLength, type ConversionInputs } from "./convert-length";
import { evaluateLengthFields } from "./evaluate-fields";
import { formatFeetInches } from "./format-imperial";
import { convertUnit } from "./length-units";

function expectRelativelyClose(actual: number, expected: number): void {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(reference.tolerance.relative * expected);
}

describe.each(reference.cases)("$id ($category)", ({ inputs, expected }) => {
  const conversionInputs = inputs as ConversionInputs;

  test("converts as a number", () => {
    const { realMeters, drawingMillimeters } = convertLength(conversionInputs);

    expectRelativelyClose(realMeters, expected.realMeters);
    expectRelativelyClose(drawingMillimeters, expected.drawingMillimeters);
    expectRelativelyClose(convertUnit(drawingMillimeters, "mm", "in"), expected.drawingInches);
    expect(formatFeetInches(realMeters)).toBe(expected.realFeetInches);
  });

  test("converts as typed text", () => {
    const { scale, length, unit } = conversionInputs;

    const { result } = evaluateLengthFields({ length: String(length), unit }, scale);

    expectRelativelyClose(result!.drawingMillimeters, expected.drawingMillimeters);
    expect(formatFeetInches(result!.realMeters)).toBe(expected.realFeetInches);
  });
});

test("the reverse direction recovers the drawing length", () => {
  const scaleArbitrary = fc.constantFrom(...BUILT_IN_SCALES.map(({ definition }) => definition));
  const lengthArbitrary = fc.double({ min: 0.001, max: 5000, noNaN: true });

  fc.assert(
    fc.property(scaleArbitrary, lengthArbitrary, (scale, length) => {
      const real = convertLength({ scale, direction: "drawingToReal", length, unit: "mm" });
      const drawing = convertLength({
        scale,
        direction: "realToDrawing",
        length: real.realMeters,
        unit: "m",
      });
      expectRelativelyClose(drawing.drawingMillimeters, length);
    }),
    { seed: 1 },
  );
});
