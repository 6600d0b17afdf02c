import type { TextPart } from "@/config/number-styles";
import { getInputStyle } from "@/shared/forms/field-value";
import type { Report, ReportField, ReportTable, ReportText } from "@/shared/reports/report";

import type { CashFlowInputs } from "./analyze-cash-flows";
import { buildNpvProfile } from "./build-npv-profile";
import { calculateRunningTotals } from "./calculate-npv";
import { countPeriods, toFlowRuns } from "./cash-flows";
import {
  type CashFlowSolution,
  explainSolution,
  type LabelledMeasure,
  listMeasures,
  toInputRateParts,
} from "./describe-cash-flows";
import { getNpvChartLegend, NPV_CHART_TITLE, renderNpvChart } from "./render-npv-chart";

const CHART_HEIGHT = 200;

function toField({ label, parts }: LabelledMeasure): ReportField {
  return { label, value: parts };
}

function listInputFields(inputs: CashFlowInputs): ReportField[] {
  const { initialFlow, discountRatePercent, reinvestmentRatePercent } = inputs;
  const describeRate = (ratePercent: number | null): ReportText =>
    ratePercent === null ? "Not set" : toInputRateParts(ratePercent);
  return [
    { label: "CF0", value: { value: initialFlow, style: getInputStyle(initialFlow) } },
    { label: "Periods", value: { value: countPeriods(inputs), style: "plain" } },
    { label: "Discount rate per period", value: describeRate(discountRatePercent) },
    {
      label: "Reinvestment rate per period",
      value: describeRate(reinvestmentRatePercent ?? discountRatePercent),
    },
  ];
}

function buildFlowTable(inputs: CashFlowInputs): ReportTable {
  const runs = toFlowRuns(inputs);
  const rate = inputs.discountRatePercent;
  const runningColumns = [
    { header: "Running total", values: calculateRunningTotals(runs, 0) },
    ...(rate === null
      ? []
      : [{ header: "Running NPV", values: calculateRunningTotals(runs, rate / 100) }]),
  ];
  return {
    columns: [
      { header: "Flow", style: "label" },
      { header: "From period", style: "plain" },
      { header: "To period", style: "plain" },
      { header: "Count", style: "plain" },
      { header: "Amount", style: "amount" },
      ...runningColumns.map(({ header }) => ({ header, style: "amount" as const })),
    ],
    rows: runs.map(({ amount, firstPeriod, count }, index) => [
      `CF${index}`,
      firstPeriod,
      firstPeriod + count - 1,
      count,
      amount,
      ...runningColumns.map(({ values }) =>
        Number.isFinite(values[index]) ? values[index] : null,
      ),
    ]),
  };
}

export function buildCashFlowReport(solution: CashFlowSolution, listName?: string): Report {
  const { inputs, analysis } = solution;
  const { npv, irr, total, featured, others } = listMeasures(solution);
  const profile = buildNpvProfile(inputs, inputs.discountRatePercent, analysis.irrPercents);
  const reasonNotes = others.flatMap(({ label, reason }): TextPart[] =>
    reason === undefined ? [] : [`${label}: ${reason}.`],
  );

  return {
    title: "Cash flow analysis",
    subtitle: listName,
    totals: [npv, irr, total, featured].map(toField),
    sections: [
      { title: "Inputs", fields: listInputFields(inputs) },
      { title: "More results", fields: others.map(toField) },
    ],
    notes: [explainSolution(solution), ...reasonNotes],
    chart: {
      title: NPV_CHART_TITLE,
      height: CHART_HEIGHT,
      legend: getNpvChartLegend(profile),
      renderSvg: (options) => renderNpvChart(profile, options),
    },
    table: buildFlowTable(inputs),
  };
}
