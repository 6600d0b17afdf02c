import { z } from "zod";

import { MAX_PERIODS_PER_YEAR } from "@/config/limits";

export interface Frequency {
  readonly periodsPerYear: number;
  /** "Monthly" */
  readonly name: string;
  /** Follows an amount: "1,199.10 a month". */
  readonly phrase: string;
}

export const FREQUENCIES: readonly Frequency[] = [
  { periodsPerYear: 1, name: "Yearly", phrase: "a year" },
  { periodsPerYear: 2, name: "Twice a year", phrase: "twice a year" },
  { periodsPerYear: 4, name: "Quarterly", phrase: "a quarter" },
  { periodsPerYear: 12, name: "Monthly", phrase: "a month" },
  { periodsPerYear: 24, name: "Twice a month", phrase: "twice a month" },
  { periodsPerYear: 26, name: "Every two weeks", phrase: "every two weeks" },
  { periodsPerYear: 52, name: "Weekly", phrase: "a week" },
  { periodsPerYear: 365, name: "Daily", phrase: "a day" },
];

export function findFrequency(periodsPerYear: number): Frequency | undefined {
  return FREQUENCIES.find((frequency) => frequency.periodsPerYear === periodsPerYear);
}

export const periodsPerYearSchema = z
  .number()
  .positive("Enter a count above 0")
  .max(MAX_PERIODS_PER_YEAR, "Enter at most one billion");

export const compoundingSchema = z.union([periodsPerYearSchema, z.literal("continuous")]);
