import { styled, Text as TamaguiText } from "@tamagui/core";

import { TEXT_STYLES } from "@/config/design-tokens";

export const Text = styled(TamaguiText, {
  color: "$text",
  textAlign: "left",
  minWidth: 0,
  maxFontSizeMultiplier: 2,
  variants: { variant: TEXT_STYLES },
  defaultVariants: { variant: "body" },
});
