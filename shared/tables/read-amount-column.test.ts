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

test.each([
  ["an empty line", "-1000\n\n500\n700", "Line 2 has a gap"],
  ["an empty cell in a row", "-1000\t\t500\t700", "Line 1 has a gap"],
  ["an accounting dash in the first line", " $ -  \n$500\n$700", "Line 1: “$ -” is not a number"],
  ["a year without its amount", "Year,Amount\n2025,500\n2026,\n2027,900", "the value is missing"],
  ["years with a jump", "Year,Amount\n1,500\n2,700\n3,900\n5,400", "has 2 numbers"],
  ["spaced years and amounts", "Year Amount\n1 500\n2 700\n3 900", "could be one amount"],
])("%s is refused, not read as other amounts", (_name, text, expectedError) => {
  expect(readAmountColumn(text, "period", 100)).toMatchObject({
    error: expect.stringContaining(expectedError),
  });
});

test("empty lines around the amounts and before a total are not gaps", () => {
  expect(readAmountColumn("\nToday\t-10\nLater\t15\n\nTotal\t5\n\n", "period", 100)).toMatchObject({
    amounts: [-10, 15],
  });
});

test("a subtotal among the amounts is skipped and reported", () => {
  expect(readAmountColumn("Al\t5\nBo\t7\nSubtotal\t12\nCy\t9\nTotal\t21", "period", 100)).toEqual({
    amounts: [5, 7, 9],
    notes: ["Skipped lines 3, 5 (totals)."],
  });
});

test("a row labelled Average among the amounts is data", () => {
  expect(readAmountColumn("Good\t5\nAverage\t7\nPoor\t9", "period", 100)).toMatchObject({
    amounts: [5, 7, 9],
  });
});
