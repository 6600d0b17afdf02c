import type { ReactElement } from "react";

import { LoanFields } from "@/features/amortization/components/loan-fields";
import { LoanOptionFields } from "@/features/amortization/components/loan-options";
import { LoanResult } from "@/features/amortization/components/loan-result";
import { clearLoan, loadLoan, submitLoan } from "@/features/amortization/store";
import { initialLoanSchema } from "@/features/amortization/validators";
import { Button } from "@/shared/components/button";
import { Screen } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { useInitialInputs } from "@/shared/navigation/use-initial-inputs";

export function LoanScreen(): ReactElement {
  useInitialInputs(initialLoanSchema, loadLoan);

  return (
    <Screen
      title="Amortization"
      helpTool="amort"
      actions={[{ icon: "eraser", label: "Clear all fields", onPress: clearLoan }]}
    >
      <ScrollContent result={<LoanResult />} details={<LoanOptionFields />}>
        <LoanFields />
        <Button label="Solve" onPress={submitLoan} />
      </ScrollContent>
    </Screen>
  );
}
