import type { Feature } from "@/core/navigation/feature";

export const scalesFeature: Feature = { screens: {} };
