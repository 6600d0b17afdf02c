import { Children, type ReactElement, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { SPACING } from "@/config/design-tokens";

import { Column, Row } from "./layout";
import { useIsWideLayout } from "./screen";
import { LIST_CONTENT_STYLE } from "./scroll-content";

/** A screen's scrolling body of equal blocks: one column on a phone, two on a tablet. */
export function CardGrid({ children }: { readonly children: ReactNode }): ReactElement {
  const columnWidth = useIsWideLayout() ? "50%" : "100%";
  return (
    <ScrollView contentContainerStyle={LIST_CONTENT_STYLE}>
      <Row flexWrap="wrap" alignItems="stretch" margin={-SPACING.md / 2}>
        {Children.map(children, (child) => (
          <Column width={columnWidth} padding={SPACING.md / 2}>
            {child}
          </Column>
        ))}
      </Row>
    </ScrollView>
  );
}
