import type { ReactElement } from "react";

import { listForecastPoints, useForecastStore } from "@/features/statistics/forecast-store";
import { useAnalysis } from "@/features/statistics/hooks/use-analysis";
import type { Analysis } from "@/features/statistics/services/analyze-data-set";
import { buildStatisticsReport } from "@/features/statistics/services/build-statistics-report";
import { getWorkingSet, useWorkingSet } from "@/features/statistics/working-set-store";
import { EmptyState } from "@/shared/components/empty-state";
import { Screen } from "@/shared/components/screen";
import { ExportButtons } from "@/shared/reports/export-buttons";
import type { Report } from "@/shared/reports/report";
import { useReportExport } from "@/shared/reports/use-report-export";

interface AnalysisScreenProps {
  /** Shown when the set has no name. */
  readonly defaultTitle: string;
  /** Receives an analysis with at least one point. */
  readonly children: (analysis: Analysis) => ReactElement;
}

function buildReport(analysis: Analysis): Report {
  const forecasts = listForecastPoints(analysis, useForecastStore.getState());
  return buildStatisticsReport(analysis, getWorkingSet().name, forecasts);
}

/** The frame of Results and Plot. */
export function AnalysisScreen({ defaultTitle, children }: AnalysisScreenProps): ReactElement {
  const analysis = useAnalysis();
  const name = useWorkingSet((set) => set.name);
  const isEmpty = analysis.points.length === 0;
  const { exportPdf } = useReportExport(() => buildReport(analysis));
  return (
    <Screen
      title={name ?? defaultTitle}
      actions={[
        {
          icon: "export-variant",
          label: "Preview report",
          isDisabled: isEmpty,
          onPress: exportPdf,
        },
      ]}
      helpTool={analysis.kind === "one" ? "stats1" : "stats2"}
    >
      {!isEmpty ? (
        children(analysis)
      ) : (
        <EmptyState
          icon="chart-scatter-plot"
          title="No data"
          message="Go back and enter at least one complete row."
        />
      )}
    </Screen>
  );
}

export function AnalysisExportButtons({ analysis }: { readonly analysis: Analysis }): ReactElement {
  return <ExportButtons buildReport={() => buildReport(analysis)} />;
}
