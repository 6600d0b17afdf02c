import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, type ReactElement } from "react";
import { useController, useForm, useWatch, type Control } from "react-hook-form";

import { useFormatParts } from "@/features/scales/hooks/use-format-parts";
import {
  createCustomScaleFormSchema,
  scaleValuesSchema,
  toFormValues,
  type CustomScaleFormValues,
} from "@/features/scales/services/custom-scale-form";
import { describeScaleExample } from "@/features/scales/services/describe-results";
import {
  DRAWING_UNITS,
  REAL_UNITS,
  type LengthUnit,
} from "@/features/scales/services/length-units";
import type { NamedScale } from "@/features/scales/services/scale-snapshot";
import { Button } from "@/shared/components/button";
import { ListCard } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { NumberField } from "@/shared/forms/number-field";
import { closeNumberPad, focusField } from "@/shared/forms/number-pad-store";
import { TextField } from "@/shared/forms/text-field";

import { LengthField } from "./length-field";

const KIND_OPTIONS = [
  { value: "ratio", label: "Ratio" },
  { value: "unitPair", label: "Drawing = real" },
] as const;

const PAIR_SIDES = {
  drawLen: {
    unitName: "drawUnit",
    title: "On the drawing",
    label: "Drawing side",
    units: DRAWING_UNITS,
  },
  realLen: { unitName: "realUnit", title: "In reality", label: "Real side", units: REAL_UNITS },
} as const;

interface FieldProps {
  readonly control: Control<CustomScaleFormValues, unknown, NamedScale>;
}

interface CustomScaleFormProps {
  readonly scale: NamedScale | undefined;
  readonly otherNames: readonly string[];
  readonly onDirtyChange: (isDirty: boolean) => void;
  readonly onSubmit: (scale: NamedScale) => void;
}

function toFieldId(fieldName: keyof CustomScaleFormValues): string {
  return `custom-scale-${fieldName}`;
}

export function CustomScaleForm(props: CustomScaleFormProps): ReactElement {
  const { onDirtyChange } = props;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toFormValues(props.scale),
    resolver: zodResolver(createCustomScaleFormSchema(props.otherNames)),
  });
  const name = useController({ control, name: "name" });
  const { field: kind } = useController({ control, name: "kind" });
  const { isDirty } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function submitForm(): void {
    closeNumberPad();
    void handleSubmit((scale) => props.onSubmit(scale))();
  }

  return (
    <>
      <TextField
        label="Name"
        placeholder="e.g. Site plan"
        returnKeyType="next"
        value={name.field.value}
        error={name.fieldState.error?.message}
        onChangeText={name.field.onChange}
        onSubmitEditing={() => focusField(toFieldId(kind.value === "ratio" ? "ratio" : "drawLen"))}
      />
      <SegmentedControl
        label="Type"
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === "ratio" ? (
        <RatioField control={control} />
      ) : (
        <>
          <PairField
            control={control}
            name="drawLen"
            onNext={() => focusField(toFieldId("realLen"))}
          />
          <PairField control={control} name="realLen" />
        </>
      )}
      <LiveExample control={control} />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

function RatioField({ control }: FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "ratio" });
  return (
    <ListCard>
      <NumberField
        id={toFieldId("ratio")}
        label="Ratio 1 to"
        placeholder="e.g. 250"
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </ListCard>
  );
}

interface PairFieldProps extends FieldProps {
  readonly name: keyof typeof PAIR_SIDES;
  readonly onNext?: () => void;
}

function PairField({ control, name, onNext }: PairFieldProps): ReactElement {
  const { unitName, title, label, units } = PAIR_SIDES[name];
  const { field, fieldState } = useController({ control, name });
  const { field: unit } = useController({ control, name: unitName });
  const errorMessage = fieldState.error?.message;

  function changeLength(text: string, newUnit: LengthUnit): void {
    field.onChange(text);
    unit.onChange(newUnit);
  }

  return (
    <LengthField<LengthUnit>
      id={toFieldId(name)}
      title={title}
      label={label}
      units={units}
      unit={unit.value}
      text={field.value}
      error={errorMessage === undefined ? undefined : { error: errorMessage }}
      onChange={changeLength}
      onNext={onNext}
    />
  );
}

function LiveExample({ control }: FieldProps): ReactElement {
  const formatParts = useFormatParts();
  const { data: scale } = scaleValuesSchema.safeParse(useWatch({ control }));
  return (
    <Notice
      message={
        scale ? formatParts(describeScaleExample(scale)) : "Enter the values to see an example."
      }
    />
  );
}
