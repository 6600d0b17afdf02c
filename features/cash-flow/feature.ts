import type { Feature } from "@/core/navigation/feature";

export const cashFlowFeature: Feature = { screens: {} };
