import type { InitialState, NavigationState } from "@react-navigation/native";
import { z } from "zod";

import {
  isMainRoute,
  MAIN_ROUTE_NAMES,
  MAIN_ROUTE_TABS,
  TAB_ROOT_ROUTES,
  type MainRouteName,
} from "@/core/navigation/routes";
import { createPersistedValue } from "@/core/storage/persisted-value";

/** The tool or hub that the app reopens on. */
export const activeRoute = createPersistedValue<MainRouteName>({
  name: "active-route",
  label: "Last open tool",
  version: 1,
  schema: z.enum(MAIN_ROUTE_NAMES),
  getDefault: () => "Calculator",
});

/** Remembers the topmost tool or hub on the current tab's stack. */
export function saveActiveRoute(rootState: NavigationState | undefined): void {
  const tabsState = rootState?.routes[0].state;
  const tab = tabsState?.routes[tabsState.index ?? 0];
  const rootRoute = Object.entries(TAB_ROOT_ROUTES).find(([name]) => name === tab?.name)?.[1];
  const stackRoutes = tab?.state?.routes.map((route) => route.name) ?? [];
  const routeName = stackRoutes.filter(isMainRoute).at(-1) ?? rootRoute;
  if (routeName !== undefined) activeRoute.setValue(routeName);
}

/** Returns the navigation state that shows the remembered tool, with its hub under it. */
export function createInitialState(): InitialState {
  const routeName = activeRoute.getValue();
  const tabName = MAIN_ROUTE_TABS[routeName];
  const routes = [...new Set([TAB_ROOT_ROUTES[tabName], routeName])].map((name) => ({ name }));
  return { routes: [{ name: "Tabs", state: { routes: [{ name: tabName, state: { routes } }] } }] };
}
