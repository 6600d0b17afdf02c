import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { AnalysisCard } from "@/features/statistics/components/analysis-card";
import { AnalysisChart } from "@/features/statistics/components/analysis-chart";
import {
  AnalysisExportButtons,
  AnalysisScreen,
} from "@/features/statistics/components/analysis-screen";
import { ForecastFields } from "@/features/statistics/components/forecast-fields";
import { useIsWideLayout } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";

/** On a phone, this keeps the whole chart visible under the result card. */
const PHONE_CHART_HEIGHT_FRACTION = 0.26;
const MIN_CHART_HEIGHT = 160;
const TABLET_CHART_HEIGHT = 460;

export function PlotScreen(): ReactElement {
  const phoneChartHeight = Math.round(useWindowDimensions().height * PHONE_CHART_HEIGHT_FRACTION);
  const chartHeight = useIsWideLayout()
    ? TABLET_CHART_HEIGHT
    : Math.max(MIN_CHART_HEIGHT, phoneChartHeight);
  return (
    <AnalysisScreen defaultTitle="Plot">
      {(analysis) => (
        <ScrollContent
          result={<AnalysisCard analysis={analysis} />}
          details={
            <>
              <ForecastFields analysis={analysis} />
              <AnalysisExportButtons analysis={analysis} />
            </>
          }
        >
          <AnalysisChart analysis={analysis} height={chartHeight} />
        </ScrollContent>
      )}
    </AnalysisScreen>
  );
}
