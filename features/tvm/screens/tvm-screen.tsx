import type { ReactElement } from "react";

import type { NumberFormat } from "@/config/settings-types";
import { TvmActions, TvmExportButtons } from "@/features/tvm/components/tvm-actions";
import { describeTvmSolution, formatTerm } from "@/features/tvm/services/describe-tvm";
import type { TvmFieldName, TvmOptions } from "@/features/tvm/services/tvm-problem";
import { DEFAULT_TVM_OPTIONS, tvmForm } from "@/features/tvm/store";
import { tvmInputsSchema } from "@/features/tvm/validators";
import { Screen } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { toFieldNumber } from "@/shared/forms/field-value";
import { CompoundingField, PaymentTimingFields } from "@/shared/forms/payment-options";
import type { SolverDraft } from "@/shared/forms/solver/solver-draft";
import { SolverFields } from "@/shared/forms/solver/solver-fields";
import { SolverResult, type SolverExample } from "@/shared/forms/solver/solver-result";
import { useInitialInputs } from "@/shared/navigation/use-initial-inputs";

const EXAMPLES: readonly SolverExample<TvmFieldName, TvmOptions>[] = [
  {
    label: "Try a mortgage",
    values: {
      periodCount: 360,
      annualRatePercent: 6,
      presentValue: 200_000,
      payment: null,
      futureValue: 0,
    },
    options: DEFAULT_TVM_OPTIONS,
  },
  {
    label: "Try a savings goal",
    values: {
      periodCount: 120,
      annualRatePercent: 5,
      presentValue: 0,
      payment: null,
      futureValue: 50_000,
    },
    options: DEFAULT_TVM_OPTIONS,
  },
];

function getTermNote(
  name: TvmFieldName,
  { fields, options }: SolverDraft<TvmFieldName, TvmOptions>,
  numberFormat: NumberFormat,
): string | undefined {
  const periodCount = name === "periodCount" ? toFieldNumber(fields.periodCount) : null;
  if (periodCount === null || periodCount <= 0) return undefined;
  return formatTerm(periodCount, options.paymentsPerYear, numberFormat);
}

export function TvmScreen(): ReactElement {
  useInitialInputs(tvmInputsSchema, ({ paymentsPerYear, paymentTiming, compounding, ...values }) =>
    tvmForm.load(values, { paymentsPerYear, paymentTiming, compounding }),
  );
  const options = tvmForm.useDraft((draft) => draft.options);

  return (
    <Screen
      title="Time value of money"
      helpTool="tvm"
      actions={[{ icon: "eraser", label: "Clear all fields", onPress: tvmForm.clear }]}
    >
      <ScrollContent
        result={
          <SolverResult
            form={tvmForm}
            instructions="Leave one field blank, then tap Solve. Money you receive is positive; money you pay is negative."
            examples={EXAMPLES}
            describeSolution={describeTvmSolution}
          />
        }
        details={<TvmExportButtons />}
      >
        <SolverFields form={tvmForm} getNote={getTermNote} />
        <PaymentTimingFields options={options} onChange={tvmForm.setOptions} />
        <TvmActions />
        <CompoundingField options={options} onChange={tvmForm.setOptions} />
      </ScrollContent>
    </Screen>
  );
}
