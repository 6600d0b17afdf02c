import fc from "fast-check";

import { MAX_HISTORY_ENTRIES, MAX_SUMMARY_LENGTH } from "@/config/limits";
import { NUMBER_STYLES, type TextPart } from "@/config/number-styles";
import { loadCollections } from "@/core/storage/load-collections";
import { MAX_HISTORY_PAYLOAD_BYTES, MAX_VALUE_BYTES } from "@/core/storage/storage-limits";
import { flushWrites } from "@/core/storage/write-queue";
import {
  clearHistory,
  deleteHistoryEntry,
  getHistoryEntries,
  historyCollection,
  loadHistoryInputs,
} from "@/stores/history-store";
import { installStorageDouble, type StorageDouble } from "@/tests/support/storage-double";

import { recordCalculation } from "./record-calculation";

let storage: StorageDouble;

async function restartApp(): Promise<void> {
  await loadCollections([historyCollection]);
  await flushWrites();
}

function recordInputs(inputs: unknown, summary = "Result"): void {
  recordCalculation({ tool: "stats1", inputs, result: 1, summaryParts: [summary] });
}

function recordSummary(summaryParts: readonly TextPart[]): void {
  recordCalculation({ tool: "keypad", inputs: {}, result: 1, summaryParts });
}

function createPoints(offset: number): { x: number }[] {
  return Array.from({ length: 5000 }, (_, index) => ({ x: index + offset }));
}

function getSummaries(): string[] {
  return getHistoryEntries().map((entry) => entry.summary);
}

beforeEach(async () => {
  storage = installStorageDouble();
  await restartApp();
});

test("the summary is the parts in the current number format", () => {
  recordSummary(["PMT ", { value: -1199.10105, style: "amount" }]);

  expect(getSummaries()).toEqual(["PMT −1,199.10"]);
});

test("small inputs reopen after a restart without a payload", async () => {
  recordInputs({ presentValue: 200000, payment: null });

  await restartApp();

  expect(await loadHistoryInputs(getHistoryEntries()[0])).toEqual({
    presentValue: 200000,
    payment: null,
  });
  expect(storage.getPayloadKeys()).toEqual([]);
});

test("large inputs reopen after a restart", async () => {
  recordInputs(createPoints(0.5));

  await restartApp();

  expect(await loadHistoryInputs(getHistoryEntries()[0])).toEqual(createPoints(0.5));
});

test("identical large inputs are stored once, also across a restart", async () => {
  recordInputs(createPoints(0));
  await restartApp();

  recordInputs(createPoints(0));
  await flushWrites();

  expect(storage.getPayloadKeys()).toHaveLength(1);
});

test("the oldest entry is pruned past 1,000", () => {
  for (let index = 0; index <= MAX_HISTORY_ENTRIES; index++) recordInputs({}, `Entry ${index}`);

  expect(getSummaries()).toHaveLength(1000);
  expect(getSummaries().at(0)).toBe("Entry 1000");
  expect(getSummaries().at(-1)).toBe("Entry 1");
});

test("past the payload budget the oldest large entry goes, and small entries stay", async () => {
  const filler = "x".repeat(MAX_HISTORY_PAYLOAD_BYTES / 5 - 10);
  recordInputs({}, "Small");

  for (const name of "ABCDEF") recordInputs(name + filler, name);
  await flushWrites();

  expect(getSummaries()).toEqual(["F", "E", "D", "C", "B", "Small"]);
  expect(storage.getPayloadKeys()).toHaveLength(5);
});

test("undoing a deletion keeps the limit of 1,000 entries", () => {
  for (let index = 0; index < MAX_HISTORY_ENTRIES; index++) recordInputs({}, `Entry ${index}`);
  const undoDeletion = deleteHistoryEntry(getHistoryEntries()[0].id);
  recordInputs({}, "Newest");

  undoDeletion();

  expect(getSummaries()).toHaveLength(1000);
  expect(getSummaries().slice(0, 2)).toEqual(["Newest", "Entry 999"]);
});

test("clearing History removes its payloads", async () => {
  recordInputs(createPoints(0));
  await flushWrites();

  clearHistory();
  await flushWrites();

  expect(storage.getPayloadKeys()).toEqual([]);
});

test("a long summary keeps its start and its result", () => {
  const terms = Array.from({ length: 100 }, (_, index): TextPart[] => [
    { value: 1000 + index, style: "plain" },
    index < 99 ? " + " : " = ",
  ]);

  recordSummary([...terms.flat(), { value: 104950, style: "amount" }]);

  expect(getSummaries()[0]).toMatch(/^1,000 \+ 1,001 .* … .* 1,099 = 104,950\.00$/);
});

test("any calculation reopens, and takes at most a thousandth of one storage value", async () => {
  const text = fc.string({ unit: "grapheme", size: "large" });
  const part = fc.oneof(
    text,
    fc.record({ value: fc.double(), style: fc.constantFrom(...NUMBER_STYLES) }),
  );
  const calculation = fc.record({
    tool: fc.constant("cashflow" as const),
    inputs: fc.oneof(fc.jsonValue(), text),
    result: fc.oneof(fc.jsonValue(), text),
    summaryParts: fc.array(part, { size: "medium" }),
  });

  await fc.assert(
    fc.asyncProperty(calculation, async (generated) => {
      clearHistory();
      recordCalculation(generated);
      await restartApp();

      const [entry] = getHistoryEntries();
      expect(entry.summary.length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
      expect(Buffer.byteLength(JSON.stringify(entry))).toBeLessThan(
        MAX_VALUE_BYTES / MAX_HISTORY_ENTRIES,
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});
