import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { MAX_SAVED_NAME_LENGTH } from "@/config/limits";
import { payloadReferenceSchema } from "@/core/storage/payload-reference";
import { createPayload, loadPayload } from "@/core/storage/payloads";
import { createPersistedList } from "@/core/storage/persisted-list";

import { countRows, type DataSet } from "./services/data-set";
import { dataRowsSchema, dataSetKindSchema } from "./validators";

const savedSetSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_SAVED_NAME_LENGTH),
  kind: dataSetKindSchema,
  hasFrequencies: z.boolean(),
  rowCount: z.int().nonnegative(),
  rows: payloadReferenceSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type SavedSet = Readonly<z.infer<typeof savedSetSchema>>;

const savedSets = createPersistedList({
  name: "data-sets",
  label: "Data sets",
  version: 1,
  schema: savedSetSchema,
});

export const savedSetsCollection = savedSets.collection;
/** Returns the function that undoes the deletion. */
export const deleteSavedSet = savedSets.removeRecord;

/** Most recently saved first. */
export function useSavedSets(): readonly SavedSet[] {
  return savedSets.useStore(({ value }) => value);
}

export function findSavedSet(id: string | null): SavedSet | undefined {
  return savedSets.getValue().find((savedSet) => savedSet.id === id);
}

/** Replaces the saved set `id`, or adds one if there is none. Returns its id. */
export function saveDataSet(dataSet: DataSet, name: string, id: string | null): string {
  const previous = findSavedSet(id);
  const updatedAt = new Date().toISOString();
  const savedSet: SavedSet = {
    id: previous?.id ?? randomUUID(),
    name,
    kind: dataSet.kind,
    hasFrequencies: dataSet.hasFrequencies,
    rowCount: countRows(dataSet).total,
    rows: createPayload(dataSet.rows),
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
  };
  savedSets.setValue((sets) => [savedSet, ...sets.filter((other) => other !== previous)]);
  return savedSet.id;
}

export function renameSavedSet(id: string, name: string): void {
  savedSets.setValue((sets) => sets.map((set) => (set.id === id ? { ...set, name } : set)));
}

/** Rejects when the rows cannot be read. */
export async function loadSavedSet({ kind, hasFrequencies, rows }: SavedSet): Promise<DataSet> {
  return { kind, hasFrequencies, rows: await loadPayload(rows, dataRowsSchema) };
}
