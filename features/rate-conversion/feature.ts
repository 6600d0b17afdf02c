import type { Feature } from "@/core/navigation/feature";

export const rateConversionFeature: Feature = { screens: {} };
