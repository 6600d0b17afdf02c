import { WIDEST_FORMAT, type AppDriver, type Scenario } from "@/dev/screenshots/app-driver";

const SCROLL_DISTANCE = 640;

const TOOL_TITLES = {
  keypad: "Calculator",
  tvm: "Time value of money",
  amort: "Amortization",
  cashflow: "Cash flow",
  percent: "Percent tools",
  rate: "Rate conversion",
  stats1: "One-variable statistics",
  stats2: "Two-variable statistics",
  scale: "Scales",
};

/** Captures each tool's page at its top and one screen further down. */
async function captureToolPages(app: AppDriver): Promise<void> {
  await app.capture("index");
  for (const [tool, title] of Object.entries(TOOL_TITLES)) {
    await app.findByLabel(title, "[role=button]").click();
    await app.capture(`${tool}-1`);
    await app.scrollBy(SCROLL_DISTANCE);
    await app.capture(`${tool}-2`);
    await app.tap("Back");
  }
}

export const scenarios: Scenario[] = [
  {
    name: "help-formulas",
    async run(app) {
      await app.tap("More", "Formula library");
      await captureToolPages(app);
    },
  },
  {
    name: "help-manual",
    async run(app) {
      await app.tap("More", "Manual");
      await captureToolPages(app);
    },
  },
  {
    name: "help-widest",
    settings: WIDEST_FORMAT,
    async run(app) {
      await app.tap("More", "Manual", "Time value of money");
      await app.scrollBy(SCROLL_DISTANCE / 2);
      await app.capture("example");
    },
  },
  {
    name: "help-about",
    async run(app) {
      await app.tap("More", "About");
      await app.capture("1-about");
      await app.tap("Open-source notices");
      await app.capture("2-notices");
      await app.tap("@expo/vector-icons");
      await app.capture("3-license");
    },
  },
];
