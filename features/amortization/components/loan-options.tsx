import type { ReactElement } from "react";

import { useExtrasSheet } from "@/features/amortization/hooks/use-extras-sheet";
import { describeExtras } from "@/features/amortization/services/describe-amortization";
import { setLoanOptions, useLoanDraft } from "@/features/amortization/store";
import { ListCard, Section } from "@/shared/components/card";
import { ListRow } from "@/shared/components/list-row";
import { formatTextParts } from "@/shared/format/format-number";
import { CompoundingField, PaymentTimingFields } from "@/shared/forms/payment-options";
import { useNumberFormat } from "@/stores/settings-store";

import { ExtrasSheet } from "./extras-sheet";
import { FirstPaymentDateRow } from "./first-payment-date-row";
import { RoundingSwitch } from "./rounding-switch";

export function LoanOptionFields(): ReactElement {
  const numberFormat = useNumberFormat();
  const options = useLoanDraft((draft) => draft.options);
  const extrasSheet = useExtrasSheet();
  return (
    <Section title="Options">
      <PaymentTimingFields options={options} onChange={setLoanOptions} />
      <CompoundingField options={options} onChange={setLoanOptions} />
      <ListCard>
        <FirstPaymentDateRow />
        <ListRow
          title="Extra payments"
          description={formatTextParts(describeExtras(options), numberFormat)}
          onPress={extrasSheet.open}
        />
        <RoundingSwitch />
      </ListCard>
      <ExtrasSheet {...extrasSheet} />
    </Section>
  );
}
