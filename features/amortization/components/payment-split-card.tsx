import { useCallback, useMemo, type ReactElement } from "react";

import type { Amortization } from "@/features/amortization/services/amortize-loan";
import {
  getPaymentSplit,
  PAYMENT_SPLIT_LEGEND,
  renderPaymentSplitChart,
} from "@/features/amortization/services/payment-split-chart";
import { ChartCard } from "@/shared/components/chart-card";
import { useIsWideLayout } from "@/shared/components/screen";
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
    <ChartCard
      title={split.title}
      legend={PAYMENT_SPLIT_LEGEND}
      height={height}
      summary={split.summary}
      renderMarkup={renderMarkup}
    />
  );
}
