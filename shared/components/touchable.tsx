import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { MIN_TOUCH_SIZE, MOTION } from "@/config/design-tokens";
import { useColors } from "@/shared/theme/use-colors";

interface TouchableProps extends Omit<PressableProps, "style"> {
  readonly accessibilityLabel: string;
  /** `scale` suits a free-standing control, `highlight` a row inside a card. */
  readonly feedback?: "scale" | "highlight";
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a 44-point target and a pressed state. */
export function Touchable({ feedback = "scale", style, ...props }: TouchableProps): ReactElement {
  const colors = useColors();
  const scale = useReducedMotion() ? 1 : MOTION.pressedScale;
  const pressedStyle =
    feedback === "scale"
      ? { opacity: 0.75, transform: [{ scale }] }
      : { backgroundColor: colors.surfaceVariant };

  return (
    <Pressable
      accessibilityRole="button"
      {...props}
      style={({ pressed }) => [
        { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
        style,
        pressed && pressedStyle,
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
