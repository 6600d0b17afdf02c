import { MAX_SCHEDULE_PERIODS } from "@/config/limits";
import type { TextPart } from "@/config/number-styles";

import { buildSchedule, countTermRows } from "./build-schedule";
import { groupByYear, type YearRow } from "./group-by-year";
import { calculateLevelPayment, getPeriodicRate } from "./loan-terms";
import { createPaymentCalendar, type PaymentCalendar } from "./payment-dates";
import type { Schedule, ScheduleInputs } from "./schedule-types";

export interface LoanInputs extends ScheduleInputs {
  /** YYYY-MM-DD. */
  readonly firstPaymentDate?: string | null;
}

/** What the extra payments change against the same loan without them. */
export interface Savings {
  readonly interest: number;
  readonly periodCount: number;
}

export interface Amortization {
  readonly inputs: LoanInputs;
  readonly schedule: Schedule;
  readonly yearRows: readonly YearRow[];
  readonly calendar: PaymentCalendar | null;
  /** `null` without extra payments, and where the loan without them overflows. */
  readonly savings: Savings | null;
}

export interface AmortizationFailure {
  /** Names the field to correct, where one field is the cause. */
  readonly title?: string;
  /** The cause and what to change, for users. */
  readonly cause: readonly TextPart[];
}

const OVERFLOW_FAILURE: AmortizationFailure = {
  cause: ["The amounts grow too large to calculate. Lower the rate or the number of periods."],
};

function findInputFailure(inputs: LoanInputs): AmortizationFailure | null {
  if (!(getPeriodicRate(inputs) > -1)) {
    return { cause: ["The rate must be above −100% a period. Raise the annual rate."] };
  }
  const payment = inputs.payment ?? calculateLevelPayment(inputs);
  if (!Number.isFinite(payment) || !Number.isFinite(getPeriodicRate(inputs))) {
    return OVERFLOW_FAILURE;
  }
  if (payment < 0) {
    return {
      cause: ["The balloon is more than the loan with all its interest. Lower the balloon."],
    };
  }
  const rowCount = countTermRows(inputs);
  if (rowCount <= MAX_SCHEDULE_PERIODS) return null;
  return {
    cause: [
      "A schedule holds at most ",
      { value: MAX_SCHEDULE_PERIODS, style: "plain" },
      " payments, and this loan has ",
      { value: rowCount, style: "plain" },
      ". Lower the number of periods.",
    ],
  };
}

function calculateSavings(inputs: LoanInputs, schedule: Schedule): Savings | null {
  if (!inputs.extraPayment && !inputs.oneOffPayments?.length) return null;
  const baseline = buildSchedule({ ...inputs, extraPayment: 0, oneOffPayments: [] });
  if (!Number.isFinite(baseline.totalPaid)) return null;
  return {
    interest: baseline.totalInterest - schedule.totalInterest,
    periodCount: baseline.rows.length - schedule.rows.length,
  };
}

/** Computes everything that the screen and the report show, or the reason why it cannot. */
export function amortizeLoan(inputs: LoanInputs): Amortization | AmortizationFailure {
  const failure = findInputFailure(inputs);
  if (failure) return failure;

  const schedule = buildSchedule(inputs);
  if (![schedule.payment, schedule.totalPaid].every(Number.isFinite)) return OVERFLOW_FAILURE;

  const { firstPaymentDate, paymentsPerYear } = inputs;
  const calendar = firstPaymentDate
    ? createPaymentCalendar(firstPaymentDate, paymentsPerYear)
    : null;
  return {
    inputs,
    schedule,
    yearRows: groupByYear(schedule.rows, paymentsPerYear, calendar),
    calendar,
    savings: calculateSavings(inputs, schedule),
  };
}
