import type { ReactElement, ReactNode } from "react";

import { MIN_TOUCH_SIZE, MONO_GLYPH_WIDTH, TEXT_STYLES } from "@/config/design-tokens";
import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { useFontScale } from "@/shared/theme/use-font-scale";
import { useNumberFormat } from "@/stores/settings-store";

import { FieldRow } from "./field-row";
import { NUMBER_EDITOR } from "./number-editor";
import { NumberInput, type NumberInputProps } from "./number-input";
import { useIsFieldActive } from "./number-pad-store";

export interface NumberFieldProps extends Omit<NumberInputProps, "variant" | "color" | "align"> {
  /** A short code before the label, such as "PV". */
  readonly symbol?: string;
  /** Follows the label after a dot, such as "30 years". */
  readonly note?: string;
  readonly error?: string;
  /** Marks the value as a computed answer. */
  readonly isSolved?: boolean;
  readonly trailing?: ReactNode;
}

/** A labelled `NumberInput` as a row of a `ListCard`, with its error under it. */
export function NumberField({
  symbol,
  note,
  error,
  isSolved = false,
  trailing,
  ...input
}: NumberFieldProps): ReactElement {
  const isActive = useIsFieldActive(input.id);
  const numberFormat = useNumberFormat();
  const fontScale = useFontScale();
  const text =
    input.displayText ?? (input.editor ?? NUMBER_EDITOR).format(input.value, numberFormat);
  const characterCount =
    text === "" ? (input.placeholder?.length ?? 0) : text.length + (input.suffix?.length ?? 0);
  const characterWidth = TEXT_STYLES.fieldFigure.fontSize * MONO_GLYPH_WIDTH * fontScale;

  return (
    <FieldRow
      fieldId={input.id}
      isActive={isActive}
      isSolved={isSolved}
      error={error}
      paddingRight="$lg"
    >
      {/* A value too long to stand beside the label wraps onto a line of its own. */}
      <Row flexWrap="wrap" columnGap="$sm">
        <Row
          flexGrow={1}
          flexBasis={(symbol ? 112 : 90) * fontScale}
          paddingVertical="$xs"
          aria-hidden
        >
          {symbol !== undefined && (
            <Text variant="label" color="$primary" minWidth={48} paddingRight="$sm">
              {symbol}
            </Text>
          )}
          <Text color="$textSecondary" flex={1}>
            {note === undefined ? input.label : `${input.label} · ${note}`}
          </Text>
        </Row>
        <Row marginLeft="auto" maxWidth="100%" gap="$sm">
          <Row
            flexShrink={1}
            width={Math.max(MIN_TOUCH_SIZE, (characterCount + 0.6) * characterWidth)}
          >
            <NumberInput
              hint={error ?? (isSolved ? "Solved" : note)}
              {...input}
              color={isSolved ? "primary" : "text"}
            />
          </Row>
          {trailing}
        </Row>
      </Row>
    </FieldRow>
  );
}
