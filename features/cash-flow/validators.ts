import { z } from "zod";

import { MAX_CASH_FLOW_REPEAT_COUNT, MAX_CASH_FLOW_ROWS } from "@/config/limits";

const MAX_AMOUNT = 1e15;
const MAX_RATE_PERCENT = 1e6;

const AMOUNT_MESSAGE = "Use at most 15 digits before the decimal mark";
const COUNT_MESSAGE = `Enter a whole count from 1 to ${MAX_CASH_FLOW_REPEAT_COUNT}`;

export const amountSchema = z
  .number()
  .gt(-MAX_AMOUNT, AMOUNT_MESSAGE)
  .lt(MAX_AMOUNT, AMOUNT_MESSAGE);

export const repeatCountSchema = z
  .int(COUNT_MESSAGE)
  .min(1, COUNT_MESSAGE)
  .max(MAX_CASH_FLOW_REPEAT_COUNT, COUNT_MESSAGE);

export const rateSchema = z
  .number()
  .gt(-100, "Enter a rate above −100%")
  .max(MAX_RATE_PERCENT, "Enter at most one million percent");

export const rowsSchema = z
  .array(z.object({ amount: amountSchema, count: repeatCountSchema }))
  .min(1)
  .max(MAX_CASH_FLOW_ROWS);

/** What History stores and the route accepts: `analyzeCashFlows`'s inputs. */
export const cashFlowInputsSchema = z.object({
  initialFlow: amountSchema,
  rows: rowsSchema,
  discountRatePercent: rateSchema.nullable(),
  reinvestmentRatePercent: rateSchema.nullable().default(null),
});
