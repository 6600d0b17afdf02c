import { TOOL_CATALOG } from "@/shared/navigation/tool-catalog";
import type { Report } from "@/shared/reports/report";
import type { HistoryEntry } from "@/stores/history-store";

import { FILTER_LABELS, type HistorySearch } from "./search-history";

/** Returns the report of `entries`, which are the result of `search`. */
export function buildHistoryReport(
  entries: readonly HistoryEntry[],
  search: HistorySearch,
): Report {
  const query = search.query.trim();
  const scope = search.filter === "all" ? "All tools" : FILTER_LABELS[search.filter];
  return {
    title: "History",
    subtitle: query === "" ? scope : `${scope}, matching “${query}”`,
    totals: [{ label: "Calculations", value: { value: entries.length, style: "plain" } }],
    sections: [],
    table: {
      columns: [
        { header: "Time", style: "dateTime" },
        { header: "Tool", style: "label" },
        { header: "Calculation", style: "text" },
      ],
      rows: entries.map(({ createdAt, tool, summaryParts }) => [
        Date.parse(createdAt),
        TOOL_CATALOG[tool].title,
        summaryParts,
      ]),
    },
  };
}
