import type { ReactElement } from "react";

import type { ColorName } from "@/config/design-tokens";

import { Card } from "./card";
import { Chart, type ChartProps } from "./chart";
import { Row } from "./layout";
import { Text } from "./text";

interface ChartCardProps extends ChartProps {
  readonly title: string;
  readonly legend: readonly { readonly label: string; readonly color: ColorName }[];
}

export function ChartCard({ title, legend, ...chart }: ChartCardProps): ReactElement {
  return (
    <Card padding="$md" paddingBottom="$sm" gap="$sm">
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="$sm">
        <Text variant="label" role="heading" flexShrink={1}>
          {title}
        </Text>
        <Row gap="$sm" aria-hidden>
          {legend.map(({ label, color }) => (
            <Row key={label} gap="$xs">
              <Row width={8} height={8} borderRadius="$full" backgroundColor={`$${color}`} />
              <Text variant="caption" color="$textSecondary">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      </Row>
      <Chart {...chart} />
    </Card>
  );
}
