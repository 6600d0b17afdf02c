import type { ReactElement } from "react";

import { editFields, useDraft } from "@/features/cash-flow/draft-store";
import { getValueError } from "@/features/cash-flow/services/read-fields";
import { rateSchema } from "@/features/cash-flow/validators";
import { NumberField } from "@/shared/forms/number-field";
import { useIsFieldActive } from "@/shared/forms/number-pad-store";

import { SOLVE_ACTION } from "./flow-line";

interface RateFieldProps {
  readonly name: "discountRatePercent" | "reinvestmentRatePercent";
  readonly label: string;
  readonly onNext?: () => void;
}

export function RateField({ name, ...field }: RateFieldProps): ReactElement {
  const id = `cash-flow.${name}`;
  const value = useDraft(({ fields }) => fields[name]);
  const isActive = useIsFieldActive(id);
  return (
    <NumberField
      {...field}
      id={id}
      value={value}
      suffix="%"
      placeholder={isActive ? undefined : "Optional"}
      error={isActive ? undefined : getValueError(value, rateSchema)}
      action={SOLVE_ACTION}
      onChange={(nextValue) => editFields({ [name]: nextValue })}
    />
  );
}
