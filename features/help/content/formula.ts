export interface Formula {
  readonly title: string;
  /** Each in the notation of `parseMath`. A line that starts with an operator continues the last. */
  readonly lines: readonly string[];
  /** The meaning of each symbol, keyed by its notation. */
  readonly symbols: Readonly<Record<string, string>>;
  readonly note?: string;
}
