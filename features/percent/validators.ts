import { z } from "zod";

import { PERCENT_FIELD_NAMES } from "./services/percent-problem";
import { PERCENT_TOOLS } from "./services/solve-percent";

export const percentToolSchema = z.enum(PERCENT_TOOLS);

/** What History stores and the route accepts: `solvePercent`'s inputs. */
export const percentInputsSchema = z
  .object({
    tool: percentToolSchema,
    base: z.number().nullable(),
    amount: z.number().nullable(),
    percent: z.number().nullable(),
  })
  .refine((inputs) => PERCENT_FIELD_NAMES.filter((name) => inputs[name] === null).length === 1);
