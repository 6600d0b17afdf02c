import { useNetworkState } from "expo-network";
import { useEffect, useState, type ComponentType, type ReactElement } from "react";

import type { AdSlot } from "@/core/ads/ad-slot";
import { ErrorBoundary } from "@/shared/components/error-boundary";
import { Column } from "@/shared/components/layout";

/** A banner that arrives later than this is dropped: it would move the keys under the user's thumb. */
export const AD_LOAD_TIMEOUT_MS = 8000;

interface AdBannerProps {
  readonly adSlot: AdSlot;
}

/** Has zero height unless a banner loaded. Each return of the network loads a new one. */
export function AdBanner({ adSlot }: AdBannerProps): ReactElement | null {
  const { isConnected, isInternetReachable } = useNetworkState();
  const isOnline = isConnected === true && isInternetReachable !== false;
  return isOnline ? <OnlineAdBanner adSlot={adSlot} /> : null;
}

function OnlineAdBanner({ adSlot }: AdBannerProps): ReactElement | null {
  const [banner, setBanner] = useState<{ readonly Banner: ComponentType } | null>(null);

  useEffect(() => {
    let isAwaited = true;
    const timer = setTimeout(() => (isAwaited = false), AD_LOAD_TIMEOUT_MS);
    async function loadBanner(): Promise<void> {
      const result = await adSlot.loadBanner();
      if (isAwaited && "Banner" in result) setBanner(result);
    }
    // A failed load leaves the slot collapsed, which is all that the user needs to see.
    void Promise.allSettled([loadBanner()]);
    return () => {
      isAwaited = false;
      clearTimeout(timer);
    };
  }, [adSlot]);

  if (banner === null) return null;
  return (
    <ErrorBoundary renderFallback={() => null}>
      <Column
        testID="ad-banner"
        alignItems="center"
        borderTopWidth={1}
        borderBottomWidth={1}
        borderColor="$outline"
      >
        <banner.Banner />
      </Column>
    </ErrorBoundary>
  );
}
