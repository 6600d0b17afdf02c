import type { NumberFormat } from "@/config/settings-types";
import { amortizeLoan, type LoanInputs } from "@/features/amortization/services/amortize-loan";
import { buildAmortizationReport } from "@/features/amortization/services/build-amortization-report";
import type { Report } from "@/shared/reports/report";

export interface PdfCase {
  readonly name: string;
  /** The first cell of each table row is its number, from 1. */
  readonly report: Report;
  readonly numberFormat: NumberFormat;
  readonly preparedFor?: string;
  readonly expectedPageCounts: { readonly letter: number; readonly a4: number };
}

const TWO_DECIMALS: NumberFormat = { decimals: 2, separator: "period" };
const MORTGAGE: LoanInputs = {
  loanAmount: 200_000,
  annualRatePercent: 6,
  periodCount: 360,
  paymentsPerYear: 12,
  paymentTiming: "end",
  payment: null,
  roundingMode: "none",
  firstPaymentDate: "2027-01-15",
};

function buildLoanReport(changes: Partial<LoanInputs>): Report {
  const amortization = amortizeLoan({ ...MORTGAGE, ...changes });
  if ("cause" in amortization) throw new Error(`Loan ${JSON.stringify(changes)} has no schedule`);
  return buildAmortizationReport(amortization, "payment");
}

function createScheduleCase(periodCount: number, letter: number, a4: number): PdfCase {
  return {
    name: `schedule-${periodCount}`,
    report: buildLoanReport({ periodCount }),
    numberFormat: TWO_DECIMALS,
    expectedPageCounts: { letter, a4 },
  };
}

const TEXT_SAMPLES = [
  "2 + 3 × 4 = 20.00",
  "PMT −1,199.10 · 360 at 6% · a summary that is long enough to wrap onto a second line of its cell in the table",
  "W".repeat(120),
  '<b>"Markup" & text</b>',
];

const WRAPPED_TEXT_REPORT: Report = {
  title: "Wrapped text",
  subtitle: "W".repeat(40),
  totals: [{ label: "Entries", value: { value: 100, style: "plain" } }],
  sections: [
    { title: "Fields", fields: TEXT_SAMPLES.map((text) => ({ label: text, value: text })) },
  ],
  table: {
    columns: [
      { header: "No.", style: "label" },
      { header: "Time", style: "dateTime" },
      { header: "Summary", style: "text" },
    ],
    rows: Array.from({ length: 100 }, (_, index) => [
      index + 1,
      Date.UTC(2027, 0, 15, index),
      TEXT_SAMPLES[index % TEXT_SAMPLES.length],
    ]),
  },
};

export const PDF_CASES: readonly PdfCase[] = [
  createScheduleCase(1, 1, 1),
  createScheduleCase(40, 2, 2),
  createScheduleCase(41, 2, 2),
  createScheduleCase(360, 10, 10),
  createScheduleCase(1200, 31, 31),
  {
    name: "billions",
    report: buildLoanReport({
      loanAmount: 987_654_321_098.76,
      periodCount: 120,
      paymentTiming: "begin",
      roundingMode: "cents",
      balloon: 400_000_000_000,
      extraPayment: 1_000_000_000,
      oneOffPayments: [{ period: 12, amount: 25_000_000_000 }],
    }),
    numberFormat: { decimals: 6, separator: "comma" },
    preparedFor: "Müller & Söhne <Holding> GmbH",
    expectedPageCounts: { letter: 4, a4: 4 },
  },
  {
    name: "wrapped-text",
    report: WRAPPED_TEXT_REPORT,
    numberFormat: TWO_DECIMALS,
    expectedPageCounts: { letter: 5, a4: 4 },
  },
];
