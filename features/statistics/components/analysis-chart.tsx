import { type ReactElement, useCallback, useMemo, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";

import { useForecastPoints } from "@/features/statistics/hooks/use-analysis";
import type { Analysis } from "@/features/statistics/services/analyze-data-set";
import { createChartModel } from "@/features/statistics/services/chart-model";
import { IconButton } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { Chart } from "@/shared/components/chart";
import { Column, Divider, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { useAnnouncement } from "@/shared/components/use-announcement";
import { useMeasuredWidth } from "@/shared/components/use-measured-width";
import { formatTextParts } from "@/shared/format/format-number";
import { useColors } from "@/shared/theme/use-colors";
import { useNumberFormat } from "@/stores/settings-store";

interface AnalysisChartProps {
  /** Must have points. */
  readonly analysis: Analysis;
  readonly height: number;
}

/** The scatter plot or histogram. A tap, or the arrows under it, select a point or a bar. */
export function AnalysisChart({ analysis, height }: AnalysisChartProps): ReactElement {
  const colors = useColors();
  const numberFormat = useNumberFormat();
  const forecasts = useForecastPoints(analysis);
  const model = useMemo(() => createChartModel(analysis, forecasts), [analysis, forecasts]);
  const [width, handleLayout] = useMeasuredWidth();
  const [selection, setSelection] = useState<{ analysis: Analysis; index: number } | null>(null);

  const selectedIndex = selection?.analysis === analysis ? selection.index : undefined;
  const description =
    selectedIndex === undefined
      ? null
      : formatTextParts(model.describeItem(selectedIndex), numberFormat);
  useAnnouncement(description);

  const renderMarkup = useCallback(
    (chartWidth: number) =>
      model.renderSvg({ width: chartWidth, height, colors, numberFormat }, selectedIndex),
    [model, height, colors, numberFormat, selectedIndex],
  );

  function selectTappedItem({ nativeEvent }: GestureResponderEvent): void {
    if (width === null) return;
    const position = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    const index = model.findItemIndex({ width, height, colors, numberFormat }, position);
    setSelection(index === null ? null : { analysis, index });
  }

  function selectItem(index: number): void {
    setSelection({ analysis, index: (index + model.itemCount) % model.itemCount });
  }

  return (
    <Card>
      <Column padding="$md" paddingBottom="$sm">
        {/* "box-only" makes the touch location relative to this view, not to an SVG element. */}
        <View
          testID="chart-touch-area"
          pointerEvents="box-only"
          onLayout={handleLayout}
          onStartShouldSetResponder={() => true}
          onResponderRelease={selectTappedItem}
        >
          <Chart
            height={height}
            summary={formatTextParts(model.summary, numberFormat)}
            renderMarkup={renderMarkup}
          />
        </View>
      </Column>
      <Divider />
      <Row paddingHorizontal="$xs">
        <IconButton
          icon="chevron-left"
          label={`Previous ${model.itemName}`}
          onPress={() => selectItem((selectedIndex ?? 0) - 1)}
        />
        <Text
          variant={description === null ? "secondary" : "smallFigure"}
          color={description === null ? "$textSecondary" : "$text"}
          fontSize={13}
          textAlign="center"
          flex={1}
          paddingVertical="$xs"
        >
          {description ?? `Tap a ${model.itemName} to see its values`}
        </Text>
        <IconButton
          icon="chevron-right"
          label={`Next ${model.itemName}`}
          onPress={() => selectItem((selectedIndex ?? -1) + 1)}
        />
      </Row>
    </Card>
  );
}
