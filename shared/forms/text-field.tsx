import type { ReactElement } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { MAX_FONT_SCALE, RADII, SPACING, TEXT_STYLES } from "@/config/design-tokens";
import { Column } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { useColors, useThemeName } from "@/shared/theme/use-colors";

import { FieldError } from "./field-error";
import { closeNumberPad } from "./number-pad-store";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus"> {
  readonly label: string;
  readonly error?: string;
}

/** A labelled field for words. It uses the system keyboard. */
export function TextField({ label, error, ...input }: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Column gap="$xs">
      <Text variant="label" color="$textSecondary" paddingHorizontal="$xs" aria-hidden>
        {label}
      </Text>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={error}
        returnKeyType="done"
        keyboardAppearance={useThemeName()}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.selection}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...input}
        onFocus={closeNumberPad}
        style={{
          minHeight: 50,
          paddingHorizontal: SPACING.lg,
          paddingVertical: SPACING.sm,
          borderRadius: RADII.card,
          borderWidth: 1,
          borderColor: error === undefined ? colors.outline : colors.error,
          outlineWidth: 0,
          outlineStyle: "solid",
          backgroundColor: colors.surface,
          color: colors.text,
          fontFamily: TEXT_STYLES.body.fontFamily,
          fontSize: 16,
        }}
      />
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}
