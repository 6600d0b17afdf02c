import type { ReactElement } from "react";

import { Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Spoken name of the whole group. */
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      alignItems="stretch"
      borderRadius="$sheet"
      backgroundColor="$surfaceVariant"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={{ flexGrow: 1, flexShrink: 1, padding: 3 }}
          >
            <Row
              flexGrow={1}
              justifyContent="center"
              paddingHorizontal="$sm"
              borderRadius="$sheet"
              borderWidth={1}
              borderColor={isSelected ? "$outline" : "transparent"}
              backgroundColor={isSelected ? "$surface" : "transparent"}
            >
              <Text
                variant="label"
                fontSize={14}
                textAlign="center"
                flexShrink={1}
                maxFontSizeMultiplier={options.length > 3 ? 1.2 : 1.5}
                color={isSelected ? "$text" : "$textSecondary"}
              >
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
