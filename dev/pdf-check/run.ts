import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { after, before, test } from "node:test";

import type { Browser } from "playwright-core";

import { DISCLAIMER } from "@/config/disclaimer";
import { launchChromium } from "@/dev/launch-chromium";
import { type Paper, PAPERS } from "@/shared/reports/paper";
import { renderReportHtml } from "@/shared/reports/report-html";
import { formatReportText } from "@/shared/reports/report-text";

import { PDF_CASES, type PdfCase } from "./cases";

const OUTPUT_DIRECTORY = "output/pdf";
const CREATED_AT = new Date(2027, 0, 10).getTime();

let browser: Browser;

/** Runs in the browser. Returns the text of every clipped cell and of every overfull page. */
function findOverflows(): string[] {
  const clippedCells = [...document.querySelectorAll("td, th")].filter(
    (cell) => cell.scrollWidth > cell.clientWidth,
  );
  const overlappedFooters = [...document.querySelectorAll("footer")].filter(
    (footer) =>
      (footer.previousElementSibling?.getBoundingClientRect().bottom ?? 0) >
      footer.getBoundingClientRect().top,
  );
  return [...clippedCells, ...overlappedFooters].map((element) => element.textContent ?? "");
}

async function printPdf(html: string, pdfPath: string): Promise<void> {
  const page = await browser.newPage();
  await page.emulateMedia({ media: "print" });
  await page.setContent(html);
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  assert.deepEqual(await page.evaluate(findOverflows), []);
  await page.close();
}

function readPageTexts(pdfPath: string): string[] {
  const text = execFileSync("pdftotext", ["-layout", pdfPath, "-"], { encoding: "utf8" });
  return text.split("\f").slice(0, -1);
}

function checkPaperSize(pdfPath: string, paper: Paper): void {
  const info = execFileSync("pdfinfo", [pdfPath], { encoding: "utf8" });
  assert.match(info, new RegExp(`Page size:.*\\(${paper.name}\\)`, "i"));
}

function checkRepeatedText(pages: readonly string[], { report, numberFormat }: PdfCase): void {
  const repeatedTexts = [
    report.title,
    DISCLAIMER,
    ...report.totals.flatMap(({ label, value }) => [label, formatReportText(value, numberFormat)]),
    report.table?.columns.map((column) => column.header).join(" ") ?? "",
  ];
  pages.forEach((page, index) => {
    const pageText = page.replace(/\s+/g, " ");
    for (const expected of [...repeatedTexts, `Page ${index + 1} of ${pages.length}`]) {
      assert.ok(pageText.includes(expected), `Page ${index + 1} lacks "${expected}"`);
    }
  });
}

function checkRows(pages: readonly string[], { report }: PdfCase): void {
  const rowNumbers = pages.map((page) =>
    [...page.matchAll(/^ *(\d+) +[A-Z][a-z]{2} \d/gm)].map((match) => Number(match[1])),
  );
  assert.deepEqual(
    rowNumbers.flat(),
    report.table?.rows.map((_, index) => index + 1),
  );
  assert.notDeepEqual(rowNumbers.at(-1), [], "The last page has no rows");
}

before(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  browser = await launchChromium();
});

after(() => browser.close());

for (const pdfCase of PDF_CASES) {
  for (const paperKey of ["letter", "a4"] as const) {
    test(`${pdfCase.name} on ${paperKey}`, async () => {
      const { name, report, numberFormat, preparedFor, expectedPageCounts } = pdfCase;
      const paper = PAPERS[paperKey];
      const pdfPath = path.join(OUTPUT_DIRECTORY, `${name}-${paperKey}.pdf`);
      const options = { numberFormat, paper, preparedFor, createdAt: CREATED_AT };
      const { html, pageCount } = renderReportHtml(report, options);

      await printPdf(html, pdfPath);

      const pages = readPageTexts(pdfPath);
      assert.equal(pages.length, pageCount);
      assert.equal(pages.length, expectedPageCounts[paperKey]);
      checkPaperSize(pdfPath, paper);
      checkRepeatedText(pages, pdfCase);
      checkRows(pages, pdfCase);
    });
  }
}
