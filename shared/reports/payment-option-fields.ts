import type { PaymentTiming } from "@/shared/math/annuity";
import type { Compounding } from "@/shared/math/compounding";

import type { ReportField } from "./report";

export function listPaymentOptionFields(options: {
  readonly paymentsPerYear: number;
  readonly paymentTiming: PaymentTiming;
  readonly compounding?: Compounding;
}): ReportField[] {
  const { paymentsPerYear, paymentTiming, compounding = paymentsPerYear } = options;
  return [
    { label: "Payments per year", value: { value: paymentsPerYear, style: "plain" } },
    {
      label: "Compounding per year",
      value: compounding === "continuous" ? "Continuous" : { value: compounding, style: "plain" },
    },
    {
      label: "Payments are due",
      value: paymentTiming === "begin" ? "At the start of a period" : "At the end of a period",
    },
  ];
}
