import { fireEvent, screen } from "@testing-library/react-native";

import { TOOL_KINDS } from "@/config/tool-kinds";
import { getHistoryEntries } from "@/stores/history-store";

import { renderApp, restartApp } from "./support/render-app";
import { reloadFromHistory, TOOL_FLOWS } from "./support/tool-flows";
import { enterText, flushUpdates, tap } from "./support/user-actions";

const networkMock = jest.fn();

beforeAll(() => {
  for (const name of ["fetch", "XMLHttpRequest", "WebSocket"]) {
    Object.defineProperty(globalThis, name, { value: networkMock, configurable: true });
  }
});

beforeEach(() => networkMock.mockClear());

test.each(TOOL_KINDS)("solving and reloading %s makes no network request", async (tool) => {
  await renderApp({ settings: { keySound: true, vibration: true } });

  await TOOL_FLOWS[tool].solve();
  await restartApp();
  await reloadFromHistory(tool);

  expect(getHistoryEntries()).toHaveLength(1);
  expect(networkMock).not.toHaveBeenCalled();
});

test("exporting makes no network request, and the report refers to no remote resource", async () => {
  const { device } = await renderApp();
  await TOOL_FLOWS.amort.solve();

  await tap("Export CSV", "Export PDF");
  fireEvent(await screen.findByLabelText("Report pages"), "load");
  await tap("Share PDF");
  await flushUpdates();

  expect(device.files.sharePdf.mock.calls[0][0].html).not.toMatch(/(src=|href=|url\()["']?https?:/);
  expect(networkMock).not.toHaveBeenCalled();
});

test("saving a list, a backup and a restore make no network request", async () => {
  const { device } = await renderApp();
  await TOOL_FLOWS.cashflow.solve();
  await tap("Save list");
  await enterText("Name", "Press");

  await tap("Save", "More", "Settings", "Save a backup file");
  const [{ fileName, text }] = device.files.shareTextFile.mock.calls[0];
  device.files.pickTextFile.mockResolvedValue({ status: "picked", fileName, text });
  await tap("Restore from a file", "Restore");

  expect(screen.getByText("Backup restored")).toBeOnTheScreen();
  expect(networkMock).not.toHaveBeenCalled();
});

test("Memory and the help screens make no network request", async () => {
  await renderApp();

  await tap("More", "Memory", "Back", "Formula library", "Rate conversion", "Back", "Back");
  await tap("Manual", "Time value of money", "Back", "Back", "About", "Open-source notices");

  expect(networkMock).not.toHaveBeenCalled();
});
