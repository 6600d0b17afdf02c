import type { ReactElement } from "react";

import { adaptTextToUnit } from "@/features/scales/services/edit-draft";
import type { LengthUnit } from "@/features/scales/services/length-units";

import { LengthCard } from "./length-card";
import { LengthInput, type LengthInputProps } from "./length-input";

interface LengthFieldProps<Unit> extends Omit<LengthInputProps, "unit" | "onChange"> {
  readonly title: string;
  readonly units: readonly Unit[];
  readonly unit: Unit;
  readonly onChange: (text: string, unit: Unit) => void;
}

/** One length and its unit, in a card. */
export function LengthField<Unit extends LengthUnit>({
  title,
  units,
  unit,
  onChange,
  ...input
}: LengthFieldProps<Unit>): ReactElement {
  return (
    <LengthCard
      title={title}
      fieldIds={[input.id]}
      units={units}
      unit={unit}
      onUnitChange={(newUnit) => onChange(adaptTextToUnit(input.text, unit, newUnit), newUnit)}
    >
      <LengthInput {...input} unit={unit} onChange={(text) => onChange(text, unit)} />
    </LengthCard>
  );
}
