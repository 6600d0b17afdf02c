import type { ComponentProps, ReactElement } from "react";
import { Pressable } from "react-native";

import { Column } from "@/shared/components/layout";

import { FieldError } from "./field-error";
import { focusField } from "./number-pad-store";

interface FieldRowProps extends ComponentProps<typeof Column> {
  /** The field that a tap anywhere on the row activates. */
  readonly fieldId: string;
  readonly isActive: boolean;
  readonly isSolved?: boolean;
  readonly error?: string;
}

/** The frame of a row with a number input: its tint, its active marker and its error. */
export function FieldRow({
  fieldId,
  isActive,
  isSolved = false,
  error,
  children,
  ...layout
}: FieldRowProps): ReactElement {
  return (
    <Pressable accessible={false} onPress={() => focusField(fieldId)}>
      <Column
        paddingLeft="$lg"
        paddingVertical="$xs"
        backgroundColor={isActive || isSolved ? "$primaryContainer" : "$surface"}
        {...layout}
      >
        {isActive && (
          <Column
            position="absolute"
            top={0}
            bottom={0}
            left={0}
            width={3}
            backgroundColor="$primary"
          />
        )}
        {children}
        {error !== undefined && <FieldError message={error} />}
      </Column>
    </Pressable>
  );
}
