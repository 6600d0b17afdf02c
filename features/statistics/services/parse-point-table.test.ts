import fc from "fast-check";

import { MAX_IMPORT_BYTES } from "@/config/limits";
import { SEPARATORS } from "@/config/settings-types";
import { formatNumber } from "@/shared/format/format-number";

import { assignColumn, parsePointTable, type PointTable } from "./parse-point-table";

const PAIRS = [
  { x: 1.5, y: 1200 },
  { x: -2, y: 3400.25 },
  { x: 3, y: 5 },
];
const VALUES = [{ x: 1.5 }, { x: 1200 }, { x: -3 }];

function readPoints(...args: Parameters<typeof parsePointTable>): unknown {
  const result = parsePointTable(...args);
  return "error" in result ? result.error : result.points;
}

describe.each(SEPARATORS)("with the %s setting", (separator) => {
  test.each([
    ["commas", "1.5,1200\n-2,3400.25\n3,5"],
    ["commas and spaces", "1.5, 1200\n-2, 3400.25\n3, 5"],
    ["tabs", "1.5\t1200\n-2\t3400.25\n3\t5"],
    ["semicolons with decimal commas", "1,5;1200\n-2;3400,25\n3;5"],
    ["aligned spaces", " 1.5  1200\n  -2  3400.25\n   3  5"],
    ["spaces with decimal commas", "1,5 1200\n-2 3400,25\n3 5"],
    ["a Markdown table", "| x | y |\n|--:|--:|\n| 1.5 | 1200 |\n| -2 | 3400.25 |\n| 3 | 5 |"],
    ["a byte order mark", "\ufeff1.5,1200\n-2,3400.25\n3,5"],
    ["CRLF line endings", "1.5,1200\r\n-2,3400.25\r\n3,5\r\n"],
    ["CR line endings", "1.5,1200\r-2,3400.25\r3,5"],
    ["mixed line endings", "1.5,1200\r\n-2,3400.25\n3,5\r"],
    ["quotes", '"1.5","1200"\n"-2","3400.25"\n"3","5"'],
    ["a header", "Spend,Sales\n1.5,1200\n-2,3400.25\n3,5"],
    ["a header cell of two lines", '"Ad\nspend",Sales\n1.5,1200\n-2,3400.25\n3,5'],
    ["a title above the header", "Sales 2026; draft\n\nx,y\n1.5,1200\n-2,3400.25\n3,5"],
    ["a title with a number", "Year,2026\nSpend,Sales\n1.5,1200\n-2,3400.25\n3,5"],
    ["a row of units", "Spend,Sales\n-,kg\n1.5,1200\n-2,3400.25\n3,5"],
    ["a code fence", "```csv\n1.5,1200\n-2,3400.25\n3,5\n```"],
    ["a delimiter declaration", "sep=;\n1,5;1200\n-2;3400,25\n3;5"],
    ["empty rows", "\n1.5,1200\n,\n\n-2,3400.25\n  \n3,5\n,\n"],
    ["empty columns", ",1.5,,1200,\n,-2,,3400.25,\n,3,,5,"],
    ["grouped digits in quotes", '1.5,"1,200"\n-2,"3,400.25"\n3,5'],
    ["digits grouped by periods", "1,5;1.200\n-2;3.400,25\n3;5"],
    ["digits grouped by spaces", "1,5\t1\u202f200\n−2\t3 400,25\n3\t5"],
    ["currency and accounting signs", "$1.50\t$1,200.00\n($2.00)\t$3,400.25\n$3.00\t$5.00"],
    ["a column of labels", "Month,A,B\nJan,1.5,1200\nFeb,-2,3400.25\nMar,3,5"],
    ["a column of dates", "01.02.2026;1,5;1200\n02.02.2026;-2;3400,25\n03.02.2026;3;5"],
    ["a total row", "Month,A,B\nJan,1.5,1200\nFeb,-2,3400.25\nMar,3,5\nTotal,2.5,4605.25"],
    ["unnamed row numbers", ",A,B\n0,1.5,1200\n1,-2,3400.25\n2,3,5"],
    ["columns named x and y", "id,Y,X\n7,1200,1.5\n8,3400.25,-2\n9,5,3"],
    ["a third column", "1.5,1200,7\n-2,3400.25,8\n3,5,9"],
  ])("reads pairs with %s", (_name, text) => {
    expect(readPoints(text, separator)).toEqual(PAIRS);
  });

  test.each([
    ["a column", "1.5\n1200\n-3"],
    ["a column with a header", "Sales 2026\n1.5\n1200\n-3"],
    ["a quoted column", '"1,5"\n"1200"\n"-3"'],
    ["a row with commas", "1.5, 1200, -3"],
    ["a row with tabs", "1.5\t1200\t-3\n"],
    ["a row with semicolons", "1,5; 1200; -3"],
    ["a row with spaces", "1.5 1200 -3"],
    ["a row with a label", "Score,1.5,1200,-3"],
  ])("reads values from %s", (_name, text) => {
    expect(readPoints(text, separator)).toEqual(VALUES);
  });

  test("a header shows that commas separate integers", () => {
    expect(readPoints("x,y\n1,2\n2,4", separator)).toEqual([
      { x: 1, y: 2 },
      { x: 2, y: 4 },
    ]);
  });
});

describe("text with two readings", () => {
  test("the period setting reads 1,5 as a pair", () => {
    expect(readPoints("1,5\n2,5", "period")).toEqual([
      { x: 1, y: 5 },
      { x: 2, y: 5 },
    ]);
  });

  test("the comma setting reads 1,5 as one number and reports the assumption", () => {
    expect(parsePointTable("1,5\n2,5", "comma")).toMatchObject({
      points: [{ x: 1.5 }, { x: 2.5 }],
      layout: { assumptions: { commaRole: "number" } },
    });
  });

  test("an ungrouped neighbor shows that a comma groups digits", () => {
    expect(readPoints("950\n1,200", "period")).toEqual([{ x: 950 }, { x: 1200 }]);
  });

  test("another cell decides the separator against the setting", () => {
    expect(readPoints("1.234\t2.5\n2.345\t3", "comma")).toEqual([
      { x: 1.234, y: 2.5 },
      { x: 2.345, y: 3 },
    ]);
  });

  test.each([
    ["1,200\n3,400", "commaRole", "Line 1: “1,200” could be one number or several."],
    ["Weight\n1,5\n2,5", "commaRole", "Line 2: “1,5” could be one number or several."],
    ["10 200\n20 400", "spaceRole", "Line 1: “10 200” could be one number or several."],
    ["1;1,200\n2;3,400", "decimalSeparator", "Line 1, column 2: “1,200” could have three"],
    ["1;20\n2;1.590", "decimalSeparator", "Line 2, column 2: “1.590” could have three"],
  ])("%j asks for a choice", (text, resolvingChoice, message) => {
    expect(parsePointTable(text, "period")).toMatchObject({
      error: expect.stringContaining(message),
      resolvingChoice,
    });
  });

  test("the comma setting asks about decimals that no spreadsheet writes", () => {
    expect(parsePointTable("1,20\n2,159", "comma")).toMatchObject({ resolvingChoice: "commaRole" });
  });

  test("a choice resolves the ambiguity", () => {
    expect(readPoints("1,200\n3,400", "period", { commaRole: "number" })).toEqual([
      { x: 1200 },
      { x: 3400 },
    ]);
  });

  test("a first row of years can be declared the header", () => {
    expect(readPoints("2025\t2026\n1\t2", "period", { isFirstRowHeader: true })).toEqual([
      { x: 1, y: 2 },
    ]);
  });
});

describe("errors", () => {
  test.each([
    ["x,y\n1,2\n\n3,abc\n5,6", "Line 4, column 2: “abc” is not a number."],
    ['"a\nb",y\n1,2\n3,abc', "Line 4, column 2: “abc” is not a number."],
    ["1,abc\n3,4\n5,6", "Line 1, column 2: “abc” is not a number."],
    ["abc,2\n3,4\n5,6", "Line 1, column 1: “abc” is not a number."],
    ["1O\n20\n30", "Line 1: “1O” is not a number."],
    ["Score\nN/A\n20\n30", "Line 2: “N/A” is not a number."],
    ["Score\nabout 12\n20\n30", "Line 2: “about 12” is not a number."],
    ["１２\n20\n30", "Line 1: “１２” is not a number."],
    ["1kg\t2\n3kg\t4", "Line 1, column 1: “1kg” is not a number."],
    ["1\n2\nthe end", "Line 3: “the end” is not a number."],
    ["1\t2\n3\t\n5\t6", "Line 2, column 2: the value is missing."],
    ["x,y\n1.5,2\n2.5,1,200", "Line 3 has 3 values and line 1 has 2."],
    ['1,2.5\n"3,4\n5,6', "Line 2 has a quotation mark that is not closed properly."],
    ["x,1,2,3\ny,2,4,6", "Lines 1 and 2 run sideways."],
    ["1\n1e200", "Line 2: A value is 0, or between 1e−100 and 1e100 in size."],
    ["x,freq\n1,2\n2,0.5", "Line 3, column 2: A frequency is a whole number"],
    ["x,y", "There are no numbers in line 1 or below it."],
    [" \n", "There is nothing to import."],
    ["PK\u0003\u0004", "This is not a plain text table."],
  ])("%j is refused", (text, message) => {
    expect(readPoints(text, "period")).toEqual(expect.stringContaining(message));
  });

  test("a failed cell still offers the columns", () => {
    expect(parsePointTable("1\t?\t3\n4\t5\t6", "period").layout?.columns).toHaveLength(3);
  });
});

describe("limits", () => {
  test("5,000 rows are read", () => {
    expect(readPoints(`x\n${"1\n".repeat(5000)}`, "period")).toHaveLength(5000);
  });

  test.each([
    ["5,001 rows", "1\n".repeat(5001)],
    ["a million rows", "1\n".repeat(1_000_000)],
    ["5,001 values in a row", "1\t".repeat(5001)],
  ])("%s are refused", (_name, text) => {
    expect(readPoints(text, "period")).toBe("This has too many rows. The limit is 5,000.");
  });

  test("more than 5 MB is refused", () => {
    expect(readPoints("1".repeat(MAX_IMPORT_BYTES + 1), "period")).toBe(
      "This is larger than the limit of 5 MB.",
    );
  });
});

test("a mapping selects the columns", () => {
  expect(readPoints("1\t2\t3\n4\t5\t6", "period", { mapping: { x: 2, freq: 0 } })).toEqual([
    { x: 3, freq: 1 },
    { x: 6, freq: 4 },
  ]);
});

test("missing values can be kept as missing", () => {
  expect(readPoints("1\t2\n3\tN/A", "period", { allowsMissingValues: true })).toEqual([
    { x: 1, y: 2 },
    { x: 3 },
  ]);
});

test("every skipped line and column is reported", () => {
  expect(parsePointTable("Sales\nMonth;A\nJan;1\nFeb;2\nSum;3", "period")).toMatchObject({
    notes: [
      "Skipped line 1 (title).",
      "Skipped line 2 (column names).",
      "Skipped line 5 (totals).",
      "Skipped column 1 (no numbers).",
    ],
  });
});

test("a formatted table gives back its values under either setting", () => {
  const amount = fc.integer({ min: -1e9, max: 1e9 }).map((cents) => cents / 100);
  fc.assert(
    fc.property(
      fc.array(fc.record({ x: amount, y: amount }), { minLength: 1, maxLength: 20 }),
      fc.constantFrom("\t", ";", ","),
      fc.constantFrom(...SEPARATORS),
      fc.constantFrom(...SEPARATORS),
      (points, delimiter, fileSeparator, setting) => {
        const formatCell = (value: number): string => {
          const cell = formatNumber(value, { decimals: 2, separator: fileSeparator });
          return cell.includes(delimiter) ? `"${cell}"` : cell;
        };
        const lines = points.map(({ x, y }) => formatCell(x) + delimiter + formatCell(y));

        expect(readPoints([`a${delimiter}b`, ...lines].join("\n"), setting)).toEqual(points);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test("arbitrary text gives points or a message", () => {
  const unit = fc.constantFrom(...'0123,,;;\t\t\n\n\n ."-xa|');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
      expect(readPoints(text, "period")).not.toHaveLength(0);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

describe("assignColumn", () => {
  const { layout } = parsePointTable("1\t2\n3\t4", "period") as PointTable;

  test("giving x the column of y swaps them", () => {
    expect(assignColumn(layout, "x", 1)).toEqual({ x: 1, y: 0 });
  });

  test("giving the frequency the column of y leaves one variable", () => {
    expect(assignColumn(layout, "freq", 1)).toEqual({ x: 0, freq: 1 });
  });

  test("giving the frequency the column of x moves x", () => {
    expect(assignColumn(layout, "freq", 0)).toEqual({ x: 1, freq: 0 });
  });
});

test("a Frequency column beside one other column is not read as y", () => {
  expect(parsePointTable("Value\tFrequency\n1\t3\n2\t5", "period")).toMatchObject({
    points: [
      { x: 1, y: undefined, freq: 3 },
      { x: 2, y: undefined, freq: 5 },
    ],
  });
});
