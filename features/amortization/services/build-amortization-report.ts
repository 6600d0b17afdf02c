import { toPlainPart } from "@/shared/format/plain-part";
import { listPaymentOptionFields } from "@/shared/reports/payment-option-fields";
import type { Report, ReportColumn, ReportField, ReportTable } from "@/shared/reports/report";
import { formatReportDate } from "@/shared/reports/report-text";

import type { Amortization, LoanInputs } from "./amortize-loan";
import { AMOUNT_KEYS, AMOUNT_LABELS } from "./amount-layout";
import {
  describeDuration,
  describeLoan,
  listScheduleNotes,
  ROUNDING_DESCRIPTIONS,
  toAmount,
} from "./describe-amortization";
import {
  getPaymentSplit,
  PAYMENT_SPLIT_LEGEND,
  renderPaymentSplitChart,
} from "./payment-split-chart";

export type ScheduleView = "payment" | "year";

const CHART_HEIGHT = 120;
const AMOUNT_COLUMNS: readonly ReportColumn[] = AMOUNT_KEYS.map((key) => ({
  header: AMOUNT_LABELS[key],
  style: "amount",
}));

function listLoanFields({ inputs, schedule, calendar }: Amortization): ReportField[] {
  const { paymentsPerYear, balloon } = inputs;
  const rowCount = schedule.rows.length;
  const fields: ReportField[] = [
    { label: "Annual rate", value: { value: inputs.annualRatePercent, style: "plainPercent" } },
    { label: "Number of payments", value: toPlainPart(rowCount) },
    { label: "Term", value: describeDuration(rowCount, paymentsPerYear) },
    ...listPaymentOptionFields(inputs),
  ];
  if (balloon) fields.push({ label: "Balloon", value: toAmount(balloon) });
  if (calendar) {
    fields.push(
      { label: "First payment", value: formatReportDate(calendar.getTime(1)) },
      { label: "Last payment", value: formatReportDate(calendar.getTime(rowCount)) },
    );
  }
  return fields;
}

function listExtraFields(inputs: LoanInputs): ReportField[] {
  const { extraPayment, extraStartPeriod = 1, oneOffPayments = [] } = inputs;
  const fields = oneOffPayments.map(({ period, amount }) => ({
    label: `Once, with payment ${period}`,
    value: toAmount(amount),
  }));
  if (!extraPayment) return fields;
  return [
    { label: `From payment ${extraStartPeriod} on`, value: toAmount(extraPayment) },
    ...fields,
  ];
}

function buildPaymentTable({ schedule, calendar }: Amortization): ReportTable {
  const dateColumns: ReportColumn[] = calendar ? [{ header: "Date", style: "date" }] : [];
  return {
    columns: [{ header: "No.", style: "label" }, ...dateColumns, ...AMOUNT_COLUMNS],
    rows: schedule.rows.map(({ period, payment, interest, principal, balance }) =>
      calendar
        ? [`${period}`, calendar.getTime(period), payment, interest, principal, balance]
        : [`${period}`, payment, interest, principal, balance],
    ),
  };
}

function buildYearTable({ yearRows }: Amortization): ReportTable {
  return {
    columns: [{ header: "Year", style: "label" }, ...AMOUNT_COLUMNS],
    rows: yearRows.map((row) => [
      `${row.year}`,
      row.payment,
      row.interest,
      row.principal,
      row.balance,
    ]),
  };
}

export function buildAmortizationReport(amortization: Amortization, view: ScheduleView): Report {
  const { inputs, schedule } = amortization;
  const extraFields = listExtraFields(inputs);
  const split = getPaymentSplit(amortization);
  return {
    title: view === "year" ? "Amortization by year" : "Amortization schedule",
    subtitle: describeLoan(amortization),
    totals: [
      { label: "Loan amount", value: toAmount(inputs.loanAmount) },
      { label: "Regular payment", value: toAmount(schedule.payment) },
      { label: "Total interest", value: toAmount(schedule.totalInterest) },
      { label: "Total paid", value: toAmount(schedule.totalPaid) },
    ],
    sections: [
      { title: "Loan terms", fields: listLoanFields(amortization) },
      ...(extraFields.length > 0 ? [{ title: "Extra payments", fields: extraFields }] : []),
    ],
    notes: [
      ...listScheduleNotes(amortization).map((note) => note.parts),
      ROUNDING_DESCRIPTIONS[inputs.roundingMode],
    ],
    chart: {
      title: split.title,
      height: CHART_HEIGHT,
      legend: PAYMENT_SPLIT_LEGEND,
      renderSvg: (options) => renderPaymentSplitChart(split, options),
    },
    table: view === "year" ? buildYearTable(amortization) : buildPaymentTable(amortization),
  };
}
