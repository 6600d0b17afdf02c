import type { Feature } from "@/core/navigation/feature";

export const calculatorFeature: Feature = { screens: {} };
