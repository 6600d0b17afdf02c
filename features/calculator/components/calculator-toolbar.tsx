import type { ReactElement } from "react";

import {
  abbreviateRegisters,
  listUsedRegisters,
} from "@/features/calculator/services/describe-registers";
import { IconButton } from "@/shared/components/button";
import { Chip } from "@/shared/components/chip";
import { Row } from "@/shared/components/layout";
import { useAnnouncement } from "@/shared/components/use-announcement";
import { openScreen } from "@/shared/navigation/open-screen";
import { useMemoryValues } from "@/stores/memory-store";
import { updateSettings, useSetting } from "@/stores/settings-store";

const MODES = {
  CHN: { name: "Chain mode", otherMode: "ALG", action: "Switch to algebraic mode" },
  ALG: { name: "Algebraic mode", otherMode: "CHN", action: "Switch to chain mode" },
} as const;

export function CalculatorToolbar({ onPaste }: { readonly onPaste: () => void }): ReactElement {
  const evalMode = useSetting("evalMode");
  const usedRegisters = listUsedRegisters(useMemoryValues());
  const { name, otherMode, action } = MODES[evalMode];
  useAnnouncement(name);

  return (
    <Row paddingLeft="$lg" paddingRight={6} paddingTop="$xs" alignItems="flex-start">
      <Row flex={1} columnGap="$sm" flexWrap="wrap">
        <Chip
          tone="tinted"
          label={evalMode}
          accessibilityLabel={`${name}. ${action}`}
          onPress={() => updateSettings({ evalMode: otherMode })}
        />
        {usedRegisters.length > 0 && (
          <Chip
            label={abbreviateRegisters(usedRegisters)}
            accessibilityLabel={`Memory in use: ${usedRegisters.join(", ")}`}
            onPress={() => openScreen("Memory")}
          />
        )}
      </Row>
      <IconButton icon="clipboard-arrow-down-outline" label="Paste a number" onPress={onPaste} />
      <IconButton
        icon="help-circle-outline"
        label="Help"
        onPress={() => openScreen("ManualPage", { tool: "keypad" })}
      />
      <IconButton icon="history" label="History" onPress={() => openScreen("History")} />
    </Row>
  );
}
