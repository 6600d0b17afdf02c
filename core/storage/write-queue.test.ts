import fc from "fast-check";

import { dismissToast, useToastStore } from "@/core/feedback/toast";
import {
  addSampleSet,
  createSampleStorage,
  readSampleState,
  restartSampleStores,
  sampleRate,
  sampleSets,
} from "@/tests/support/sample-storage";
import { getDocumentKey, type StorageDouble } from "@/tests/support/storage-double";

import { MAX_VALUE_BYTES } from "./storage-limits";
import { flushWrites, RETRY_DELAY_MS } from "./write-queue";

const EMPTY_STATE = { rate: 0, pointsById: {} };

let storage: StorageDouble;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = await createSampleStorage(EMPTY_STATE);
  dismissToast();
});

afterEach(() => jest.useRealTimers());

test("changes in one tick are one write", async () => {
  for (const rate of [1, 2, 3]) sampleRate.setValue(rate);

  await flushWrites();

  expect(storage.writtenKeys).toEqual([getDocumentKey("rate")]);
});

test("a slow write does not land after a later, faster one", async () => {
  storage.getWriteDelayMs = jest.fn(() => 1).mockReturnValueOnce(100);
  sampleRate.setValue(1);
  await jest.advanceTimersByTimeAsync(10);

  sampleRate.setValue(2);
  await jest.advanceTimersByTimeAsync(200);

  expect(storage.values.get(getDocumentKey("rate"))).toBe('{"version":1,"data":2}');
});

describe("while writes fail", () => {
  beforeEach(async () => {
    storage.remainingWriteCount = 0;
    addSampleSet("a", [1]);
    await flushWrites();
  });

  test("the data stays in memory", async () => {
    expect((await readSampleState()).pointsById).toEqual({ a: [1] });
  });

  test("one toast is shown for the whole series", async () => {
    expect(useToastStore.getState().toast?.message).toMatch(/could not be saved/);
    dismissToast();

    sampleRate.setValue(1);
    await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);

    expect(useToastStore.getState().toast).toBeNull();
  });

  test("the write is retried without another change", async () => {
    storage.remainingWriteCount = Infinity;

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(storage.values.has(getDocumentKey("sets"))).toBe(true);
  });
});

test("a value that Android could not read back is not written", async () => {
  addSampleSet("a", [1]);
  await flushWrites();

  addSampleSet("x".repeat(MAX_VALUE_BYTES), [2]);
  await restartSampleStores();

  expect((await readSampleState()).pointsById).toEqual({ a: [1] });
});

test("in a full database, a deletion makes room for the write that failed", async () => {
  const points = Array.from({ length: 1000 }, (_, index) => index);
  addSampleSet("a", points);
  await flushWrites();
  storage.capacityBytes = storage.getTotalBytes();
  sampleRate.setValue(6);
  await flushWrites();

  sampleSets.setValue([]);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  await restartSampleStores();

  expect(sampleRate.getValue()).toBe(6);
});

test("any series of edits and write failures ends with memory's state stored, and no orphan", async () => {
  const step = fc.record({
    action: fc.constantFrom("add", "remove", "undo"),
    point: fc.nat(3),
    remainingWriteCount: fc.constantFrom(0, 1, Infinity, Infinity),
    elapsedMs: fc.nat(4),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
      storage = await createSampleStorage(EMPTY_STATE);
      storage.getWriteDelayMs = () => 1;
      let undoRemoval = (): void => undefined;
      for (const [index, { action, point, remainingWriteCount, elapsedMs }] of steps.entries()) {
        storage.remainingWriteCount = remainingWriteCount;
        if (action === "add") addSampleSet(`set-${index}`, [point]);
        if (action === "remove")
          undoRemoval = sampleSets.removeRecord(sampleSets.getValue()[0]?.id);
        if (action === "undo") undoRemoval();
        await jest.advanceTimersByTimeAsync(elapsedMs);
      }
      const expected = await readSampleState();
      storage.remainingWriteCount = Infinity;
      await jest.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS);

      await restartSampleStores();

      expect(await readSampleState()).toEqual(expected);
      const distinctPoints = new Set(Object.values(expected.pointsById).flat());
      expect(storage.getPayloadKeys()).toHaveLength(distinctPoints.size);
    }),
    { seed: 1, numRuns: 200 },
  );
});
