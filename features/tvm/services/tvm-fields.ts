import type { SolverField } from "@/shared/forms/solver/solve-draft";

import type { TvmFieldName } from "./tvm-problem";

export const TVM_FIELDS: Record<
  TvmFieldName,
  Required<Pick<SolverField<string>, "symbol" | "label" | "style">>
> = {
  periodCount: { symbol: "N", label: "Periods", style: "significant" },
  annualRatePercent: { symbol: "I/YR", label: "Annual rate", style: "percent" },
  presentValue: { symbol: "PV", label: "Present value", style: "amount" },
  payment: { symbol: "PMT", label: "Payment", style: "amount" },
  futureValue: { symbol: "FV", label: "Future value", style: "amount" },
};
