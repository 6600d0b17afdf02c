import { z } from "zod";

import { compoundingSchema, periodsPerYearSchema } from "@/shared/forms/frequencies";

import { TVM_FIELD_NAMES } from "./services/tvm-problem";

export const periodCountSchema = z.number().positive("Enter a number of periods above 0");

export const tvmOptionsSchema = z.object({
  paymentsPerYear: periodsPerYearSchema,
  paymentTiming: z.enum(["begin", "end"]),
  compounding: compoundingSchema.optional(),
});

/** What History stores and the route accepts: `solveTvm`'s inputs. */
export const tvmInputsSchema = tvmOptionsSchema
  .extend({
    periodCount: periodCountSchema.nullable(),
    annualRatePercent: z.number().nullable(),
    presentValue: z.number().nullable(),
    payment: z.number().nullable(),
    futureValue: z.number().nullable(),
  })
  .refine((inputs) => TVM_FIELD_NAMES.filter((name) => inputs[name] === null).length === 1);
