import type { ReactElement } from "react";

import { useStorageFaults } from "@/core/storage/storage-faults";
import { ListCard, Section } from "@/shared/components/card";
import { CardGrid } from "@/shared/components/card-grid";
import { ListRow } from "@/shared/components/list-row";
import { Screen } from "@/shared/components/screen";
import { openScreen } from "@/shared/navigation/open-screen";

export function MoreHubScreen(): ReactElement {
  const hasStorageFault = useStorageFaults((faults) => faults.length > 0);
  return (
    <Screen title="More">
      <CardGrid>
        <Section title="Your calculator">
          <ListCard>
            <ListRow
              icon="history"
              title="History"
              description="Search and reload past results"
              onPress={() => openScreen("History")}
            />
            <ListRow
              icon="memory"
              title="Memory"
              description="Registers M0 to M9"
              onPress={() => openScreen("Memory")}
            />
            <ListRow
              icon={hasStorageFault ? "alert-outline" : "tune-variant"}
              title="Settings"
              description={
                hasStorageFault ? "Some stored data did not open" : "Format, theme, keys, backup"
              }
              onPress={() => openScreen("Settings")}
            />
          </ListCard>
        </Section>
        <Section title="Help">
          <ListCard>
            <ListRow
              icon="book-open-outline"
              title="Manual"
              description="Steps and worked examples"
              onPress={() => openScreen("Manual")}
            />
            <ListRow
              icon="function-variant"
              title="Formula library"
              description="The math behind each tool"
              onPress={() => openScreen("FormulaLibrary")}
            />
            <ListRow
              icon="information-outline"
              title="About"
              description="Disclaimer, privacy and ads"
              onPress={() => openScreen("About")}
            />
          </ListCard>
        </Section>
      </CardGrid>
    </Screen>
  );
}
