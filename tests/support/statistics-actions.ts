import { setStringAsync } from "expo-clipboard";

import { renderApp } from "./render-app";
import { enterNumber, tap } from "./user-actions";

export async function openStats(options = {}) {
  const app = await renderApp(options);
  await tap("Stats");
  return app;
}

/** Types `values`, separated by spaces, into consecutive cells of an empty two-variable set. */
export async function enterPairs(values: string): Promise<void> {
  await tap("2 variables");
  await enterNumber("x, row 1", `${values.split(" ").join(" Next ")} Done`);
}

/** Opens the import preview of `text`. */
export async function pasteTable(text: string): Promise<void> {
  await setStringAsync(text);
  await tap("Import", "Paste");
}

export async function importTable(text: string): Promise<void> {
  await pasteTable(text);
  await tap(/^Import [\d,.]+ rows?$/);
}

/** Returns `rowCount` tab-separated rows of y = 3x + 1. */
export function createLineTable(rowCount: number): string {
  return Array.from({ length: rowCount }, (_, x) => `${x}\t${3 * x + 1}`).join("\n");
}
