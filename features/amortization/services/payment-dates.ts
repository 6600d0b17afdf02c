import dayjs from "dayjs";

export interface PaymentCalendar {
  readonly getYear: (period: number) => number;
  /** Returns local noon of the payment's day, in epoch milliseconds. */
  readonly getTime: (period: number) => number;
}

/** Dates are counted in UTC, which has no daylight saving. */
type UtcDateFunction = (period: number) => Date;

const NOON = 12;
const MONTHS_PER_YEAR = 12;
const TWICE_MONTHLY = 24;
const HALF_MONTH_DAYS = 15;
const LAST_DAY = 31;
const DAYS_BY_PAYMENTS_PER_YEAR: Readonly<Record<number, number>> = {
  13: 28,
  26: 14,
  52: 7,
  365: 1,
};

/** `month` counts from January of `year` and may exceed 11. `day` is limited to the month's length. */
function createDateInMonth(year: number, month: number, day: number): Date {
  return new Date(Math.min(Date.UTC(year, month, day), Date.UTC(year, month + 1, 0)));
}

/** Pays on two days 15 apart. A start on the 15th or a month's last day keeps to those two. */
function createTwiceMonthlyFunction(start: dayjs.Dayjs): UtcDateFunction {
  const [year, month, day] = [start.year(), start.month(), start.date()];
  const startHalfIndex = day > HALF_MONTH_DAYS ? 1 : 0;
  const earlyDay = day - startHalfIndex * HALF_MONTH_DAYS;
  const days =
    day === HALF_MONTH_DAYS || day === start.daysInMonth()
      ? [HALF_MONTH_DAYS, LAST_DAY]
      : [earlyDay, earlyDay + HALF_MONTH_DAYS];
  return (period) => {
    const halfIndex = startHalfIndex + period - 1;
    return createDateInMonth(year, month + Math.floor(halfIndex / 2), days[halfIndex % 2]);
  };
}

function createUtcDateFunction(
  start: dayjs.Dayjs,
  paymentsPerYear: number,
): UtcDateFunction | null {
  if (paymentsPerYear === TWICE_MONTHLY) return createTwiceMonthlyFunction(start);

  const [year, month, day] = [start.year(), start.month(), start.date()];
  const dayStep = DAYS_BY_PAYMENTS_PER_YEAR[paymentsPerYear];
  if (dayStep) return (period) => new Date(Date.UTC(year, month, day + (period - 1) * dayStep));

  const monthStep = MONTHS_PER_YEAR / paymentsPerYear;
  if (!Number.isInteger(monthStep)) return null;
  return (period) => createDateInMonth(year, month + (period - 1) * monthStep, day);
}

/**
 * Returns the payment dates from the first one (YYYY-MM-DD), or `null` when `paymentsPerYear` is not
 * a whole number of days, weeks or months apart. Each date derives from the first: Jan 31, Feb 28,
 * Mar 31.
 */
export function createPaymentCalendar(
  firstPaymentDate: string,
  paymentsPerYear: number,
): PaymentCalendar | null {
  const getUtcDate = createUtcDateFunction(dayjs(firstPaymentDate), paymentsPerYear);
  if (!getUtcDate) return null;
  return {
    getYear: (period) => getUtcDate(period).getUTCFullYear(),
    getTime: (period) => {
      const date = getUtcDate(period);
      return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), NOON).getTime();
    },
  };
}
