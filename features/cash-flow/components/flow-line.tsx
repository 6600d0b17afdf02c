import type { ReactElement, ReactNode } from "react";

import { MONO_GLYPH_WIDTH, TEXT_STYLES } from "@/config/design-tokens";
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
const TRAILING_WIDTH = 104;
const LABEL_WIDTH = 100;
/** The amount takes the spare width of a shared line. A label alone on its line takes all of it. */
const AMOUNT_FLEX_GROW = 100;
/** An amount wraps under its label rather than shrink below this. */
const MIN_AMOUNT_FONT_SIZE = TEXT_STYLES.tableFigure.fontSize + 1;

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
  const amountWidth = Math.max(6, amountLength) * MIN_AMOUNT_FONT_SIZE * MONO_GLYPH_WIDTH;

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
        <Column flexGrow={1} flexBasis={LABEL_WIDTH * fontScale} paddingVertical="$xs" aria-hidden>
          <Text variant="label" color="$primary">
            {symbol}
          </Text>
          <Text variant="caption" color="$textSecondary">
            {periods}
          </Text>
        </Column>
        <Row
          flexGrow={AMOUNT_FLEX_GROW}
          flexShrink={1}
          flexBasis={amountWidth * fontScale + TRAILING_WIDTH}
        >
          <NumberInput
            {...field}
            label={`${symbol} amount`}
            hint={error ?? periods}
            placeholder={isActive ? undefined : "Enter"}
            action={SOLVE_ACTION}
          />
          <Row width={TRAILING_WIDTH} justifyContent="flex-end">
            {trailing}
          </Row>
        </Row>
      </Row>
    </FieldRow>
  );
}
