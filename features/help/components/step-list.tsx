import type { ReactElement } from "react";

import { splitStep } from "@/features/help/services/split-step";
import { Card } from "@/shared/components/card";
import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";

export function StepList({ steps }: { readonly steps: readonly string[] }): ReactElement {
  return (
    <Card padding="$lg" gap="$md">
      {steps.map((step, index) => (
        <Row key={step} accessible gap="$md" alignItems="flex-start">
          <Row
            width={22}
            height={22}
            justifyContent="center"
            borderRadius="$full"
            backgroundColor="$primaryContainer"
          >
            <Text variant="label" color="$primary" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </Row>
          <Text flex={1}>
            {splitStep(step).map(({ text, isLabel }) =>
              isLabel ? (
                <Text key={text} variant="bodyStrong">
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
