import { z } from "zod";

import { payloadReferenceSchema } from "@/core/storage/payload-reference";
import { createPayload, loadPayload } from "@/core/storage/payloads";
import { createSavedItemStore, savedItemSchema } from "@/shared/saved-items/saved-item-store";

import { countRows, type DataSet } from "./services/data-set";
import { dataRowsSchema, dataSetKindSchema } from "./validators";

const savedSetSchema = savedItemSchema.extend({
  kind: dataSetKindSchema,
  hasFrequencies: z.boolean(),
  rowCount: z.int().nonnegative(),
  rows: payloadReferenceSchema,
});

export type SavedSet = Readonly<z.infer<typeof savedSetSchema>>;

const savedSets = createSavedItemStore({
  name: "data-sets",
  label: "Data sets",
  version: 1,
  schema: savedSetSchema,
});

export const {
  collection: savedSetsCollection,
  useItems: useSavedSets,
  findItem: findSavedSet,
  renameItem: renameSavedSet,
  deleteItem: deleteSavedSet,
} = savedSets;

/** Replaces the saved set `id`, or adds one if there is none. Returns its id. */
export function saveDataSet(dataSet: DataSet, name: string, id: string | null): string {
  const { kind, hasFrequencies } = dataSet;
  const rowCount = countRows(dataSet).total;
  const rows = createPayload(dataSet.rows);
  return savedSets.saveItem({ name, kind, hasFrequencies, rowCount, rows }, id);
}

/** Rejects when the rows cannot be read. */
export async function loadSavedSet({ kind, hasFrequencies, rows }: SavedSet): Promise<DataSet> {
  return { kind, hasFrequencies, rows: await loadPayload(rows, dataRowsSchema) };
}
