function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

/** Names are equal regardless of case and outer spaces. */
export function isNameTaken(name: string, existingNames: readonly string[]): boolean {
  return existingNames.some((existingName) => normalizeName(existingName) === normalizeName(name));
}

/** Returns `baseName`, or the first of "baseName (2)", "baseName (3)", ... that is free. */
export function createUniqueName(baseName: string, existingNames: readonly string[]): string {
  let name = baseName;
  for (let suffix = 2; isNameTaken(name, existingNames); suffix += 1) {
    name = `${baseName} (${suffix})`;
  }
  return name;
}
