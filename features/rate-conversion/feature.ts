import type { Feature } from "@/core/navigation/feature";

import { RateConversionScreen } from "./screens/rate-conversion-screen";
import { rateDraft } from "./store";

export const rateConversionFeature: Feature = {
  screens: { RateConversion: RateConversionScreen },
  collections: [rateDraft.collection],
};
