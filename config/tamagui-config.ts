import { createTamagui, createTokens } from "@tamagui/core";

import { DARK_COLORS, LIGHT_COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from "./design-tokens";

export const tamaguiConfig = createTamagui({
  tokens: createTokens({
    space: { ...SPACING, true: SPACING.lg },
    size: { touch: MIN_TOUCH_SIZE, true: MIN_TOUCH_SIZE },
    radius: RADII,
  }),
  themes: { light: LIGHT_COLORS, dark: DARK_COLORS },
  settings: { styleCompat: "react-native", defaultPosition: "relative" },
});

type QuoinTamaguiConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types the tokens.
  interface TamaguiCustomConfig extends QuoinTamaguiConfig {}
}
