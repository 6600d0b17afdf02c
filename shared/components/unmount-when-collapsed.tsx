import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";

/**
 * Unmounts `children` while the navigator hides their screen by removing it from layout. Every row
 * of a virtualized list then measures 0 high, and the list would mount them all.
 */
export function UnmountWhenCollapsed({ children }: { readonly children: ReactNode }): ReactElement {
  const viewRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);

  useLayoutEffect(() => {
    viewRef.current?.measure((_x, _y, width) => setIsCollapsed(!isFocused && width === 0));
  }, [isFocused]);

  return (
    <View ref={viewRef} collapsable={false} style={{ flex: 1 }}>
      {(isFocused || !isCollapsed) && children}
    </View>
  );
}
