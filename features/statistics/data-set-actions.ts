import { MAX_DATA_POINTS } from "@/config/limits";
import { dismissToast, showErrorToast, showUndoToast } from "@/core/feedback/toast";
import { showSavedToast } from "@/core/storage/write-queue";
import { closeNumberPad } from "@/shared/forms/number-pad-store";
import { recordCalculation } from "@/shared/history/record-calculation";
import { openScreen } from "@/shared/navigation/open-screen";

import { closeDialog, openDialog } from "./dialog-store";
import { clearForecastInputs } from "./forecast-store";
import {
  findSavedSet,
  loadSavedSet,
  renameSavedSet,
  saveDataSet,
  type SavedSet,
  savedSetsCollection,
} from "./saved-sets-store";
import { analyzeDataSet } from "./services/analyze-data-set";
import { createDataSet, isBlankRow, isSameDataSet } from "./services/data-set";
import { describeHistorySummary } from "./services/describe-analysis";
import type { StatisticsInputs } from "./validators";
import {
  editWorkingSet,
  EMPTY_WORKING_SET,
  getWorkingSet,
  loadWorkingSet,
  setWorkingSet,
  useReplacementCount,
  type WorkingSet,
} from "./working-set-store";

function hasUnsavedRows({ rows, isModified, savedSetId }: WorkingSet): boolean {
  const isSavedSetDeleted = savedSetId !== null && findSavedSet(savedSetId) === undefined;
  return (isModified || isSavedSetDeleted) && !rows.every(isBlankRow);
}

/** Replaces the working set, after asking if that would discard unsaved rows. */
export function replaceWorkingSet(values: Partial<WorkingSet>, onReplaced?: () => void): void {
  closeNumberPad();
  closeDialog();
  const current = getWorkingSet();
  const next = { ...EMPTY_WORKING_SET, ...values };
  const isSameData = isSameDataSet(current, next);

  function replace(): void {
    // A visible Undo belongs to the previous rows.
    dismissToast();
    clearForecastInputs();
    setWorkingSet({ ...next, isRecorded: isSameData && current.isRecorded });
    useReplacementCount.setState((count) => count + 1);
    onReplaced?.();
  }

  if (isSameData || !hasUnsavedRows(current)) return replace();
  const isRevert = next.savedSetId !== null && next.savedSetId === current.savedSetId;
  openDialog({ type: "replace", onConfirm: replace, canSaveFirst: !isRevert });
}

export function startNewSet(): void {
  replaceWorkingSet({ kind: getWorkingSet().kind });
}

/** Loads the points of a history entry or an example. */
export async function loadInputs(
  { kind, points }: StatisticsInputs,
  name: string | null = null,
): Promise<void> {
  await loadWorkingSet();
  const dataSet = createDataSet(kind, points);
  if (isSameDataSet(dataSet, getWorkingSet())) return;
  replaceWorkingSet({ ...dataSet, name });
}

export async function openSavedSet(savedSet: SavedSet): Promise<void> {
  const dataSet = await loadSavedSet(savedSet).catch(() => null);
  if (dataSet === null)
    showErrorToast(`Could not open “${savedSet.name}”. Your rows are unchanged.`);
  else replaceWorkingSet({ ...dataSet, name: savedSet.name, savedSetId: savedSet.id });
}

/** Saves over the set `savedSetId`, or as a new set. Returns false when the save is refused. */
export function saveWorkingSetAs(name: string, savedSetId: string | null = null): boolean {
  if (!savedSetsCollection.ensureWritable()) return false;
  const id = saveDataSet(getWorkingSet(), name, savedSetId);
  setWorkingSet((previous) => ({ ...previous, name, savedSetId: id, isModified: false }));
  showSavedToast(name);
  return true;
}

/** Saves over the set that is open, or asks for a name. */
export function saveWorkingSet(onSaved?: () => void): void {
  closeNumberPad();
  const savedSet = findSavedSet(getWorkingSet().savedSetId);
  if (savedSet === undefined) return openDialog({ type: "save", onSaved });
  if (saveWorkingSetAs(savedSet.name, savedSet.id)) onSaved?.();
}

export function renameSet(id: string, name: string): void {
  renameSavedSet(id, name);
  setWorkingSet((previous) => (previous.savedSetId === id ? { ...previous, name } : previous));
}

export function deleteRow(rowIndex: number): void {
  closeNumberPad();
  const { rows } = getWorkingSet();
  const deletedRows = rows.slice(rowIndex, rowIndex + 1);
  editWorkingSet({ rows: rows.filter((_, index) => index !== rowIndex) });

  showUndoToast(`Row ${rowIndex + 1} deleted`, () => {
    closeNumberPad();
    const nextRows = [...getWorkingSet().rows];
    nextRows.splice(rowIndex, 0, ...deletedRows);
    if (nextRows.length > MAX_DATA_POINTS) showErrorToast("The set is full.");
    else editWorkingSet({ rows: nextRows });
  });
}

/** Opens the results or the plot, and records the data in History unless it already is. */
export function showResults(route: "StatisticsResults" | "StatisticsPlot"): void {
  closeNumberPad();
  const workingSet = getWorkingSet();
  if (!workingSet.isRecorded) {
    const analysis = analyzeDataSet(workingSet);
    const { points, ...result } = analysis;
    const { kind, name } = workingSet;
    recordCalculation({
      tool: kind === "one" ? "stats1" : "stats2",
      // Without the name, equal points share one payload.
      inputs: { kind, points },
      result,
      summaryParts: [...describeHistorySummary(analysis), ...(name === null ? [] : [" · ", name])],
    });
    setWorkingSet({ ...workingSet, isRecorded: true });
  }
  openScreen(route);
}
