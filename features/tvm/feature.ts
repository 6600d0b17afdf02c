import type { Feature } from "@/core/navigation/feature";

import { TvmScreen } from "./screens/tvm-screen";
import { tvmDraft } from "./store";

export const tvmFeature: Feature = {
  screens: { Tvm: TvmScreen },
  collections: [tvmDraft.collection],
};
