import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/config/design-tokens";

/** Returns the device's text size as a factor, up to the largest that the app supports. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
