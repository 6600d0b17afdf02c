import type { ReactElement } from "react";

import { describePercentSolution } from "@/features/percent/services/describe-percent";
import { PERCENT_TOOL_DEFINITIONS } from "@/features/percent/services/percent-tools";
import { PERCENT_TOOLS } from "@/features/percent/services/solve-percent";
import { percentForms, selectPercentTool, useActivePercentTool } from "@/features/percent/store";
import { percentInputsSchema } from "@/features/percent/validators";
import { Button } from "@/shared/components/button";
import { Column } from "@/shared/components/layout";
import { Notice } from "@/shared/components/notice";
import { Screen } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { SolverFields } from "@/shared/forms/solver/solver-fields";
import { SolverResult } from "@/shared/forms/solver/solver-result";
import { useInitialInputs } from "@/shared/navigation/use-initial-inputs";

const TABS = PERCENT_TOOLS.map((tool) => ({
  value: tool,
  label: PERCENT_TOOL_DEFINITIONS[tool].tabLabel,
  accessibilityLabel: PERCENT_TOOL_DEFINITIONS[tool].title,
}));

export function PercentScreen(): ReactElement {
  useInitialInputs(percentInputsSchema, ({ tool, ...values }) => {
    selectPercentTool(tool);
    percentForms[tool].load(values, { tool });
  });
  const tool = useActivePercentTool();
  const form = percentForms[tool];
  const { explanation, example } = PERCENT_TOOL_DEFINITIONS[tool];

  return (
    <Screen
      title="Percent tools"
      helpTool="percent"
      actions={[{ icon: "eraser", label: "Clear all fields", onPress: form.clear }]}
    >
      <Column paddingHorizontal="$lg" paddingBottom="$sm">
        <SegmentedControl label="Tool" options={TABS} value={tool} onChange={selectPercentTool} />
      </Column>
      <ScrollContent
        key={tool}
        result={
          <SolverResult
            form={form}
            instructions="Enter any two values and leave the third blank, then tap Solve."
            examples={[{ ...example, options: { tool } }]}
            describeSolution={describePercentSolution}
          />
        }
        details={<Notice message={explanation} />}
      >
        <SolverFields form={form} />
        <Button label="Solve" onPress={form.submit} />
      </ScrollContent>
    </Screen>
  );
}
