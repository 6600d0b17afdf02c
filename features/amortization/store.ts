import { showUndoToast } from "@/core/feedback/toast";
import { createPersistedValue } from "@/core/storage/persisted-value";
import { revealResult } from "@/shared/components/result-reveal";
import type { FieldValue } from "@/shared/forms/field-value";
import { closeNumberPad } from "@/shared/forms/number-pad-store";
import { recordCalculation } from "@/shared/history/record-calculation";
import { openScreen } from "@/shared/navigation/open-screen";
import { getHistoryEntries } from "@/stores/history-store";

import type { Amortization } from "./services/amortize-loan";
import { isLoanRecorded, toLoanSummary } from "./services/compare-loans";
import { summarizeAmortization } from "./services/describe-amortization";
import { amortizeDraft, createBlankLoanDraft, toLoanDraft } from "./services/loan-draft";
import {
  type InitialLoan,
  type LoanDraft,
  loanDraftSchema,
  type LoanFieldName,
  type LoanOptions,
} from "./validators";

export const loanDraft = createPersistedValue<LoanDraft>({
  name: "amortization-draft",
  label: "Amortization inputs",
  version: 1,
  schema: loanDraftSchema,
  getDefault: () => createBlankLoanDraft("none"),
});

/** Compared by identity, so that solving an unedited draft twice saves one history entry. */
let savedDraft: LoanDraft | null = null;

export function useLoanDraft<Selected>(select: (draft: LoanDraft) => Selected): Selected {
  return loanDraft.useStore((state) => select(state.value));
}

export function setLoanField(name: LoanFieldName, value: FieldValue): void {
  loanDraft.setValue((draft) => ({
    ...draft,
    fields: { ...draft.fields, [name]: value },
    isSubmitted: false,
  }));
}

export function setLoanOptions(changes: Partial<LoanOptions>): void {
  loanDraft.setValue((draft) => ({ ...draft, options: { ...draft.options, ...changes } }));
}

/** Saves the draft's schedule to History, and returns false when the draft has none. */
function recordSchedule(): boolean {
  const draft = loanDraft.getValue();
  if (draft === savedDraft) return true;
  const outcome = amortizeDraft(draft);
  if ("cause" in outcome) return false;

  const { payment, totalInterest, rows } = outcome.schedule;
  recordCalculation({
    tool: "amort",
    inputs: outcome.inputs,
    result: { payment, totalInterest, rowCount: rows.length },
    summaryParts: summarizeAmortization(outcome),
  });
  savedDraft = draft;
  return true;
}

/** Changes the options of a solved loan, which is a new result, or else of the unsolved draft. */
export function reviseLoanOptions(changes: Partial<LoanOptions>): void {
  setLoanOptions(changes);
  if (loanDraft.getValue().isSubmitted) recordSchedule();
}

/** The Solve button. A failure stays on the form, in the result card. */
export function submitLoan(): void {
  closeNumberPad();
  loanDraft.setValue((draft) => (draft.isSubmitted ? draft : { ...draft, isSubmitted: true }));
  revealResult();
  if (recordSchedule()) openScreen("AmortizationSchedule");
}

/** Opens the schedule of a solved loan, and saves the loan unless History has it, as after a reload. */
export function showSchedule(amortization: Amortization): void {
  if (!isLoanRecorded(getHistoryEntries(), toLoanSummary(amortization))) recordSchedule();
  openScreen("AmortizationSchedule");
}

/** Fills the form and shows the result without saving it. */
export function loadLoan(loan: InitialLoan): void {
  closeNumberPad();
  const previousDraft = loanDraft.getValue();
  loanDraft.setValue(toLoanDraft(loan, previousDraft.options.roundingMode));
  revealResult();

  const hadInputs = Object.values(previousDraft.fields).some((value) => value !== "");
  const wasSolved = previousDraft.isSubmitted && "schedule" in amortizeDraft(previousDraft);
  if (hadInputs && !wasSolved) {
    showUndoToast("Inputs replaced", () => loanDraft.setValue(previousDraft));
  }
}

/** Blanks the form, with Undo. The rounding mode is a preference and stays. */
export function clearLoan(): void {
  closeNumberPad();
  const previousDraft = loanDraft.getValue();
  loanDraft.setValue(createBlankLoanDraft(previousDraft.options.roundingMode));
  showUndoToast("Inputs cleared", () => loanDraft.setValue(previousDraft));
}
