import type { ReactElement } from "react";

import type { NumberFormat } from "@/config/settings-types";
import { TvmActions } from "@/features/tvm/components/tvm-actions";
import { TvmOptionFields } from "@/features/tvm/components/tvm-options";
import { describeTvmSolution, formatTerm } from "@/features/tvm/services/describe-tvm";
import type { TvmFieldName, TvmOptions } from "@/features/tvm/services/tvm-problem";
import { DEFAULT_TVM_OPTIONS, tvmForm } from "@/features/tvm/store";
import { tvmInputsSchema } from "@/features/tvm/validators";
import { Screen } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { toFieldNumber } from "@/shared/forms/field-value";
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
      >
        <SolverFields form={tvmForm} getNote={getTermNote} />
        <TvmOptionFields />
        <TvmActions />
      </ScrollContent>
    </Screen>
  );
}
