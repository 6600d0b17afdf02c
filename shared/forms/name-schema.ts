import { z } from "zod";

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

/** A trimmed name of 1 to `maxLength` characters that differs, ignoring case, from `takenNames`. */
export function createNameSchema(maxLength: number, takenNames: readonly string[]): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, "Enter a name")
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(
      (name) => !takenNames.some((takenName) => normalizeName(takenName) === normalizeName(name)),
      "This name is already in use",
    );
}
