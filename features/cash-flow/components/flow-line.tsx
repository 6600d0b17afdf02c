import type { ReactElement, ReactNode } from "react";

import { MONO_GLYPH_WIDTH, SPACING, TEXT_STYLES } from "@/config/design-tokens";
import { submitDraft } from "@/features/cash-flow/draft-store";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { FieldRow } from "@/shared/forms/field-row";
import { NUMBER_EDITOR } from "@/shared/forms/number-editor";
import { NumberInput } from "@/shared/forms/number-input";
import type { FieldBinding } from "@/shared/forms/use-pad-target";
import { useFontScale } from "@/shared/theme/use-font-scale";
import { useNumberFormat } from "@/stores/settings-store";

export const SOLVE_ACTION = { label: "Solve", onPress: submitDraft };

/** The width of a row's count and handle, which CF0 leaves empty so that all amounts align. */
const TRAILING_WIDTH = 108;
const LABEL_WIDTH = 102;
/** The amount takes the spare width of a shared line. A label alone on its line takes all of it. */
const AMOUNT_FLEX_GROW = 100;
/** An amount wraps under its label rather than shrink below this. */
const MIN_AMOUNT_FONT_SIZE = TEXT_STYLES.tableFigure.fontSize + 1;
/** In characters: room for the placeholder and the first digits. */
const MIN_AMOUNT_LENGTH = 6;

interface FlowLineProps extends Pick<FieldBinding, "id" | "value" | "onChange" | "onNext"> {
  /** "CF1" */
  readonly symbol: string;
  /** "Periods 1–3" */
  readonly periods: string;
  readonly isActive: boolean;
  readonly error?: string;
  readonly trailing?: ReactNode;
}

/** One line of the editor: a flow's name, its periods and its amount. */
export function FlowLine({
  symbol,
  periods,
  isActive,
  error,
  trailing,
  ...field
}: FlowLineProps): ReactElement {
  const fontScale = useFontScale();
  const amountLength = NUMBER_EDITOR.format(field.value, useNumberFormat()).length;
  const amountWidth =
    Math.max(MIN_AMOUNT_LENGTH, amountLength) * MIN_AMOUNT_FONT_SIZE * MONO_GLYPH_WIDTH * fontScale;
  // A long CF0 takes the empty trailing space before it wraps.
  const minTrailingWidth = trailing ? TRAILING_WIDTH : SPACING.lg;

  return (
    <FieldRow
      fieldId={field.id}
      isActive={isActive}
      error={error}
      borderColor="$outline"
      borderWidth={1}
      borderTopWidth={0}
    >
      <Row flexWrap="wrap">
        <Column
          flexGrow={1}
          flexBasis={LABEL_WIDTH * fontScale}
          paddingVertical="$xs"
          paddingRight="$xs"
          aria-hidden
        >
          <Text variant="label" color="$primary">
            {symbol}
          </Text>
          <Text variant="caption" color="$textSecondary">
            {periods}
          </Text>
        </Column>
        <Row flexGrow={AMOUNT_FLEX_GROW} flexShrink={1} flexBasis={amountWidth + minTrailingWidth}>
          <Row flexGrow={1} flexShrink={trailing ? 1 : 0} flexBasis={amountWidth}>
            <NumberInput
              {...field}
              label={`${symbol} amount`}
              hint={error ?? periods}
              placeholder={isActive ? undefined : "Enter"}
              action={SOLVE_ACTION}
            />
          </Row>
          <Row
            width={TRAILING_WIDTH}
            minWidth={minTrailingWidth}
            flexShrink={1}
            justifyContent="flex-end"
          >
            {trailing}
          </Row>
        </Row>
      </Row>
    </FieldRow>
  );
}
