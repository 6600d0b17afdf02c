import { screen } from "@testing-library/react-native";

import { getHistoryEntries } from "@/stores/history-store";

import { renderApp, restartApp } from "./support/render-app";
import { writeStorageFixture } from "./support/storage-fixtures";
import { enterNumber, getControl, getField, getFigure, tap } from "./support/user-actions";

async function openPercentTools(options = {}) {
  await renderApp(options);
  await tap("Finance", "Percent tools");
}

async function solveMarkup() {
  await openPercentTools();
  await tap("Markup");
  await enterNumber("Cost", "80 Next 25 Solve");
}

test("cost and price give the margin, the profit and the markup", async () => {
  await openPercentTools();

  await enterNumber("Cost", "60 Next 100 Solve");

  expect(getFigure("Margin")).toHaveTextContent("40.00%");
  expect(getFigure("Profit")).toHaveTextContent("40.00");
  expect(getFigure("As a markup")).toHaveTextContent("66.67%");
});

test("cost and markup give the price and the margin", async () => {
  await solveMarkup();

  expect(getField("Price")).toHaveDisplayValue("100.00");
  expect(getFigure("As a margin")).toHaveTextContent("20.00%");
});

test("−50 to −25 is a rise of 50%", async () => {
  await openPercentTools();
  await tap("Percent change");

  await enterNumber("Old value", "50 ± Next 25 ± Solve");

  expect(screen.getByText("From −50 to −25 is a rise of 50.00%.")).toBeOnTheScreen();
});

test("a part and its percent give the total", async () => {
  await openPercentTools();
  await tap("Percent of total");

  await enterNumber("Part", "30 Next Next 15 Solve");

  expect(getFigure("Total")).toHaveTextContent("200.00");
});

test("a margin of 100% is refused and saves no history", async () => {
  await openPercentTools();

  await enterNumber("Cost", "60 Next Next 100 Solve");

  expect(screen.getByText(/No price gives a margin of 100% or more/)).toBeOnTheScreen();
  expect(getHistoryEntries()).toEqual([]);
});

test("editing an input blanks the answer", async () => {
  await solveMarkup();

  await enterNumber("Cost", "90");

  expect(getField("Price")).toHaveDisplayValue("");
});

test("each tab keeps its own inputs", async () => {
  await solveMarkup();

  await tap("Margin");

  expect(getField("Cost")).toHaveDisplayValue("");
});

test("the tab and its answer survive a restart", async () => {
  await solveMarkup();

  await restartApp();

  expect(getControl("Markup")).toBeChecked();
  expect(getFigure("Price")).toHaveTextContent("100.00");
});

test("the Finance list shows the latest answer", async () => {
  await solveMarkup();

  await tap("Back");

  expect(screen.getByText("Price 100.00")).toBeOnTheScreen();
});

test("a history entry reloads its tab and saves nothing", async () => {
  await solveMarkup();
  await tap("Clear all fields", "Percent change");

  await tap("More", "History", /^Percent tools: /);

  expect(getField("Markup")).toHaveDisplayValue("25");
  expect(getHistoryEntries().map((entry) => entry.summary)).toEqual([
    "Price 100.00 · cost 80 · markup 25%",
  ]);
});

test("inputs stored in format version 1 open", async () => {
  await openPercentTools({ prepareStorage: () => writeStorageFixture("percent-drafts", 1) });

  expect(getFigure("Change")).toHaveTextContent("15.00%");
});
