import type { NumberFormat } from "@/config/settings-types";
import { TOOL_KINDS, type ToolKind } from "@/config/tool-kinds";
import { MAIN_ROUTE_TABS } from "@/core/navigation/routes";
import { roundHalfAwayFromZero } from "@/shared/math/rounding";
import { TOOL_CATALOG } from "@/shared/navigation/tool-catalog";
import type { HistoryEntry } from "@/stores/history-store";

import { createDayTest, DAY_TERM_PATTERN } from "./search-by-day";

export const FILTER_LABELS = {
  all: "All",
  CalculatorTab: "Calculator",
  FinanceTab: "Finance",
  StatsTab: "Stats",
  ScalesTab: "Scales",
} as const;

export type HistoryFilter = keyof typeof FILTER_LABELS;

export interface HistorySearch {
  readonly query: string;
  readonly filter: HistoryFilter;
}

/** Words that find a tool besides its title. */
const TOOL_KEYWORDS: Partial<Record<ToolKind, string>> = {
  keypad: "keypad",
  tvm: "TVM",
  stats1: "stats",
  stats2: "stats regression",
};

/** A query word read as a number, without its sign. */
interface TypedNumber {
  readonly value: number;
  readonly decimals: number;
}

/** A term is one word, or a month with its day. */
const QUERY_TERM = new RegExp(`(?:${DAY_TERM_PATTERN})(?!\\S)|\\S+`, "gi");
const NUMERIC_WORD = /^[-−+($€£]*([\d.,]*\d[\d.,]*)[%)]*$/;
const CENT_DECIMALS = 2;

function readNumber(digits: string, decimalMark: string): TypedNumber {
  const [integer, fraction = ""] = digits.split(decimalMark).map((part) => part.replace(/\D/g, ""));
  return { value: Number(`0${integer}.${fraction}`), decimals: fraction.length };
}

/**
 * Returns the possible readings of `word`. A search word is often half typed ("1,19" on the way to
 * "1,199"), so a word with only the other separator is read both as grouped and as a decimal.
 */
function readNumbers(word: string, { separator }: NumberFormat): TypedNumber[] {
  const digits = NUMERIC_WORD.exec(word)?.[1];
  if (digits === undefined) return [];
  const [decimalMark, groupMark] = separator === "period" ? [".", ","] : [",", "."];
  const isAmbiguous = digits.includes(groupMark) && !digits.includes(decimalMark);
  const marks = isAmbiguous ? [decimalMark, groupMark] : [decimalMark];
  return marks.map((mark) => readNumber(digits, mark));
}

/**
 * Returns a test of whether a magnitude starts with the typed digits, as stored or as displayed, or
 * rounds to them.
 */
function createNumberTest(
  { value, decimals }: TypedNumber,
  format: NumberFormat,
): (magnitude: number) => boolean {
  const step = 10 ** -decimals;
  const upperBound = roundHalfAwayFromZero(value + step, decimals);
  const isIntegerPrefix = decimals === 0 && value > 0;
  const acceptsRounding = decimals >= Math.min(format.decimals, CENT_DECIMALS);

  function startsWithTypedDigits(magnitude: number): boolean {
    let leadingDigits = magnitude;
    while (isIntegerPrefix && leadingDigits >= upperBound) leadingDigits /= 10;
    return leadingDigits >= value && leadingDigits < upperBound;
  }

  function roundsToTypedDigits(magnitude: number): boolean {
    const isAdjacent = acceptsRounding && Math.abs(value - magnitude) < step;
    return isAdjacent && roundHalfAwayFromZero(magnitude, decimals) === value;
  }

  return (magnitude) =>
    startsWithTypedDigits(magnitude) ||
    roundsToTypedDigits(magnitude) ||
    (!Number.isInteger(magnitude) &&
      startsWithTypedDigits(roundHalfAwayFromZero(magnitude, format.decimals)));
}

function createTermTest(term: string, format: NumberFormat): (entry: HistoryEntry) => boolean {
  const pattern = new RegExp(term.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"), "i");
  const numberTests = readNumbers(term, format).map((typed) => createNumberTest(typed, format));
  const isOnDay = createDayTest(term);
  const matchingTools = TOOL_KINDS.filter((tool) =>
    pattern.test(`${TOOL_CATALOG[tool].title} ${TOOL_KEYWORDS[tool] ?? ""}`),
  );

  return ({ tool, summary, summaryParts, createdAt }) =>
    matchingTools.includes(tool) ||
    pattern.test(summary) ||
    (isOnDay !== null && isOnDay(new Date(createdAt))) ||
    numberTests.some((isMatch) =>
      summaryParts.some((part) => typeof part !== "string" && isMatch(Math.abs(part.value))),
    );
}

/**
 * Returns the entries of `filter` that match every term of `query`: in the tool's name, in the
 * summary, as its day, or as a number. Numbers are compared by value, so no entry is formatted.
 */
export function searchHistory(
  entries: readonly HistoryEntry[],
  { query, filter }: HistorySearch,
  format: NumberFormat,
): readonly HistoryEntry[] {
  const termTests = (query.match(QUERY_TERM) ?? []).map((term) => createTermTest(term, format));
  return entries.filter(
    (entry) =>
      (filter === "all" || MAIN_ROUTE_TABS[TOOL_CATALOG[entry.tool].route] === filter) &&
      termTests.every((isMatch) => isMatch(entry)),
  );
}
