import { screen } from "@testing-library/react-native";

import { getHistoryEntries } from "@/stores/history-store";

import { renderApp, restartApp } from "./support/render-app";
import {
  enterNumber,
  getControl,
  getField,
  getFigure,
  pressKeys,
  tap,
} from "./support/user-actions";

async function openTvm(options = {}) {
  const app = await renderApp(options);
  await tap("Finance", "Time value of money");
  return app;
}

async function solveMortgage(options = {}) {
  const app = await openTvm(options);
  await enterNumber("Periods", "360 Next 6 Next 200000 Next Next 0 Solve");
  return app;
}

test("the answer comes with a sentence and the totals", async () => {
  await solveMortgage();

  expect(screen.getByText("You pay 1,199.10 a month for 30 years.")).toBeOnTheScreen();
  expect(getFigure("Total paid")).toHaveTextContent("431,676.38");
  expect(getFigure("Total interest")).toHaveTextContent("231,676.38");
});

test("the term in years follows N and the payments per year", async () => {
  await openTvm();
  await enterNumber("Periods", "360");

  await tap("Payments per year", "Quarterly");

  expect(screen.getByText("Periods · 90 years", { hidden: true })).toBeOnTheScreen();
});

test("compounding twice a year gives a Canadian mortgage payment", async () => {
  await openTvm();
  await tap("Compounding", "Twice a year");

  await enterNumber("Periods", "300 Next 6 Next 200000 Next Next 0 Solve");

  expect(getField("Payment")).toHaveDisplayValue("−1,279.61");
});

test("another compounding count can be typed", async () => {
  await openTvm();
  await tap("Compounding");

  await enterNumber("Other count a year", "3 Done");

  expect(getControl("Compounding")).toHaveAccessibilityValue({ text: "3" });
});

test("editing another field removes the answer", async () => {
  await solveMortgage();

  await enterNumber("Annual rate", "5");

  expect(getField("Payment")).toHaveDisplayValue("");
  expect(getFigure("Payment")).toHaveTextContent("—");
});

test("clearing another field solves for it from the unrounded answer", async () => {
  await solveMortgage({ settings: { decimals: 6 } });

  await enterNumber("Present value", "Clear Solve");

  expect(getFigure("Present value")).toHaveTextContent("200,000.000000");
});

test("with several blank fields, Solve names them", async () => {
  await openTvm();

  await enterNumber("Periods", "360 Next 6 Next 200000 Solve");

  expect(screen.getByText(/^PMT and FV are blank/)).toBeOnTheScreen();
});

test("with no blank field, Solve asks to clear one", async () => {
  await openTvm();

  await enterNumber("Periods", "1 Next 1 Next 1 Next 1 Next 1 Solve");

  expect(screen.getByText("Clear the one to solve for: N, I/YR, PV, PMT or FV.")).toBeOnTheScreen();
});

test("an invalid value has its error beside the field", async () => {
  await openTvm();

  await enterNumber("Periods", "0 Next");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a number of periods above 0");
});

test("two rates are both shown", async () => {
  await openTvm();
  await tap("Payments per year", "Yearly");

  await enterNumber("Periods", "2 Next Next 100 ± Next 230 Next 362 ± Solve");

  expect(getFigure("Annual rate")).toHaveTextContent("10.00%");
  expect(getFigure("Other rate")).toHaveTextContent("20.00%");
});

test("a problem without a solution saves no history", async () => {
  await openTvm();

  await enterNumber("Periods", "12 Next Next 100 Next 10 Next 0 Solve");

  expect(screen.getByText("No solution for these inputs")).toBeOnTheScreen();
  expect(getHistoryEntries()).toHaveLength(0);
});

test("solving the same inputs twice saves one entry", async () => {
  await solveMortgage();

  await tap("Solve");

  expect(getHistoryEntries().map((entry) => entry.summary)).toEqual(["PMT −1,199.10 · 360 at 6%"]);
});

test("Undo restores cleared inputs", async () => {
  await solveMortgage();

  await tap("Clear all fields", "Undo");

  expect(getFigure("Payment")).toHaveTextContent("−1,199.10");
});

test("inputs survive a tab switch", async () => {
  await openTvm();
  await enterNumber("Present value", "200000");
  await tap("Hide number pad");

  await tap("More", "Finance");

  expect(getField("Present value")).toHaveDisplayValue("200,000");
});

test("the app reopens on the tool with its answer", async () => {
  await solveMortgage();

  await restartApp();

  expect(getFigure("Payment")).toHaveTextContent("−1,199.10");
});

test("the Finance list shows the latest result", async () => {
  await solveMortgage();

  await tap("Back");

  expect(screen.getByText("PMT −1,199.10")).toBeOnTheScreen();
});

test("a failed write raises a toast and the result still displays", async () => {
  const { storage } = await openTvm();
  await enterNumber("Periods", "360 Next 6 Next 200000 Next Next 0");
  storage.remainingWriteCount = 0;

  await pressKeys("Solve");

  expect(await screen.findByRole("alert")).toHaveTextContent(/save/i);
  expect(getFigure("Payment")).toHaveTextContent("−1,199.10");
  storage.remainingWriteCount = Infinity;
});
