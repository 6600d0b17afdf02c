import { screen } from "@testing-library/react-native";

import { setMemoryValue } from "@/stores/memory-store";

import { renderApp, restartApp } from "./support/render-app";
import { getFigure, tap } from "./support/user-actions";

async function openMemory(): Promise<void> {
  await renderApp({
    prepareStorage() {
      setMemoryValue(3, 42);
      setMemoryValue(9, -1199.10105);
    },
  });
  await tap("More", "Memory");
}

test("all ten registers are shown, with their values", async () => {
  await openMemory();

  expect(getFigure("M3")).toHaveTextContent("42.00");
  expect(getFigure("M9")).toHaveTextContent("−1,199.10");
  expect(screen.getAllByLabelText(/^M\d is empty$/)).toHaveLength(8);
});

test("a cleared register stays empty after a restart, and the others stay", async () => {
  await openMemory();

  await tap("Clear M3");
  await restartApp();
  await tap("Memory");

  expect(screen.getByLabelText("M3 is empty")).toBeOnTheScreen();
  expect(getFigure("M9")).toHaveTextContent("−1,199.10");
});

test("Undo restores a cleared register", async () => {
  await openMemory();

  await tap("Clear M3", "Undo");

  expect(getFigure("M3")).toHaveTextContent("42.00");
});

test.each([
  ["Clear all", 10],
  ["Cancel", 8],
])("clearing all registers asks first: %s leaves %i empty", async (answer, emptyCount) => {
  await openMemory();

  await tap("Clear all registers", answer);

  expect(screen.getAllByLabelText(/^M\d is empty$/)).toHaveLength(emptyCount);
});
