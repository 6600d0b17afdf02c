import { useDeferredValue, useMemo } from "react";

import { listForecastPoints, useForecastStore } from "@/features/statistics/forecast-store";
import { type Analysis, analyzeDataSet } from "@/features/statistics/services/analyze-data-set";
import type { Coordinates } from "@/features/statistics/services/scatter-plot";
import { useWorkingSet } from "@/features/statistics/working-set-store";

export function useAnalysis(): Analysis {
  const workingSet = useWorkingSet((set) => set);
  return useMemo(() => analyzeDataSet(workingSet), [workingSet]);
}

/** Lags behind the working set, so that analyzing it never delays a key. */
export function useDeferredAnalysis(): Analysis {
  const workingSet = useDeferredValue(useWorkingSet((set) => set));
  return useMemo(() => analyzeDataSet(workingSet), [workingSet]);
}

/** Deferred, so that redrawing the plot never delays a key. */
export function useForecastPoints(analysis: Analysis): readonly Coordinates[] {
  const inputs = useDeferredValue(useForecastStore());
  return useMemo(() => listForecastPoints(analysis, inputs), [analysis, inputs]);
}
