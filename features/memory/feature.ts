import type { Feature } from "@/core/navigation/feature";

export const memoryFeature: Feature = { screens: {} };
