import { screen } from "@testing-library/react-native";

import { renderApp } from "./support/render-app";
import { getDocumentKey } from "./support/storage-double";
import { enterNumber, enterText, getField, tap } from "./support/user-actions";

const NEWER_DOCUMENT = JSON.stringify({ version: 99, data: [] });

async function saveByName(): Promise<void> {
  await enterText("Name", "Lab");
  await tap("Save");
}

async function saveList(): Promise<void> {
  await tap("Finance", "Cash flow", "Try a project", "Save list");
  await saveByName();
}

async function saveSet(): Promise<void> {
  await tap("Stats", "Try an example", "Save set");
  await saveByName();
}

async function saveScale(): Promise<void> {
  await tap("Scales", "New custom scale");
  await enterNumber(/^Ratio/, "250 Done");
  await saveByName();
}

function renderWithReadOnlyKind(name: string) {
  return renderApp({
    prepareStorage: (storage) => void storage.values.set(getDocumentKey(name), NEWER_DOCUMENT),
  });
}

test.each([
  ["cash-flow-lists", saveList],
  ["data-sets", saveSet],
  ["custom-scales", saveScale],
])("a save to read-only %s is refused with the reason", async (name, saveItem) => {
  await renderWithReadOnlyKind(name);

  await saveItem();

  expect(screen.getByRole("alert")).toHaveTextContent(/changes are not saved/);
});

test("rows whose save was refused are not discarded without a question", async () => {
  await renderWithReadOnlyKind("data-sets");
  await tap("Stats", "Try an example");
  await enterNumber("x, row 1", "77 Done");
  await tap("Save set");
  await saveByName();

  await tap("Data sets", "New set", "Close");

  expect(getField("x, row 1")).toHaveDisplayValue("77");
});

test("a save while writes are failing is not confirmed", async () => {
  const { storage } = await renderApp();
  storage.remainingWriteCount = 0;

  await saveList();

  expect(screen.getByRole("alert")).toHaveTextContent(/could not be saved/);
  storage.remainingWriteCount = Infinity;
});
