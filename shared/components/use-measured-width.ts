import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's width, `null` before its first layout, and the `onLayout` that measures it. */
export function useMeasuredWidth(): readonly [number | null, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState<number | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    // A hidden screen reports 0; the last real width stays valid.
    if (event.nativeEvent.layout.width > 0) setWidth(event.nativeEvent.layout.width);
  }, []);
  return [width, handleLayout];
}
