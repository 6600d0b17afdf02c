import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from "@react-navigation/native";

import type { ToolKind } from "@/config/tool-kinds";
import { MAIN_ROUTE_TABS, type RouteName, type RouteParams } from "@/core/navigation/routes";

import { TOOL_CATALOG } from "./tool-catalog";

/** A ref, not a hook, because sheets render outside the navigators. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Opens a screen on the current tab's stack, or returns to it if it is already on that stack. */
export function openScreen<Name extends RouteName>(name: Name, params?: RouteParams[Name]): void {
  navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
}

/** Opens a tool on its own tab, filled with `initialInputs`. */
export function openTool(tool: ToolKind, initialInputs?: unknown): void {
  const { route } = TOOL_CATALOG[tool];
  const tabState = navigationRef.getRootState()?.routes[0].state;
  const currentTab = tabState?.routes[tabState.index ?? 0];

  // A tool's tab must not be left showing the History or manual page that opened another tool.
  const isCoveringTool = currentTab?.name !== "MoreTab" && (currentTab?.state?.index ?? 0) > 0;
  if (isCoveringTool) navigationRef.dispatch(StackActions.popToTop());

  navigationRef.navigate(MAIN_ROUTE_TABS[route], {
    screen: route,
    params: { initialInputs },
    initial: false,
    pop: true,
  });
}
