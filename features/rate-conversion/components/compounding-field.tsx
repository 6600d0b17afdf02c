import type { ReactElement } from "react";

import { CONTINUOUS_OPTION } from "@/features/rate-conversion/services/describe-rate";
import { rateForm } from "@/features/rate-conversion/store";
import { ListCard } from "@/shared/components/card";
import { FrequencyField } from "@/shared/forms/frequency-field";

export function CompoundingField(): ReactElement {
  const value = rateForm.useDraft((draft) => draft.options.periodsPerYear);
  return (
    <ListCard>
      <FrequencyField
        label="Compounding per year"
        value={value}
        specialOptions={[CONTINUOUS_OPTION]}
        onChange={(periodsPerYear) => rateForm.setOptions({ periodsPerYear })}
      />
    </ListCard>
  );
}
