import fc from "fast-check";

import type { TextPart } from "@/config/number-styles";
import { DECIMALS_OPTIONS, type NumberFormat, SEPARATORS } from "@/config/settings-types";
import type { ToolKind } from "@/config/tool-kinds";
import { formatNumber } from "@/shared/format/format-number";
import { createSummary } from "@/shared/history/summary";
import type { HistoryEntry } from "@/stores/history-store";

import { searchHistory } from "./search-history";

const PERIOD: NumberFormat = { decimals: 2, separator: "period" };
const COMMA: NumberFormat = { decimals: 2, separator: "comma" };

function createEntry(tool: ToolKind, parts: readonly TextPart[]): HistoryEntry {
  const createdAt = "2027-01-10T09:30:00.000Z";
  return { id: tool, tool, inputs: {}, result: {}, createdAt, ...createSummary(parts, PERIOD) };
}

const ENTRIES = [
  createEntry("tvm", [
    "PMT ",
    { value: -1199.10105, style: "amount" },
    " · ",
    { value: 360, style: "plain" },
  ]),
  createEntry("cashflow", ["NPV ", { value: 243.426, style: "amount" }, " (Shop)"]),
  createEntry("scale", ["1:50 is ", { value: 2, style: "meters" }, " m"]),
];

function findTools(query: string, format = PERIOD): string[] {
  return searchHistory(ENTRIES, { query, filter: "all" }, format).map(({ tool }) => tool);
}

test.each(["1199.10", "1,199.10", "-1199.1", "−1,199.10", "$1199", "119", "1199.", "1199.101"])(
  "%s finds −1,199.10",
  (query) => {
    expect(findTools(query)).toEqual(["tvm"]);
  },
);

test.each(["1199,10", "1.199,10", "1199.10", "1.19"])(
  "%s finds −1.199,10 with the comma separator",
  (query) => {
    expect(findTools(query, COMMA)).toEqual(["tvm"]);
  },
);

test.each([
  ["time value", ["tvm"]],
  ["TVM", ["tvm"]],
  ["npv", ["cashflow"]],
  ["(shop", ["cashflow"]],
  ["1:50", ["scale"]],
  ["pmt 360", ["tvm"]],
  ["pmt 243", []],
  ["1199.2", []],
  [".*", []],
  ["  ", ["tvm", "cashflow", "scale"]],
])("%j finds %j", (query, expected) => {
  expect(findTools(query)).toEqual(expected);
});

test.each([
  ["4350", 4349.999999999999],
  ["435", 4349.999999999999],
  ["200000", 199_999.99995],
  ["1199.1", 1199.096],
])("%s finds %d, which is displayed rounded up", (query, value) => {
  const entry = { ...createEntry("tvm", [{ value, style: "amount" }]), summary: "" };

  expect(searchHistory([entry], { query, filter: "all" }, PERIOD)).toEqual([entry]);
});

test("a filter keeps the tools of its tab", () => {
  const matches = searchHistory(ENTRIES, { query: "", filter: "FinanceTab" }, PERIOD);

  expect(matches.map(({ tool }) => tool)).toEqual(["tvm", "cashflow"]);
});

test("an amount is found by the text that is displayed, in any format", () => {
  const format = fc.record({
    decimals: fc.constantFrom(...DECIMALS_OPTIONS),
    separator: fc.constantFrom(...SEPARATORS),
  });
  const amount = fc.integer().map((units) => units / 7000);

  fc.assert(
    fc.property(amount, format, (value, numberFormat) => {
      const entries = [createEntry("tvm", [{ value, style: "amount" }])];
      const query = formatNumber(value, numberFormat);

      expect(searchHistory(entries, { query, filter: "all" }, numberFormat)).toHaveLength(1);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe("a search by day", () => {
  const createdAt = new Date(2027, 0, 4, 23, 30).toISOString();
  const entry = {
    ...createEntry("percent", ["Margin ", { value: 25, style: "plain" }]),
    createdAt,
  };

  function countMatches(query: string): number {
    return searchHistory([entry], { query, filter: "all" }, PERIOD).length;
  }

  test.each(["Monday", "mon", "January", "jan 4", "Jan 4 25", "margin 25 monday"])(
    "%s finds a margin of 25 from Monday, January 4",
    (query) => {
      expect(countMatches(query)).toBe(1);
    },
  );

  test.each(["Tuesday", "feb", "jan 5", "jan 25", "4", "monday 26"])(
    "%s does not find it",
    (query) => {
      expect(countMatches(query)).toBe(0);
    },
  );
});
