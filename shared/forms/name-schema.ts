import { z } from "zod";

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

function isNameTaken(name: string, takenNames: readonly string[]): boolean {
  return takenNames.some((takenName) => normalizeName(takenName) === normalizeName(name));
}

/** A trimmed name of 1 to `maxLength` characters that differs, ignoring case, from `takenNames`. */
export function createNameSchema(maxLength: number, takenNames: readonly string[]): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, "Enter a name")
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((name) => !isNameTaken(name, takenNames), "This name is already in use");
}

/** Returns `name`, or "name (2)", "name (3)"… if it is taken, shortened to fit `maxLength`. */
export function createUniqueName(
  name: string,
  takenNames: readonly string[],
  maxLength = Infinity,
): string {
  let uniqueName = name;
  for (let copyNumber = 2; isNameTaken(uniqueName, takenNames); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    uniqueName = name.slice(0, maxLength - suffix.length) + suffix;
  }
  return uniqueName;
}
