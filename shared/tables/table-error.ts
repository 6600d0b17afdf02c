import type { TableChoices } from "./table";

export interface TableFailure {
  /** A message for the user, with the line and the cause. */
  readonly error: string;
  /** The choice that resolves the failure, if there is one. */
  readonly resolvingChoice?: keyof TableChoices;
}

const MAX_QUOTED_LENGTH = 24;

export class TableError extends Error {
  readonly resolvingChoice: TableFailure["resolvingChoice"];

  constructor(message: string, resolvingChoice?: keyof TableChoices) {
    super(message);
    this.resolvingChoice = resolvingChoice;
  }
}

/** Returns the result of `read`, or the failure that it throws as a `TableError`. */
export function catchTableError<T>(read: () => T): T | TableFailure {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    return { error: error.message, resolvingChoice: error.resolvingChoice };
  }
}

/** Quotes user text for a message, shortened to `MAX_QUOTED_LENGTH` characters. */
export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
