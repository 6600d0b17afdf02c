import {
  addSampleSet,
  createSampleStorage,
  readSampleState,
  restartSampleStores,
  SAMPLE_COLLECTIONS,
  sampleRate,
  sampleSets,
} from "@/tests/support/sample-storage";
import { getDocumentKey } from "@/tests/support/storage-double";

import type { Snapshot } from "./restore-journal";
import { readSnapshot, restoreSnapshot } from "./snapshots";
import { flushWrites } from "./write-queue";

const OLD_STATE = { rate: 6, pointsById: { a: [1], b: [2] } };
const NEW_STATE = { rate: 9, pointsById: { b: [2], c: [3] } };

let snapshot: Snapshot;

function restore(): Promise<void> {
  return restoreSnapshot(snapshot, SAMPLE_COLLECTIONS);
}

beforeEach(async () => {
  await createSampleStorage(NEW_STATE);
  snapshot = await readSnapshot(SAMPLE_COLLECTIONS);
});

test.each([
  ["save", () => addSampleSet("c", [3]), { rate: 6, pointsById: { a: [1], b: [2], c: [3] } }],
  [
    "delete",
    () => sampleSets.setValue((sets) => sets.slice(1)),
    { rate: 6, pointsById: { b: [2] } },
  ],
  ["restore", () => restore().catch(() => undefined), NEW_STATE],
])(
  "a stop after any write of a %s leaves the old or the new state, and no orphan",
  async (_name, runOperation, newState) => {
    const uninterrupted = await createSampleStorage(OLD_STATE);
    await runOperation();
    await flushWrites();
    const states = [];

    for (let writeCount = 0; writeCount <= uninterrupted.writtenKeys.length; writeCount++) {
      const storage = await createSampleStorage(OLD_STATE);
      storage.remainingWriteCount = writeCount;
      await runOperation();
      await flushWrites();
      storage.remainingWriteCount = Infinity;
      await restartSampleStores();

      const state = await readSampleState();
      expect([OLD_STATE, newState]).toContainEqual(state);
      expect(storage.values.size).toBe(2 + Object.keys(state.pointsById).length);
      states.push(state);
    }
    expect([states.at(0), states.at(-1)]).toEqual([OLD_STATE, newState]);
  },
);

test("a restore changes the stores without a restart", async () => {
  await createSampleStorage(OLD_STATE);

  await restore();

  expect(await readSampleState()).toEqual(NEW_STATE);
});

test("a change after a restore survives a restart", async () => {
  await createSampleStorage(OLD_STATE);
  await restore();

  sampleRate.setValue(12);
  await restartSampleStores();

  expect(sampleRate.getValue()).toBe(12);
});

test("a restore that does not fit rejects, and leaves storage as it was", async () => {
  const storage = await createSampleStorage(OLD_STATE);
  const expected = new Map(storage.values);
  storage.capacityBytes = storage.getTotalBytes() + 50;

  await expect(restore()).rejects.toThrow("full");

  expect(storage.values).toEqual(expected);
});

test("a restore replaces a document that cannot be read", async () => {
  const storage = await createSampleStorage(OLD_STATE);
  storage.isReadFailing = (key) => key === getDocumentKey("sets");
  await restartSampleStores();

  await restore();

  expect(await readSampleState()).toEqual(NEW_STATE);
});

test("a launch that cannot read the journal writes nothing, and the next one completes it", async () => {
  const storage = await createSampleStorage(OLD_STATE);
  storage.remainingWriteCount = snapshot.payloads.size + snapshot.documents.size + 1;
  await restore();
  await flushWrites();
  storage.remainingWriteCount = Infinity;
  storage.isReadFailing = (key) => key === getDocumentKey("restore-journal");
  await restartSampleStores();
  sampleRate.setValue(12);
  storage.isReadFailing = () => false;

  await restartSampleStores();

  expect(await readSampleState()).toEqual(NEW_STATE);
});

test("a snapshot holds changes whose write failed", async () => {
  const storage = await createSampleStorage(OLD_STATE);
  storage.remainingWriteCount = 0;
  addSampleSet("c", [3]);

  const { payloads } = await readSnapshot(SAMPLE_COLLECTIONS);

  expect([...payloads.values()]).toEqual(["[1]", "[2]", "[3]"]);
  await restartSampleStores();
});

test("a snapshot leaves out a kind that could not be read", async () => {
  const storage = await createSampleStorage(OLD_STATE);
  storage.isReadFailing = (key) => key === getDocumentKey("sets");
  await restartSampleStores();

  const { documents } = await readSnapshot(SAMPLE_COLLECTIONS);

  expect([...documents.keys()]).toEqual(["rate"]);
});

test("an edit after a restore survives a restart while another restored document cannot be written", async () => {
  const storage = await createSampleStorage(OLD_STATE);
  storage.isWriteFailing = (key) => key === getDocumentKey("sets");
  await restore();
  sampleRate.setValue(42);
  await flushWrites();

  storage.isWriteFailing = () => false;
  await restartSampleStores();

  expect(await readSampleState()).toEqual({ ...NEW_STATE, rate: 42 });
});
