import type { ReactElement, ReactNode } from "react";

import type { ColumnKey } from "@/features/statistics/services/data-point";
import { COLUMN_LABELS } from "@/features/statistics/services/describe-analysis";
import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";

/** The relative widths of the value columns, in the editor and in the import preview. */
export const COLUMN_FLEX: Readonly<Record<ColumnKey, number>> = { x: 1, y: 1, freq: 0.7 };

export const ROW_NUMBER_WIDTH = 48;

interface RowNumberProps {
  readonly text: string;
  readonly isMarked?: boolean;
}

export function RowNumber({ text, isMarked = false }: RowNumberProps): ReactElement {
  return (
    <Text
      variant="tableFigure"
      color={isMarked ? "$accentText" : "$textSecondary"}
      width={ROW_NUMBER_WIDTH}
      paddingLeft="$md"
      maxFontSizeMultiplier={1.2}
      aria-hidden
    >
      {text}
    </Text>
  );
}

interface TableHeaderProps {
  readonly columns: readonly ColumnKey[];
  readonly trailing?: ReactNode;
}

export function TableHeader({ columns, trailing }: TableHeaderProps): ReactElement {
  return (
    <Row minHeight={44} borderBottomWidth={1} borderColor="$outline">
      <RowNumber text="#" />
      {columns.map((column) => (
        <Row key={column} flex={COLUMN_FLEX[column]} flexBasis={0} justifyContent="flex-end">
          <Text
            variant="label"
            fontSize={column === "freq" ? 13 : 15}
            color="$primary"
            marginRight="$sm"
            maxFontSizeMultiplier={1.5}
          >
            {column === "freq" && columns.length > 2 ? "Freq." : COLUMN_LABELS[column]}
          </Text>
        </Row>
      ))}
      {trailing}
    </Row>
  );
}
