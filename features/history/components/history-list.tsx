import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
} from "react";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { useToday } from "@/features/history/hooks/use-today";
import {
  formatDay,
  groupByDay,
  type HistoryListItem,
} from "@/features/history/services/group-by-day";
import type { HistorySearch } from "@/features/history/services/search-history";
import { LIST_CONTENT_STYLE } from "@/shared/components/scroll-content";
import { Text } from "@/shared/components/text";
import { UnmountWhenCollapsed } from "@/shared/components/unmount-when-collapsed";
import type { HistoryEntry } from "@/stores/history-store";

import { EntryRow } from "./entry-row";

/** A new or restored entry at the top must come into view. */
const POSITION_OPTIONS = { disabled: true };

interface HistoryListProps {
  readonly entries: readonly HistoryEntry[];
  /** The list returns to its top when this changes. */
  readonly search: HistorySearch;
}

export const HistoryList = memo(function HistoryList({
  entries,
  search,
}: HistoryListProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const items = useMemo(() => groupByDay(entries), [entries]);
  const listRef = useRef<FlashListRef<HistoryListItem>>(null);
  const openRowRef = useRef<SwipeableMethods | null>(null);

  const closeOtherRow = useCallback((row: SwipeableMethods | null) => {
    if (openRowRef.current !== row) openRowRef.current?.close();
    openRowRef.current = row;
  }, []);

  // From iOS 26 the Back gesture starts anywhere, and would take the drag that closes a row.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  const renderItem = useCallback(
    ({ item, index }: { item: HistoryListItem; index: number }) =>
      item.type === "header" ? (
        <Text
          variant="overline"
          color="$textSecondary"
          role="heading"
          paddingHorizontal="$xs"
          paddingTop={index === 0 ? "$xs" : "$lg"}
          paddingBottom="$sm"
        >
          {formatDay(item.dayStart, today)}
        </Text>
      ) : (
        <EntryRow
          entry={item.entry}
          isFirstOfDay={item.isFirstOfDay}
          isLastOfDay={item.isLastOfDay}
          onSwipeOpen={closeOtherRow}
        />
      ),
    [today, closeOtherRow],
  );

  return (
    <UnmountWhenCollapsed>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        contentContainerStyle={LIST_CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => closeOtherRow(null)}
      />
    </UnmountWhenCollapsed>
  );
});
