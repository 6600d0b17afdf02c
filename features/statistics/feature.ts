import type { Feature } from "@/core/navigation/feature";

import { savedSetsCollection } from "./saved-sets-store";
import { EditorScreen } from "./screens/editor-screen";
import { ImportScreen } from "./screens/import-screen";
import { PlotScreen } from "./screens/plot-screen";
import { ResultsScreen } from "./screens/results-screen";
import { workingSetCollection } from "./working-set-store";

export const statisticsFeature: Feature = {
  screens: {
    Statistics: EditorScreen,
    StatisticsImport: ImportScreen,
    StatisticsResults: ResultsScreen,
    StatisticsPlot: PlotScreen,
  },
  collections: [savedSetsCollection, workingSetCollection],
};
