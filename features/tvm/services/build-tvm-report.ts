import type { StyledNumber } from "@/config/number-styles";
import type { NumberFormat } from "@/config/settings-types";
import { getInputStyle } from "@/shared/forms/field-value";
import { getSolvedValues } from "@/shared/forms/solver/solve-draft";
import { listPaymentOptionFields } from "@/shared/reports/payment-option-fields";
import type { Report, ReportField } from "@/shared/reports/report";

import { calculateTvmTotals, describeTvmAnswer } from "./describe-tvm";
import { TVM_FIELDS } from "./tvm-fields";
import { TVM_FIELD_NAMES, type TvmFieldName, type TvmSolution } from "./tvm-problem";

function getLabel(name: TvmFieldName): string {
  return `${TVM_FIELDS[name].label} (${TVM_FIELDS[name].symbol})`;
}

/** A typed input is shown as typed, and one that an earlier Solve left is rounded. */
function toInputNumber(name: TvmFieldName, value: number): StyledNumber {
  const { style } = TVM_FIELDS[name];
  if (getInputStyle(value) !== "plain") return { value, style };
  return { value, style: style === "percent" ? "plainPercent" : "plain" };
}

export function buildTvmReport(solution: TvmSolution, numberFormat: NumberFormat): Report {
  const { unknown } = solution;
  const values = getSolvedValues(solution);
  const { style } = TVM_FIELDS[unknown];
  const answers: ReportField[] = [
    { label: getLabel(unknown), value: { value: solution.value, style } },
    ...solution.solutions
      .filter((value) => value !== solution.value)
      .map((value) => ({ label: "Other rate", value: { value, style } })),
  ];
  const totals = calculateTvmTotals(values).map(({ label, value }): ReportField => ({
    label,
    value: { value, style: "amount" },
  }));
  const inputs = TVM_FIELD_NAMES.filter((name) => name !== unknown).map((name) => ({
    label: getLabel(name),
    value: toInputNumber(name, values[name]),
  }));

  return {
    title: "Time value of money",
    totals: [...answers, ...totals],
    sections: [
      { title: "Inputs", fields: [...inputs, ...listPaymentOptionFields(solution.options)] },
    ],
    notes: [
      describeTvmAnswer(solution, numberFormat),
      "Money received is positive, and money paid is negative.",
    ],
  };
}
