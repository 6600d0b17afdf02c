import { countRows, selectPoints, setCellValue } from "./data-set";

const ROWS = [{ x: 1, y: 2, freq: 3 }, { x: 4 }, {}, { y: 5 }, { x: 6, y: 7, freq: 0 }];

test("a row without y is left out of two variables, not read as zero", () => {
  expect(selectPoints({ kind: "two", hasFrequencies: false, rows: ROWS })).toEqual([
    { x: 1, y: 2 },
    { x: 6, y: 7 },
  ]);
});

test("a frequency of 0 leaves its row out", () => {
  expect(selectPoints({ kind: "one", hasFrequencies: true, rows: ROWS })).toEqual([
    { x: 1, freq: 3 },
    { x: 4 },
  ]);
});

test("a blank row is neither complete nor incomplete", () => {
  expect(countRows({ kind: "two", hasFrequencies: false, rows: ROWS })).toEqual({
    complete: 2,
    incomplete: 2,
    total: 4,
  });
});

test("a value after the last row appends a row", () => {
  expect(setCellValue([{ x: 1 }], 1, "y", 2)).toEqual([{ x: 1 }, { y: 2 }]);
});

test("clearing the last value removes only its row", () => {
  expect(setCellValue([{ x: 1 }, {}, { x: 2 }], 2, "x", undefined)).toEqual([{ x: 1 }, {}]);
});

test("an unchanged value returns the same rows", () => {
  expect(setCellValue(ROWS, 0, "x", 1)).toBe(ROWS);
});
