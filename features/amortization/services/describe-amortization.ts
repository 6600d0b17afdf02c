import type { StyledNumber, TextPart } from "@/config/number-styles";
import { describeCount } from "@/shared/format/describe-count";
import { HALF_CENT, roundHalfAwayFromZero } from "@/shared/math/rounding";

import type { Amortization, LoanInputs, Savings } from "./amortize-loan";
import { calculateLevelPayment } from "./loan-terms";
import type { RoundingMode } from "./schedule-types";

export interface ScheduleNote {
  readonly tone: "info" | "warning";
  readonly parts: readonly TextPart[];
}

/** A final payment above this multiple of the regular one gets a warning. */
const LARGE_FINAL_PAYMENT_RATIO = 1.5;

export const ROUNDING_DESCRIPTIONS: Readonly<Record<RoundingMode, string>> = {
  none: "Full precision: amounts are rounded only for display, so a row can differ by a cent.",
  cents: "Rounded to cents, as lenders bill: every row adds up, and the last takes the difference.",
};

export function toAmount(value: number): StyledNumber {
  return { value, style: "amount" };
}

/** Returns the time that `periodCount` periods take, to the nearest month: "9 years 2 months". */
export function describeDuration(periodCount: number, paymentsPerYear: number): TextPart[] {
  const totalMonths = Math.round((12 * periodCount) / paymentsPerYear);
  const years = Math.floor(totalMonths / 12);
  const months = totalMonths % 12;
  if (totalMonths === 0) return ["under a month"];
  if (years === 0) return describeCount(months, "month");
  if (months === 0) return describeCount(years, "year");
  return [...describeCount(years, "year"), " ", ...describeCount(months, "month")];
}

export function describeSavings(savings: Savings, paymentsPerYear: number): TextPart[] {
  const interestParts =
    savings.interest < 0
      ? ["Extra payments forgo ", toAmount(-savings.interest), " of negative interest"]
      : ["Extra payments save ", toAmount(savings.interest), " of interest"];
  if (savings.periodCount === 0) return [...interestParts, "."];
  return [
    ...interestParts,
    " and end the loan ",
    ...describeDuration(savings.periodCount, paymentsPerYear),
    " sooner.",
  ];
}

function describeShortfall({ schedule }: Amortization): ScheduleNote | null {
  const shortRow = schedule.rows.find((row) => row.principal <= -HALF_CENT);
  if (!shortRow) return null;
  return {
    tone: "warning",
    parts: [
      "The payment does not cover the interest of ",
      toAmount(shortRow.interest),
      ", so the balance grows.",
    ],
  };
}

/** A given payment leaves the balloon only if it is the level payment, to within a cent. */
function isBalloonMissed(inputs: LoanInputs): boolean {
  if (!inputs.balloon || inputs.payment === null) return false;
  return Math.abs(inputs.payment - calculateLevelPayment(inputs)) >= 2 * HALF_CENT;
}

function describeMissedBalloon({ inputs }: Amortization): ScheduleNote | null {
  if (!isBalloonMissed(inputs)) return null;
  return {
    tone: "warning",
    parts: [
      "This payment does not leave a balloon of ",
      toAmount(inputs.balloon ?? 0),
      ". Clear the payment to get one that does.",
    ],
  };
}

function describeEnding({ inputs, schedule, savings }: Amortization): ScheduleNote | null {
  const { rows, payment, termRowCount } = schedule;
  const finalPayment = rows[rows.length - 1].payment;
  const finalAmount = toAmount(finalPayment);

  if (rows.length < termRowCount) {
    const cause = savings ? "The loan is repaid after " : "This payment repays the loan after ";
    const count = { value: rows.length, style: "plain" } as const;
    const term = describeCount(termRowCount, "payment");
    return {
      tone: "info",
      parts: [cause, count, " of ", ...term, ". The last is ", finalAmount, "."],
    };
  }
  if (inputs.balloon && !isBalloonMissed(inputs)) {
    return { tone: "info", parts: ["The final payment, with the balloon, is ", finalAmount, "."] };
  }
  if (finalPayment > LARGE_FINAL_PAYMENT_RATIO * (payment + (inputs.extraPayment ?? 0))) {
    return { tone: "warning", parts: ["A large final payment of ", finalAmount, " is left."] };
  }
  if (Math.abs(finalPayment - payment) < HALF_CENT) return null;
  return { tone: "info", parts: ["The final payment is ", finalAmount, "."] };
}

function describeUnusedExtras({ inputs, schedule }: Amortization): ScheduleNote | null {
  const { extraPayment, extraStartPeriod = 1, oneOffPayments = [] } = inputs;
  const periods = oneOffPayments.map(({ period }) => period);
  if (extraPayment) periods.push(extraStartPeriod);
  const unusedPeriod = periods.find((period) => period > schedule.rows.length);
  if (unusedPeriod === undefined) return null;
  return {
    tone: "warning",
    parts: [
      "The extra at payment ",
      { value: unusedPeriod, style: "plain" },
      " is not used: the loan ends before it.",
    ],
  };
}

function describeTiming({ inputs }: Amortization): ScheduleNote | null {
  if (inputs.paymentTiming === "end") return null;
  return {
    tone: "info",
    parts: [
      "In Begin mode the first payment is made on the day of the loan, so it has no interest.",
    ],
  };
}

function describeMissingDates({ inputs, calendar }: Amortization): ScheduleNote | null {
  if (!inputs.firstPaymentDate || calendar) return null;
  return {
    tone: "info",
    parts: [
      "No dates are shown: ",
      ...describeCount(inputs.paymentsPerYear, "payment"),
      " a year do not fall on regular calendar days.",
    ],
  };
}

/** Returns the facts about a schedule that its figures alone would not make obvious. */
export function listScheduleNotes(amortization: Amortization): ScheduleNote[] {
  const { savings, inputs } = amortization;
  return [
    savings && { tone: "info" as const, parts: describeSavings(savings, inputs.paymentsPerYear) },
    describeShortfall(amortization),
    describeEnding(amortization),
    describeMissedBalloon(amortization),
    describeUnusedExtras(amortization),
    describeTiming(amortization),
    describeMissingDates(amortization),
  ].filter((note) => note !== null);
}

function toShortLoanAmount({ loanAmount }: LoanInputs): StyledNumber {
  return { value: roundHalfAwayFromZero(loanAmount, 2), style: "plain" };
}

function toShortRate({ annualRatePercent }: LoanInputs): StyledNumber {
  return { value: roundHalfAwayFromZero(annualRatePercent, 4), style: "plainPercent" };
}

/** Returns the loan in one line: "200,000 · 6% · 360 payments". */
export function describeLoan({ inputs, schedule }: Amortization): TextPart[] {
  return [
    toShortLoanAmount(inputs),
    " · ",
    toShortRate(inputs),
    " · ",
    ...describeCount(schedule.rows.length, "payment"),
  ];
}

/** Returns the history summary: "360 payments of 1,199.10 · 200,000 at 6%". */
export function summarizeAmortization({ inputs, schedule, savings }: Amortization): TextPart[] {
  return [
    ...describeCount(schedule.rows.length, "payment"),
    " of ",
    toAmount(schedule.payment),
    " · ",
    toShortLoanAmount(inputs),
    " at ",
    toShortRate(inputs),
    ...(savings ? [" · extras save ", toAmount(savings.interest)] : []),
  ];
}

/** Returns the extra payments in one line: "200.00 each payment · 2 one-off payments". */
export function describeExtras(
  extras: Pick<LoanInputs, "extraPayment" | "oneOffPayments">,
): TextPart[] {
  const { extraPayment, oneOffPayments = [] } = extras;
  const recurring = extraPayment ? [toAmount(extraPayment), " each payment"] : null;
  const oneOff =
    oneOffPayments.length > 0 ? describeCount(oneOffPayments.length, "one-off payment") : null;
  if (recurring && oneOff) return [...recurring, " · ", ...oneOff];
  return recurring ?? oneOff ?? ["Optional: save interest and time"];
}
