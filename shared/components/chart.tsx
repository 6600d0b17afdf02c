import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { useMeasuredWidth } from "./use-measured-width";

export interface ChartProps {
  readonly height: number;
  /** What the chart shows, in words, for screen readers. */
  readonly summary: string;
  /** Returns SVG markup. Memoize it: the markup is rebuilt when this function changes. */
  readonly renderMarkup: (width: number) => string;
}

/** Draws SVG markup at the width of its container. */
export function Chart({ height, summary, renderMarkup }: ChartProps): ReactElement {
  const [width, handleLayout] = useMeasuredWidth();
  const markup = useMemo(
    () => (width === null ? null : renderMarkup(width)),
    [width, renderMarkup],
  );
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={summary}
      onLayout={handleLayout}
      style={{ height }}
    >
      {markup !== null && <SvgXml xml={markup} />}
    </View>
  );
}
