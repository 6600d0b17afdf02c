import type { Feature } from "@/core/navigation/feature";

export const amortizationFeature: Feature = { screens: {} };
