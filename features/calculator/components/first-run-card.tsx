import type { ReactElement } from "react";

import { SPACING } from "@/config/design-tokens";
import { IconButton } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { Text } from "@/shared/components/text";
import { updateSettings, useSetting } from "@/stores/settings-store";

/** Two lines on the narrowest phone at the largest text size. About has the full disclaimer. */
const SHORT_DISCLAIMER = "Results are informational only, not professional advice. Verify them.";

export function FirstRunCard(): ReactElement | null {
  if (useSetting("firstRunDone")) return null;
  return (
    <Card flexDirection="row" alignItems="center" paddingLeft="$md">
      <Text variant="caption" flex={1} marginRight={-SPACING.sm} maxFontSizeMultiplier={1.2}>
        {SHORT_DISCLAIMER}
      </Text>
      <IconButton
        icon="close"
        label="Dismiss disclaimer"
        onPress={() => updateSettings({ firstRunDone: true })}
      />
    </Card>
  );
}
