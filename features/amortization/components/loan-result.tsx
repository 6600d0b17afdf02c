import type { ReactElement } from "react";

import { useLoanOutcome } from "@/features/amortization/hooks/use-loan-outcome";
import { getResultContent } from "@/features/amortization/services/get-result-content";
import { loadLoan, showSchedule, submitLoan } from "@/features/amortization/store";
import { ResultCard } from "@/shared/components/result-card";
import { formatTextParts, NO_VALUE } from "@/shared/format/format-number";
import { useNumberFormat } from "@/stores/settings-store";

/** The height of the solved card, so that the fields stay put in every state. */
const CARD_HEIGHT = 208;
const EMPTY_FIGURES = [{ label: "Payment", text: NO_VALUE }];

const EXAMPLES = [
  { label: "Try a mortgage", loanAmount: 200_000, annualRatePercent: 6, periodCount: 360 },
  { label: "Try a car loan", loanAmount: 28_000, annualRatePercent: 7.5, periodCount: 48 },
].map(({ label, ...loan }) => ({
  label,
  onPress: () => {
    loadLoan({ ...loan, paymentsPerYear: 12, paymentTiming: "end" });
    submitLoan();
  },
}));

export function LoanResult(): ReactElement {
  const outcome = useLoanOutcome();
  const numberFormat = useNumberFormat();

  if (outcome === null) {
    return (
      <ResultCard
        minHeight={CARD_HEIGHT}
        figures={EMPTY_FIGURES}
        message="Enter the loan amount, the rate and the number of periods, then tap Solve. Leave the payment blank to have it computed."
        examples={EXAMPLES}
      />
    );
  }
  if ("cause" in outcome) {
    const message = formatTextParts(outcome.cause, numberFormat);
    const failure = { title: outcome.title ?? "No schedule for these inputs", message };
    return <ResultCard minHeight={CARD_HEIGHT} figures={EMPTY_FIGURES} failure={failure} />;
  }
  return (
    <ResultCard
      minHeight={CARD_HEIGHT}
      {...getResultContent(outcome, numberFormat)}
      examples={[{ label: "Show schedule", onPress: () => showSchedule(outcome) }]}
    />
  );
}
