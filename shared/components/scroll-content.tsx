import { useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING } from "@/config/design-tokens";
import { FieldViewport } from "@/shared/forms/field-viewport";

import { Column, Row } from "./layout";
import { useResultReveal } from "./result-reveal";
import { useIsWideLayout } from "./screen";

/** Content container style for a screen whose body is a single-column list. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.lg,
} as const;

interface ScrollContentProps {
  /** The result card. It is first on a phone, and heads the second column on a tablet. */
  readonly result?: ReactNode;
  readonly children: ReactNode;
  /** Charts and further results. They are last on a phone, and follow `result` on a tablet. */
  readonly details?: ReactNode;
}

/** A screen's scrolling body. It keeps the focused number field in view. */
export function ScrollContent({ result, children, details }: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useResultReveal(() => {
    if (result) scrollViewRef.current?.scrollTo({ y: 0 });
  });
  const hasTwoColumns = useIsWideLayout() && Boolean(result ?? details);
  return (
    <FieldViewport scrollToOffset={(y) => scrollViewRef.current?.scrollTo({ y })}>
      {(scrollProps) => (
        <ScrollView ref={scrollViewRef} contentContainerStyle={LIST_CONTENT_STYLE} {...scrollProps}>
          {/* `children` keep their position in both layouts, so rotation does not remount them. */}
          <Row gap="$lg" alignItems="flex-start" justifyContent="center">
            <Column flex={1} gap="$md" maxWidth={MAX_CONTENT_WIDTH}>
              {!hasTwoColumns && result}
              {children}
              {!hasTwoColumns && details}
            </Column>
            {hasTwoColumns && (
              <Column flex={1} gap="$md">
                {result}
                {details}
              </Column>
            )}
          </Row>
        </ScrollView>
      )}
    </FieldViewport>
  );
}
