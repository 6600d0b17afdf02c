import type { Feature } from "@/core/navigation/feature";

export const helpFeature: Feature = { screens: {} };
