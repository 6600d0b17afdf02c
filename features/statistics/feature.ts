import type { Feature } from "@/core/navigation/feature";

export const statisticsFeature: Feature = { screens: {} };
