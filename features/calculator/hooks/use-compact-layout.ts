import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** What seven rows of keys, the display at 200% text, the ad and the tab bar need together. */
const REGULAR_LAYOUT_MIN_HEIGHT = 680;

/** Depends on the window alone, so that an ad that loads or collapses never rearranges the keys. */
export function useIsCompactLayout(): boolean {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < REGULAR_LAYOUT_MIN_HEIGHT;
}

/** Returns the `maxFontSizeMultiplier` of the text above the keys, which cannot scroll. */
export function useMaxDisplayTextScale(): number {
  return useIsCompactLayout() ? 1.2 : 1.4;
}
