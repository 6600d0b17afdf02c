import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "@/config/design-tokens";
import { useSetting } from "@/stores/settings-store";

/** Returns the theme in effect: the user's choice, or the device's when the choice is "system". */
export function useThemeName(): "light" | "dark" {
  const preference = useSetting("theme");
  const deviceScheme = useColorScheme();
  if (preference !== "system") return preference;
  return deviceScheme === "dark" ? "dark" : "light";
}

/** Returns color values for components and SVG markup that cannot take Tamagui tokens. */
export function useColors(): ThemeColors {
  return useThemeName() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}
