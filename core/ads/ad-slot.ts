import type { ComponentType } from "react";

export type BannerResult = { readonly Banner: ComponentType } | { readonly failure: string };

/** The boundary to an ad network. The entry point hands an implementation to `<App>`. */
export interface AdSlot {
  loadBanner(): Promise<BannerResult>;
}

/** The slot of a build that has no ad network. It stays collapsed. */
export const emptyAdSlot: AdSlot = {
  loadBanner: async () => ({ failure: "No ad network adapter is configured." }),
};
