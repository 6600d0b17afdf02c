import { screen } from "@testing-library/react-native";

import { getHistoryEntries } from "@/stores/history-store";

import { renderApp, restartApp } from "./support/render-app";
import { writeStorageFixture } from "./support/storage-fixtures";
import { enterNumber, getControl, getField, getFigure, tap } from "./support/user-actions";

async function openRateConversion(options = {}) {
  await renderApp(options);
  await tap("Finance", "Rate conversion");
}

async function solveNominalRate(compounding = "Monthly") {
  await openRateConversion();
  await tap("Compounding per year", compounding);
  await enterNumber("Nominal rate", "12 Solve");
}

test("12% compounded monthly is 12.68% effective and 1% a period", async () => {
  await solveNominalRate();

  expect(getFigure("Effective rate")).toHaveTextContent("12.68%");
  expect(getFigure("Rate per period")).toHaveTextContent("1.00%");
});

test("12% compounded continuously is 12.75% effective", async () => {
  await solveNominalRate("Continuous");

  expect(getFigure("Effective rate")).toHaveTextContent("12.75%");
});

test("the equivalent nominal rates are listed", async () => {
  await solveNominalRate();

  // 4 × (1.01³ − 1)
  expect(getFigure("Quarterly")).toHaveTextContent("12.12%");
});

test("typing the effective rate makes the nominal rate the unknown", async () => {
  await solveNominalRate("Twice a year");

  await enterNumber("Effective rate", "21 Solve");

  expect(getFigure("Nominal rate")).toHaveTextContent("20.00%");
});

test.each([
  ["Nominal rate", "1200 ±", /loses 100% or more each period/],
  ["Effective rate", "100 ±", "Enter a rate above −100%."],
])("%s %s is refused", async (label, keys, message) => {
  await openRateConversion();

  await enterNumber(label, `${keys} Solve`);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("an effective rate that overflows says so", async () => {
  await openRateConversion();
  await tap("Compounding per year", "Continuous");

  await enterNumber("Nominal rate", "99999 Solve");

  expect(screen.getByText(/too large to calculate/)).toBeOnTheScreen();
});

test("the inputs and the answer survive a restart", async () => {
  await solveNominalRate("Continuous");

  await restartApp();

  expect(getFigure("Effective rate")).toHaveTextContent("12.75%");
});

test("a history entry reloads its compounding and saves nothing", async () => {
  await solveNominalRate("Quarterly");
  await tap("Clear all fields");

  await tap("More", "History", /^Rate conversion: /);

  expect(getControl("Compounding per year")).toHaveAccessibilityValue({ text: "4" });
  expect(getHistoryEntries().map((entry) => entry.summary)).toEqual([
    "Effective 12.55% · nominal 12% compounded quarterly",
  ]);
});

test("inputs stored in format version 1 open", async () => {
  await openRateConversion({ prepareStorage: () => writeStorageFixture("rate-draft", 1) });

  expect(getField("Effective rate")).toHaveDisplayValue("12.75");
});
