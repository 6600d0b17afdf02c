import { styled, Text as TamaguiText } from "@tamagui/core";

import { MAX_FONT_SCALE, TEXT_STYLES } from "@/config/design-tokens";

export const Text = styled(TamaguiText, {
  color: "$text",
  textAlign: "left",
  minWidth: 0,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  variants: { variant: TEXT_STYLES },
  defaultVariants: { variant: "body" },
});
