import type { ReactElement } from "react";

import { Figure, type FigureContent } from "./figure";
import { Column, Row } from "./layout";
import { Text } from "./text";

interface FigureRowProps extends FigureContent {
  /** A line under the row, such as the reason that a value is undefined. */
  readonly note?: string;
}

/** A labelled result inside a `ListCard`. */
export function FigureRow({ note, ...figure }: FigureRowProps): ReactElement {
  return (
    <Column minHeight={48} justifyContent="center" paddingHorizontal="$lg" paddingVertical="$md">
      <Row gap="$md">
        <Text color="$textSecondary" maxWidth="58%" aria-hidden>
          {figure.label}
        </Text>
        <Column flex={1}>
          <Figure {...figure} align="right" />
        </Column>
      </Row>
      {note !== undefined && (
        <Text variant="caption" color="$textSecondary" marginTop={2}>
          {note}
        </Text>
      )}
    </Column>
  );
}
