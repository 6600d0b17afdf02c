import { WIDEST_FORMAT, type AppDriver, type Scenario } from "@/dev/screenshots/app-driver";

/** Returns a header and `rowCount` rows that scatter around a line, the same on every run. */
function createTable(rowCount: number, scale: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const x = 50 + 25 * Math.sin(index * 12.9898) + 20 * Math.sin(index * 4.1414);
    const y = 90 - 2.1 * x + 18 * Math.sin(index * 78.233) + 14 * Math.sin(index * 7.77);
    return `Site ${index + 1}\t${(x * scale).toFixed(2)}\t${(y * scale).toFixed(2)}\t${1 + (index % 9)}`;
  });
  return ["Survey results", "Site\tDepth\tTemperature\tVisits", ...rows].join("\n");
}

async function pasteTable(app: AppDriver, text: string): Promise<void> {
  await app.setClipboard(text);
  await app.tap("Stats", "Import", "Paste");
}

export const scenarios: Scenario[] = [
  {
    name: "stats",
    async run(app) {
      await app.tap("Stats", "2 variables");
      await app.capture("1-empty");
      await app.tap("Try an example");
      await app.capture("2-editor");
      await app.tap("Results");
      await app.capture("3-results");
      await app.scrollBy(2000);
      await app.capture("4-results-end");
      await app.enterNumber("If x is", "9 Done");
      await app.tap("Plot");
      await app.findByLabel(/^Scatter plot/).click({ force: true });
      await app.capture("5-plot");
      await app.enterNumber("If y is", "30");
      await app.capture("6-forecast");
      await app.pressKeys("Done");
      await app.tap("Export PDF");
      await app.page.waitForTimeout(1000);
      await app.capture("7-report");
    },
  },
  {
    name: "stats-one",
    adBehavior: "failure",
    async run(app) {
      await app.tap("Stats", "Try an example", "Frequencies", "Add row");
      await app.pressKeys("58 Next 3 Next 61.5");
      await app.capture("1-pad");
      await app.pressKeys("Done");
      await app.tap("Results");
      await app.capture("2-results");
      await app.tap("Plot", "Next bar", "Next bar");
      await app.capture("3-histogram");
    },
  },
  {
    name: "stats-sets",
    async run(app) {
      await app.tap("Stats", "Data sets");
      await app.capture("1-empty");
      await app.tap("Close", "2 variables");
      await app.enterNumber("x, row 1", "0.1 Next 2 Next 0.1 Next Next 0.1 Next 6 Done");
      await app.capture("2-missing");
      await app.tap("Plot");
      await app.capture("3-no-line");
      await app.tap("Back", "Data sets", "New set");
      await app.capture("4-replace");
      await app.tap("Save them first");
      await app.enterText("Name", "Pendulum timings, second attempt in lab");
      await app.capture("5-name");
      await app.tap("Save", "Try an example", "Save set", "Save", "Data sets");
      await app.capture("6-list");
    },
  },
  {
    name: "stats-import",
    async run(app) {
      await app.tap("Stats", "Import");
      await app.capture("1-empty");
      await app.enterText("Table text", "1,200\n3,400\n5,600");
      await app.capture("2-ambiguous");
      await app.enterText("Table text", "Hours,Score\n1,52\n2,absent\n3,71");
      await app.capture("3-error");
      await app.setClipboard(createTable(5000, 1));
      await app.tap("Paste");
      await app.capture("4-preview");
      await app.scrollBy(2000);
      await app.capture("5-columns");
      await app.tap("Import 5,000 rows");
      await app.scrollBy(400_000);
      await app.capture("6-full");
      await app.tap("Plot");
      await app.capture("7-plot");
      await app.tap("Back");
      await app.capture("8-back");
    },
  },
  {
    name: "stats-forecast",
    async run(app) {
      await app.setClipboard(
        "Year\tRevenue\n2021\t$1,250\n2022\t$1,410\n2023\t$1,525\n2024\t$1,760",
      );
      await app.tap("Stats");
      await app.enterNumber("x, row 1", "Paste");
      await app.capture("1-pasted");
      await app.tap("Import 4 rows", "Results");
      await app.enterNumber("If x is", "2026");
      await app.capture("2-pad");
      await app.pressKeys("Done");
      await app.tap("Plot");
      await app.capture("3-plot");
      await app.enterNumber("If y is", "5 ÷ 0 Done");
      await app.capture("4-error");
    },
  },
  {
    name: "stats-widest",
    settings: WIDEST_FORMAT,
    async run(app) {
      await pasteTable(app, createTable(200, 1e8));
      await app.tap("Frequency: Visits", "Import 200 rows");
      await app.capture("1-editor");
      await app.tap("Results");
      await app.capture("2-results");
      await app.scrollBy(600);
      await app.capture("3-summary");
      await app.tap("Plot", "Next point");
      await app.capture("4-plot");
    },
  },
];
