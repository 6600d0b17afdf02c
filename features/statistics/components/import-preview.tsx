import type { ReactElement } from "react";

import { SPACING } from "@/config/design-tokens";
import { countRows, getColumnKeys } from "@/features/statistics/services/data-set";
import { COLUMN_LABELS } from "@/features/statistics/services/describe-analysis";
import { type PointTable, toDataSet } from "@/features/statistics/services/parse-point-table";
import { Card, Section } from "@/shared/components/card";
import { Figure } from "@/shared/components/figure";
import { Column, Row } from "@/shared/components/layout";
import { Notice } from "@/shared/components/notice";
import { Text } from "@/shared/components/text";
import { describeCount } from "@/shared/format/describe-count";
import { formatTextParts, formatValue } from "@/shared/format/format-number";
import { useNumberFormat } from "@/stores/settings-store";

import { COLUMN_FLEX, RowNumber, TableHeader } from "./table-columns";

const LEADING_ROW_COUNT = 3;

/** The first rows and the last one as they were read, and what was skipped. */
export function ImportPreview({ table }: { readonly table: PointTable }): ReactElement {
  const numberFormat = useNumberFormat();
  const dataSet = toDataSet(table);
  const { rows } = dataSet;
  const columns = getColumnKeys(dataSet);
  const lastIndex = rows.length - 1;
  const leadingIndexes = rows
    .slice(0, Math.min(LEADING_ROW_COUNT, lastIndex))
    .map((_, index) => index);
  const hiddenRowCount = lastIndex - leadingIndexes.length;
  const incompleteRowCount = rows.length - countRows(dataSet).complete;
  const formatRowCount = (count: number, noun: string): string =>
    formatTextParts(describeCount(count, noun), numberFormat);

  const renderRow = (rowIndex: number): ReactElement => (
    <Row key={rowIndex} minHeight={34} paddingRight="$sm">
      <RowNumber text={String(rowIndex + 1)} />
      {columns.map((column) => {
        const value = rows[rowIndex][column];
        return (
          <Row key={column} flex={COLUMN_FLEX[column]} flexBasis={0}>
            <Column flex={1} paddingRight="$sm">
              <Figure
                label={`Preview of ${COLUMN_LABELS[column]}, row ${rowIndex + 1}`}
                text={formatValue(value ?? NaN, "plain", numberFormat)}
                value={value}
                variant="smallFigure"
                align="right"
              />
            </Column>
          </Row>
        );
      })}
    </Row>
  );

  return (
    <Section title="Preview">
      <Card paddingBottom="$xs">
        <TableHeader columns={columns} trailing={<Row width={SPACING.sm} />} />
        {leadingIndexes.map(renderRow)}
        {hiddenRowCount > 0 && (
          <Text
            variant="caption"
            color="$textSecondary"
            textAlign="center"
            paddingVertical="$xs"
            backgroundColor="$background"
          >
            {formatRowCount(hiddenRowCount, "more row")}
          </Text>
        )}
        {renderRow(lastIndex)}
      </Card>
      {incompleteRowCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatRowCount(incompleteRowCount, "row")} will have a missing value, for you to fill in.`}
        />
      )}
      {table.notes.length > 0 && <Notice message={table.notes.join(" ")} />}
    </Section>
  );
}
