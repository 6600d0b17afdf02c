import type { ReactElement } from "react";

import { AnalysisCard } from "@/features/statistics/components/analysis-card";
import {
  AnalysisExportButtons,
  AnalysisScreen,
} from "@/features/statistics/components/analysis-screen";
import { ForecastFields } from "@/features/statistics/components/forecast-fields";
import { SummaryTable } from "@/features/statistics/components/summary-table";
import { showResults } from "@/features/statistics/data-set-actions";
import { Button } from "@/shared/components/button";
import { ScrollContent } from "@/shared/components/scroll-content";

export function ResultsScreen(): ReactElement {
  return (
    <AnalysisScreen defaultTitle="Results">
      {(analysis) => (
        <ScrollContent
          result={
            <>
              <AnalysisCard analysis={analysis} />
              <Button
                label="Plot"
                icon={analysis.kind === "one" ? "chart-histogram" : "chart-scatter-plot"}
                tone="secondary"
                onPress={() => showResults("StatisticsPlot")}
              />
              <ForecastFields analysis={analysis} />
            </>
          }
          details={<AnalysisExportButtons analysis={analysis} />}
        >
          <SummaryTable analysis={analysis} />
        </ScrollContent>
      )}
    </AnalysisScreen>
  );
}
