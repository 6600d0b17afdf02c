import { MAX_SCHEDULE_PERIODS } from "@/config/limits";
import { calculateFutureAnnuityFactor, calculatePresentAnnuityFactor } from "@/shared/math/annuity";
import { HALF_CENT } from "@/shared/math/rounding";

import { createCentsLedger } from "./cents-ledger";
import { createFullPrecisionLedger } from "./full-precision-ledger";
import { calculateLevelPayment, getPeriodicRate } from "./loan-terms";
import type { Ledger, Schedule, ScheduleInputs, ScheduleRow } from "./schedule-types";

/**
 * Returns the number of rows of a loan that runs its whole term. A fractional `periodCount` adds a
 * smaller last payment, unless rounding the payment to the cent explains the remainder. In Begin
 * mode the balloon falls due one period after the last payment, in a row of its own.
 */
export function countTermRows(inputs: ScheduleInputs): number {
  const { periodCount, balloon = 0 } = inputs;
  const rate = getPeriodicRate(inputs);
  const payment = inputs.payment ?? calculateLevelPayment(inputs);
  const wholeCount = Math.floor(periodCount);
  const remainder =
    Math.abs(payment - balloon * rate) *
    calculatePresentAnnuityFactor(rate, periodCount - wholeCount);
  const isRemainderRounding =
    wholeCount > 0 && remainder <= HALF_CENT * calculateFutureAnnuityFactor(rate, periodCount);

  const paymentCount = isRemainderRounding ? wholeCount : Math.ceil(periodCount);
  return inputs.paymentTiming === "begin" && balloon > 0 ? paymentCount + 1 : paymentCount;
}

/** Returns the extra payment of each period, in the ledger's unit; index 0 is period 1. */
function listExtraPayments(inputs: ScheduleInputs, rowCount: number, ledger: Ledger): Float64Array {
  const { extraPayment = 0, extraStartPeriod = 1, oneOffPayments = [] } = inputs;
  const extras = new Float64Array(rowCount).fill(
    ledger.toUnits(extraPayment),
    extraStartPeriod - 1,
  );
  for (const { period, amount } of oneOffPayments) {
    if (period <= rowCount) extras[period - 1] += ledger.toUnits(amount);
  }
  return extras;
}

/**
 * Builds the schedule of a loan with a positive amount and a periodic rate above −100%. The last row
 * pays the remaining balance and its interest: it ends the term, or is the first to reach the
 * balance. Where the balance overflows, `totalPaid` is not finite.
 */
export function buildSchedule(inputs: ScheduleInputs): Schedule {
  const termRowCount = countTermRows(inputs);
  if (!(termRowCount >= 1 && termRowCount <= MAX_SCHEDULE_PERIODS)) {
    throw new RangeError(
      `periodCount ${inputs.periodCount} must give 1 to ${MAX_SCHEDULE_PERIODS} rows`,
    );
  }

  const ledger =
    inputs.roundingMode === "cents" ? createCentsLedger(inputs) : createFullPrecisionLedger(inputs);
  const { unitsPerAmount } = ledger;
  const extras = listExtraPayments(inputs, termRowCount, ledger);
  const loanAmount = ledger.toUnits(inputs.loanAmount);
  // Hermes fills an array of known length faster than it appends.
  const rows = new Array<ScheduleRow>(termRowCount);
  let rowCount = 0;
  let balance = loanAmount;
  let totalInterest = 0;

  for (let period = 1; balance !== 0 && Number.isFinite(balance); period += 1) {
    const isAdvancePayment = period === 1 && inputs.paymentTiming === "begin";
    const interest = isAdvancePayment ? 0 : ledger.calculateInterest(balance);
    const extra = extras[period - 1];
    const payment = ledger.payment + extra;
    const nextBalance = ledger.applyPayment(period, payment - interest, extra);
    const isLast = period === termRowCount || nextBalance <= 0;

    rows[rowCount] = {
      period,
      payment: (isLast ? balance + interest : payment) / unitsPerAmount,
      interest: interest / unitsPerAmount,
      principal: (isLast ? balance : payment - interest) / unitsPerAmount,
      balance: isLast ? 0 : nextBalance / unitsPerAmount,
    };
    rowCount += 1;
    totalInterest += interest;
    balance = isLast ? 0 : nextBalance;
  }
  rows.length = rowCount;

  return {
    payment: ledger.payment / unitsPerAmount,
    rows,
    totalInterest: totalInterest / unitsPerAmount,
    totalPaid: balance === 0 ? (loanAmount + totalInterest) / unitsPerAmount : Infinity,
    termRowCount,
  };
}
