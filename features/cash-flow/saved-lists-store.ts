import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { MAX_SAVED_NAME_LENGTH } from "@/config/limits";
import { payloadReferenceSchema } from "@/core/storage/payload-reference";
import { createPayload, loadPayload } from "@/core/storage/payloads";
import { createPersistedList } from "@/core/storage/persisted-list";

import type { CashFlowInputs } from "./services/analyze-cash-flows";
import { countPeriods } from "./services/cash-flows";
import { cashFlowInputsSchema, rowsSchema } from "./validators";

/** The rows are a payload, so that launch does not read the rows of every list. */
const savedListSchema = cashFlowInputsSchema.extend({
  id: z.string(),
  name: z.string().min(1).max(MAX_SAVED_NAME_LENGTH),
  rows: payloadReferenceSchema,
  periodCount: z.int().positive(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type SavedList = Readonly<z.infer<typeof savedListSchema>>;

const savedLists = createPersistedList({
  name: "cash-flow-lists",
  label: "Cash flow lists",
  version: 1,
  schema: savedListSchema,
});

export const savedListsCollection = savedLists.collection;
/** Returns the function that undoes the deletion. */
export const deleteSavedList = savedLists.removeRecord;

/** Most recently saved first. */
export function useSavedLists(): readonly SavedList[] {
  return savedLists.useStore(({ value }) => value);
}

export function findSavedList(id: string | null): SavedList | undefined {
  return savedLists.getValue().find((list) => list.id === id);
}

/** Replaces the list that has `name` in any letter case, or adds one. Returns its id. */
export function saveList(inputs: CashFlowInputs, name: string): string {
  const previous = savedLists
    .getValue()
    .find((list) => list.name.toLowerCase() === name.toLowerCase());
  const updatedAt = new Date().toISOString();
  const savedList: SavedList = {
    ...inputs,
    id: previous?.id ?? randomUUID(),
    name,
    rows: createPayload(inputs.rows),
    periodCount: countPeriods(inputs),
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
  };
  savedLists.setValue((lists) => [savedList, ...lists.filter((list) => list !== previous)]);
  return savedList.id;
}

export function renameSavedList(id: string, name: string): void {
  savedLists.setValue((lists) => lists.map((list) => (list.id === id ? { ...list, name } : list)));
}

/** Rejects when the rows cannot be read. */
export async function loadSavedList(list: SavedList): Promise<CashFlowInputs> {
  const { initialFlow, discountRatePercent, reinvestmentRatePercent } = list;
  const rows = await loadPayload(list.rows, rowsSchema);
  return { initialFlow, rows, discountRatePercent, reinvestmentRatePercent };
}
