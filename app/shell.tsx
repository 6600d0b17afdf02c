import { PortalProvider } from "@gorhom/portal";
import type { ReactElement } from "react";
import { KeyboardAvoidingView, View } from "react-native";

import type { AdSlot } from "@/core/ads/ad-slot";
import { FigureMenu } from "@/shared/components/figure-menu";
import { useIsAnySheetOpen } from "@/shared/components/sheet";
import { NumberPad } from "@/shared/forms/number-pad";

import { RootNavigator } from "./navigation/root-navigator";
import { ToastHost } from "./toast-host";

/**
 * Stacks the screens, sheets and toasts above the number pad or the system keyboard. Either one
 * shrinks that area, so no screen or sheet has to avoid it. Android's edge-to-edge window does not
 * resize for the keyboard, so both platforms use padding.
 */
export function Shell({ adSlot }: { readonly adSlot: AdSlot }): ReactElement {
  const isAnySheetOpen = useIsAnySheetOpen();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View style={{ flex: 1, overflow: "hidden" }}>
        <PortalProvider>
          <View style={{ flex: 1 }} aria-hidden={isAnySheetOpen} collapsable={false}>
            <RootNavigator adSlot={adSlot} />
          </View>
          <FigureMenu />
        </PortalProvider>
        <ToastHost />
      </View>
      <NumberPad />
    </KeyboardAvoidingView>
  );
}
