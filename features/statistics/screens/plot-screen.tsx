import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { AnalysisCard } from "@/features/statistics/components/analysis-card";
import { AnalysisChart } from "@/features/statistics/components/analysis-chart";
import {
  AnalysisExportButtons,
  AnalysisScreen,
} from "@/features/statistics/components/analysis-screen";
import { ForecastFields } from "@/features/statistics/components/forecast-fields";
import type { Analysis } from "@/features/statistics/services/analyze-data-set";
import { useIsWideLayout } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";

/** Of the window's height. Each keeps the whole chart and the result card in view. */
const CHART_HEIGHT_FRACTIONS = { phone: 0.26, portraitTablet: 0.34, landscapeTablet: 0.56 };
const MIN_CHART_HEIGHT = 160;

function usePlotLayout(): keyof typeof CHART_HEIGHT_FRACTIONS {
  const { width, height } = useWindowDimensions();
  if (!useIsWideLayout()) return "phone";
  return width > height ? "landscapeTablet" : "portraitTablet";
}

function PlotContent({ analysis }: { readonly analysis: Analysis }): ReactElement {
  const layout = usePlotLayout();
  const chartHeight = Math.round(useWindowDimensions().height * CHART_HEIGHT_FRACTIONS[layout]);
  const result = <AnalysisCard analysis={analysis} />;
  const chart = (
    <AnalysisChart analysis={analysis} height={Math.max(MIN_CHART_HEIGHT, chartHeight)} />
  );
  const details = (
    <>
      <ForecastFields analysis={analysis} />
      <AnalysisExportButtons analysis={analysis} />
    </>
  );

  return layout === "landscapeTablet" ? (
    <ScrollContent result={result} details={details}>
      {chart}
    </ScrollContent>
  ) : (
    <ScrollContent>
      {result}
      {chart}
      {details}
    </ScrollContent>
  );
}

export function PlotScreen(): ReactElement {
  return (
    <AnalysisScreen defaultTitle="Plot">
      {(analysis) => <PlotContent analysis={analysis} />}
    </AnalysisScreen>
  );
}
