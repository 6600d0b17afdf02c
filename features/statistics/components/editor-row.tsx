import { memo, type ReactElement } from "react";

import { MIN_FIGURE_FONT_SIZE, MIN_TOUCH_SIZE, MONO_GLYPH_WIDTH } from "@/config/design-tokens";
import { MAX_DATA_POINTS } from "@/config/limits";
import type { NumberFormat } from "@/config/settings-types";
import { deleteRow } from "@/features/statistics/data-set-actions";
import { getCellId, getRowIdPrefix, useCell } from "@/features/statistics/hooks/use-cell";
import type { ColumnKey, DataRow } from "@/features/statistics/services/data-point";
import { isIncompleteRow } from "@/features/statistics/services/data-set";
import { COLUMN_LABELS } from "@/features/statistics/services/describe-analysis";
import { getWorkingSet, useWorkingSet } from "@/features/statistics/working-set-store";
import { Icon } from "@/shared/components/icon";
import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { formatInputNumber } from "@/shared/forms/field-value";
import { NumberInput } from "@/shared/forms/number-input";
import { closeNumberPad, focusField, useNumberPadStore } from "@/shared/forms/number-pad-store";
import { openScreen } from "@/shared/navigation/open-screen";
import { useNumberFormat } from "@/stores/settings-store";

import { COLUMN_FLEX, ROW_NUMBER_WIDTH, RowNumber } from "./table-columns";

/** The width of a character at the smallest size of a `NumberInput`. */
const MIN_CHARACTER_WIDTH = MIN_FIGURE_FONT_SIZE * MONO_GLYPH_WIDTH;
/** A cell's padding and border, and room for the caret. */
const CELL_INSETS = 20;

interface EditorCellProps {
  readonly rowIndex: number;
  readonly column: ColumnKey;
  readonly nextColumn: ColumnKey | undefined;
  readonly isRowMarked: boolean;
  readonly isNewRow: boolean;
  readonly isStacked: boolean;
}

function focusNextRow(rowIndex: number): void {
  const hasNextRow = rowIndex < getWorkingSet().rows.length && rowIndex + 1 < MAX_DATA_POINTS;
  if (hasNextRow) focusField(getCellId(rowIndex + 1, "x"));
  else closeNumberPad();
}

function openImportPreview(text: string): void {
  closeNumberPad();
  openScreen("StatisticsImport", { text });
}

function getPlaceholder({ column, isRowMarked, isNewRow }: EditorCellProps): string {
  if (isNewRow) return column === "freq" ? "" : `Add ${column}`;
  if (column === "freq") return "1";
  return isRowMarked ? "Missing" : "";
}

function EditorCell(props: EditorCellProps): ReactElement {
  const { rowIndex, column, nextColumn, isRowMarked, isStacked } = props;
  const { isActive, isInvalid, ...binding } = useCell(rowIndex, column);
  const isMissing = isRowMarked && column !== "freq" && binding.value === "";
  return (
    <Row flex={isStacked ? undefined : COLUMN_FLEX[column]} flexBasis={isStacked ? "100%" : 0}>
      {isStacked && (
        <Text variant="label" color="$primary" marginRight="$xs" aria-hidden>
          {COLUMN_LABELS[column]}
        </Text>
      )}
      <Row
        flex={1}
        paddingHorizontal={7}
        borderRadius={10}
        borderWidth={1}
        borderColor={isMissing ? "$accentFill" : "transparent"}
        backgroundColor={isActive ? "$primaryContainer" : "transparent"}
      >
        <NumberInput
          {...binding}
          label={`${COLUMN_LABELS[column]}, row ${rowIndex + 1}`}
          hint={isMissing ? "Missing" : undefined}
          placeholder={getPlaceholder(props)}
          color={isInvalid ? "error" : "text"}
          onPasteTable={openImportPreview}
          onNext={() =>
            nextColumn ? focusField(getCellId(rowIndex, nextColumn)) : focusNextRow(rowIndex)
          }
        />
      </Row>
    </Row>
  );
}

/** Whether each value of `row` fits its column at the smallest font size. */
function fitsOneLine(
  row: DataRow,
  columns: readonly ColumnKey[],
  tableWidth: number,
  numberFormat: NumberFormat,
): boolean {
  const totalFlex = columns.reduce((total, column) => total + COLUMN_FLEX[column], 0);
  const widthPerFlex = (tableWidth - ROW_NUMBER_WIDTH - MIN_TOUCH_SIZE) / totalFlex;
  return columns.every((column) => {
    const value = row[column];
    const length = value === undefined ? 0 : formatInputNumber(value, numberFormat).length;
    return length * MIN_CHARACTER_WIDTH + CELL_INSETS <= widthPerFlex * COLUMN_FLEX[column];
  });
}

interface EditorRowProps {
  /** The row count stands for the blank row that adds a value. */
  readonly rowIndex: number;
  readonly columns: readonly ColumnKey[];
  readonly tableWidth: number | null;
}

export const EditorRow = memo(function EditorRow({
  rowIndex,
  columns,
  tableWidth,
}: EditorRowProps): ReactElement {
  const isNewRow = useWorkingSet(({ rows }) => rowIndex >= rows.length);
  const isIncomplete = useWorkingSet(({ rows, kind }) =>
    isIncompleteRow(rows[rowIndex] ?? {}, kind),
  );
  const isBeingEdited = useNumberPadStore(
    ({ activeFieldId }) => activeFieldId?.startsWith(getRowIdPrefix(rowIndex)) ?? false,
  );
  const numberFormat = useNumberFormat();
  const isStacked = useWorkingSet(
    ({ rows }) =>
      tableWidth !== null && !fitsOneLine(rows[rowIndex] ?? {}, columns, tableWidth, numberFormat),
  );
  const isMarked = isIncomplete && !isBeingEdited;

  return (
    <Row paddingVertical={2} borderBottomWidth={1} borderColor="$outline">
      <RowNumber text={String(rowIndex + 1)} isMarked={isMarked} />
      <Row flex={1} flexWrap={isStacked ? "wrap" : "nowrap"}>
        {columns.map((column, index) => (
          <EditorCell
            key={column}
            rowIndex={rowIndex}
            column={column}
            nextColumn={columns[index + 1]}
            isRowMarked={isMarked}
            isNewRow={isNewRow}
            isStacked={isStacked}
          />
        ))}
      </Row>
      {isNewRow ? (
        <Row width={MIN_TOUCH_SIZE} />
      ) : (
        <Touchable
          accessibilityLabel={`Delete row ${rowIndex + 1}`}
          onPress={() => deleteRow(rowIndex)}
          style={{ alignItems: "center" }}
        >
          <Icon name="close" size={18} color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
});
