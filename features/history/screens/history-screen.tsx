import { type ReactElement, useState } from "react";

import { ExportSheet } from "@/features/history/components/export-sheet";
import { FilterChips } from "@/features/history/components/filter-chips";
import { HistoryList } from "@/features/history/components/history-list";
import { SearchField } from "@/features/history/components/search-field";
import { useHistorySearch } from "@/features/history/hooks/use-history-search";
import { Button } from "@/shared/components/button";
import { ConfirmationSheet } from "@/shared/components/confirmation-sheet";
import { EmptyState } from "@/shared/components/empty-state";
import { Column } from "@/shared/components/layout";
import { Screen, useIsWideLayout } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { openTool } from "@/shared/navigation/open-screen";
import { clearHistory } from "@/stores/history-store";

export function HistoryScreen(): ReactElement {
  const { search, entryCount, matches, setQuery, setFilter, resetSearch } = useHistorySearch();
  const isWide = useIsWideLayout();
  const [openSheet, setOpenSheet] = useState<"export" | "delete" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      title="History"
      actions={[
        {
          icon: "export-variant",
          label: "Export history",
          isDisabled: matches.length === 0,
          onPress: () => setOpenSheet("export"),
        },
        {
          icon: "trash-can-outline",
          label: "Delete all history",
          isDisabled: entryCount === 0,
          onPress: () => setOpenSheet("delete"),
        },
      ]}
    >
      {entryCount === 0 ? (
        <EmptyHistory />
      ) : (
        <>
          <Column flexDirection={isWide ? "row" : "column"} gap="$xs" paddingVertical="$xs">
            <Column flexGrow={isWide ? 1 : 0} paddingHorizontal="$lg">
              <SearchField query={search.query} onChange={setQuery} />
            </Column>
            <FilterChips filter={search.filter} onChange={setFilter} />
          </Column>
          {matches.length === 0 ? (
            <NoMatches onReset={resetSearch} />
          ) : (
            <HistoryList entries={matches} search={search} />
          )}
        </>
      )}
      <ExportSheet
        isOpen={openSheet === "export"}
        entries={matches}
        search={search}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        isOpen={openSheet === "delete"}
        title="Delete all history?"
        message="This deletes every calculation, whatever the search, and cannot be undone. Memory and saved items stay."
        confirmLabel="Delete all"
        onClose={closeSheet}
        onConfirm={() => {
          clearHistory();
          resetSearch();
        }}
      />
    </Screen>
  );
}

function EmptyHistory(): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        icon="history"
        title="No calculations yet"
        message="Every result is saved here. Tap one to open its tool with the same inputs."
      >
        <Button label="Open the calculator" onPress={() => openTool("keypad")} />
      </EmptyState>
    </ScrollContent>
  );
}

function NoMatches({ onReset }: { readonly onReset: () => void }): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        icon="magnify"
        title="No matches"
        message="Search for a tool, a number, or a day such as Monday or Jan 4."
      >
        <Button label="Show all history" tone="secondary" onPress={onReset} />
      </EmptyState>
    </ScrollContent>
  );
}
