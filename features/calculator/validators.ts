import { z } from "zod";

import { MAX_EXPRESSION_TOKENS } from "@/config/limits";
import { EVALUATION_MODES } from "@/config/settings-types";
import { BINARY_OPERATORS, POSTFIX_FUNCTIONS } from "@/shared/math/expression";

import { isCompleteExpression } from "./services/calculator-tokens";

const tokenSchema = z.union([
  z.object({ value: z.number(), style: z.enum(["plain", "significant"]) }),
  z.enum([...BINARY_OPERATORS, ...POSTFIX_FUNCTIONS, "(", ")"]),
]);

export const calculatorInputsSchema = z.object({
  evalMode: z.enum(EVALUATION_MODES),
  tokens: z
    .array(tokenSchema)
    .max(MAX_EXPRESSION_TOKENS)
    .refine(isCompleteExpression, "tokens is not a complete expression"),
});
