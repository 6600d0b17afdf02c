import { readdirSync } from "node:fs";
import { join } from "node:path";

import { COLLECTIONS } from "@/app/features";
import { MAX_CASH_FLOW_ROWS, MAX_DATA_POINTS, MAX_HISTORY_ENTRIES } from "@/config/limits";
import { loadCollections } from "@/core/storage/load-collections";
import { readSnapshot, restoreSnapshot } from "@/core/storage/snapshots";
import { useStorageFaults } from "@/core/storage/storage-faults";
import { MAX_HISTORY_PAYLOAD_BYTES } from "@/core/storage/storage-limits";
import { flushWrites } from "@/core/storage/write-queue";
import { findSavedList, loadSavedList, saveList } from "@/features/cash-flow/saved-lists-store";
import { addCustomScale, customScalesStore } from "@/features/scales/store";
import { type Backup, encodeBackup, parseBackup } from "@/features/settings/services/backup-file";
import { findSavedSet, loadSavedSet, saveDataSet } from "@/features/statistics/saved-sets-store";
import { recordCalculation } from "@/shared/history/record-calculation";
import { getHistoryEntries, loadHistoryInputs } from "@/stores/history-store";
import { getMemoryValue } from "@/stores/memory-store";

import { installStorageDouble, isPayloadKey, type StorageDouble } from "./support/storage-double";
import { readFixtureText, writeStorageFixture } from "./support/storage-fixtures";

async function restartStores(): Promise<void> {
  await flushWrites();
  await loadCollections(COLLECTIONS);
  await flushWrites();
}

async function createEmptyStorage(): Promise<StorageDouble> {
  await flushWrites();
  const storage = installStorageDouble();
  await restartStores();
  return storage;
}

async function restoreBackup(text: string): Promise<void> {
  const backup = parseBackup(text, COLLECTIONS);
  expect(backup).toHaveProperty("snapshot");
  await restoreSnapshot((backup as Backup).snapshot, COLLECTIONS);
  await restartStores();
}

describe("released formats", () => {
  const fixtures = COLLECTIONS.flatMap(({ name, version }) =>
    Array.from({ length: version }, (_, index) => ({ name, version: index + 1 })),
  );

  beforeEach(createEmptyStorage);

  test.each(fixtures)("$name version $version opens without a fault", async ({ name, version }) => {
    await writeStorageFixture(name, version);

    await restartStores();

    expect(useStorageFaults.getState()).toEqual([]);
  });

  test("no kind that has a fixture was renamed or dropped, and no name is used twice", () => {
    const expected = readdirSync(join(__dirname, "fixtures/storage")).filter(
      (fileName) => !fileName.startsWith("backup."),
    );

    const fileNames = fixtures.map(({ name, version }) => `${name}.v${version}.json`);

    expect(fileNames.sort()).toEqual(expected.sort());
  });

  test("backup file version 1 restores", async () => {
    await restoreBackup(readFixtureText("backup", 1));

    expect(getHistoryEntries()).toHaveLength(10);
    expect(getMemoryValue(3)).toBe(42);
    expect(customScalesStore.getValue()).toMatchObject([{ name: "Site 1:250" }]);
  });
});

describe("full storage", () => {
  const SET_COUNT = 20;
  const LIST_COUNT = 200;
  const LARGE_ENTRY_INTERVAL = 50;
  const setIds: string[] = [];
  const listIds: string[] = [];
  let storage: StorageDouble;

  /** Every number has 16 or 17 digits, so that a set is as large as it can be. */
  function createDataSet(seed: number) {
    const rows = Array.from({ length: MAX_DATA_POINTS }, (_, index) => ({
      x: seed + index / 7,
      y: seed - index / 13,
      freq: 1 + index,
    }));
    return { kind: "two" as const, hasFrequencies: true, rows };
  }

  function createCashFlows(seed: number) {
    const rows = Array.from({ length: MAX_CASH_FLOW_ROWS }, (_, index) => ({
      amount: seed + index / 7,
      count: 99,
    }));
    return { initialFlow: -1000, rows, discountRatePercent: 10, reinvestmentRatePercent: null };
  }

  function createCalculation(index: number) {
    const summaryParts = [`Entry ${index}`];
    if (index % LARGE_ENTRY_INTERVAL !== 0) {
      return {
        tool: "cashflow" as const,
        inputs: createCashFlows(index),
        result: {},
        summaryParts,
      };
    }
    // Ten distinct sets, each recorded twice.
    const inputs = { kind: "two", points: createDataSet(-(index % 500)).rows };
    return { tool: "stats2" as const, inputs, result: {}, summaryParts };
  }

  /** Compares JSON, which is far faster than `toEqual` on this many points. */
  function isSameJson(actual: unknown, expected: unknown): boolean {
    return JSON.stringify(actual) === JSON.stringify(expected);
  }

  async function countIntactRecords() {
    const counts = { entries: 0, sets: 0, lists: 0, scales: customScalesStore.getValue().length };
    for (const [index, entry] of [...getHistoryEntries()].reverse().entries()) {
      if (isSameJson(await loadHistoryInputs(entry), createCalculation(index).inputs))
        counts.entries++;
    }
    for (const [index, id] of setIds.entries()) {
      if (isSameJson(await loadSavedSet(findSavedSet(id)!), createDataSet(index))) counts.sets++;
    }
    for (const [index, id] of listIds.entries()) {
      if (isSameJson(await loadSavedList(findSavedList(id)!), createCashFlows(index)))
        counts.lists++;
    }
    return counts;
  }

  beforeEach(async () => {
    storage = await createEmptyStorage();
    for (let index = 0; index < SET_COUNT; index++) {
      setIds[index] = saveDataSet(createDataSet(index), `Set ${index}`, null);
    }
    for (let index = 0; index < LIST_COUNT; index++) {
      listIds[index] = saveList(createCashFlows(index), `List ${index}`);
      addCustomScale({ name: `Scale ${index}`, kind: "ratio", ratio: 2 + index });
    }
    for (let index = 0; index < MAX_HISTORY_ENTRIES; index++) {
      recordCalculation(createCalculation(index));
    }
    await restartStores();
  });

  const FULL_COUNTS = { entries: 1000, sets: 20, lists: 200, scales: 200 };

  test("everything reopens whole after a restart", async () => {
    expect(await countIntactRecords()).toEqual(FULL_COUNTS);
  });

  test("a launch reads no payload", () => {
    expect(storage.readKeys.filter(isPayloadKey)).toEqual([]);
  });

  test("everything moves to an empty device in a backup file", async () => {
    const text = encodeBackup(await readSnapshot(COLLECTIONS), new Date());
    await createEmptyStorage();

    await restoreBackup(text);

    expect(await countIntactRecords()).toEqual(FULL_COUNTS);
  });

  test("more large calculations stay within History's budget and spare the saved records", async () => {
    const initialBytes = storage.getTotalBytes();

    for (let index = 1; index <= 80; index++) {
      const inputs = createDataSet(index / 100);
      recordCalculation({ tool: "stats2", inputs, result: {}, summaryParts: [] });
      await flushWrites();
    }
    await restartStores();

    expect(storage.getTotalBytes() - initialBytes).toBeLessThan(MAX_HISTORY_PAYLOAD_BYTES);
    expect(await countIntactRecords()).toMatchObject({ sets: 20, lists: 200, scales: 200 });
  });
});
