import type { ReactElement } from "react";

import type { TextPart } from "@/config/number-styles";
import { Card } from "@/shared/components/card";
import { CardGrid } from "@/shared/components/card-grid";
import { ListRow } from "@/shared/components/list-row";
import { Screen } from "@/shared/components/screen";
import { formatTextParts } from "@/shared/format/format-number";
import { openScreen } from "@/shared/navigation/open-screen";
import { TOOL_CATALOG } from "@/shared/navigation/tool-catalog";
import { useHistoryEntries } from "@/stores/history-store";
import { useNumberFormat } from "@/stores/settings-store";

const FINANCE_TOOLS = [
  { tool: "tvm", description: "Loans, savings and leases" },
  { tool: "amort", description: "Every payment, to the last" },
  { tool: "cashflow", description: "NPV, IRR and payback" },
  { tool: "percent", description: "Margin, markup and change" },
  { tool: "rate", description: "Nominal and effective rates" },
] as const;

export function FinanceHubScreen(): ReactElement {
  const entries = useHistoryEntries();
  const numberFormat = useNumberFormat();
  const formatHeadline = (summaryParts: readonly TextPart[]): string =>
    formatTextParts(summaryParts, numberFormat).split(" · ")[0];

  return (
    <Screen title="Finance">
      <CardGrid>
        {FINANCE_TOOLS.map(({ tool, description }) => {
          const { title, icon, route } = TOOL_CATALOG[tool];
          const latestEntry = entries.find((entry) => entry.tool === tool);
          return (
            <Card key={tool}>
              <ListRow
                isProminent
                icon={icon}
                title={title}
                description={description}
                figure={latestEntry && formatHeadline(latestEntry.summaryParts)}
                onPress={() => openScreen(route)}
              />
            </Card>
          );
        })}
      </CardGrid>
    </Screen>
  );
}
