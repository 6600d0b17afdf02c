import { styled, View } from "@tamagui/core";
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";

import { Column, Divider } from "./layout";
import { Text } from "./text";

export const Card = styled(View, {
  backgroundColor: "$surface",
  borderColor: "$outline",
  borderWidth: 1,
  borderRadius: "$card",
  overflow: "hidden",
});

/** A card with a divider between its children. */
export function ListCard({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Column gap="$sm" marginTop="$xs">
      <Text variant="overline" color="$textSecondary" role="heading" paddingHorizontal="$xs">
        {title}
      </Text>
      {children}
    </Column>
  );
}
