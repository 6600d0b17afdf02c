import { z } from "zod";

import { MAX_EXPRESSION_TOKENS } from "@/config/limits";
import { EVALUATION_MODES } from "@/config/settings-types";
import { BINARY_OPERATORS, POSTFIX_FUNCTIONS } from "@/shared/math/expression";

import type { Calculation } from "./services/calculator-state";
import { endsWithOperand, isWellFormed } from "./services/calculator-tokens";

/** A number in canonical typed text, or any prefix of one. */
const ENTRY_PATTERN = /^−?(\d+\.?\d*)?$/;

const tokenSchema = z.union([
  z.object({ value: z.number(), style: z.enum(["plain", "significant"]) }),
  z.enum([...BINARY_OPERATORS, ...POSTFIX_FUNCTIONS, "(", ")"]),
]);

const tokensSchema = z
  .array(tokenSchema)
  .max(MAX_EXPRESSION_TOKENS)
  .refine(isWellFormed, "tokens is not a well-formed expression");

export const calculatorInputsSchema = z.object({
  evalMode: z.enum(EVALUATION_MODES),
  tokens: tokensSchema.refine(endsWithOperand, "tokens does not end with an operand"),
});

export const calculationSchema: z.ZodType<Calculation> = z
  .object({
    tokens: tokensSchema,
    entry: z.string().regex(ENTRY_PATTERN).nullable(),
    result: z.object({ evalMode: z.enum(EVALUATION_MODES), isRecorded: z.boolean() }).nullable(),
  })
  .refine(
    ({ tokens, entry }) => entry === null || !endsWithOperand(tokens),
    "entry is not null, but tokens ends with an operand",
  )
  .refine(
    ({ tokens, result }) => result === null || endsWithOperand(tokens),
    "result is not null, but tokens does not end with an operand",
  );
