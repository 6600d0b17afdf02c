import { screen } from "@testing-library/react-native";

import { restartApp } from "./support/render-app";
import { createLineTable, enterPairs, importTable, openStats } from "./support/statistics-actions";
import { writeStorageFixture } from "./support/storage-fixtures";
import {
  enterNumber,
  enterText,
  getControl,
  getField,
  getFigure,
  pressKeys,
  tap,
} from "./support/user-actions";

async function saveSet(name: string): Promise<void> {
  await tap("Save set");
  await enterText("Name", name);
  await tap("Save");
}

describe("editor", () => {
  test("Next moves from x to y to a new row", async () => {
    await openStats();

    await enterPairs("1 2 3");

    expect(getField("y, row 1")).toHaveDisplayValue("2");
    expect(getField("x, row 2")).toHaveDisplayValue("3");
  });

  test("a cell takes arithmetic and a leading sign", async () => {
    await openStats();

    await enterNumber("x, row 1", "± 1.5 × 4 Done");

    expect(getField("x, row 1")).toHaveDisplayValue("−6");
  });

  test("switching to one variable and back loses no y", async () => {
    await openStats();
    await enterPairs("1 2");

    await tap("1 variable", "2 variables");

    expect(getField("y, row 1")).toHaveDisplayValue("2");
  });

  test("a row with a missing value is marked, counted and left out", async () => {
    await openStats();
    await enterPairs("1 2 2 4 3");
    expect(getField("y, row 3")).toHaveProp("placeholder", "Missing");

    await tap("Results");

    expect(screen.getByText("1 row with a missing value is left out.")).toBeOnTheScreen();
    expect(getFigure("Slope a")).toHaveTextContent("2.00");
  });

  test("the count of missing values leads to the first one", async () => {
    await openStats();
    await enterPairs("1 2 3");

    await tap("1 row with a missing value is left out.");
    await screen.findByLabelText("Hide number pad");
    await pressKeys("8 Done");

    expect(getField("y, row 2")).toHaveDisplayValue("8");
  });

  test("an invalid frequency keeps the previous one and says why", async () => {
    await openStats();
    await tap("Frequencies");
    await enterNumber("x, row 1", "7 Next 4 Done");

    await enterNumber("Frequency, row 1", "2.5 Done");

    expect(getField("Frequency, row 1")).toHaveDisplayValue("4");
    expect(
      screen.getByText(/^Row 1 is unchanged. A frequency is a whole number/),
    ).toBeOnTheScreen();
  });

  test("a deleted row comes back with Undo", async () => {
    await openStats();
    await enterPairs("1 2 3 4");
    await tap("Delete row 1");
    expect(getField("x, row 1")).toHaveDisplayValue("3");

    await tap("Undo");

    expect(getField("x, row 1")).toHaveDisplayValue("1");
  });

  test("the rows survive a restart", async () => {
    await openStats();
    await enterPairs("1 2");

    await restartApp();

    expect(getField("y, row 1")).toHaveDisplayValue("2");
  });

  test("5,000 rows mount fewer than 60", async () => {
    await openStats();

    await importTable(createLineTable(5000));

    expect(screen.getAllByLabelText(/^x, row/).length).toBeLessThan(60);
  });

  test("a full set takes no further row", async () => {
    await openStats();

    await importTable(createLineTable(5000));

    expect(getControl("Add row")).toBeDisabled();
  });

  test("a key renders no other row", async () => {
    await openStats();
    await enterPairs("1 2 3 4");
    await enterNumber("x, row 2", "5");
    const otherFieldProps = getField("x, row 1").props;

    await pressKeys("6");

    expect(getField("x, row 1").props).toBe(otherFieldProps);
  });
});

describe("saved sets", () => {
  test("a saved set loads after a restart", async () => {
    await openStats();
    await enterPairs("1 2");
    await saveSet("Trial");
    await tap("Data sets", "New set");
    await restartApp();

    await tap("Data sets", "Trial");

    expect(getField("y, row 1")).toHaveDisplayValue("2");
  });

  test("saving again replaces the set without asking for a name", async () => {
    await openStats();
    await enterPairs("1 2");
    await saveSet("Trial");
    await enterNumber("x, row 2", "3 Next 4 Done");

    await tap("Save set", "Data sets");

    expect(screen.getAllByLabelText("Trial").map((row) => row.props.accessibilityHint)).toEqual([
      "2 rows · 2 variables",
    ]);
  });

  test("a set can be renamed", async () => {
    await openStats();
    await enterPairs("1 2");
    await saveSet("Trial");

    await tap("Data sets", "Rename Trial");
    await enterText("Name", "Final");
    await tap("Save");

    expect(getControl("Final")).toBeOnTheScreen();
  });

  test("a deleted set comes back with Undo", async () => {
    await openStats();
    await enterPairs("1 2");
    await saveSet("Trial");
    await tap("Data sets", "Delete Trial");
    expect(screen.getByText("No saved sets")).toBeOnTheScreen();

    await tap("Undo");

    expect(getControl("Trial")).toBeOnTheScreen();
  });

  test("cancelling a load keeps the unsaved rows", async () => {
    await openStats();
    await enterPairs("1 2");
    await saveSet("Trial");
    await enterNumber("x, row 1", "9 Done");

    await tap("Data sets", "Trial", "Cancel");

    expect(getField("x, row 1")).toHaveDisplayValue("9");
  });

  test("rows whose saved set was deleted count as unsaved", async () => {
    await openStats();
    await enterPairs("1 2");
    await saveSet("Trial");

    await tap("Data sets", "Delete Trial", "New set");

    expect(screen.getByText("Replace unsaved rows?")).toBeOnTheScreen();
  });

  test("unsaved rows can be saved before they are replaced", async () => {
    await openStats();
    await enterPairs("1 2");

    await tap("Data sets", "New set", "Save them first");
    await enterText("Name", "Trial");
    await tap("Save");
    expect(getField("x, row 1")).toHaveDisplayValue("");

    await tap("Data sets", "Trial");
    expect(getField("x, row 1")).toHaveDisplayValue("1");
  });
});

describe("format version 1", () => {
  test("the working set opens", async () => {
    await openStats({ prepareStorage: () => writeStorageFixture("working-data-set", 1) });

    expect(getField("y, row 2")).toHaveDisplayValue("−4.5");
  });

  test("a saved set opens", async () => {
    await openStats({ prepareStorage: () => writeStorageFixture("data-sets", 1) });

    await tap("Data sets", "Spring samples");

    expect(getField("Frequency, row 1")).toHaveDisplayValue("3");
  });
});
