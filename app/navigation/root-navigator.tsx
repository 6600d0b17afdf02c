import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DefaultTheme,
  NavigationContainer,
  useRoute,
  type NavigationState,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, useMemo, useRef, useState, type ReactElement } from "react";
import { Dimensions } from "react-native";

import { SCREENS } from "@/app/features";
import type { AdSlot } from "@/core/ads/ad-slot";
import { TAB_ROOT_ROUTES, type TabName } from "@/core/navigation/routes";
import { closeNumberPad } from "@/shared/forms/number-pad-store";
import { navigationRef } from "@/shared/navigation/open-screen";
import { useColors, useThemeName } from "@/shared/theme/use-colors";

import { createInitialState, saveActiveRoute } from "./active-route";
import { TabBar } from "./tab-bar";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };
const TABLET_MIN_WIDTH = 600;

const { ReportPreview, ...TAB_SCREENS } = SCREENS;

/** Every tab's stack can show every screen, so History and the manual open without a tab switch. */
function TabStack(): ReactElement {
  const tabName = useRoute().name as TabName;
  return (
    <Stack.Navigator initialRouteName={TAB_ROOT_ROUTES[tabName]} screenOptions={NO_HEADER}>
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function isTablet(): boolean {
  const { width, height } = Dimensions.get("screen");
  return Math.min(width, height) >= TABLET_MIN_WIDTH;
}

export const RootNavigator = memo(function RootNavigator({
  adSlot,
}: {
  readonly adSlot: AdSlot;
}): ReactElement {
  const [initialState] = useState(createInitialState);
  const colors = useColors();
  const isDark = useThemeName() === "dark";
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  const focusedRouteKey = useRef<string>(undefined);

  function handleStateChange(state: NavigationState | undefined): void {
    const routeKey = navigationRef.getCurrentRoute()?.key;
    if (routeKey !== focusedRouteKey.current) closeNumberPad();
    focusedRouteKey.current = routeKey;
    saveActiveRoute(state);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenOptions={{ ...NO_HEADER, orientation: isTablet() ? "default" : "portrait_up" }}
      >
        <Stack.Screen name="Tabs">
          {() => (
            <Tabs.Navigator
              backBehavior="history"
              screenOptions={NO_HEADER}
              tabBar={(props) => <TabBar {...props} adSlot={adSlot} />}
            >
              {Object.keys(TAB_ROOT_ROUTES).map((tabName) => (
                <Tabs.Screen key={tabName} name={tabName} component={TabStack} />
              ))}
            </Tabs.Navigator>
          )}
        </Stack.Screen>
        {/* Above the tabs, so the preview has no tab bar and no ad. */}
        <Stack.Screen name="ReportPreview" component={ReportPreview} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
