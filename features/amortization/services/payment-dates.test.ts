import dayjs from "dayjs";

import { createPaymentCalendar } from "./payment-dates";

function getDates(firstDate: string, paymentsPerYear: number, periods: number[]): string[] {
  const calendar = createPaymentCalendar(firstDate, paymentsPerYear)!;
  return periods.map((period) => dayjs(calendar.getTime(period)).format("YYYY-MM-DD"));
}

test.each([
  ["monthly from a 31st", 12, ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]],
  [
    "weekly over a spring clock change",
    52,
    ["2027-03-07", "2027-03-14", "2027-03-21", "2027-03-28"],
  ],
  ["two-weekly over an autumn clock change", 26, ["2027-10-24", "2027-11-07", "2027-11-21"]],
  ["twice-monthly from a 1st", 24, ["2027-12-01", "2027-12-16", "2028-01-01"]],
  ["twice-monthly from a 15th", 24, ["2027-01-15", "2027-01-31", "2027-02-15", "2027-02-28"]],
  ["twice-monthly from a 20th", 24, ["2027-01-20", "2027-02-05", "2027-02-20"]],
  ["twice-monthly from a month's end", 24, ["2027-02-28", "2027-03-15", "2027-03-31"]],
  ["quarterly", 4, ["2027-11-30", "2028-02-29", "2028-05-30"]],
  [
    "yearly from a leap day",
    1,
    ["2028-02-29", "2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"],
  ],
])("%s", (_name, paymentsPerYear, expected) => {
  const periods = expected.map((_, index) => index + 1);

  expect(getDates(expected[0], paymentsPerYear, periods)).toEqual(expected);
});

test("the 1,200th weekly payment is 8,393 days after the first", () => {
  expect(getDates("2027-01-01", 52, [1200])).toEqual(["2049-12-24"]);
});

test("five payments a year have no calendar", () => {
  expect(createPaymentCalendar("2027-01-01", 5)).toBeNull();
});
