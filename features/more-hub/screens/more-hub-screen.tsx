import type { ReactElement } from "react";

import { ListCard, Section } from "@/shared/components/card";
import { CardGrid } from "@/shared/components/card-grid";
import { ListRow } from "@/shared/components/list-row";
import { Screen } from "@/shared/components/screen";
import { openScreen } from "@/shared/navigation/open-screen";

const SECTIONS = [
  {
    title: "Your calculator",
    links: [
      {
        route: "History",
        icon: "history",
        title: "History",
        description: "Search and reload past calculations",
      },
      { route: "Memory", icon: "memory", title: "Memory", description: "Registers M0 to M9" },
      {
        route: "Settings",
        icon: "tune-variant",
        title: "Settings",
        description: "Numbers, theme, keys and backup",
      },
    ],
  },
  {
    title: "Help",
    links: [
      {
        route: "FormulaLibrary",
        icon: "function-variant",
        title: "Formula library",
        description: "The mathematics behind each tool",
      },
      {
        route: "Manual",
        icon: "book-open-outline",
        title: "Manual",
        description: "Steps and worked examples",
      },
      {
        route: "About",
        icon: "information-outline",
        title: "About",
        description: "Disclaimer, privacy and ads",
      },
    ],
  },
] as const;

export function MoreHubScreen(): ReactElement {
  return (
    <Screen title="More">
      <CardGrid>
        {SECTIONS.map(({ title, links }) => (
          <Section key={title} title={title}>
            <ListCard>
              {links.map(({ route, ...row }) => (
                <ListRow key={route} {...row} onPress={() => openScreen(route)} />
              ))}
            </ListCard>
          </Section>
        ))}
      </CardGrid>
    </Screen>
  );
}
