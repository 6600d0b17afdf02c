import { SEPARATORS } from "@/config/settings-types";
import { renderReportCsv } from "@/shared/reports/report-csv";

import { analyzeDataSet } from "./analyze-data-set";
import { buildStatisticsReport } from "./build-statistics-report";
import type { DataRow, DataSetKind } from "./data-point";
import { createDataSet } from "./data-set";
import { parsePointTable } from "./parse-point-table";

function buildReport(kind: DataSetKind, rows: DataRow[]): ReturnType<typeof buildStatisticsReport> {
  return buildStatisticsReport(analyzeDataSet(createDataSet(kind, rows)), "Trial 2", []);
}

test("the report gives the reason for an undefined line", () => {
  const report = buildReport("two", [
    { x: 1, y: 2 },
    { x: 1, y: 4 },
  ]);

  expect(report.totals[0]).toEqual({ label: "Slope a", value: "—" });
  expect(report.notes).toContain("All x values are equal, so no line fits them.");
});

test("the report counts the rows that were left out", () => {
  expect(buildReport("two", [{ x: 1, y: 2 }, { x: 3 }]).notes).toContainEqual([
    { value: 1, style: "plain" },
    " row",
    " with a missing value is left out.",
  ]);
});

describe.each(SEPARATORS)("a CSV export with the %s setting", (separator) => {
  test.each<[string, DataSetKind, DataRow[]]>([
    ["values", "one", [{ x: 1.125 }, { x: -2 }]],
    ["many values", "one", Array.from({ length: 5000 }, (_, index) => ({ x: index }))],
    ["values with frequencies", "one", [{ x: 1, freq: 2 }]],
    [
      "pairs",
      "two",
      [
        { x: 1, y: 2.5 },
        { x: 2, y: -4000 },
      ],
    ],
  ])("of %s imports as the same points", (_name, kind, rows) => {
    const csv = renderReportCsv(buildReport(kind, rows), { decimals: 2, separator });

    expect(parsePointTable(csv, separator)).toMatchObject({ points: rows });
  });
});
