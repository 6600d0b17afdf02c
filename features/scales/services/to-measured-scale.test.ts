import { toMeasuredScale } from "./to-measured-scale";

const METRIC_FIELDS = {
  measuredLength: "80",
  measuredUnit: "mm",
  realLength: "5",
  realUnit: "m",
} as const;

test("a real length in meters gives a ratio scale that is named after its ratio", () => {
  expect(toMeasuredScale(METRIC_FIELDS, 62.5, [], "comma")).toEqual({
    name: "Measured 1:62,5",
    kind: "ratio",
    ratio: 62.5,
  });
});

test("a real length in feet gives a unit pair", () => {
  const fields = { ...METRIC_FIELDS, measuredLength: "2", measuredUnit: "in" } as const;

  expect(toMeasuredScale({ ...fields, realUnit: "ft" }, 30, [], "period")).toEqual({
    name: "Measured 1:30",
    kind: "unitPair",
    drawLen: 2,
    drawUnit: "in",
    realLen: 5,
    realUnit: "ft",
  });
});

test("a name that is taken gets a number", () => {
  const existingNames = ["measured 1:62.5", "Measured 1:62.5 (2)"];

  expect(toMeasuredScale(METRIC_FIELDS, 62.5, existingNames, "period").name).toBe(
    "Measured 1:62.5 (3)",
  );
});
