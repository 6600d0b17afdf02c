import { getHistoryEntries } from "@/stores/history-store";

import { renderApp } from "./render-app";
import { enterText, getField, tap } from "./user-actions";

export const QUARTER_INCH_SCALE = `1/4" = 1'-0"`;

export async function openScales(options = {}) {
  await renderApp(options);
  await tap("Scales");
}

export async function openScale(scaleLabel: string) {
  await openScales();
  await tap("Scale", scaleLabel);
}

/** Reports each character as a hardware keyboard does, to the field that is active. */
export async function typeCharacters(fieldLabel: string, characters: string) {
  for (const character of characters) {
    await enterText(fieldLabel, getField(fieldLabel).props.value + character);
  }
}

export function listSummaries(): string[] {
  return getHistoryEntries().map(({ summary }) => summary);
}
