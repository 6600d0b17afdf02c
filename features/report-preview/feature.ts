import type { Feature } from "@/core/navigation/feature";

export const reportPreviewFeature: Feature = { screens: {} };
