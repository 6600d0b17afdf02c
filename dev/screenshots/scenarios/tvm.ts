import { WIDEST_FORMAT, type AppDriver, type Scenario } from "@/dev/screenshots/app-driver";

async function openTvm(app: AppDriver): Promise<void> {
  await app.tap("Finance", "Time value of money");
}

export const scenarios: Scenario[] = [
  {
    name: "tvm",
    async run(app) {
      await openTvm(app);
      await app.capture("1-empty");
      await app.enterNumber("Periods", "30 × 12 Next 6 Next Next Next 0");
      await app.enterNumber("Present value", "200000");
      await app.capture("2-pad");
      await app.pressKeys("Solve");
      await app.capture("3-solved");
      await app.longPress("Payment");
      await app.capture("4-figure-menu");
      await app.tap("Store in M3");
      await app.enterNumber("Future value", "RCL");
      await app.capture("5-recall");
      await app.tap("Cancel", "Hide number pad", "Compounding");
      await app.capture("6-compounding");
      await app.enterNumber("Other count a year", "3");
      await app.capture("7-other-count");
      await app.pressKeys("Done");
      await app.tap("Back");
      await app.capture("8-finance-list");
    },
  },
  {
    name: "tvm-errors",
    adBehavior: "failure",
    async run(app) {
      await openTvm(app);
      await app.enterNumber("Periods", "5 ÷ 0 Solve");
      await app.capture("1-blank-fields");
      await app.enterNumber("Periods", "60 Next Next 1602.62 Next 297 Next 1511.35 Solve");
      await app.capture("2-no-solution");
      await app.enterNumber("Payment", "± Solve");
      await app.capture("3-two-rates");
      await app.tap("Clear all fields");
      await app.capture("4-undo");
    },
  },
  {
    name: "tvm-widest",
    settings: WIDEST_FORMAT,
    async run(app) {
      await openTvm(app);
      await app.enterNumber(
        "Periods",
        "1200 Next 18.125 Next 98765432100.12 ± Next 123456789 ± Solve",
      );
      await app.capture("solved");
    },
  },
];
