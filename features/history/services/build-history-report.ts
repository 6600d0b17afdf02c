import type { Report } from "@/shared/reports/report";
import type { HistoryEntry } from "@/stores/history-store";

import { type HistoryFilter, TOOL_DETAILS } from "./tool-details";

/** Returns the report of `entries`, which are the result of `search`. */
export function buildHistoryReport(
  entries: readonly HistoryEntry[],
  search: { readonly query: string; readonly filter: HistoryFilter },
): Report {
  const query = search.query.trim();
  const scope = search.filter === "All" ? "All tools" : search.filter;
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
        TOOL_DETAILS[tool].label,
        summaryParts,
      ]),
    },
  };
}
