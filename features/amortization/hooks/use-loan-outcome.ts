import { useMemo } from "react";

import type {
  Amortization,
  AmortizationFailure,
} from "@/features/amortization/services/amortize-loan";
import { amortizeDraft } from "@/features/amortization/services/loan-draft";
import { useLoanDraft } from "@/features/amortization/store";

/** Returns the schedule or the failure of the current inputs; `null` before Solve. */
export function useLoanOutcome(): Amortization | AmortizationFailure | null {
  const submittedDraft = useLoanDraft((draft) => (draft.isSubmitted ? draft : null));
  return useMemo(() => submittedDraft && amortizeDraft(submittedDraft), [submittedDraft]);
}
