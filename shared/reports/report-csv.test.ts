import fc from "fast-check";
import Papa from "papaparse";

import type { Separator } from "@/config/settings-types";

import type { Report, ReportCell, ReportColumnStyle } from "./report";
import { renderReportCsv } from "./report-csv";

function createReport(style: ReportColumnStyle, cell: ReportCell): Report {
  const columns = [
    { header: "No.", style: "plain" },
    { header: "Value", style },
  ] as const;
  return { title: "Title", totals: [], sections: [], table: { columns, rows: [[1, cell]] } };
}

function renderLastLine(report: Report, separator: Separator = "period"): string | undefined {
  return renderReportCsv(report, { decimals: 2, separator }).split("\r\n").at(-2);
}

test("the fields come first and the table last, after a byte order mark", () => {
  const report: Report = {
    ...createReport("amount", 2.5),
    subtitle: "Plant A",
    totals: [{ label: "NPV", value: { value: -1243.5, style: "amount" } }],
    sections: [
      { title: "Inputs", fields: [{ label: "Rate", value: { value: 6, style: "plainPercent" } }] },
    ],
    notes: [["Saves ", { value: 1000, style: "amount" }]],
  };

  expect(renderReportCsv(report, { decimals: 2, separator: "period" }).split("\r\n")).toEqual([
    '\uFEFF"Title"',
    '"Plant A"',
    "",
    '"NPV",-1243.5',
    "",
    '"Inputs"',
    '"Rate",6%',
    "",
    '"Saves 1,000.00"',
    '"Results are informational only and are not professional advice. Verify them before you act."',
    "",
    '"No.","Value"',
    "1,2.5",
    "",
  ]);
});

test("a number is unrounded and ungrouped, with an ASCII minus", () => {
  expect(renderLastLine(createReport("amount", -1199.101050305514))).toBe("1,-1199.10105030551");
});

test("a decimal comma goes with a semicolon delimiter", () => {
  expect(renderLastLine(createReport("amount", -1199.1), "comma")).toBe("1;-1199,1");
});

test.each([null, NaN, Infinity])("%p is an empty cell", (cell) => {
  expect(renderLastLine(createReport("amount", cell))).toBe("1,");
});

test("a date is in ISO order", () => {
  const cell = new Date(2027, 0, 31, 12).getTime();

  expect(renderLastLine(createReport("date", cell))).toBe('1,"2027-01-31"');
});

test.each(["=1+1", "+A1", "-2+3", "@SUM(A1)", " =A1", "\t=A1", "＝A1"])(
  "the text %j is not a formula",
  (text) => {
    expect(renderLastLine(createReport("text", text))).toBe(`1,"'${text}"`);
  },
);

test("any text is read back as one cell", () => {
  const texts = fc.string({ unit: fc.constantFrom(...'a1,;" \n\r=-') }).map((text) => `x${text}`);
  fc.assert(
    fc.property(texts, (text) => {
      const csv = renderReportCsv(createReport("text", text), { decimals: 2, separator: "comma" });
      const { data } = Papa.parse(csv, { delimiter: ";", newline: "\r\n", skipEmptyLines: true });

      expect(data.at(-1)).toEqual(["1", text]);
    }),
    { seed: 1 },
  );
});
