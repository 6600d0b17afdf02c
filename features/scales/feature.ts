import type { Feature } from "@/core/navigation/feature";

import { ScalesScreen } from "./screens/scales-screen";
import { customScalesStore, scalesDraftStore } from "./store";

export const scalesFeature: Feature = {
  screens: { Scales: ScalesScreen },
  collections: [customScalesStore.collection, scalesDraftStore.collection],
};
