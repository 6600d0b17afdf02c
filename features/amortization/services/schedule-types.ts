import type { PaymentTiming } from "@/shared/math/annuity";
import type { Compounding } from "@/shared/math/compounding";

export type RoundingMode = "none" | "cents";

export interface OneOffPayment {
  readonly period: number;
  readonly amount: number;
}

/** Every amount is positive, for the borrower and the lender alike. */
export interface ScheduleInputs {
  readonly loanAmount: number;
  readonly annualRatePercent: number;
  /** May be fractional, as the time value of money tool solves it. */
  readonly periodCount: number;
  readonly paymentsPerYear: number;
  readonly paymentTiming: PaymentTiming;
  /** `null` stands for the level payment that repays the loan in `periodCount` periods. */
  readonly payment: number | null;
  readonly roundingMode: RoundingMode;
  /** Defaults to `paymentsPerYear`. */
  readonly compounding?: Compounding;
  /** Owed at the end of the last period, beside the regular payments. */
  readonly balloon?: number;
  /** Added to every payment from `extraStartPeriod`, which defaults to 1. */
  readonly extraPayment?: number;
  readonly extraStartPeriod?: number;
  readonly oneOffPayments?: readonly OneOffPayment[];
}

export interface ScheduleRow {
  readonly period: number;
  /** Includes extra payments. */
  readonly payment: number;
  readonly interest: number;
  readonly principal: number;
  readonly balance: number;
}

export interface Schedule {
  /** The regular payment, without extra payments. */
  readonly payment: number;
  readonly rows: readonly ScheduleRow[];
  readonly totalInterest: number;
  readonly totalPaid: number;
  /** The number of rows when the loan is not repaid early. */
  readonly termRowCount: number;
}

/** The arithmetic of one rounding mode. Amounts are in its own unit. */
export interface Ledger {
  readonly unitsPerAmount: number;
  readonly toUnits: (amount: number) => number;
  readonly payment: number;
  readonly calculateInterest: (balance: number) => number;
  /** Returns the balance after a payment. It is called once for each period, in order. */
  readonly applyPayment: (period: number, principal: number, extra: number) => number;
}
