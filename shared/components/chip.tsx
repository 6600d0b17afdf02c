import type { ReactElement } from "react";

import { Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

const CHIP_COLORS = {
  plain: { fill: "$surface", border: "$outline", text: "$textSecondary" },
  tinted: { fill: "$primaryContainer", border: "$primaryContainer", text: "$primary" },
  onResult: { fill: "$resultChip", border: "transparent", text: "$resultText" },
} as const;

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly accessibilityLabel?: string;
  readonly tone?: keyof typeof CHIP_COLORS;
  /** For a filter or a preset. A selected chip is tinted. */
  readonly isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  tone = "plain",
  isSelected,
}: ChipProps): ReactElement {
  const { fill, border, text } = CHIP_COLORS[isSelected ? "tinted" : tone];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
    >
      <Row
        minHeight={32}
        justifyContent="center"
        paddingHorizontal="$md"
        borderRadius="$full"
        borderWidth={1}
        borderColor={isSelected ? "$primary" : border}
        backgroundColor={fill}
      >
        <Text variant="label" color={text} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
