import fc from "fast-check";

import { getPaperForRegion, PAPERS } from "./paper";
import type { Report } from "./report";
import { createReportFileName } from "./report-file-name";
import { renderReportHtml, type ReportHtmlOptions } from "./report-html";

const CREATED_AT = new Date(2027, 0, 15, 9).getTime();
const OPTIONS: ReportHtmlOptions = {
  numberFormat: { decimals: 2, separator: "period" },
  paper: PAPERS.letter,
  createdAt: CREATED_AT,
};

function createReport(rowCount: number, text = "Entry"): Report {
  return {
    title: "Ledger",
    totals: [{ label: "Grand total", value: { value: 1234.5, style: "amount" } }],
    sections: [{ title: "Inputs", fields: [{ label: "Timing", value: "End" }] }],
    chart: { title: "Trend", height: 200, renderSvg: () => "<svg></svg>" },
    table: {
      columns: [
        { header: "No.", style: "plain" },
        { header: "Summary", style: "text" },
      ],
      rows: Array.from({ length: rowCount }, (_, index) => [index + 1, text]),
    },
  };
}

function renderPages(report: Report, options: Partial<ReportHtmlOptions> = {}): string[] {
  const { html } = renderReportHtml(report, { ...OPTIONS, ...options });
  return html.split('<section class="page">').slice(1);
}

function getRowNumbers(page: string): number[] {
  return [...page.matchAll(/<tr><td>(\d+)</g)].map((match) => Number(match[1]));
}

test("every page repeats the title, totals, column headers and disclaimer", () => {
  const pages = renderPages(createReport(100));

  expect(pages).toHaveLength(3);
  for (const page of pages) {
    expect(page).toMatch(/Ledger.*Grand total.*1,234\.50.*Summary.*not professional advice/);
  }
});

test("each page states its number and the page count", () => {
  const footers = renderPages(createReport(100)).map((page) => page.match(/Page \d of \d/)?.[0]);

  expect(footers).toEqual(["Page 1 of 3", "Page 2 of 3", "Page 3 of 3"]);
});

test("only the first page has the inputs and the chart", () => {
  const pages = renderPages(createReport(100));

  expect(pages.map((page) => /Timing.*<svg>/.test(page))).toEqual([true, false, false]);
});

test.each([PAPERS.letter, PAPERS.a4])("a full $name page holds 40 rows", (paper) => {
  const pages = renderPages(createReport(100), { paper, preparedFor: "A client" });

  expect(getRowNumbers(pages[1])).toHaveLength(40);
});

test("rows that wrap onto two lines take more pages", () => {
  const pages = renderPages(createReport(100, "word ".repeat(30)));

  expect(getRowNumbers(pages[1])).toHaveLength(24);
});

test("a table starts on the next page when fewer than four rows would fit", () => {
  const chart = { title: "Tall", height: 640, renderSvg: () => "" };

  const pages = renderPages({ ...createReport(10), chart });

  expect(pages.map((page) => getRowNumbers(page).length)).toEqual([0, 10]);
});

test("a report without a table is one page", () => {
  const { table: _table, ...report } = createReport(0);

  expect(renderReportHtml(report, OPTIONS).pageCount).toBe(1);
});

test("every row appears once, in order, and the last page is never empty", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200 }), (rowCount) => {
      const rowNumbers = renderPages(createReport(rowCount)).map(getRowNumbers);

      expect(rowNumbers.flat()).toEqual(Array.from({ length: rowCount }, (_, index) => index + 1));
      expect(rowNumbers.at(-1)).not.toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("numbers follow the number format", () => {
  const [page] = renderPages(createReport(1), {
    numberFormat: { decimals: 4, separator: "comma" },
  });

  expect(page).toContain("1.234,5000");
});

test("markup in any text is escaped", () => {
  const text = '<img src="x">';
  const field = { label: text, value: text };
  const report: Report = {
    title: text,
    subtitle: text,
    totals: [field],
    sections: [{ title: text, fields: [field] }],
    notes: [text],
    chart: {
      title: text,
      height: 1,
      legend: [{ label: text, color: "text" }],
      renderSvg: () => "",
    },
    table: { columns: [{ header: text, style: "text" }], rows: [[text]] },
  };

  const { html } = renderReportHtml(report, { ...OPTIONS, preparedFor: text });

  expect(html).not.toContain("<img");
  expect(html).toContain("Prepared for &#60;img src=&#34;x&#34;&#62;");
});

test.each([
  ["US", "Letter"],
  ["CA", "Letter"],
  ["DE", "A4"],
  [null, "A4"],
])("region %p prints on %s", (regionCode, expected) => {
  expect(getPaperForRegion(regionCode).name).toBe(expected);
});

test("the file name has the title, the recipient and the date", () => {
  const options = { extension: "pdf", createdAt: CREATED_AT, preparedFor: "A/B Ltd" } as const;

  expect(createReportFileName(createReport(1), options)).toBe("Ledger - A B Ltd 2027-01-15.pdf");
});
