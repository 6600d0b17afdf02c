import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import {
  type ColorName,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from "@/config/design-tokens";
import {
  AMOUNT_KEYS,
  AMOUNT_LABELS,
  type AmountKey,
  type AmountLayout,
} from "@/features/amortization/services/amount-layout";
import { openFigureMenu } from "@/shared/components/figure-menu";
import { formatNumber } from "@/shared/format/format-number";
import { useColors } from "@/shared/theme/use-colors";
import { useNumberFormat } from "@/stores/settings-store";

/** The padding and border on each side of a row. */
export const ROW_INSET = 11;

const AMOUNT_COLORS: Readonly<Record<AmountKey, ColorName>> = {
  payment: "text",
  interest: "accentText",
  principal: "primary",
  balance: "text",
};

export interface TableLayout extends AmountLayout {
  readonly labelWidth: number;
}

interface TableHeaderProps {
  readonly label: string;
  readonly layout: TableLayout;
}

export function TableHeader({ label, layout }: TableHeaderProps): ReactElement {
  const colors = useColors();
  const textStyle = [styles.heading, { fontSize: layout.fontSize }];
  const frameStyle = { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    // The opaque backing hides the rows that scroll behind the rounded corners.
    <View aria-hidden style={{ backgroundColor: colors.background }}>
      <View style={[styles.row, styles.headerRow, frameStyle]}>
        <Text
          allowFontScaling={false}
          style={[textStyle, { width: layout.labelWidth, color: colors.text }]}
        >
          {label}
        </Text>
        {layout.columns.map(({ keys, flex }) => (
          <View key={keys[0]} style={{ flex }}>
            {keys.map((key) => (
              <Text
                key={key}
                allowFontScaling={false}
                style={[textStyle, styles.alignRight, { color: colors[AMOUNT_COLORS[key]] }]}
              >
                {AMOUNT_LABELS[key]}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

interface TableRowProps {
  /** The payment's number, or the year. */
  readonly label: string;
  readonly caption?: string;
  readonly spokenName: string;
  readonly amounts: Readonly<Record<AmountKey, number>>;
  readonly layout: TableLayout;
  readonly isLast: boolean;
}

/** Uses core components and static styles, because a fling renders many rows a frame. */
export const TableRow = memo(function TableRow(props: TableRowProps): ReactElement {
  const { label, caption, spokenName, amounts, layout, isLast } = props;
  const colors = useColors();
  const numberFormat = useNumberFormat();
  const { fontSize } = layout;
  const getText = (key: AmountKey): string => formatNumber(amounts[key], numberFormat);
  const spokenAmounts = AMOUNT_KEYS.map((key) => `${key} ${getText(key)}`);
  const frameStyle = { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <View
      accessible
      accessibilityRole="text"
      accessibilityLabel={`${spokenName}: ${spokenAmounts.join(", ")}`}
      style={[styles.row, frameStyle, isLast && styles.lastRow]}
    >
      <View style={{ width: layout.labelWidth }}>
        <Text allowFontScaling={false} style={[styles.heading, { fontSize, color: colors.text }]}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text
            allowFontScaling={false}
            style={[styles.caption, { fontSize: fontSize - 1, color: colors.textSecondary }]}
          >
            {caption}
          </Text>
        )}
      </View>
      {layout.columns.map(({ keys, flex }) => (
        <View key={keys[0]} style={{ flex }}>
          {keys.map((key) => (
            <Text
              key={key}
              accessibilityRole="none"
              allowFontScaling={false}
              onLongPress={() =>
                openFigureMenu({
                  label: AMOUNT_LABELS[key],
                  text: getText(key),
                  value: amounts[key],
                })
              }
              style={[
                styles.amount,
                { fontSize, color: colors[AMOUNT_COLORS[key]] },
                keys.length === 1 && styles.fullHeightAmount,
              ]}
            >
              {getText(key)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: ROW_INSET - 1,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  headerRow: {
    minHeight: 36,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  heading: { fontFamily: FONT_FAMILIES.semibold },
  caption: { fontFamily: FONT_FAMILIES.regular },
  alignRight: { textAlign: "right" },
  amount: { fontFamily: FONT_FAMILIES.mono, textAlign: "right", paddingVertical: 1 },
  fullHeightAmount: { paddingVertical: 9 },
});
