import { z } from "zod";

import { compoundingSchema } from "@/shared/forms/frequencies";

export const effectiveRateSchema = z.number().gt(-100, "Enter a rate above −100%");

export const rateOptionsSchema = z.object({ periodsPerYear: compoundingSchema });

/** What History stores and the route accepts: `convertRate`'s inputs. */
export const rateInputsSchema = rateOptionsSchema
  .extend({
    nominalRatePercent: z.number().nullable(),
    effectiveRatePercent: effectiveRateSchema.nullable(),
  })
  .refine(
    (inputs) => (inputs.nominalRatePercent === null) !== (inputs.effectiveRatePercent === null),
  );
