import { act } from "@testing-library/react-native";

import { TOOL_KINDS } from "@/config/tool-kinds";
import { flushWrites } from "@/core/storage/write-queue";
import { getHistoryEntries } from "@/stores/history-store";

import { renderApp, restartApp } from "./support/render-app";
import { getDocumentKey, isPayloadKey, type StorageDouble } from "./support/storage-double";
import { writeStorageFixture } from "./support/storage-fixtures";
import { reloadFromHistory, TOOL_FLOWS } from "./support/tool-flows";

/** Removes the tools' own saved inputs, so that only History can supply them. */
async function keepOnlyHistory({ values }: StorageDouble): Promise<void> {
  await act(() => flushWrites());
  for (const key of [...values.keys()]) {
    if (key !== getDocumentKey("history") && !isPayloadKey(key)) values.delete(key);
  }
}

test.each(TOOL_KINDS)("the %s entry reloads after a restart, and saves nothing", async (tool) => {
  const { storage } = await renderApp();
  await TOOL_FLOWS[tool].solve();
  await keepOnlyHistory(storage);
  await restartApp();

  await reloadFromHistory(tool);

  TOOL_FLOWS[tool].expectInputs();
  expect(getHistoryEntries()).toHaveLength(1);
});

test.each(TOOL_KINDS)("the %s entry of the version 1 fixture reloads", async (tool) => {
  await renderApp({ prepareStorage: () => writeStorageFixture("history", 1) });

  await reloadFromHistory(tool);

  TOOL_FLOWS[tool].expectInputs();
});
