import { formatTickLabels } from "./tick-labels";

const PERIOD_FORMAT = { decimals: 2, separator: "period" } as const;

test.each([
  ["small values in full", [-5000, 0, 5000], ["−5,000", "0", "5,000"]],
  ["thousands", [0, 50_000, 100_000], ["0", "50k", "100k"]],
  ["millions", [0, 500_000, 1_000_000, 1_500_000], ["0", "0.5M", "1M", "1.5M"]],
  ["huge values", [0, 2e30, 4e30], ["0", "2e30", "4e30"]],
  ["tiny values", [0, 2e-9, 4e-9], ["0", "2e−9", "4e−9"]],
  ["close large values in full", [1_000_001, 1_000_002], ["1,000,001", "1,000,002"]],
])("labels %s", (_name, ticks, expectedLabels) => {
  expect(formatTickLabels(ticks, PERIOD_FORMAT)).toEqual(expectedLabels);
});

test("labels use the decimal comma", () => {
  expect(formatTickLabels([0.5, 1500], { decimals: 0, separator: "comma" })).toEqual([
    "0,5",
    "1.500",
  ]);
});
