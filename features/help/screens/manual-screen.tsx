import type { ReactElement } from "react";

import { ToolIndex } from "@/features/help/components/tool-index";
import { MANUAL_PAGES } from "@/features/help/content/manual-pages";
import { Screen } from "@/shared/components/screen";
import { openScreen } from "@/shared/navigation/open-screen";

export function ManualScreen(): ReactElement {
  return (
    <Screen title="Manual">
      <ToolIndex
        describeTool={(tool) => MANUAL_PAGES[tool].summary}
        onSelect={(tool) => openScreen("ManualPage", { tool })}
      />
    </Screen>
  );
}
