import { WIDEST_FORMAT, type AppDriver, type Scenario } from "@/dev/screenshots/app-driver";

const END_OF_LIST = 20_000;
/** A drag starts from the last reported scroll offset, which the browser reports late. */
const SCROLL_SETTLE_MS = 1000;

async function openCashFlow(app: AppDriver): Promise<void> {
  await app.tap("Finance", "Cash flow");
}

async function saveList(app: AppDriver, name: string): Promise<void> {
  await app.tap("Save list");
  await app.enterText("Name", name);
  await app.tap("Save");
}

/** Holds a row's handle and moves it most of the way to `targetSymbol`, without releasing it. */
async function dragRow(app: AppDriver, symbol: string, targetSymbol: string): Promise<void> {
  const handle = app.findByLabel(`${symbol} options`);
  // Near an edge of the list, a drag would scroll it.
  await handle.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await app.page.waitForTimeout(SCROLL_SETTLE_MS);
  await handle.hover();
  const box = await handle.boundingBox();
  const targetBox = await app.findByLabel(`${targetSymbol} options`).boundingBox();
  if (!box || !targetBox) throw new Error(`The handle of ${symbol} or ${targetSymbol} is hidden`);
  const distance = 0.85 * (targetBox.y - box.y);
  await app.page.mouse.down();
  await app.page.waitForTimeout(500);
  await app.page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distance, {
    steps: 12,
  });
}

/** CF0 and 100 rows of 99 periods, with amounts in the billions that change sign. */
function createLargestColumn(): string {
  const rows = Array.from({ length: 100 }, (_, index) => {
    const amount = (index % 7 === 6 ? -9_876_543_210 : 1_234_567_890) + index;
    return `${amount},12\n`.repeat(99);
  });
  return `-98765432100,12\n${rows.join("")}`;
}

export const scenarios: Scenario[] = [
  {
    name: "cash-flow",
    async run(app) {
      await openCashFlow(app);
      await app.capture("1-empty");
      await app.enterNumber("Discount rate per period", "10 Next 1000 ± Next 500 Next 3");
      await app.capture("2-pad");
      await app.pressKeys("Solve");
      await app.capture("3-solved");
      await app.scrollBy(END_OF_LIST);
      await app.capture("4-details");
      await app.tap("Export PDF");
      await app.page.frameLocator("iframe").getByText("Page 1 of 1").waitFor();
      await app.capture("5-report");
    },
  },
  {
    name: "cash-flow-rows",
    adBehavior: "failure",
    async run(app) {
      await openCashFlow(app);
      await app.tap("Try two IRRs");
      await app.capture("1-two-irrs");
      await app.scrollBy(END_OF_LIST);
      await app.capture("2-two-irrs-details");
      await app.tap("CF1 options");
      await app.capture("3-options");
      // A browser reports no layout for a row that only moves, so the drag needs a fresh mount.
      await app.page.reload();
      await dragRow(app, "CF1", "CF2");
      await app.capture("4-dragging");
      await app.page.mouse.up();
      await app.findByLabel("CF2 amount", 'input[value="230,000"]').waitFor();
      await app.capture("5-dropped");
      await app.tap("CF1 options", "Delete row");
      await app.capture("6-undo");
    },
  },
  {
    name: "cash-flow-errors",
    async run(app) {
      await openCashFlow(app);
      await app.enterNumber("CF1 amount", "250 Next 120 Solve");
      await app.capture("1-invalid");
      await app.enterNumber("CF0 amount", "100 Next Next 2 Solve");
      await app.capture("2-irr-undefined");
      await app.scrollBy(END_OF_LIST);
      await app.capture("3-reasons");
      await app.setClipboard("-1000\n250\nabc\n300");
      await app.tap("Paste column");
      await app.capture("4-paste");
    },
  },
  {
    name: "cash-flow-lists",
    async run(app) {
      await openCashFlow(app);
      await app.tap("Saved lists");
      await app.capture("1-empty");
      await app.tap("Close", "Try a project", "Save list");
      await app.capture("2-name");
      await app.tap("Close");
      await saveList(app, "Packing line");
      await app.enterNumber("CF1 amount", "12500.75 Next 24 Solve");
      await saveList(app, "Warehouse extension, optimistic scenario");
      await app.enterNumber("CF0 amount", "250000 ± Solve");
      await app.capture("3-edited");
      await app.tap("Saved lists");
      await app.capture("4-filled");
      await app.tap("Packing line");
      await app.capture("5-confirm");
    },
  },
  {
    name: "cash-flow-largest",
    settings: WIDEST_FORMAT,
    async run(app) {
      await openCashFlow(app);
      await app.setClipboard(createLargestColumn());
      await app.tap("Paste column");
      await app.capture("1-paste");
      await app.tap(/^Paste .* amounts$/);
      await app.enterNumber("Discount rate per period", "0.125 Solve");
      await app.capture("2-solved");
      // A tablet shows these results beside the list, and has no such button.
      if (await app.findByLabel("Chart and more results").isVisible()) {
        await app.tap("Chart and more results");
        await app.capture("2-more-results");
        await app.tap("Close");
      }
      // A virtualized list grows as it measures its rows.
      for (let step = 0; step < 12; step++) {
        await app.scrollBy(END_OF_LIST);
        await app.page.waitForTimeout(300);
      }
      await app.capture("3-end");
      await app.scrollBy(-700);
      await app.capture("4-last-rows");
    },
  },
];
