import { setStringAsync } from "expo-clipboard";

import { renderApp } from "./render-app";
import { enterNumber, tap } from "./user-actions";

export async function openCashFlow(options = {}) {
  const app = await renderApp(options);
  await tap("Finance", "Cash flow");
  return app;
}

/** Solves −1,000 and three flows of 500 at 10%. */
export async function solveProject() {
  const app = await openCashFlow();
  await enterNumber("Discount rate per period", "10 Next 1000 ± Next 500 Next 3 Solve");
  return app;
}

export async function pasteColumn(text: string): Promise<void> {
  await setStringAsync(text);
  await tap("Paste column", /^Paste \d+ amounts$/);
}
