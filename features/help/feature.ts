import type { Feature } from "@/core/navigation/feature";

import { AboutScreen } from "./screens/about-screen";
import { FormulaLibraryScreen } from "./screens/formula-library-screen";
import { ManualPageScreen } from "./screens/manual-page-screen";
import { ManualScreen } from "./screens/manual-screen";
import { OpenSourceNoticesScreen } from "./screens/open-source-notices-screen";

export const helpFeature: Feature = {
  screens: {
    FormulaLibrary: FormulaLibraryScreen,
    Manual: ManualScreen,
    ManualPage: ManualPageScreen,
    About: AboutScreen,
    OpenSourceNotices: OpenSourceNoticesScreen,
  },
};
