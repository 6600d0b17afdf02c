import { useRoute, type RouteProp } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { RouteParams } from "@/core/navigation/routes";
import { ExampleCard } from "@/features/help/components/example-card";
import { StepList } from "@/features/help/components/step-list";
import { TopicRow } from "@/features/help/components/topic-row";
import { MANUAL_PAGES } from "@/features/help/content/manual-pages";
import { Card, ListCard, Section } from "@/shared/components/card";
import { ListRow } from "@/shared/components/list-row";
import { Screen } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { openScreen, openTool } from "@/shared/navigation/open-screen";
import { TOOL_CATALOG } from "@/shared/navigation/tool-catalog";

export function ManualPageScreen(): ReactElement {
  const { tool } = useRoute<RouteProp<RouteParams, "ManualPage">>().params;
  const { steps, mistakes, example } = MANUAL_PAGES[tool];

  return (
    <Screen title={`${TOOL_CATALOG[tool].title} help`}>
      <ScrollContent
        details={
          <>
            <Section title="Usual mistakes">
              <ListCard>
                {mistakes.map(({ title, advice }) => (
                  <TopicRow
                    key={title}
                    icon="alert-outline"
                    iconColor="accentText"
                    title={title}
                    text={advice}
                  />
                ))}
              </ListCard>
            </Section>
            <Card>
              <ListRow
                icon="function-variant"
                title="Formulas"
                description="The mathematics behind this tool"
                onPress={() => openScreen("FormulaLibrary", { tool })}
              />
            </Card>
          </>
        }
      >
        <Section title="Steps">
          <StepList steps={steps} />
        </Section>
        <Section title="Worked example">
          <ExampleCard example={example} onTry={() => openTool(tool, example.initialInputs)} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
