import type { ReactElement } from "react";
import { Pressable } from "react-native";

import {
  MIN_FIGURE_FONT_SIZE,
  MONO_GLYPH_WIDTH,
  TEXT_STYLES,
  type ColorName,
  type TextVariant,
} from "@/config/design-tokens";
import { useFontScale } from "@/shared/theme/use-font-scale";

import { openFigureMenu } from "./figure-menu";
import { Text } from "./text";
import { useMeasuredWidth } from "./use-measured-width";

/** The largest figures are legible already; scaled further, they would push the keys off screen. */
const MAX_FONT_SIZE = 56;
const MENU_ACTIONS = [{ name: "longpress", label: "Copy or store in memory" }];

export interface FigureContent {
  readonly label: string;
  readonly text: string;
  /** The unrounded number that "Store in memory" stores. Without it the menu offers only Copy. */
  readonly value?: number | null;
}

interface FigureProps extends FigureContent {
  readonly variant?: Extract<TextVariant, `${string}Figure`>;
  readonly color?: ColorName;
  readonly align?: "left" | "right";
}

/**
 * A number that shrinks to the width of its container, then wraps, and is never cut off. A long
 * press offers Copy and Store in memory. The container must set the width.
 */
export function Figure({
  label,
  text,
  value,
  variant = "fieldFigure",
  color = "text",
  align = "left",
}: FigureProps): ReactElement {
  const [width, handleLayout] = useMeasuredWidth();
  const fontScale = useFontScale();
  const preferredSize = Math.min(TEXT_STYLES[variant].fontSize * fontScale, MAX_FONT_SIZE);
  const fittingSize = ((width ?? Infinity) - 1) / (text.length * MONO_GLYPH_WIDTH);
  const fontSize = Math.max(MIN_FIGURE_FONT_SIZE, Math.floor(Math.min(preferredSize, fittingSize)));
  const openMenu = (): void => openFigureMenu({ label, text, value });

  return (
    <Pressable
      accessibilityRole="text"
      accessibilityLabel={label}
      accessibilityValue={{ text }}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={openMenu}
      onLongPress={openMenu}
      onLayout={handleLayout}
      hitSlop={12}
      style={{ minHeight: TEXT_STYLES[variant].lineHeight, justifyContent: "center" }}
    >
      <Text
        variant={variant}
        color={`$${color}`}
        textAlign={align}
        allowFontScaling={false}
        fontSize={fontSize}
        lineHeight={Math.ceil(fontSize * 1.25)}
      >
        {text}
      </Text>
    </Pressable>
  );
}
