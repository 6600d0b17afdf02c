import { useCallback, useMemo, type ReactElement } from "react";

import type { Amortization } from "@/features/amortization/services/amortize-loan";
import {
  getPaymentSplit,
  PAYMENT_SPLIT_LEGEND,
  renderPaymentSplitChart,
} from "@/features/amortization/services/payment-split-chart";
import { Card } from "@/shared/components/card";
import { Chart } from "@/shared/components/chart";
import { Column, Row } from "@/shared/components/layout";
import { useIsWideLayout } from "@/shared/components/screen";
import { Text } from "@/shared/components/text";
import { useColors } from "@/shared/theme/use-colors";
import { useNumberFormat } from "@/stores/settings-store";

export function PaymentSplitCard({
  amortization,
}: {
  readonly amortization: Amortization;
}): ReactElement {
  const colors = useColors();
  const numberFormat = useNumberFormat();
  const height = useIsWideLayout() ? 200 : 88;
  const split = useMemo(() => getPaymentSplit(amortization), [amortization]);
  const renderMarkup = useCallback(
    (width: number) => renderPaymentSplitChart(split, { width, height, colors, numberFormat }),
    [split, height, colors, numberFormat],
  );

  return (
    <Card padding="$md" paddingBottom="$sm" gap="$sm">
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="$sm">
        <Text variant="label" role="heading">
          {split.title}
        </Text>
        <Row gap="$sm" aria-hidden>
          {PAYMENT_SPLIT_LEGEND.map(({ label, color }) => (
            <Row key={label} gap="$xs">
              <Column width={8} height={8} borderRadius="$full" backgroundColor={`$${color}`} />
              <Text variant="caption" color="$textSecondary">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      </Row>
      <Chart height={height} summary={split.summary} renderMarkup={renderMarkup} />
    </Card>
  );
}
