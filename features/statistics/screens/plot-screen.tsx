import type { ReactElement } from "react";

import { AnalysisCard } from "@/features/statistics/components/analysis-card";
import { AnalysisChart } from "@/features/statistics/components/analysis-chart";
import {
  AnalysisExportButtons,
  AnalysisScreen,
} from "@/features/statistics/components/analysis-screen";
import { ForecastFields } from "@/features/statistics/components/forecast-fields";
import { useIsWideLayout } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";

const PHONE_CHART_HEIGHT = 240;
const TABLET_CHART_HEIGHT = 460;

export function PlotScreen(): ReactElement {
  const chartHeight = useIsWideLayout() ? TABLET_CHART_HEIGHT : PHONE_CHART_HEIGHT;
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
