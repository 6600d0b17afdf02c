import type { ReactElement } from "react";

import type { AdSlot } from "@/core/ads/ad-slot";
import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";

const BANNER_HEIGHT = 50;

const FAKE_LOADS = {
  placeholder: async () => ({ Banner: PlaceholderBanner }),
  failure: async () => ({ failure: "The fake ad network has no fill." }),
  pending: () => new Promise<never>(() => {}),
} satisfies Record<string, AdSlot["loadBanner"]>;

type AdBehavior = keyof typeof FAKE_LOADS;

function PlaceholderBanner(): ReactElement {
  return (
    <Row height={BANNER_HEIGHT}>
      <Text variant="caption" color="$textSecondary">
        Test banner
      </Text>
    </Row>
  );
}

export function parseAdBehavior(name: string | null | undefined): AdBehavior {
  return name === "failure" || name === "pending" ? name : "placeholder";
}

export function createFakeAdSlot(behavior: AdBehavior): AdSlot {
  return { loadBanner: FAKE_LOADS[behavior] };
}
