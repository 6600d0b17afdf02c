import type { Feature } from "@/core/navigation/feature";

export const percentFeature: Feature = { screens: {} };
