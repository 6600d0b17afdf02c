import type { ReactElement } from "react";

import { useFormatParts } from "@/features/scales/hooks/use-format-parts";
import { describeEnteredLength } from "@/features/scales/services/describe-results";
import type { LengthUnit } from "@/features/scales/services/length-units";
import type { LengthError } from "@/features/scales/services/parse-length";
import { Column } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { FieldError } from "@/shared/forms/field-error";
import { NumberInput, type NumberInputProps } from "@/shared/forms/number-input";
import { useIsFieldActive } from "@/shared/forms/number-pad-store";

import { UNIT_NAMES } from "./length-card";
import { LENGTH_EDITORS } from "./length-editors";

export interface LengthInputProps extends Pick<
  NumberInputProps,
  "id" | "label" | "onNext" | "onEndEntry"
> {
  /** Canonical length text. */
  readonly text: string;
  readonly unit: LengthUnit;
  readonly error?: LengthError;
  readonly onChange: (text: string) => void;
}

/** A large input on the length pad. A sum shows its total, and an error shows under the input. */
export function LengthInput({
  text,
  unit,
  error,
  onChange,
  ...input
}: LengthInputProps): ReactElement {
  const formatParts = useFormatParts();
  const isActive = useIsFieldActive(input.id);
  const errorMessage = isActive && error?.isIncomplete ? undefined : error?.error;
  const total = /[+−]./.test(text) ? formatParts(describeEnteredLength(text, unit)) : "";

  return (
    <Column>
      <NumberInput
        {...input}
        editor={LENGTH_EDITORS[unit]}
        value={text}
        onChange={(value) => onChange(String(value))}
        placeholder="0"
        hint={errorMessage ?? UNIT_NAMES[unit]}
        variant="mainFigure"
        align="left"
      />
      {total !== "" && (
        <Text variant="smallFigure" color="$primary" paddingBottom="$sm">
          = {total}
        </Text>
      )}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Column>
  );
}
