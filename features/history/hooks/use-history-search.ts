import { useDeferredValue, useMemo, useState } from "react";

import {
  type HistoryFilter,
  type HistorySearch,
  searchHistory,
} from "@/features/history/services/search-history";
import { type HistoryEntry, useHistoryEntries } from "@/stores/history-store";
import { useNumberFormat } from "@/stores/settings-store";

const EMPTY_SEARCH: HistorySearch = { query: "", filter: "all" };

interface HistorySearchState {
  readonly search: HistorySearch;
  readonly entryCount: number;
  readonly matches: readonly HistoryEntry[];
  readonly setQuery: (query: string) => void;
  readonly setFilter: (filter: HistoryFilter) => void;
  readonly resetSearch: () => void;
}

export function useHistorySearch(): HistorySearchState {
  const entries = useHistoryEntries();
  const numberFormat = useNumberFormat();
  const [search, setSearch] = useState(EMPTY_SEARCH);
  // The field shows a keystroke before the list renders its matches.
  const deferredSearch = useDeferredValue(search);
  const matches = useMemo(
    () => searchHistory(entries, deferredSearch, numberFormat),
    [entries, deferredSearch, numberFormat],
  );

  return {
    search,
    entryCount: entries.length,
    matches,
    setQuery: (query) => setSearch((previous) => ({ ...previous, query })),
    setFilter: (filter) => setSearch((previous) => ({ ...previous, filter })),
    resetSearch: () => setSearch(EMPTY_SEARCH),
  };
}
