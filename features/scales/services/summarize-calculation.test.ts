import type { ScaleInputs } from "@/features/scales/validators";
import { formatTextParts } from "@/shared/format/format-number";

import { DEFAULT_SCALES } from "./built-in-scales";
import { summarizeCalculation } from "./summarize-calculation";

const { metric, imperial } = DEFAULT_SCALES;

test.each<[string, ScaleInputs]>([
  ["2,025 m · 40,5 mm at 1:50", { mode: "length", scale: metric, length: "40.5", unit: "mm" }],
  [
    `3 31/32" · 15'-10 1/2" at 1/4" = 1'-0"`,
    { mode: "length", scale: imperial, length: `12'6"+3'4 1/2"`, unit: "ft" },
  ],
  [
    "6,00 m² · 40 mm × 60 mm at Site",
    { mode: "area", scale: { ...metric, name: "Site" }, width: "40", height: "60", unit: "mm" },
  ],
  [
    "1:62,5 · 80 mm measured for 5 m",
    { mode: "find", measuredLength: "80", measuredUnit: "mm", realLength: "5", realUnit: "m" },
  ],
])("the summary reads %s", (expected, inputs) => {
  const { summaryParts } = summarizeCalculation(inputs)!;

  expect(formatTextParts(summaryParts, { decimals: 2, separator: "comma" })).toBe(expected);
});

test("an unreadable length has no summary", () => {
  expect(summarizeCalculation({ mode: "length", scale: metric, length: "3/", unit: "in" })).toBe(
    null,
  );
});
