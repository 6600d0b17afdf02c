import { useToastStore } from "@/core/feedback/toast";
import {
  addSampleSet,
  createSampleStorage,
  readSampleState,
  restartSampleStores,
  sampleSets,
} from "@/tests/support/sample-storage";
import { getDocumentKey, isPayloadKey, type StorageDouble } from "@/tests/support/storage-double";

import { flushWrites } from "./write-queue";

const KEY = getDocumentKey("sets");
const STATE = { rate: 6, pointsById: { a: [1], b: [2], c: [3] } };

let storage: StorageDouble;

function editStoredText(edit: (text: string) => string): void {
  storage.values.set(KEY, edit(storage.values.get(KEY) ?? ""));
}

function getIds(): string[] {
  return sampleSets.getValue().map(({ id }) => id);
}

beforeEach(async () => {
  storage = await createSampleStorage(STATE);
});

test("records and their payloads reopen after a restart", async () => {
  await restartSampleStores();

  expect(await readSampleState()).toEqual(STATE);
});

test("a launch reads no payload", async () => {
  await restartSampleStores();

  expect(storage.readKeys.filter(isPayloadKey)).toEqual([]);
});

test("each record of an older version is migrated", async () => {
  editStoredText((text) =>
    text.replace('"version":2', '"version":1').replace(/"isPinned":false,/g, ""),
  );

  await restartSampleStores();

  expect(sampleSets.getValue().map(({ isPinned }) => isPinned)).toEqual([false, false, false]);
});

describe.each([
  ["an invalid record", '"id":7'],
  ["a duplicate id", '"id":"a"'],
])("a list with %s", (_description, idField) => {
  beforeEach(async () => {
    editStoredText((text) => text.replace('"id":"b"', idField));
    await restartSampleStores();
  });

  test("keeps its other records, and tells the user", async () => {
    expect((await readSampleState()).pointsById).toEqual({ a: [1], c: [3] });
    expect(useToastStore.getState().toast?.message).toMatch(/^Sets: damaged/);
  });

  test("keeps that record's payload after later changes", async () => {
    addSampleSet("d", [4]);

    await restartSampleStores();

    expect([...storage.values.values()]).toContain("[2]");
  });
});

test.each([
  ["is cut off", () => editStoredText((text) => text.slice(0, -2))],
  ["is newer", () => editStoredText((text) => text.replace('"version":2', '"version":3'))],
  ["is unreadable", () => (storage.isReadFailing = (key) => key === KEY)],
])("a list that %s keeps its payloads, and other kinds load", async (_description, causeFault) => {
  causeFault();

  await restartSampleStores();

  expect(storage.getPayloadKeys()).toHaveLength(3);
  expect((await readSampleState()).rate).toBe(6);
});

test("undo puts a record back in its position, with its payload", async () => {
  const undoRemoval = sampleSets.removeRecord("b");
  await flushWrites();

  undoRemoval();
  await restartSampleStores();

  expect(getIds()).toEqual(["a", "b", "c"]);
  expect(await readSampleState()).toEqual(STATE);
});

test("a second undo adds no duplicate", () => {
  const undoRemoval = sampleSets.removeRecord("b");

  undoRemoval();
  undoRemoval();

  expect(getIds()).toEqual(["a", "b", "c"]);
});

test("a removed record's payload goes at the next removal", async () => {
  sampleSets.removeRecord("a");
  sampleSets.removeRecord("b");

  await flushWrites();

  expect([...storage.values.values()]).not.toContain("[1]");
});

test("a shared payload stays until its last record goes", async () => {
  addSampleSet("copy", [1]);
  sampleSets.removeRecord("a");

  await restartSampleStores();

  expect((await readSampleState()).pointsById.copy).toEqual([1]);
});
