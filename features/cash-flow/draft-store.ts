import { z } from "zod";

import { MAX_CASH_FLOW_ROWS } from "@/config/limits";
import { dismissToast, showUndoToast } from "@/core/feedback/toast";
import { createPersistedValue } from "@/core/storage/persisted-value";
import { showSavedToast } from "@/core/storage/write-queue";
import { revealResult } from "@/shared/components/result-reveal";
import { fieldValueSchema } from "@/shared/forms/field-value";
import { closeNumberPad } from "@/shared/forms/number-pad-store";
import type { Failure } from "@/shared/forms/solver/solve-draft";
import { toDraftStore } from "@/shared/forms/solver/solver-form";
import { recordCalculation } from "@/shared/history/record-calculation";

import { findSavedList, saveList, savedListsCollection } from "./saved-lists-store";
import { analyzeCashFlows, type CashFlowInputs } from "./services/analyze-cash-flows";
import {
  BLANK_FIELDS,
  type CashFlowFields,
  hasAmounts,
  toFields,
} from "./services/cash-flow-draft";
import { type CashFlowSolution, summarizeSolution } from "./services/describe-cash-flows";
import { readFields } from "./services/read-fields";

interface CashFlowDraft {
  readonly fields: CashFlowFields;
  /** Whether the result card shows the outcome of `fields`. Any edit resets it. */
  readonly isSubmitted: boolean;
  /** The saved list that `fields` came from. It may since have been deleted. */
  readonly savedListId: string | null;
  /** Whether `fields` changed since they were saved or loaded. */
  readonly isEdited: boolean;
}

const BLANK_DRAFT: CashFlowDraft = {
  fields: BLANK_FIELDS,
  isSubmitted: false,
  savedListId: null,
  isEdited: false,
};

const persistedDraft = createPersistedValue<CashFlowDraft>({
  name: "cash-flow-draft",
  label: "Cash flow inputs",
  version: 1,
  schema: z.object({
    fields: z.object({
      discountRatePercent: fieldValueSchema,
      reinvestmentRatePercent: fieldValueSchema,
      initialFlow: fieldValueSchema,
      rows: z
        .array(z.object({ id: z.int(), amount: fieldValueSchema, count: fieldValueSchema }))
        .max(MAX_CASH_FLOW_ROWS),
    }),
    isSubmitted: z.boolean(),
    savedListId: z.string().nullable(),
    isEdited: z.boolean(),
  }),
  getDefault: () => BLANK_DRAFT,
});

const { useDraft, getDraft, setDraft } = toDraftStore(persistedDraft);
const outcomesByFields = new WeakMap<CashFlowFields, CashFlowSolution | Failure>();
/** Compared by identity, so that a second Solve of unchanged fields saves no second entry. */
let recordedFields: CashFlowFields | null = null;

export const draftCollection = persistedDraft.collection;
export { getDraft, useDraft };

/** Memoized, so that every component that shows the outcome shares one analysis. */
function solveFields(fields: CashFlowFields): CashFlowSolution | Failure {
  let outcome = outcomesByFields.get(fields);
  if (outcome === undefined) {
    const inputs = readFields(fields);
    outcome = "failure" in inputs ? inputs : { inputs, analysis: analyzeCashFlows(inputs) };
    outcomesByFields.set(fields, outcome);
  }
  return outcome;
}

/** Returns the solution or the failure of the current fields; `null` before Solve. */
export function useOutcome(): CashFlowSolution | Failure | null {
  return useDraft(({ fields, isSubmitted }) => (isSubmitted ? solveFields(fields) : null));
}

export function editFields(changes: Partial<CashFlowFields>): void {
  const draft = getDraft();
  setDraft({
    ...draft,
    fields: { ...draft.fields, ...changes },
    isSubmitted: false,
    isEdited: true,
  });
}

function showOutcome(draft: Omit<CashFlowDraft, "isSubmitted">): void {
  setDraft({ ...draft, isSubmitted: true });
  revealResult();
}

/** The Solve button. */
export function submitDraft(): void {
  closeNumberPad();
  showOutcome(getDraft());

  const { fields } = getDraft();
  const outcome = solveFields(fields);
  if ("failure" in outcome || fields === recordedFields) return;
  recordedFields = fields;
  const { npv, irrPercents, total } = outcome.analysis;
  recordCalculation({
    tool: "cashflow",
    inputs: outcome.inputs,
    result: { npv: "value" in npv ? npv.value : null, irrPercents, total },
    summaryParts: summarizeSolution(outcome),
  });
}

/** Returns the inputs to save, or shows the field to correct and returns `null`. */
export function validateDraft(): CashFlowInputs | null {
  closeNumberPad();
  const inputs = readFields(getDraft().fields);
  if (!("failure" in inputs)) return inputs;
  showOutcome(getDraft());
  return null;
}

/**
 * The current list's name, in any letter case, updates that list. Another name adds a list.
 * Returns false when the save is refused.
 */
export function saveDraft(name: string): boolean {
  const inputs = validateDraft();
  if (inputs === null || !savedListsCollection.ensureWritable()) return false;
  const currentList = findSavedList(getDraft().savedListId);
  const replacedId = currentList?.name.toLowerCase() === name.toLowerCase() ? currentList.id : null;
  setDraft({ ...getDraft(), savedListId: saveList(inputs, name, replacedId), isEdited: false });
  showSavedToast(name);
  return true;
}

export function hasUnsavedAmounts(): boolean {
  const { fields, savedListId, isEdited } = getDraft();
  return hasAmounts(fields) && (isEdited || findSavedList(savedListId) === undefined);
}

/** Fills the editor and shows the results without saving them to History. */
export function loadInputs(inputs: CashFlowInputs, savedListId: string | null = null): void {
  closeNumberPad();
  // A visible Undo belongs to the list that is being replaced.
  dismissToast();
  showOutcome({ fields: toFields(inputs), savedListId, isEdited: false });
}

/** Runs `change`, and offers to restore the draft as it was before. */
export function changeWithUndo(message: string, change: () => void): void {
  closeNumberPad();
  const previousDraft = getDraft();
  change();
  showUndoToast(message, () => {
    closeNumberPad();
    setDraft(previousDraft);
  });
}

/** Loads a history entry or an example, with Undo where that replaces unsaved amounts. */
export function replaceInputs(inputs: CashFlowInputs): void {
  if (hasUnsavedAmounts()) changeWithUndo("Cash flows replaced", () => loadInputs(inputs));
  else loadInputs(inputs);
}

export function clearDraft(): void {
  changeWithUndo("Cash flows cleared", () => setDraft(BLANK_DRAFT));
}
