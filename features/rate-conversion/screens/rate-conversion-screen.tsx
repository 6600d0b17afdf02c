import type { ReactElement } from "react";

import { CompoundingField } from "@/features/rate-conversion/components/compounding-field";
import { EquivalentRates } from "@/features/rate-conversion/components/equivalent-rates";
import { describeRateSolution } from "@/features/rate-conversion/services/describe-rate";
import type { RateFieldName, RateOptions } from "@/features/rate-conversion/services/rate-problem";
import { rateForm } from "@/features/rate-conversion/store";
import { rateInputsSchema } from "@/features/rate-conversion/validators";
import { Button } from "@/shared/components/button";
import { Screen } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { SolverFields } from "@/shared/forms/solver/solver-fields";
import { type SolverExample, SolverResult } from "@/shared/forms/solver/solver-result";
import { useInitialInputs } from "@/shared/navigation/use-initial-inputs";

const EXAMPLES: readonly SolverExample<RateFieldName, RateOptions>[] = [
  {
    label: "Try a credit card",
    values: { nominalRatePercent: 22.9, effectiveRatePercent: null },
    options: { periodsPerYear: 365 },
  },
  {
    label: "Try a savings yield",
    values: { nominalRatePercent: null, effectiveRatePercent: 4.5 },
    options: { periodsPerYear: 12 },
  },
];

export function RateConversionScreen(): ReactElement {
  useInitialInputs(rateInputsSchema, ({ periodsPerYear, ...values }) =>
    rateForm.load(values, { periodsPerYear }),
  );

  return (
    <Screen
      title="Rate conversion"
      helpTool="rate"
      actions={[{ icon: "eraser", label: "Clear all fields", onPress: rateForm.clear }]}
    >
      <ScrollContent
        result={
          <SolverResult
            form={rateForm}
            instructions="Enter either rate and how often interest compounds, then tap Solve."
            examples={EXAMPLES}
            describeSolution={describeRateSolution}
          />
        }
        details={<EquivalentRates />}
      >
        <SolverFields form={rateForm} />
        <CompoundingField />
        <Button label="Solve" onPress={rateForm.submit} />
      </ScrollContent>
    </Screen>
  );
}
