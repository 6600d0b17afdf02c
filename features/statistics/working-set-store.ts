import { z } from "zod";
import { create } from "zustand";

import { createPersistedLargeValue } from "@/core/storage/persisted-large-value";

import type { ColumnKey, DataRow } from "./services/data-point";
import { type DataSet, type DataSetShape, setCellValue } from "./services/data-set";
import { dataSetSchema } from "./validators";

/** The data set in the editor. */
export interface WorkingSet extends DataSet {
  readonly name: string | null;
  /** The saved set that it was loaded from or saved as. That set may since have been deleted. */
  readonly savedSetId: string | null;
  /** Whether it changed since it was loaded or saved. */
  readonly isModified: boolean;
  /** Whether History has an entry for this data. */
  readonly isRecorded: boolean;
}

export const EMPTY_WORKING_SET: WorkingSet = {
  kind: "one",
  hasFrequencies: false,
  rows: [],
  name: null,
  savedSetId: null,
  isModified: false,
  isRecorded: false,
};

const workingSet = createPersistedLargeValue<WorkingSet>({
  name: "working-data-set",
  label: "Statistics data",
  version: 1,
  schema: dataSetSchema.extend({
    name: z.string().nullable(),
    savedSetId: z.string().nullable(),
    isModified: z.boolean(),
    isRecorded: z.boolean(),
  }),
  getDefault: () => EMPTY_WORKING_SET,
});

export const workingSetCollection = workingSet.collection;
export const useIsWorkingSetLoaded = workingSet.useIsLoaded;
export const loadWorkingSet = workingSet.loadValue;
export const getWorkingSet = workingSet.getValue;
export const setWorkingSet = workingSet.setValue;

/** Counts the times that other rows replaced the working set, so that the editor can start afresh. */
export const useReplacementCount = create<number>(() => 0);

/** Selects from the empty set until the stored one is loaded. */
export function useWorkingSet<T>(select: (workingSet: WorkingSet) => T): T {
  return workingSet.useStore(({ value }) => select(value ?? EMPTY_WORKING_SET));
}

export function editWorkingSet(
  changes: Partial<DataSetShape> | { rows: readonly DataRow[] },
): void {
  setWorkingSet((previous) => ({ ...previous, ...changes, isModified: true, isRecorded: false }));
}

export function setCell(rowIndex: number, column: ColumnKey, value: number | undefined): void {
  const previousRows = getWorkingSet().rows;
  const rows = setCellValue(previousRows, rowIndex, column, value);
  if (rows !== previousRows) editWorkingSet({ rows });
}
