import { useCallback, type ReactElement } from "react";

import {
  renderScaleBar,
  SCALE_BAR_HEIGHT,
  type ScaleBarData,
} from "@/features/scales/services/render-scale-bar";
import { Card } from "@/shared/components/card";
import { Chart } from "@/shared/components/chart";
import { Text } from "@/shared/components/text";
import { useColors } from "@/shared/theme/use-colors";
import { useNumberFormat } from "@/stores/settings-store";

interface ScaleBarCardProps extends ScaleBarData {
  readonly summary: string;
}

export function ScaleBarCard(props: ScaleBarCardProps): ReactElement {
  const { drawingMillimeters, ratio, drawingUnit, realUnit } = props;
  const colors = useColors();
  const numberFormat = useNumberFormat();
  const renderMarkup = useCallback(
    (width: number) =>
      renderScaleBar(
        { drawingMillimeters, ratio, drawingUnit, realUnit },
        { width, height: SCALE_BAR_HEIGHT, colors, numberFormat },
      ),
    [drawingMillimeters, ratio, drawingUnit, realUnit, colors, numberFormat],
  );

  return (
    <Card paddingHorizontal="$lg" paddingVertical="$md">
      <Text variant="secondary" color="$textSecondary" aria-hidden>
        Drawing, {drawingUnit}
      </Text>
      <Chart height={SCALE_BAR_HEIGHT} summary={props.summary} renderMarkup={renderMarkup} />
      <Text variant="secondary" color="$primary" aria-hidden>
        Real, {realUnit}
      </Text>
    </Card>
  );
}
