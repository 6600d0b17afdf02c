import { z } from "zod";

import { useToastStore } from "@/core/feedback/toast";
import {
  installStorageDouble,
  isPayloadKey,
  type StorageDouble,
} from "@/tests/support/storage-double";

import { loadCollections } from "./load-collections";
import { createPersistedLargeValue, SAVE_DELAY_MS } from "./persisted-large-value";
import { flushWrites } from "./write-queue";

const OPTIONS = {
  name: "draft",
  label: "Draft",
  version: 1,
  schema: z.array(z.number()),
  getDefault: (): number[] => [],
};
const draft = createPersistedLargeValue(OPTIONS);

let storage: StorageDouble;

async function restartApp(): Promise<void> {
  await flushWrites();
  await loadCollections([draft.collection]);
  await flushWrites();
}

function getPayloads(): (string | undefined)[] {
  return storage.getPayloadKeys().map((key) => storage.values.get(key));
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = installStorageDouble();
  await loadCollections([draft.collection]);
});

afterEach(() => jest.useRealTimers());

test("nothing is written while edits continue", async () => {
  for (const point of [1, 2, 3]) {
    draft.setValue((points) => [...points, point]);
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS - 1);
  }

  expect(storage.writtenKeys).toEqual([]);
});

test("the value is written once edits pause, in place of the previous one", async () => {
  for (const point of [1, 2]) {
    draft.setValue([point]);
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  }

  expect(getPayloads()).toEqual(["[2]"]);
});

test("a flush writes the value without the delay", async () => {
  draft.setValue([1]);

  await flushWrites();

  expect(getPayloads()).toEqual(["[1]"]);
});

describe("after a restart", () => {
  beforeEach(async () => {
    draft.setValue([1, 2]);
    await restartApp();
  });

  test("the value is not read until it is asked for", async () => {
    expect(storage.readKeys.filter(isPayloadKey)).toEqual([]);

    await draft.loadValue();

    expect(draft.getValue()).toEqual([1, 2]);
  });

  test("a value that is set during the read wins", async () => {
    const loading = draft.loadValue();

    draft.setValue([9]);
    await loading;

    expect(draft.getValue()).toEqual([9]);
  });

  test("a later version migrates the value when it loads", async () => {
    const nextDraft = createPersistedLargeValue({
      ...OPTIONS,
      version: 2,
      migrations: { 1: (points) => ({ points }) },
      schema: z.object({ points: z.array(z.number()) }),
      getDefault: () => ({ points: [] }),
    });
    await loadCollections([nextDraft.collection]);

    await nextDraft.loadValue();

    expect(nextDraft.getValue()).toEqual({ points: [1, 2] });
  });

  test("an unreadable value is reported, and the next edit is not written", async () => {
    storage.isReadFailing = isPayloadKey;
    await draft.loadValue();

    draft.setValue([9]);
    await restartApp();

    expect(useToastStore.getState().toast?.message).toMatch(/^Draft: /);
    expect(getPayloads()).toEqual(["[1,2]"]);
  });
});

test("a value whose read failed once is not overwritten by a later edit", async () => {
  draft.setValue([1, 2, 3]);
  await restartApp();
  storage.isReadFailing = isPayloadKey;
  await draft.loadValue();
  storage.isReadFailing = () => false;

  draft.setValue([9]);
  await restartApp();
  await draft.loadValue();

  expect(draft.getValue()).toEqual([1, 2, 3]);
});
