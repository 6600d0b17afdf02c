import type { ReactElement } from "react";

import { SPACING } from "@/config/design-tokens";
import { DISCLAIMER } from "@/config/disclaimer";
import { IconButton } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { Text } from "@/shared/components/text";
import { updateSettings, useSetting } from "@/stores/settings-store";

/** Compact, so that it fits above the display on the smallest phone and covers no key. */
export function FirstRunCard(): ReactElement | null {
  if (useSetting("firstRunDone")) return null;
  return (
    <Card flexDirection="row" alignItems="center" paddingLeft="$md">
      <Text
        variant="caption"
        flex={1}
        marginRight={-SPACING.sm}
        paddingVertical="$sm"
        maxFontSizeMultiplier={1.2}
      >
        {DISCLAIMER}
      </Text>
      <IconButton
        icon="close"
        label="Dismiss disclaimer"
        onPress={() => updateSettings({ firstRunDone: true })}
      />
    </Card>
  );
}
