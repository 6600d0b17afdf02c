import type { PaymentCalendar } from "./payment-dates";
import type { ScheduleRow } from "./schedule-types";

export interface YearRow {
  /** The calendar year when payments have dates, and otherwise the year of the loan, from 1. */
  readonly year: number;
  readonly paymentCount: number;
  readonly payment: number;
  readonly interest: number;
  readonly principal: number;
  /** After the year's last payment. */
  readonly balance: number;
}

type YearTotals = { -readonly [Key in keyof YearRow]: YearRow[Key] };

export function groupByYear(
  rows: readonly ScheduleRow[],
  paymentsPerYear: number,
  calendar: PaymentCalendar | null,
): YearRow[] {
  const yearRows: YearTotals[] = [];
  let totals: YearTotals | undefined;
  for (const row of rows) {
    const year = calendar
      ? calendar.getYear(row.period)
      : Math.floor((row.period - 1) / paymentsPerYear) + 1;
    if (totals?.year !== year) {
      totals = { year, paymentCount: 0, payment: 0, interest: 0, principal: 0, balance: 0 };
      yearRows.push(totals);
    }
    totals.paymentCount += 1;
    totals.payment += row.payment;
    totals.interest += row.interest;
    totals.principal += row.principal;
    totals.balance = row.balance;
  }
  return yearRows;
}
