import type { ReactElement } from "react";

import type { NumberFormat } from "@/config/settings-types";
import { ListCard } from "@/shared/components/card";
import { Chip } from "@/shared/components/chip";
import { formatValue } from "@/shared/format/format-number";
import { NumberField } from "@/shared/forms/number-field";
import { focusField, useIsFieldActive } from "@/shared/forms/number-pad-store";
import { useNumberFormat } from "@/stores/settings-store";

import { getFieldError, type Answer } from "./solve-draft";
import { getAnsweredField, getBlankFields, type SolverDraft } from "./solver-draft";
import type { SolverForm } from "./solver-form";

interface SolverFieldsProps<Name extends string, Options, ToolAnswer extends Answer> {
  readonly form: SolverForm<Name, Options, ToolAnswer>;
  /** Returns text to show after a field's label, such as the term in years. */
  readonly getNote?: (
    name: Name,
    draft: SolverDraft<Name, Options>,
    numberFormat: NumberFormat,
  ) => string | undefined;
}

export function SolverFields<Name extends string, Options, ToolAnswer extends Answer>(
  props: SolverFieldsProps<Name, Options, ToolAnswer>,
): ReactElement {
  const { form } = props;
  return (
    <ListCard>
      {form.fields.map((field, index) => (
        <SolverFieldRow key={`${form.id}.${field.name}`} {...props} index={index} />
      ))}
    </ListCard>
  );
}

/** Each row subscribes to its own part of the draft, so a key press renders one row. */
function SolverFieldRow<Name extends string, Options, ToolAnswer extends Answer>({
  form,
  getNote,
  index,
}: SolverFieldsProps<Name, Options, ToolAnswer> & { readonly index: number }): ReactElement {
  const field = form.fields[index];
  const nextField = form.fields[(index + 1) % form.fields.length];
  const id = `${form.id}.${field.name}`;
  const numberFormat = useNumberFormat();
  const isActive = useIsFieldActive(id);
  const value = form.useDraft((draft) => draft.fields[field.name]);
  const note = form.useDraft((draft) => getNote?.(field.name, draft, numberFormat));
  const holdsAnswer = form.useDraft((draft) => draft.solvedField === field.name);
  const isSolved = form.useDraft((draft) => getAnsweredField(draft) === field.name);
  const isOnlyBlank = form.useDraft((draft) => getBlankFields(draft).join() === field.name);
  const isPercent = field.style === "percent";
  const offersSolve = isOnlyBlank && !isActive;

  return (
    <NumberField
      id={id}
      label={field.label}
      symbol={field.symbol}
      note={note}
      value={value}
      displayText={
        holdsAnswer && typeof value === "number"
          ? formatValue(value, isPercent ? "significant" : field.style, numberFormat)
          : undefined
      }
      suffix={isPercent ? "%" : undefined}
      placeholder={offersSolve || isActive ? undefined : "Enter"}
      error={isActive || isSolved ? undefined : getFieldError(field, value)}
      isSolved={isSolved}
      trailing={
        offersSolve && (
          <Chip
            label="Solve for this"
            accessibilityLabel={`Solve for ${field.label}`}
            onPress={form.submit}
          />
        )
      }
      action={{ label: "Solve", onPress: form.submit }}
      onChange={(nextValue) => form.setField(field.name, nextValue)}
      onNext={() => focusField(`${form.id}.${nextField.name}`)}
    />
  );
}
