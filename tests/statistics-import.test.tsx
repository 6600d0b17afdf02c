import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import {
  createLineTable,
  enterPairs,
  importTable,
  openStats,
  pasteTable,
} from "./support/statistics-actions";
import { enterNumber, enterText, getField, getFigure, tap } from "./support/user-actions";

test("5,000 pasted rows give their line", async () => {
  await openStats();

  await importTable(createLineTable(5000));
  await tap("Results");

  expect(getFigure("Line of best fit · 5,000 points")).toHaveTextContent("y = 3.00x + 1.00");
});

test("the preview shows the last row and what was skipped", async () => {
  await openStats();

  await pasteTable(`Trial\nx\ty\n${createLineTable(10)}`);

  expect(getFigure("Preview of y, row 10")).toHaveTextContent("28");
  expect(
    screen.getByText("Skipped line 1 (title). Skipped line 2 (column names)."),
  ).toBeOnTheScreen();
});

test("a table that is pasted into a cell opens the preview", async () => {
  await openStats();
  await setStringAsync(createLineTable(10));

  await enterNumber("x, row 1", "Paste");

  expect(getFigure("Preview of y, row 10")).toHaveTextContent("28");
});

test("a file is imported under its name", async () => {
  const { device } = await openStats();
  const file = { status: "picked", fileName: "Rainfall.csv", text: "1,5;2\r\n3;4,25\r\n" };
  device.files.pickTextFile.mockResolvedValue(file);

  await tap("Import", "Choose file", "Import 2 rows");

  expect(screen.getByText("Rainfall")).toBeOnTheScreen();
  expect(getField("y, row 2")).toHaveDisplayValue("4.25");
});

test("a file over 5 MB is refused with the limit", async () => {
  const { device } = await openStats();
  device.files.pickTextFile.mockResolvedValue({ status: "tooLarge", fileName: "big.csv" });

  await tap("Import", "Choose file");

  expect(screen.getByRole("alert")).toHaveTextContent("This is larger than the limit of 5 MB.");
});

test("a file that cannot be read is reported", async () => {
  const { device } = await openStats();
  device.files.pickTextFile.mockRejectedValue(new Error("EACCES"));

  await tap("Import", "Choose file");

  expect(screen.getByText(/^Could not read that file/)).toBeOnTheScreen();
});

test("other columns can be chosen", async () => {
  await openStats();
  await pasteTable("Age,Height,Weight\n30,170,65\n40,180,85");

  await tap("x: Height", "y: Weight", "Import 2 rows");

  expect(getField("x, row 1")).toHaveDisplayValue("170");
  expect(getField("y, row 1")).toHaveDisplayValue("65");
});

test("an ambiguous table is imported after one choice", async () => {
  await openStats();
  await tap("Import");
  await enterText("Table text", "1,200\n3,400");
  expect(screen.getByRole("alert")).toHaveTextContent(/^Line 1: “1,200” could be one number/);

  await tap("Commas: In numbers", "Import 2 rows");

  expect(getField("x, row 2")).toHaveDisplayValue("3,400");
});

test("an unreadable cell can be imported as missing", async () => {
  await openStats();
  await pasteTable("1\t2\n2\tN/A\n3\t6");
  expect(screen.getByRole("alert")).toHaveTextContent("Line 2, column 2: “N/A” is not a number.");

  await tap("Import unreadable cells as missing", "Import 3 rows");

  expect(getField("y, row 2")).toHaveProp("placeholder", "Missing");
});

test("an import asks before it replaces unsaved rows", async () => {
  await openStats();
  await enterPairs("7 8");

  await importTable("1\t2\n3\t4");
  await tap("Cancel", "Back");

  expect(getField("x, row 1")).toHaveDisplayValue("7");
});
