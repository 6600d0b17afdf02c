import type { ReactElement } from "react";

import { LoanFields } from "@/features/amortization/components/loan-fields";
import { LoanOptionFields } from "@/features/amortization/components/loan-options";
import { LoanResult } from "@/features/amortization/components/loan-result";
import { PaymentSplitCard } from "@/features/amortization/components/payment-split-card";
import { useLoanOutcome } from "@/features/amortization/hooks/use-loan-outcome";
import { clearLoan, loadLoan, submitLoan } from "@/features/amortization/store";
import { initialLoanSchema } from "@/features/amortization/validators";
import { Button } from "@/shared/components/button";
import { Screen, useIsWideLayout } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { useInitialInputs } from "@/shared/navigation/use-initial-inputs";

export function LoanScreen(): ReactElement {
  useInitialInputs(initialLoanSchema, loadLoan);
  const isWide = useIsWideLayout();

  return (
    <Screen
      title="Amortization"
      helpTool="amort"
      actions={[{ icon: "eraser", label: "Clear all fields", onPress: clearLoan }]}
    >
      <ScrollContent result={<LoanResult />} details={isWide && <LoanChart />}>
        <LoanFields />
        <Button label="Solve" onPress={submitLoan} />
        <LoanOptionFields />
      </ScrollContent>
    </Screen>
  );
}

function LoanChart(): ReactElement | null {
  const outcome = useLoanOutcome();
  return outcome !== null && "schedule" in outcome ? (
    <PaymentSplitCard amortization={outcome} />
  ) : null;
}
