import type { NumberStyle, TextPart } from "@/config/number-styles";
import type { ToolKind } from "@/config/tool-kinds";
import { type AppDriver, type Scenario, WIDEST_FORMAT } from "@/dev/screenshots/app-driver";
import type { HistoryEntry } from "@/stores/history-store";

const HOUR_MS = 3_600_000;
const MAX_MOUNTED_ROW_COUNT = 100;

function style(value: number, numberStyle: NumberStyle = "plain"): TextPart {
  return { value, style: numberStyle };
}

/** One summary for each of several tools, with amounts multiplied by `factor`. */
function createSummaries(factor: number): [ToolKind, TextPart[]][] {
  return [
    [
      "tvm",
      [
        "PMT ",
        style(-1199.101 * factor, "amount"),
        " · ",
        style(360),
        " at ",
        style(6, "plainPercent"),
      ],
    ],
    ["cashflow", ["NPV ", style(243.426 * factor, "amount"), " · IRR ", style(23.375, "percent")]],
    [
      "keypad",
      [
        "(",
        style(1250 * factor),
        " + ",
        style(380 * factor),
        ") × 12 = ",
        style(19560 * factor, "amount"),
      ],
    ],
    ["scale", [style(2, "meters"), " m · 40 mm at 1:50"]],
    ["percent", ["Margin ", style(25, "percent"), " · cost ", style(60 * factor)]],
    ["stats2", ["r ", style(0.98712, "correlation"), " · ", style(5000), " points"]],
    [
      "rate",
      ["Effective ", style(12.6825, "percent"), " · ", style(12, "plainPercent"), " monthly"],
    ],
  ];
}

function createEntries(entryCount: number, factor: number): HistoryEntry[] {
  const summaries = createSummaries(factor);
  return Array.from({ length: entryCount }, (_, index) => {
    const [tool, summaryParts] = summaries[index % summaries.length];
    const ageHours = 24 * Math.floor(index / 3) + 0.3 * (index % 3);
    const createdAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    return {
      id: String(index),
      tool,
      inputs: {},
      result: {},
      summary: "",
      summaryParts,
      createdAt,
    };
  });
}

async function swipeLeft(app: AppDriver, label: RegExp): Promise<void> {
  await app.findByLabel(label).scrollIntoViewIfNeeded();
  const box = await app.findByLabel(label).boundingBox();
  if (box === null) throw new Error(`No visible row has label ${label}`);
  const y = box.y + box.height / 2;
  // Touch events, because a mouse drag ends with a click on the row.
  const session = await app.page.context().newCDPSession(app.page);
  for (let distance = 0; distance <= 120; distance += 12) {
    const type = distance === 0 ? "touchStart" : "touchMove";
    const touchPoints = [{ x: box.x + 260 - distance, y }];
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export const scenarios: Scenario[] = [
  {
    name: "history-empty",
    async run(app) {
      await app.tap("More", "History");
      await app.capture("1");
    },
  },
  {
    name: "history",
    documents: { history: createEntries(7, 1) },
    async run(app) {
      await app.tap("More", "History");
      await swipeLeft(app, /^Cash flow: /);
      await app.capture("1-swipe");
      await app.page.getByText("Delete", { exact: true }).nth(1).click();
      await app.capture("2-undo");
      await app.tap("Undo");
      await app.enterText("Search history", "1199.10");
      await app.capture("3-search");
      await app.tap("Show Stats");
      await app.capture("4-no-matches");
      await app.tap("Show all history", "Delete all history");
      await app.capture("5-delete-all");
      await app.tap("Cancel", "Export history");
      await app.capture("6-export");
      await app.tap("Export PDF");
      await app.page.waitForTimeout(1000);
      await app.capture("7-report");
    },
  },
  {
    name: "history-widest",
    settings: WIDEST_FORMAT,
    documents: { history: createEntries(1000, 8_765_432) },
    async run(app) {
      await app.tap("More", "History");
      await app.capture("1-top");
      await app.scrollBy(6000);
      await app.capture("2-scrolled");
      await app.tap("Export history", "Export PDF", "Back");
      const rowCount = await app.page.getByText("Delete", { exact: true }).count();
      if (rowCount > MAX_MOUNTED_ROW_COUNT) {
        throw new Error(`rowCount is ${rowCount} after the report preview covered the list`);
      }
    },
  },
];
