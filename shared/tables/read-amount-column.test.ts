import { readAmountColumn } from "./read-amount-column";

test.each([
  ["a plain column", "-1000\n1500\n2500"],
  ["grouped digits", "-1,000\n1,500\n2,500"],
  ["digits grouped by spaces", "-1 000\n1 500\n2 500"],
  ["accounting format", "($1,000.00)\r\n$1,500.00\r\n$2,500.00\r\n"],
  ["decimal commas", "-1.000,00\n1.500,00\n2.500,00"],
  ["a header", "Amount\n-1000\n1500\n2500"],
  ["a column of labels", "Today\t-1000\nYear one\t1500\nYear two\t2500"],
  ["a column of periods", "Year\tFlow\n0\t-1000\n1\t1500\n2\t2500"],
  ["a single row", "-1,000\t1,500\t2,500"],
  ["a typed list", "-1000, 1500, 2500"],
])("reads %s", (_name, text) => {
  expect(readAmountColumn(text, "period", 100)).toMatchObject({ amounts: [-1000, 1500, 2500] });
});

test("two columns of amounts are refused", () => {
  expect(readAmountColumn("-1000\t5\n500\t7", "period", 100)).toEqual({
    error: "Line 1 has 2 numbers. Copy only the column of amounts.",
  });
});

test("a cell that is not a number is reported with its line", () => {
  expect(readAmountColumn("-1000\n\nsoon\n500", "period", 100)).toMatchObject({
    error: "Line 3: “soon” is not a number.",
  });
});

test("more amounts than the limit are refused", () => {
  expect(readAmountColumn("1\n2\n3", "period", 2)).toEqual({
    error: "This has too many rows. The limit is 2.",
  });
});

test("a skipped total is reported", () => {
  expect(readAmountColumn("Today\t-10\nLater\t15\nTotal\t5", "period", 100)).toEqual({
    amounts: [-10, 15],
    notes: ["Skipped line 3 (totals)."],
  });
});
