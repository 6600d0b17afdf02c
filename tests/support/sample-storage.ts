import { z } from "zod";

import { loadCollections } from "@/core/storage/load-collections";
import { payloadReferenceSchema } from "@/core/storage/payload-reference";
import { createPayload, loadPayload } from "@/core/storage/payloads";
import { createPersistedList } from "@/core/storage/persisted-list";
import { createPersistedValue } from "@/core/storage/persisted-value";
import { flushWrites } from "@/core/storage/write-queue";

import { installStorageDouble, type StorageDouble } from "./storage-double";

/** A list with payloads and a plain value, for tests of storage itself. */
export const sampleSets = createPersistedList({
  name: "sets",
  label: "Sets",
  version: 2,
  migrations: { 1: (record) => ({ ...(record as object), isPinned: false }) },
  schema: z.object({ id: z.string(), isPinned: z.boolean(), points: payloadReferenceSchema }),
});

export const sampleRate = createPersistedValue({
  name: "rate",
  label: "Rate",
  version: 1,
  schema: z.number(),
  getDefault: () => 0,
});

export const SAMPLE_COLLECTIONS = [sampleSets.collection, sampleRate.collection];

interface SampleState {
  readonly rate: number;
  readonly pointsById: Readonly<Record<string, readonly number[]>>;
}

export async function restartSampleStores(): Promise<void> {
  await loadCollections(SAMPLE_COLLECTIONS);
  await flushWrites();
}

export function addSampleSet(id: string, points: readonly number[]): void {
  sampleSets.setValue((sets) => [...sets, { id, isPinned: false, points: createPayload(points) }]);
}

/** Returns a new storage double that holds `state`, with the sample stores loaded from it. */
export async function createSampleStorage(state: SampleState): Promise<StorageDouble> {
  await flushWrites();
  const storage = installStorageDouble();
  await restartSampleStores();
  sampleRate.setValue(state.rate);
  Object.entries(state.pointsById).forEach(([id, points]) => addSampleSet(id, points));
  await flushWrites();
  storage.writtenKeys.length = 0;
  return storage;
}

/** Rejects when the payload of a set is missing. */
export async function readSampleState(): Promise<SampleState> {
  const pointsById: Record<string, number[]> = {};
  for (const { id, points } of sampleSets.getValue()) {
    pointsById[id] = await loadPayload(points, z.array(z.number()));
  }
  return { rate: sampleRate.getValue(), pointsById };
}
