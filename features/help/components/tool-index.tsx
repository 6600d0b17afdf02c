import type { ReactElement } from "react";

import { TOOL_KINDS, type ToolKind } from "@/config/tool-kinds";
import { Card } from "@/shared/components/card";
import { CardGrid } from "@/shared/components/card-grid";
import { ListRow } from "@/shared/components/list-row";
import { TOOL_CATALOG } from "@/shared/navigation/tool-catalog";

interface ToolIndexProps {
  readonly describeTool: (tool: ToolKind) => string;
  readonly onSelect: (tool: ToolKind) => void;
}

/** The table of contents of the manual and of the formula library. */
export function ToolIndex({ describeTool, onSelect }: ToolIndexProps): ReactElement {
  return (
    <CardGrid>
      {TOOL_KINDS.map((tool) => (
        <Card key={tool} flexGrow={1} justifyContent="center">
          <ListRow
            icon={TOOL_CATALOG[tool].icon}
            title={TOOL_CATALOG[tool].title}
            description={describeTool(tool)}
            onPress={() => onSelect(tool)}
          />
        </Card>
      ))}
    </CardGrid>
  );
}
