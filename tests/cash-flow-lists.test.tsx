import { screen } from "@testing-library/react-native";

import { openCashFlow, solveProject } from "./support/cash-flow-actions";
import { restartApp } from "./support/render-app";
import { writeStorageFixture } from "./support/storage-fixtures";
import {
  enterNumber,
  enterText,
  getControl,
  getField,
  getFigure,
  tap,
} from "./support/user-actions";

async function saveList(name: string) {
  await tap("Save list");
  await enterText("Name", name);
  await tap("Save");
}

async function saveProject() {
  await solveProject();
  await saveList("Press");
}

test("a saved list loads with its rate after a restart", async () => {
  await saveProject();
  await tap("Clear all fields");
  await restartApp();

  await tap("Saved lists", "Press");

  expect(getFigure("NPV")).toHaveTextContent("243.43");
});

test("saving under the same name updates the list", async () => {
  await saveProject();
  await enterNumber("CF1 count", "5");

  await tap("Save list", "Save", "Saved lists");

  expect(screen.getAllByText(/^CF0 −1,000 · /).map((text) => text.props.children)).toEqual([
    "CF0 −1,000 · 5 periods",
  ]);
});

test("saving under another name keeps the first list", async () => {
  await saveProject();
  await enterNumber("CF1 amount", "600");
  await saveList("Faster press");

  await tap("Saved lists", "Press");

  expect(getField("CF1 amount")).toHaveDisplayValue("500");
});

test("another list's name is refused", async () => {
  await saveProject();
  await saveList("Faster press");

  await saveList("press");

  expect(screen.getByText("This name is already in use")).toBeOnTheScreen();
});

test("an incomplete list is not saved", async () => {
  await openCashFlow();

  await tap("Save list");

  expect(screen.getByText("Check CF0")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("cancelling the question before a load keeps the unsaved rows", async () => {
  await saveProject();
  await enterNumber("CF1 amount", "600");

  await tap("Saved lists", "Press", "Cancel");

  expect(getField("CF1 amount")).toHaveDisplayValue("600");
});

test("confirming the question loads the list", async () => {
  await saveProject();
  await enterNumber("CF1 amount", "600");

  await tap("Saved lists", "Press", "Discard and open");

  expect(getField("CF1 amount")).toHaveDisplayValue("500");
});

test("Save them first saves the unsaved rows, then loads the list", async () => {
  await saveProject();
  await enterNumber("CF1 amount", "600");
  await tap("Saved lists", "Press", "Save them first");

  await enterText("Name", "Lathe");
  await tap("Save");

  expect(getField("CF1 amount")).toHaveDisplayValue("500");
  await tap("Saved lists", "Lathe");
  expect(getField("CF1 amount")).toHaveDisplayValue("600");
});

test("Save them first over the list being opened shows the saved rows", async () => {
  await saveProject();
  await enterNumber("CF1 amount", "600");

  await tap("Saved lists", "Press", "Save them first", "Save");

  expect(getField("CF1 amount")).toHaveDisplayValue("600");
});

test("a list is renamed", async () => {
  await saveProject();
  await tap("Saved lists", "Rename Press");

  await enterText("Name", "Lathe");
  await tap("Save");

  expect(getControl("Lathe")).toBeOnTheScreen();
});

test("deleting the only list shows the empty state", async () => {
  await saveProject();

  await tap("Saved lists", "Delete Press");

  expect(screen.getByText("No saved lists")).toBeOnTheScreen();
});

test("Undo restores a deleted list with its rows", async () => {
  await saveProject();
  await tap("Clear all fields", "Saved lists", "Delete Press");

  await tap("Undo", "Press");

  expect(getFigure("NPV")).toHaveTextContent("243.43");
});

test("Undo numbers a restored list whose name was taken meanwhile", async () => {
  await saveProject();
  await saveList("Lathe");
  await tap("Saved lists", "Delete Press", "Rename Lathe");
  await enterText("Name", "Press");
  await tap("Save");

  await tap("Undo");

  expect(getControl("Press (2)")).toBeOnTheScreen();
});

test("lists stored in format version 1 open", async () => {
  await openCashFlow({ prepareStorage: () => writeStorageFixture("cash-flow-lists", 1) });

  await tap("Saved lists", "Packing line");

  expect(getFigure("NPV")).toHaveTextContent("243.43");
});
