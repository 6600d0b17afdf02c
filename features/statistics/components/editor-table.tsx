import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, type ReactElement, useCallback, useMemo, useRef } from "react";
import { useWindowDimensions } from "react-native";

import { MAX_DATA_POINTS } from "@/config/limits";
import { loadInputs } from "@/features/statistics/data-set-actions";
import { getCellId } from "@/features/statistics/hooks/use-cell";
import type { ColumnKey } from "@/features/statistics/services/data-point";
import { countRows, getColumnKeys, isIncompleteRow } from "@/features/statistics/services/data-set";
import { describeIncompleteRows } from "@/features/statistics/services/describe-analysis";
import { EXAMPLES } from "@/features/statistics/services/examples";
import {
  getWorkingSet,
  useReplacementCount,
  useWorkingSet,
} from "@/features/statistics/working-set-store";
import { IconButton } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { Chip } from "@/shared/components/chip";
import { Icon, IconTile } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { UnmountWhenCollapsed } from "@/shared/components/unmount-when-collapsed";
import { useMeasuredWidth } from "@/shared/components/use-measured-width";
import { formatTextParts } from "@/shared/format/format-number";
import { FieldViewport } from "@/shared/forms/field-viewport";
import { focusField, useIsNumberPadOpen } from "@/shared/forms/number-pad-store";
import { openScreen } from "@/shared/navigation/open-screen";
import { useFontScale } from "@/shared/theme/use-font-scale";
import { useNumberFormat } from "@/stores/settings-store";

import { EditorRow } from "./editor-row";
import { TableHeader } from "./table-columns";

/** In a shorter window, the icon would push the hint's buttons out of view. */
const MIN_WINDOW_HEIGHT_WITH_ICON = 720;

type FocusCell = (rowIndex: number, column: ColumnKey) => void;

function EmptyTableHint(): ReactElement | null {
  const kind = useWorkingSet((set) => set.kind);
  const isEmpty = useWorkingSet(({ rows }) => rows.length === 0);
  const isPadOpen = useIsNumberPadOpen();
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_WITH_ICON * useFontScale();
  if (!isEmpty || isPadOpen) return null;
  return (
    <Column alignItems="center" gap="$sm" padding="$lg" paddingTop={hasIcon ? "$xl" : "$lg"}>
      {hasIcon && (
        <IconTile name={kind === "one" ? "chart-histogram" : "chart-scatter-plot"} size={48} />
      )}
      <Text color="$textSecondary" textAlign="center" maxWidth={280}>
        {kind === "one" ? "Type your values above" : "Type pairs of x and y above"}, or bring them
        from a spreadsheet.
      </Text>
      <Row columnGap="$sm" flexWrap="wrap" justifyContent="center">
        <Chip
          label="Paste or import"
          tone="tinted"
          onPress={() => openScreen("StatisticsImport")}
        />
        <Chip
          label="Try an example"
          onPress={() => loadInputs(EXAMPLES[kind], EXAMPLES[kind].name)}
        />
      </Row>
    </Column>
  );
}

function IncompleteRowsBar({ focusCell }: { readonly focusCell: FocusCell }): ReactElement | null {
  const numberFormat = useNumberFormat();
  const isPadOpen = useIsNumberPadOpen();
  const rowCount = useWorkingSet((set) => (isPadOpen ? 0 : countRows(set).incomplete));
  if (rowCount === 0) return null;

  function focusFirstMissingValue(): void {
    const { rows, kind } = getWorkingSet();
    const rowIndex = rows.findIndex((row) => isIncompleteRow(row, kind));
    focusCell(rowIndex, rows[rowIndex].x === undefined ? "x" : "y");
  }

  const message = formatTextParts(describeIncompleteRows(rowCount), numberFormat);
  return (
    <Touchable
      feedback="highlight"
      accessibilityLabel={message}
      accessibilityHint="Goes to the first missing value"
      onPress={focusFirstMissingValue}
    >
      <Row
        minHeight={44}
        gap="$sm"
        paddingHorizontal="$md"
        paddingVertical="$xs"
        borderTopWidth={1}
        borderColor="$outline"
      >
        <Icon name="alert-outline" size={18} color="accentText" />
        <Text variant="secondary" color="$accentText" flex={1} maxFontSizeMultiplier={1.5}>
          {message}
        </Text>
        <Text variant="label" color="$primary" maxFontSizeMultiplier={1.5}>
          Show
        </Text>
      </Row>
    </Touchable>
  );
}

/** The virtualized rows of the working set, and one blank row after them. */
export const EditorTable = memo(function EditorTable(): ReactElement {
  const listRef = useRef<FlashListRef<number>>(null);
  const kind = useWorkingSet((set) => set.kind);
  const hasFrequencies = useWorkingSet((set) => set.hasFrequencies);
  const storedRowCount = useWorkingSet(({ rows }) => rows.length);
  const replacementCount = useReplacementCount();
  const [width, handleLayout] = useMeasuredWidth();
  const rowCount = Math.min(storedRowCount + 1, MAX_DATA_POINTS);

  const columns = useMemo(() => getColumnKeys({ kind, hasFrequencies }), [kind, hasFrequencies]);
  const rowIndexes = useMemo(
    () => Array.from({ length: rowCount }, (_, index) => index),
    [rowCount],
  );
  const renderRow = useCallback(
    ({ item }: { item: number }) => (
      <EditorRow rowIndex={item} columns={columns} tableWidth={width} />
    ),
    [columns, width],
  );

  const focusCell: FocusCell = async (rowIndex, column) => {
    await listRef.current?.scrollToIndex({ index: rowIndex, animated: false });
    focusField(getCellId(rowIndex, column));
  };

  return (
    <Card flex={1} onLayout={handleLayout}>
      <TableHeader
        columns={columns}
        trailing={
          <IconButton
            icon="plus"
            label="Add row"
            isDisabled={storedRowCount === MAX_DATA_POINTS}
            onPress={() => focusCell(storedRowCount, "x")}
          />
        }
      />
      <UnmountWhenCollapsed>
        <FieldViewport scrollToOffset={(offset) => listRef.current?.scrollToOffset({ offset })}>
          {(scrollProps) => (
            <FlashList
              key={replacementCount}
              ref={listRef}
              data={rowIndexes}
              keyExtractor={String}
              renderItem={renderRow}
              maintainVisibleContentPosition={{ disabled: true }}
              ListFooterComponent={EmptyTableHint}
              {...scrollProps}
            />
          )}
        </FieldViewport>
      </UnmountWhenCollapsed>
      <IncompleteRowsBar focusCell={focusCell} />
    </Card>
  );
});
