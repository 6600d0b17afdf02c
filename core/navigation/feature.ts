import type { ComponentType } from "react";

import type { PersistedCollection } from "@/core/storage/persisted-collection";

import type { RouteName } from "./routes";

/** What a feature contributes to the app: its screens by route, and the data that it stores. */
export interface Feature {
  readonly screens: Partial<Record<RouteName, ComponentType>>;
  readonly collections?: readonly PersistedCollection[];
}
