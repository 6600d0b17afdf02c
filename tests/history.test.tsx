import { fireEvent, screen } from "@testing-library/react-native";

import { recordCalculation } from "@/shared/history/record-calculation";
import { addHistoryEntry, getHistoryEntries } from "@/stores/history-store";

import { renderApp, restartApp } from "./support/render-app";
import { isPayloadKey } from "./support/storage-double";
import { enterNumber, enterText, flushUpdates, getControl, tap } from "./support/user-actions";

const MORTGAGE = "Time value of money: PMT −1,199.10";
const PROJECT = "Cash flow: NPV 243.43";
const SUM = "Calculator: 2 + 3 = 5";
const ROW_LABEL = /^(Time value of money|Cash flow|Calculator): /;

function recordSamples(): void {
  addHistoryEntry({
    id: "sum",
    tool: "keypad",
    inputs: {},
    result: 5,
    summary: "2 + 3 = 5",
    summaryParts: ["2 + 3 = 5"],
    createdAt: new Date(2020, 2, 5, 12).toISOString(),
  });
  recordCalculation({
    tool: "cashflow",
    inputs: { rows: Array(100).fill({ amount: 500, count: 1 }) },
    result: {},
    summaryParts: ["NPV ", { value: 243.426, style: "amount" }],
  });
  recordCalculation({
    tool: "tvm",
    inputs: {},
    result: {},
    summaryParts: ["PMT ", { value: -1199.10105, style: "amount" }],
  });
}

async function openHistory(options = {}) {
  const app = await renderApp({ prepareStorage: recordSamples, ...options });
  await tap("More", "History");
  return app;
}

function getRowLabels(): string[] {
  return screen.queryAllByLabelText(ROW_LABEL).map(({ props }) => props.accessibilityLabel);
}

async function solveMortgage(...optionLabels: string[]): Promise<void> {
  await renderApp();
  await tap("Finance", "Time value of money", ...optionLabels);
  await enterNumber("Periods", "360 Next 6 Next 200000 Next Next 0 Solve");
}

test("a reload restores the payments per year and Begin", async () => {
  await solveMortgage("Payments per year", "Quarterly", /Begin/);
  await tap("Payments per year", "Monthly", /End/);

  await tap("More", "History", ROW_LABEL);

  expect(getControl(/Begin/)).toBeChecked();
  expect(getControl("Payments per year")).toHaveTextContent(/Quarterly|4/);
});

test("Back from a reloaded tool returns to the Finance list", async () => {
  await solveMortgage();
  await tap("More", "History", ROW_LABEL);

  await tap("Back");

  expect(screen.getByRole("heading", { name: "Finance" })).toBeOnTheScreen();
});

test("an empty History says what it is for", async () => {
  await openHistory({ prepareStorage: undefined });

  expect(screen.getByText("No calculations yet")).toBeOnTheScreen();
  expect(getControl("Delete all history")).toBeDisabled();
});

test("entries are listed newest first, under their day", async () => {
  await openHistory();

  expect(getRowLabels()).toEqual([MORTGAGE, PROJECT, SUM]);
  expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Mar 5, 2020" })).toBeOnTheScreen();
});

test("numbers follow the current format, not the one that they were saved in", async () => {
  await openHistory();

  await tap("Back", "Settings", "Comma", "4 decimals", "Back", "History");

  expect(getRowLabels()).toContain("Cash flow: NPV 243,4260");
});

test("a search finds a number without its sign and grouping", async () => {
  await openHistory();

  await enterText("Search history", "1199.10");

  expect(getRowLabels()).toEqual([MORTGAGE]);
});

test("a filter shows the entries of one tab", async () => {
  await openHistory();

  await tap("Show Calculator");

  expect(getRowLabels()).toEqual([SUM]);
});

test("a search without matches offers the whole history", async () => {
  await openHistory();
  await enterText("Search history", "bond");

  await tap("Show all history");

  expect(getRowLabels()).toHaveLength(3);
});

test("the button behind a row deletes it, also after a restart", async () => {
  await openHistory();

  fireEvent.press(screen.getAllByLabelText("Delete", { hidden: true })[1]);
  await restartApp();
  await tap("History");

  expect(getRowLabels()).toEqual([MORTGAGE, SUM]);
});

test("a screen reader can delete a row, and Undo puts it back", async () => {
  await openHistory();
  fireEvent(getControl(PROJECT), "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await flushUpdates();
  expect(getRowLabels()).not.toContain(PROJECT);

  await tap("Undo");

  expect(getHistoryEntries().map(({ tool }) => tool)).toEqual(["tvm", "cashflow", "keypad"]);
});

test.each([
  ["Delete all", 0],
  ["Cancel", 3],
])("deleting all asks first: %s leaves %i entries", async (answer, entryCount) => {
  await openHistory();

  await tap("Delete all history", answer);

  expect(getHistoryEntries()).toHaveLength(entryCount);
});

test("an entry whose inputs cannot be read shows an error and stays", async () => {
  const { storage } = await openHistory();
  storage.isReadFailing = isPayloadKey;

  await tap(PROJECT);

  expect(screen.getByText(/inputs of this calculation could not be read/)).toBeOnTheScreen();
  expect(getRowLabels()).toContain(PROJECT);
});

test("the CSV has the entries that the filter shows", async () => {
  const { device } = await openHistory();

  await tap("Show Finance", "Export history", "Export CSV");

  const [{ text }] = device.files.shareTextFile.mock.calls[0];
  expect(text).toContain('"Time value of money","PMT −1,199.10"');
  expect(text).toContain('"Cash flow","NPV 243.43"');
  expect(text).not.toContain("2 + 3");
});

test("1,000 entries mount fewer than 60 rows", async () => {
  await openHistory({
    prepareStorage() {
      for (let index = 0; index < 1000; index++) {
        recordCalculation({ tool: "keypad", inputs: {}, result: 0, summaryParts: [`${index}`] });
      }
    },
  });

  expect(getRowLabels()[0]).toBe("Calculator: 999");
  expect(getRowLabels().length).toBeLessThan(60);
});
