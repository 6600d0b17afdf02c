import type { ReactElement } from "react";

import {
  abbreviateRegisters,
  listUsedRegisters,
} from "@/features/calculator/services/describe-registers";
import { pasteClipboard } from "@/features/calculator/store";
import { IconButton } from "@/shared/components/button";
import { Chip } from "@/shared/components/chip";
import { Row } from "@/shared/components/layout";
import { useAnnouncement } from "@/shared/components/use-announcement";
import { openScreen } from "@/shared/navigation/open-screen";
import { useFontScale } from "@/shared/theme/use-font-scale";
import { useMemoryValues } from "@/stores/memory-store";
import { updateSettings, useSetting } from "@/stores/settings-store";

const MODES = {
  CHN: { name: "Chain mode", otherMode: "ALG", action: "Switch to algebraic mode" },
  ALG: { name: "Algebraic mode", otherMode: "CHN", action: "Switch to chain mode" },
} as const;

export function CalculatorToolbar(): ReactElement {
  const evalMode = useSetting("evalMode");
  const usedRegisters = listUsedRegisters(useMemoryValues());
  const { name, otherMode, action } = MODES[evalMode];
  // Larger text leaves room for two items only, and the toolbar must stay one row high.
  const maxItemCount = useFontScale() > 1.2 ? 2 : 3;
  useAnnouncement(name);

  return (
    <Row paddingLeft="$lg" paddingRight={6}>
      <Row flex={1} gap="$sm">
        <Chip
          tone="tinted"
          label={evalMode}
          accessibilityLabel={`${name}. ${action}`}
          onPress={() => updateSettings({ evalMode: otherMode })}
        />
        {usedRegisters.length > 0 && (
          <Chip
            label={abbreviateRegisters(usedRegisters, maxItemCount)}
            accessibilityLabel={`Memory in use: ${usedRegisters.join(", ")}`}
            onPress={() => openScreen("Memory")}
          />
        )}
      </Row>
      <IconButton
        icon="clipboard-arrow-down-outline"
        label="Paste a number"
        onPress={pasteClipboard}
      />
      <IconButton
        icon="help-circle-outline"
        label="Help"
        onPress={() => openScreen("ManualPage", { tool: "keypad" })}
      />
      <IconButton icon="history" label="History" onPress={() => openScreen("History")} />
    </Row>
  );
}
