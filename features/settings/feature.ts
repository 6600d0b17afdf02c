import type { Feature } from "@/core/navigation/feature";

export const settingsFeature: Feature = { screens: {} };
