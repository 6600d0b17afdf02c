import { memo, useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { FONT_FAMILIES, MIN_TOUCH_SIZE, MOTION, RADII } from "@/config/design-tokens";
import { playKeyFeedback } from "@/core/feedback/key-feedback";
import { useColors } from "@/shared/theme/use-colors";
import { getSettings } from "@/stores/settings-store";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

/** Half of the visible gap between keys. It is part of the key, so no touch falls between keys. */
export const KEY_INSET = 3;

const KEY_TONES = {
  digit: { fill: "surface", border: "outline", content: "text" },
  function: { fill: "surfaceVariant", border: "surfaceVariant", content: "text" },
  operator: { fill: "primaryContainer", border: "primaryContainer", content: "primary" },
  action: { fill: "primary", border: "primary", content: "onPrimary" },
} as const;

const ACTIVATE_ACTION = [{ name: "activate" }];

export interface KeyDefinition<Id extends string = string> {
  readonly id: Id;
  readonly label: string;
  /** "divide", not "÷". Defaults to `label`. */
  readonly spokenLabel?: string;
  /** Shown in place of `label`. */
  readonly icon?: IconName;
  readonly tone: keyof typeof KEY_TONES;
}

interface KeyProps<Id extends string> extends KeyDefinition<Id> {
  /** Keep its identity stable, or every key renders again on each press. */
  readonly onPress: (id: Id) => void;
  /** A small second line, such as a register's contents. */
  readonly caption?: string;
  readonly isDisabled?: boolean;
}

/**
 * A keypad key that fills its share of a row and responds on touch, not on release. It uses a
 * native gesture because React Native's responder system serves one touch at a time, which drops
 * keys in two-thumb typing.
 */
function UnmemoizedKey<Id extends string>({
  id,
  label,
  spokenLabel = label,
  icon,
  tone,
  onPress,
  caption,
  isDisabled = false,
}: KeyProps<Id>): ReactElement {
  const colors = useColors();
  const pressProgress = useSharedValue(0);
  const scaleRange = useReducedMotion() ? 0 : 1 - MOTION.pressedScale;
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: (isDisabled ? 0.4 : 1) - 0.4 * pressProgress.get(),
    transform: [{ scale: 1 - scaleRange * pressProgress.get() }],
  }));

  const { pressKey, gesture } = useMemo(() => {
    const pressKey = (): void => {
      if (isDisabled) return;
      playKeyFeedback(getSettings());
      onPress(id);
    };
    const gesture = Gesture.Tap()
      .withTestId(`key-${id}`)
      .enabled(!isDisabled)
      .runOnJS(true)
      .onBegin(() => {
        pressProgress.set(1);
        pressKey();
      })
      .onFinalize(() => pressProgress.set(withTiming(0, { duration: MOTION.fastMs })));
    return { pressKey, gesture };
  }, [id, isDisabled, onPress, pressProgress]);

  const { fill, border, content } = KEY_TONES[tone];
  const isWord = label.length > 3;
  const isSymbol = label.length === 1 && tone !== "function" && caption === undefined;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={spokenLabel}
        accessibilityHint={caption}
        aria-disabled={isDisabled}
        accessibilityActions={ACTIVATE_ACTION}
        onAccessibilityAction={pressKey}
        onAccessibilityTap={pressKey}
        collapsable={false}
        style={{ flex: 1, minHeight: MIN_TOUCH_SIZE, padding: KEY_INSET }}
      >
        <Animated.View
          style={[
            {
              flex: 1,
              alignItems: "center",
              justifyContent: "center",
              borderRadius: RADII.card,
              borderWidth: 1,
              borderColor: colors[border],
              backgroundColor: colors[fill],
            },
            pressedStyle,
          ]}
        >
          {icon ? (
            <Icon name={icon} color={content} />
          ) : (
            <Text
              color={`$${content}`}
              fontFamily={isSymbol ? FONT_FAMILIES.medium : FONT_FAMILIES.semibold}
              fontSize={isSymbol ? 25 : isWord ? 14 : 15}
              lineHeight={isSymbol ? 30 : 19}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
              adjustsFontSizeToFit={isWord}
            >
              {label}
            </Text>
          )}
          {caption !== undefined && (
            <Text
              variant="tableFigure"
              fontSize={10}
              lineHeight={12}
              color="$textSecondary"
              textAlign="center"
              allowFontScaling={false}
            >
              {caption}
            </Text>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export const Key = memo(UnmemoizedKey) as typeof UnmemoizedKey;
