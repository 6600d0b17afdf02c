import { z } from "zod";

import { MAX_DATA_POINTS } from "@/config/limits";

import { type ColumnKey, getValueError } from "./services/data-point";

function createValueSchema(column: ColumnKey): z.ZodOptional<z.ZodNumber> {
  return z
    .number()
    .refine((value) => getValueError(column, value) === null)
    .optional();
}

export const dataSetKindSchema = z.enum(["one", "two"]);

/** Compiled, since it validates up to 15,000 values at a time. */
export const dataRowsSchema = z.compile(
  z
    .array(
      z.object({
        x: createValueSchema("x"),
        y: createValueSchema("y"),
        freq: createValueSchema("freq"),
      }),
    )
    .max(MAX_DATA_POINTS),
);

export const dataSetSchema = z.object({
  kind: dataSetKindSchema,
  hasFrequencies: z.boolean(),
  rows: dataRowsSchema,
});

/** The route's `initialInputs`, and the inputs of a history entry. */
export const statisticsInputsSchema = z.object({
  kind: dataSetKindSchema,
  points: dataRowsSchema,
});

export type StatisticsInputs = z.infer<typeof statisticsInputsSchema>;
