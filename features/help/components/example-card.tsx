import type { ReactElement } from "react";

import type { WorkedExample } from "@/features/help/content/manual-page";
import { Button } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { Figure } from "@/shared/components/figure";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { formatTextParts } from "@/shared/format/format-number";
import { useNumberFormat } from "@/stores/settings-store";

interface ExampleCardProps {
  readonly example: WorkedExample;
  readonly onTry: () => void;
}

export function ExampleCard({ example, onTry }: ExampleCardProps): ReactElement {
  const numberFormat = useNumberFormat();
  return (
    <Card paddingVertical="$lg" gap="$md">
      <Text paddingHorizontal="$lg">{formatTextParts(example.question, numberFormat)}</Text>
      <Column paddingHorizontal="$lg" gap="$xs">
        {example.entries.map(([label, ...parts]) => (
          <Row key={label} accessible gap="$md" justifyContent="space-between">
            <Text variant="secondary" color="$textSecondary">
              {label}
            </Text>
            <Text variant="smallFigure" flexShrink={1} textAlign="right">
              {formatTextParts(parts, numberFormat)}
            </Text>
          </Row>
        ))}
      </Column>
      <Column
        backgroundColor="$primaryContainer"
        paddingHorizontal="$lg"
        paddingVertical="$md"
        gap="$sm"
      >
        {example.answers.map(({ label, value }) => (
          <Row key={label} gap="$md">
            <Text variant="label" maxWidth="55%" aria-hidden>
              {label}
            </Text>
            <Column flex={1}>
              <Figure
                label={label}
                text={formatTextParts([value], numberFormat)}
                value={value.value}
                color="primary"
                align="right"
              />
            </Column>
          </Row>
        ))}
      </Column>
      <Column paddingHorizontal="$lg">
        <Button label="Try it" icon="play-outline" onPress={onTry} />
      </Column>
    </Card>
  );
}
