import { DEFAULT_SCALES } from "./built-in-scales";
import { evaluateAreaFields, evaluateFindFields, evaluateLengthFields } from "./evaluate-fields";
import { formatFeetInches } from "./format-imperial";

describe("length", () => {
  test.each([
    ["0.7499", `3'-0"`],
    ["3 5/8", `14'-6"`],
  ])(`%s in at 1/4" = 1'-0" is %s`, (length, expected) => {
    const { result } = evaluateLengthFields({ length, unit: "in" }, DEFAULT_SCALES.imperial);

    expect(formatFeetInches(result!.realMeters)).toBe(expected);
  });

  test("a blank field has no result and no error", () => {
    expect(evaluateLengthFields({ length: "", unit: "mm" }, DEFAULT_SCALES.metric)).toEqual({
      result: null,
      errors: {},
    });
  });

  test("a real length above 100,000 km is refused", () => {
    const outcome = evaluateLengthFields(
      { length: "2000000001", unit: "mm" },
      DEFAULT_SCALES.metric,
    );

    expect(outcome).toEqual({
      result: null,
      errors: { length: { error: "This length is too large at this scale" } },
    });
  });
});

describe("area", () => {
  test("40 × 60 mm at 1:50 is 6 m²", () => {
    const fields = { width: "40", height: "60", unit: "mm" } as const;

    expect(evaluateAreaFields(fields, DEFAULT_SCALES.metric).result?.squareMeters).toBe(6);
  });

  test(`3 × 2 1/2 in at 1/4" = 1'-0" is 120 ft²`, () => {
    const fields = { width: "3", height: "2 1/2", unit: "in" } as const;

    const { result } = evaluateAreaFields(fields, DEFAULT_SCALES.imperial);

    expect(result?.squareFeet).toBeCloseTo(120, 10);
  });

  test("an error belongs to its own field", () => {
    const fields = { width: "40", height: "1−2", unit: "mm" } as const;

    expect(evaluateAreaFields(fields, DEFAULT_SCALES.metric).errors).toEqual({
      height: { error: "A length can’t be negative" },
    });
  });
});

describe("find scale", () => {
  function findMetricScale(measuredLength: string, realLength: string) {
    return evaluateFindFields({ measuredLength, measuredUnit: "mm", realLength, realUnit: "m" });
  }

  test("a print at a standard scale is exact", () => {
    expect(findMetricScale("40", "2").result).toEqual({
      ratio: 50,
      nearestScale: { kind: "ratio", ratio: 50 },
      printSizePercent: 100,
      printSize: "exact",
    });
  });

  test("47 mm for 5 m is 1:100 reduced to 94%", () => {
    expect(findMetricScale("47", "5").result).toMatchObject({
      nearestScale: { ratio: 100 },
      printSizePercent: expect.closeTo(94, 10),
      printSize: "reduced",
    });
  });

  test("a metric length is compared with metric scales, although 1:96 is nearer", () => {
    expect(findMetricScale("52.5", "5").result).toMatchObject({
      nearestScale: { ratio: 100 },
      printSize: "enlarged",
    });
  });

  test("a length in feet is compared with imperial scales, although 1:50 is nearer", () => {
    const { result } = evaluateFindFields({
      measuredLength: "2 3/8",
      measuredUnit: "in",
      realLength: "10",
      realUnit: "ft",
    });

    expect(result?.nearestScale).toEqual(DEFAULT_SCALES.imperial);
  });

  test("an exact match in the other system wins", () => {
    expect(findMetricScale("100", "4.8").result?.nearestScale).toEqual(DEFAULT_SCALES.imperial);
  });

  test("a measured length of 0 is refused", () => {
    expect(findMetricScale("0", "5").errors.measuredLength?.error).toBe("Enter a length above 0");
  });

  test("a ratio outside the range of a scale is refused", () => {
    expect(findMetricScale("0.001", "5000")).toMatchObject({
      result: null,
      errors: { realLength: { error: expect.stringContaining("A scale must lie between") } },
    });
  });
});
