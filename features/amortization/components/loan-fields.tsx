import type { ReactElement } from "react";

import { describeDuration } from "@/features/amortization/services/describe-amortization";
import { getLoanFieldError, LOAN_FIELDS } from "@/features/amortization/services/loan-draft";
import { setLoanField, submitLoan, useLoanDraft } from "@/features/amortization/store";
import { LOAN_FIELD_NAMES } from "@/features/amortization/validators";
import { ListCard } from "@/shared/components/card";
import { formatTextParts } from "@/shared/format/format-number";
import { toFieldNumber } from "@/shared/forms/field-value";
import { NumberField } from "@/shared/forms/number-field";
import { focusField, useIsFieldActive } from "@/shared/forms/number-pad-store";
import { useNumberFormat } from "@/stores/settings-store";

const FIELD_IDS = LOAN_FIELD_NAMES.map((name) => `amortization.${name}`);

export function LoanFields(): ReactElement {
  return (
    <ListCard>
      {LOAN_FIELD_NAMES.map((name, index) => (
        <LoanFieldRow key={name} index={index} />
      ))}
    </ListCard>
  );
}

/** Each row subscribes to its own part of the draft, so a key press renders one row. */
function LoanFieldRow({ index }: { readonly index: number }): ReactElement {
  const name = LOAN_FIELD_NAMES[index];
  const { label, blankMeaning } = LOAN_FIELDS[name];
  const numberFormat = useNumberFormat();
  const isActive = useIsFieldActive(FIELD_IDS[index]);
  const value = useLoanDraft((draft) => draft.fields[name]);
  const error = useLoanDraft(({ fields, isSubmitted }) =>
    fields[name] !== "" || isSubmitted ? getLoanFieldError(name, fields[name]) : undefined,
  );
  const term = useLoanDraft(({ fields, options }) => {
    const periodCount = name === "periodCount" ? (toFieldNumber(fields.periodCount) ?? 0) : 0;
    if (periodCount <= 0) return undefined;
    return formatTextParts(describeDuration(periodCount, options.paymentsPerYear), numberFormat);
  });

  return (
    <NumberField
      id={FIELD_IDS[index]}
      label={label}
      note={term}
      value={value}
      suffix={name === "annualRatePercent" ? "%" : undefined}
      placeholder={blankMeaning ?? (isActive ? undefined : "Enter")}
      error={isActive ? undefined : error}
      action={{ label: "Solve", onPress: submitLoan }}
      onChange={(nextValue) => setLoanField(name, nextValue)}
      onNext={() => focusField(FIELD_IDS[(index + 1) % FIELD_IDS.length])}
    />
  );
}
