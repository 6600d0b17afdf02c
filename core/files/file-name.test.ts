import fc from "fast-check";

import { createFileName } from "./file-name";

const DATE = "2027-01-15";

test.each([
  ["Amortization schedule", "Amortization schedule 2027-01-15.pdf"],
  ["Zoë Müller", "Zoë Müller 2027-01-15.pdf"],
  ["../Plan A/B: 6%?", "Plan A B 6 2027-01-15.pdf"],
  ["two\nlines", "two lines 2027-01-15.pdf"],
  ["///", "Quoin 2027-01-15.pdf"],
])("%j becomes %j", (baseName, expected) => {
  expect(createFileName(baseName, DATE, "pdf")).toBe(expected);
});

test("a name of four-byte characters is truncated below the 255-byte limit", () => {
  const fileName = createFileName("🏠".repeat(200), DATE, "json");

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test("any text gives one visible path segment", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 100 }), (baseName) => {
      expect(createFileName(baseName, DATE, "csv")).toMatch(/^[^./\\][^/\\]* 2027-01-15\.csv$/);
    }),
    { seed: 1 },
  );
});
