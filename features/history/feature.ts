import type { Feature } from "@/core/navigation/feature";

export const historyFeature: Feature = { screens: {} };
