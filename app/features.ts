import type { ComponentType } from "react";

import type { Feature } from "@/core/navigation/feature";
import type { RouteName } from "@/core/navigation/routes";
import type { PersistedCollection } from "@/core/storage/persisted-collection";
import { amortizationFeature } from "@/features/amortization/feature";
import { calculatorFeature } from "@/features/calculator/feature";
import { cashFlowFeature } from "@/features/cash-flow/feature";
import { financeHubFeature } from "@/features/finance-hub/feature";
import { helpFeature } from "@/features/help/feature";
import { historyFeature } from "@/features/history/feature";
import { memoryFeature } from "@/features/memory/feature";
import { moreHubFeature } from "@/features/more-hub/feature";
import { percentFeature } from "@/features/percent/feature";
import { rateConversionFeature } from "@/features/rate-conversion/feature";
import { reportPreviewFeature } from "@/features/report-preview/feature";
import { scalesFeature } from "@/features/scales/feature";
import { settingsFeature } from "@/features/settings/feature";
import { statisticsFeature } from "@/features/statistics/feature";
import { tvmFeature } from "@/features/tvm/feature";
import { historyCollection } from "@/stores/history-store";
import { memoryCollection } from "@/stores/memory-store";
import { settingsCollection } from "@/stores/settings-store";

import { activeRoute } from "./navigation/active-route";

const FEATURES: readonly Feature[] = [
  amortizationFeature,
  calculatorFeature,
  cashFlowFeature,
  financeHubFeature,
  helpFeature,
  historyFeature,
  memoryFeature,
  moreHubFeature,
  percentFeature,
  rateConversionFeature,
  reportPreviewFeature,
  scalesFeature,
  settingsFeature,
  statisticsFeature,
  tvmFeature,
];

export const SCREENS: Record<RouteName, ComponentType> = Object.assign(
  {},
  ...FEATURES.map((feature) => feature.screens),
);

/** Every stored kind. Start-up loads these, and a backup holds them. */
export const COLLECTIONS: readonly PersistedCollection[] = [
  settingsCollection,
  memoryCollection,
  historyCollection,
  activeRoute.collection,
  ...FEATURES.flatMap((feature) => feature.collections ?? []),
];
