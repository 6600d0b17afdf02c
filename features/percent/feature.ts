import type { Feature } from "@/core/navigation/feature";

import { PercentScreen } from "./screens/percent-screen";
import { percentState } from "./store";

export const percentFeature: Feature = {
  screens: { Percent: PercentScreen },
  collections: [percentState.collection],
};
