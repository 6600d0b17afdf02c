import { StackActions, useNavigation, useRoute, type RouteProp } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { RouteParams } from "@/core/navigation/routes";
import { FormulaCard } from "@/features/help/components/formula-card";
import { ToolIndex } from "@/features/help/components/tool-index";
import { FORMULAS } from "@/features/help/content/formulas";
import { CardGrid } from "@/shared/components/card-grid";
import { Screen } from "@/shared/components/screen";
import { TOOL_CATALOG } from "@/shared/navigation/tool-catalog";

/** One tool's formulas, or the list of tools when the route names none. */
export function FormulaLibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const selectedTool = useRoute<RouteProp<RouteParams, "FormulaLibrary">>().params?.tool;

  if (selectedTool === undefined) {
    return (
      <Screen title="Formula library">
        <ToolIndex
          describeTool={(tool) => `${FORMULAS[tool].length} formulas`}
          onSelect={(tool) => navigation.dispatch(StackActions.push("FormulaLibrary", { tool }))}
        />
      </Screen>
    );
  }
  return (
    <Screen title={`${TOOL_CATALOG[selectedTool].title} formulas`}>
      <CardGrid>
        {FORMULAS[selectedTool].map((formula) => (
          <FormulaCard key={formula.title} formula={formula} />
        ))}
      </CardGrid>
    </Screen>
  );
}
