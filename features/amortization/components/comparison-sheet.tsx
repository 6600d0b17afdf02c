import type { ReactElement } from "react";

import { showErrorToast } from "@/core/feedback/toast";
import type { Amortization } from "@/features/amortization/services/amortize-loan";
import {
  describeInterestDifference,
  type EarlierLoan,
  listEarlierLoans,
  type LoanSummary,
  toLoanSummary,
} from "@/features/amortization/services/compare-loans";
import { loadLoan } from "@/features/amortization/store";
import { initialLoanSchema } from "@/features/amortization/validators";
import { Button } from "@/shared/components/button";
import { ListCard, Section } from "@/shared/components/card";
import { EmptyState } from "@/shared/components/empty-state";
import { ListRow } from "@/shared/components/list-row";
import { Sheet } from "@/shared/components/sheet";
import { formatNumber, formatTextParts } from "@/shared/format/format-number";
import { openScreen } from "@/shared/navigation/open-screen";
import { loadHistoryInputs, useHistoryEntries } from "@/stores/history-store";
import { useNumberFormat } from "@/stores/settings-store";

interface ComparisonProps {
  readonly amortization: Amortization;
  readonly onClose: () => void;
}

/** Sets the loan on screen against the latest other loans in History. */
export function ComparisonSheet({
  isOpen,
  ...comparison
}: ComparisonProps & { readonly isOpen: boolean }): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Compare loans" onClose={comparison.onClose}>
      <Comparison {...comparison} />
    </Sheet>
  );
}

async function openEarlierLoan({ entry }: EarlierLoan): Promise<void> {
  try {
    loadLoan(initialLoanSchema.parse(await loadHistoryInputs(entry)));
  } catch {
    showErrorToast("That loan could not be read. Your schedule is unchanged.");
  }
}

function Comparison({ amortization, onClose }: ComparisonProps): ReactElement {
  const numberFormat = useNumberFormat();
  const currentLoan = toLoanSummary(amortization);
  const earlierLoans = listEarlierLoans(useHistoryEntries(), currentLoan);

  function describeRow(loan: LoanSummary): { title: string; description: string } {
    const [title, ...terms] = formatTextParts(loan.summaryParts, numberFormat).split(" · ");
    const totalInterest = `Total interest ${formatNumber(loan.totalInterest, numberFormat)}`;
    return { title, description: `${terms.join(" · ")}\n${totalInterest}` };
  }

  function editLoan(): void {
    onClose();
    openScreen("Amortization");
  }

  if (earlierLoans.length === 0) {
    return (
      <EmptyState
        icon="scale-balance"
        title="No other loan yet"
        message="Change the rate or the term and tap Solve. Both loans then show here, with the difference in interest."
      >
        <Button label="Try other terms" onPress={editLoan} />
      </EmptyState>
    );
  }
  return (
    <>
      <Section title="This loan">
        <ListCard>
          <ListRow {...describeRow(currentLoan)} isSelected onPress={onClose} />
        </ListCard>
      </Section>
      <Section title="Your other loans">
        <ListCard>
          {earlierLoans.map((loan) => (
            <ListRow
              key={loan.entry.id}
              {...describeRow(loan)}
              figure={formatTextParts(describeInterestDifference(loan, currentLoan), numberFormat)}
              onPress={() => {
                onClose();
                void openEarlierLoan(loan);
              }}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
