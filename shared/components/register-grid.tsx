import type { ReactElement } from "react";

import { RADII, SPACING } from "@/config/design-tokens";
import { showToast, showUndoToast } from "@/core/feedback/toast";
import { formatValue } from "@/shared/format/format-number";
import { useColors } from "@/shared/theme/use-colors";
import { getMemoryValue, setMemoryValue, useMemoryValues } from "@/stores/memory-store";
import { useNumberFormat } from "@/stores/settings-store";

import { Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Stores `value` and confirms it, with Undo when it replaced another value. */
export function storeInRegister(index: number, value: number): void {
  const previousValue = getMemoryValue(index);
  setMemoryValue(index, value);
  const message = `Stored in M${index}`;
  if (previousValue === null) showToast({ message });
  else showUndoToast(message, () => setMemoryValue(index, previousValue));
}

interface RegisterGridProps {
  readonly action: "store" | "recall";
  readonly onSelect: (index: number) => void;
}

/** M0 to M9 with their contents. An empty register cannot be recalled. */
export function RegisterGrid({ action, onSelect }: RegisterGridProps): ReactElement {
  const colors = useColors();
  const numberFormat = useNumberFormat();
  return (
    <Row flexWrap="wrap" gap="$xs" alignItems="stretch">
      {useMemoryValues().map((value, index) => {
        const text = value === null ? "Empty" : formatValue(value, "significant", numberFormat);
        return (
          <Touchable
            key={index}
            accessibilityLabel={`${action === "store" ? "Store in" : "Recall"} M${index}`}
            accessibilityValue={{ text }}
            disabled={action === "recall" && value === null}
            onPress={() => onSelect(index)}
            style={{
              flexBasis: "45%",
              minWidth: 156,
              flexGrow: 1,
              paddingHorizontal: SPACING.md,
              borderRadius: RADII.card,
              borderWidth: 1,
              borderColor: colors.outline,
              backgroundColor: colors.surface,
            }}
          >
            <Row gap="$sm">
              <Text variant="label" color="$primary" maxFontSizeMultiplier={1.3}>
                M{index}
              </Text>
              <Text
                variant={value === null ? "secondary" : "tableFigure"}
                color={value === null ? "$textSecondary" : "$text"}
                flex={1}
                textAlign="right"
                maxFontSizeMultiplier={1.3}
              >
                {text}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
