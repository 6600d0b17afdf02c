import type { NumberFormat } from "@/config/settings-types";
import type { FigureContent } from "@/shared/components/figure";
import type { ResultContent } from "@/shared/components/result-card";
import { formatNumber, formatTextParts } from "@/shared/format/format-number";
import { findFrequency } from "@/shared/forms/frequencies";

import type { Amortization } from "./amortize-loan";
import { describeLoan } from "./describe-amortization";

/** Returns the result card's figures: the payment, the loan in one line and the totals. */
export function getResultContent(amortization: Amortization, format: NumberFormat): ResultContent {
  const { inputs, schedule } = amortization;
  const toFigure = (label: string, value: number): FigureContent => ({
    label,
    value,
    text: formatNumber(value, format),
  });
  const frequencyName = findFrequency(inputs.paymentsPerYear)?.name.toLowerCase();
  return {
    figures: [toFigure(frequencyName ? `Payment, ${frequencyName}` : "Payment", schedule.payment)],
    message: formatTextParts(describeLoan(amortization), format),
    details: [
      toFigure("Total interest", schedule.totalInterest),
      toFigure("Total paid", schedule.totalPaid),
    ],
  };
}
