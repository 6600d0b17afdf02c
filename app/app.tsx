import { TamaguiProvider } from "@tamagui/core";
import { NavigationBar } from "expo-navigation-bar";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { tamaguiConfig } from "@/config/tamagui-config";
import type { AdSlot } from "@/core/ads/ad-slot";
import { DeviceContext, useDevice, type Device } from "@/core/device/device";
import { CollectionsContext } from "@/core/storage/collections-context";
import { ErrorBoundary } from "@/shared/components/error-boundary";
import { useColors, useThemeName } from "@/shared/theme/use-colors";
import { useSetting } from "@/stores/settings-store";

import { CrashScreen } from "./crash-screen";
import { COLLECTIONS } from "./features";
import { Shell } from "./shell";
import { useStartup } from "./use-startup";

void preventAutoHideAsync();

interface AppProps {
  readonly adSlot: AdSlot;
  readonly device: Device;
}

export function App({ adSlot, device }: AppProps): ReactElement | null {
  const isReady = useStartup();
  if (!isReady) return null;

  return (
    <DeviceContext value={device}>
      <CollectionsContext value={COLLECTIONS}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemedRoot>
            <ErrorBoundary renderFallback={(retry) => <CrashScreen onRetry={retry} />}>
              <Shell adSlot={adSlot} />
            </ErrorBoundary>
          </ThemedRoot>
        </SafeAreaProvider>
      </CollectionsContext>
    </DeviceContext>
  );
}

/** Applies the theme to the app and the system bars, and hides the splash after the first layout. */
function ThemedRoot({ children }: { readonly children: ReactNode }): ReactElement {
  const { applyTheme } = useDevice();
  const preference = useSetting("theme");
  const themeName = useThemeName();
  const barContentStyle = themeName === "dark" ? "light" : "dark";
  const { background } = useColors();

  useEffect(() => applyTheme(preference), [applyTheme, preference]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <GestureHandlerRootView
        testID="app-root"
        style={{ flex: 1, backgroundColor: background }}
        onLayout={() => void hideAsync()}
      >
        {children}
      </GestureHandlerRootView>
    </TamaguiProvider>
  );
}
