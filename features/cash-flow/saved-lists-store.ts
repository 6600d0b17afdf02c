import { z } from "zod";

import { payloadReferenceSchema } from "@/core/storage/payload-reference";
import { createPayload, loadPayload } from "@/core/storage/payloads";
import { createSavedItemStore, savedItemSchema } from "@/shared/saved-items/saved-item-store";

import type { CashFlowInputs } from "./services/analyze-cash-flows";
import { countPeriods } from "./services/cash-flows";
import { cashFlowInputsSchema, rowsSchema } from "./validators";

/** The rows are a payload, so that launch does not read the rows of every list. */
const savedListSchema = savedItemSchema.extend({
  ...cashFlowInputsSchema.shape,
  rows: payloadReferenceSchema,
  periodCount: z.int().positive(),
});

export type SavedList = Readonly<z.infer<typeof savedListSchema>>;

const savedLists = createSavedItemStore({
  name: "cash-flow-lists",
  label: "Cash flow lists",
  version: 1,
  schema: savedListSchema,
});

export const {
  collection: savedListsCollection,
  useItems: useSavedLists,
  findItem: findSavedList,
  renameItem: renameSavedList,
  deleteItem: deleteSavedList,
} = savedLists;

/** Replaces the list `id`, or adds one if there is none. Returns its id. */
export function saveList(inputs: CashFlowInputs, name: string, id: string | null): string {
  const rows = createPayload(inputs.rows);
  return savedLists.saveItem({ ...inputs, name, rows, periodCount: countPeriods(inputs) }, id);
}

/** Rejects when the rows cannot be read. */
export async function loadSavedList(list: SavedList): Promise<CashFlowInputs> {
  const { initialFlow, discountRatePercent, reinvestmentRatePercent } = list;
  const rows = await loadPayload(list.rows, rowsSchema);
  return { initialFlow, rows, discountRatePercent, reinvestmentRatePercent };
}
