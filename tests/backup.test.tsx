import { act, screen } from "@testing-library/react-native";

import { flushWrites } from "@/core/storage/write-queue";
import { getHistoryEntries } from "@/stores/history-store";
import { getMemoryValue, setMemoryValue } from "@/stores/memory-store";

import { renderApp, restartApp } from "./support/render-app";
import { getDocumentKey } from "./support/storage-double";
import { enterNumber, getControl, getField, tap } from "./support/user-actions";

async function openSettings(options = {}) {
  const app = await renderApp({ prepareStorage: () => setMemoryValue(0, 7), ...options });
  await tap("More", "Settings");
  await act(() => flushWrites());
  return app;
}

/** Returns the backup file of a phone with a solved mortgage, 42 in M3 and the comma separator. */
async function createBackupFile() {
  const { device } = await renderApp({ prepareStorage: () => setMemoryValue(3, 42) });
  await tap("Finance", "Time value of money");
  await enterNumber("Periods", "360 Next 6 Next 200000 Next Next 0 Solve");
  await tap("More", "Settings", "Comma", "Save a backup file");
  screen.unmount();
  return device.files.shareTextFile.mock.calls[0][0];
}

async function pickFile(device, text: string): Promise<void> {
  device.files.pickTextFile.mockResolvedValue({ status: "picked", fileName: "backup.json", text });
  await tap("Restore from a file");
}

let backupFile;

beforeAll(async () => {
  backupFile = await createBackupFile();
});

test("the backup is a dated JSON file", () => {
  expect(backupFile).toMatchObject({
    fileName: expect.stringMatching(/^Quoin backup \d{4}-\d\d-\d\d\.json$/),
    mimeType: "application/json",
  });
});

test("a restore first shows what the file holds", async () => {
  const { device } = await openSettings();

  await pickFile(device, backupFile.text);

  expect(screen.getByLabelText("History: 0 now, 1 in the backup")).toBeOnTheScreen();
});

test("cancelling a restore changes nothing", async () => {
  const { device, storage } = await openSettings();
  const expected = new Map(storage.values);
  await pickFile(device, backupFile.text);

  await tap("Cancel");

  expect(storage.values).toEqual(expected);
});

test("a restore replaces the data, also after a restart", async () => {
  const { device } = await openSettings();
  await pickFile(device, backupFile.text);

  await tap("Restore");
  await restartApp();

  expect(getHistoryEntries()).toHaveLength(1);
  expect([getMemoryValue(0), getMemoryValue(3)]).toEqual([null, 42]);
});

test("a restore updates screens that are already open", async () => {
  const { device } = await openSettings();
  await tap("Finance", "Time value of money", "More");
  await pickFile(device, backupFile.text);

  await tap("Restore");

  expect(screen.getByText("Backup restored")).toBeOnTheScreen();
  expect(getControl("Comma")).toBeChecked();
  await tap("Finance");
  expect(getField("Present value")).toHaveDisplayValue("200.000");
});

test.each([
  ["another file", () => "x,y\n1,2", /not a Quoin backup/],
  ["a cut-off file", (text) => text.slice(0, -20), /cut off/],
  ["a newer file", (text) => text.replace('"version":1', '"version":2'), /newer Quoin/],
  ["a damaged file", (text) => text.replace('"tool":"tvm"', '"tool":7'), /damaged/],
])("%s changes nothing and says why", async (_description, editText, expectedMessage) => {
  const { device, storage } = await openSettings();
  const expected = new Map(storage.values);

  await pickFile(device, editText(backupFile.text));

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(storage.values).toEqual(expected);
});

test("an oversized file is refused", async () => {
  const { device } = await openSettings();
  device.files.pickTextFile.mockResolvedValue({ status: "tooLarge", fileName: "video.mp4" });

  await tap("Restore from a file");

  expect(screen.getByRole("alert")).toHaveTextContent(/too large.*64 MB/);
});

test("a restore that does not fit keeps the data and says so", async () => {
  const { device, storage } = await openSettings();
  await pickFile(device, backupFile.text);
  storage.capacityBytes = storage.getTotalBytes();

  await tap("Restore");

  expect(screen.getByRole("alert")).toHaveTextContent(/could not be restored/);
  expect(getMemoryValue(0)).toBe(7);
});

test("a failed share is reported", async () => {
  const { device } = await openSettings();
  device.files.shareTextFile.mockRejectedValue(new Error("No space left on device"));

  await tap("Save a backup file");

  expect(screen.getByRole("alert")).toHaveTextContent(/could not be made/);
});

test("a backup that leaves out a kind says so", async () => {
  await openSettings({
    prepareStorage: ({ values }) =>
      void values.set(getDocumentKey("history"), '{"version":2,"data":[]}'),
  });

  await tap("Save a backup file");

  expect(screen.getByText(/the backup file leaves it out/)).toBeOnTheScreen();
});
