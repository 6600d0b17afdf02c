import { Children, type ReactElement, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { RADII, SPACING, type ColorName } from "@/config/design-tokens";
import { useColors } from "@/shared/theme/use-colors";

import { Icon, type IconName } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

const BUTTON_COLORS = {
  primary: { fill: "primary", border: "primary", content: "onPrimary" },
  secondary: { fill: "surface", border: "outline", content: "text" },
  danger: { fill: "error", border: "error", content: "onPrimary" },
} as const;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly tone?: keyof typeof BUTTON_COLORS;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  tone = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, border, content } = BUTTON_COLORS[tone];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={{
        minHeight: 48,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.full,
        borderWidth: 1,
        borderColor: colors[border],
        backgroundColor: colors[fill],
      }}
    >
      <Row gap="$sm" justifyContent="center">
        {isBusy && <ActivityIndicator color={colors[content]} />}
        {!isBusy && icon && <Icon name={icon} size={18} color={content} />}
        <Text variant="bodyStrong" color={`$${content}`} textAlign="center" flexShrink={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <Row gap="$sm" flexWrap="wrap">
      {Children.map(children, (child) =>
        child ? (
          <Column flexGrow={1} minWidth="45%" maxWidth="100%">
            {child}
          </Column>
        ) : null,
      )}
    </Row>
  );
}

export interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{ alignItems: "center" }}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
