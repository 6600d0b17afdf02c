import { WIDEST_FORMAT, type AppDriver, type Scenario } from "@/dev/screenshots/app-driver";

async function openAmortization(app: AppDriver): Promise<void> {
  await app.tap("Finance", "Amortization");
}

async function setFirstPaymentDate(app: AppDriver): Promise<void> {
  await app.tap("First payment date");
  await app.enterText("Date", "2027-01-15");
  await app.tap("Use this date");
}

/** Scrolls the schedule, which is in the right half of a tablet's window. */
async function scrollTable(app: AppDriver, distance: number): Promise<void> {
  await app.page.getByTestId("schedule-table").hover();
  await app.page.mouse.wheel(0, distance);
}

async function waitForPreviewText(app: AppDriver, text: string): Promise<void> {
  await app.page.frameLocator("iframe").getByText(text).first().waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: "amortization",
    async run(app) {
      await openAmortization(app);
      await app.capture("1-empty");
      await app.enterNumber("Loan amount", "200000 Next 6 Next 360");
      await app.capture("2-pad");
      await app.tap("Hide number pad");
      await setFirstPaymentDate(app);
      await app.scrollBy(1000);
      await app.capture("3-options");
      await app.tap("Solve");
      await app.capture("4-schedule");
      await scrollTable(app, 900);
      await app.capture("5-sticky-header");
      await scrollTable(app, -900);
      await app.tap("By year");
      await app.capture("6-by-year");
      await app.tap("Full precision");
      await app.capture("7-rounding");
      await app.tap("Close", "Edit the loan");
      await app.scrollBy(-1000);
      await app.capture("8-solved-form");
    },
  },
  {
    name: "amortization-extras",
    async run(app) {
      await openAmortization(app);
      await app.tap("Try a mortgage", "Pay extra");
      await app.capture("1-empty");
      await app.enterNumber("Extra each payment", "200");
      await app.capture("2-pad");
      await app.tap("Hide number pad", "Add one-off");
      await app.enterNumber("Amount", "10000 Done");
      await app.capture("3-error");
      await app.enterNumber("With payment no.", "12 Done");
      await app.capture("4-savings");
      await app.tap("Export PDF");
      await app.enterText("Prepared for", "Acme Ltd");
      await waitForPreviewText(app, "Prepared for Acme Ltd");
      await app.capture("5-preview");
    },
  },
  {
    name: "amortization-compare",
    async run(app) {
      await openAmortization(app);
      await app.tap("Try a mortgage", "Compare");
      await app.capture("1-empty");
      await app.tap("Try other terms");
      await app.enterNumber("Annual rate", "5.25 Next 180 Solve");
      await app.tap("Edit the loan");
      await app.enterNumber("Annual rate", "5.75 Next 240 Solve");
      await app.tap("Compare");
      await app.capture("2-loans");
      await app.tap(/^180 payments of /);
      await app.capture("3-opened");
    },
  },
  {
    name: "amortization-errors",
    adBehavior: "failure",
    async run(app) {
      await openAmortization(app);
      await app.enterNumber("Loan amount", "200000 Next Next 1500 Solve");
      await app.capture("1-invalid-fields");
      await app.enterNumber("Annual rate", "6 Next 36 Next 900 Solve");
      await app.capture("2-growing-balance");
      await app.tap("Back", "Back", "Time value of money", "Try a savings goal", "Amortize");
      await app.capture("3-not-a-loan");
      await app.tap("Export PDF");
      await waitForPreviewText(app, "Page 1 of 1");
      await app.capture("4-tvm-preview");
    },
  },
  {
    name: "amortization-widest",
    settings: WIDEST_FORMAT,
    async run(app) {
      await openAmortization(app);
      await setFirstPaymentDate(app);
      await app.tap("Begin");
      await app.enterNumber("Loan amount", "98765432100.12 Next 6.125 Next 1200 Solve");
      await app.capture("1-summary");
      await scrollTable(app, 200_000);
      await app.capture("2-last-rows");
      await app.tap("Edit the loan");
      await app.enterNumber("Periods", "600 Solve");
      await app.tap("Compare");
      await app.capture("3-compare");
    },
  },
];
