import type { ReactElement } from "react";

import type { ColumnKey } from "@/features/statistics/services/data-point";
import { COLUMN_LABELS } from "@/features/statistics/services/describe-analysis";
import {
  assignColumn,
  type PointTableChoices,
  type PointTableResult,
  type TableLayout,
} from "@/features/statistics/services/parse-point-table";
import { ListCard, Section } from "@/shared/components/card";
import { Chip } from "@/shared/components/chip";
import { Row } from "@/shared/components/layout";
import { SwitchRow } from "@/shared/components/list-row";
import type { Option } from "@/shared/components/segmented-control";
import { Text } from "@/shared/components/text";
import type { TableChoices, TableColumn } from "@/shared/tables/table";

const MARK_ROLE_OPTIONS = [
  { value: "delimiter", label: "Split columns" },
  { value: "number", label: "In numbers" },
];

const QUESTIONS = [
  { key: "commaRole", label: "Commas", options: MARK_ROLE_OPTIONS },
  { key: "spaceRole", label: "Spaces", options: MARK_ROLE_OPTIONS },
  {
    key: "decimalSeparator",
    label: "Decimals",
    options: [
      { value: "period", label: "Period: 1,234.5" },
      { value: "comma", label: "Comma: 1.234,5" },
    ],
  },
] as const;

const SWITCHES = [
  { key: "isFirstRowHeader", title: "First row is column names" },
  { key: "allowsMissingValues", title: "Import unreadable cells as missing" },
] as const;

const MAX_COLUMN_LABEL_LENGTH = 20;

interface ChipRowProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}

function ChipRow<Value>({ label, options, value, onChange }: ChipRowProps<Value>): ReactElement {
  return (
    <Row gap="$sm" paddingLeft="$lg" paddingRight="$sm" paddingVertical="$xs">
      <Text variant="label" color="$primary" minWidth={72}>
        {label}
      </Text>
      <Row flex={1} flexWrap="wrap" columnGap="$sm">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            accessibilityLabel={`${label}: ${option.label}`}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Row>
  );
}

interface ImportOptionsProps {
  readonly result: PointTableResult;
  readonly choices: PointTableChoices;
  readonly onChange: (changes: PointTableChoices) => void;
}

/** Offers each choice that was assumed, was already made, or would resolve the error. */
export function ReadingOptions({
  result,
  choices,
  onChange,
}: ImportOptionsProps): ReactElement | null {
  const values: TableChoices = { ...result.layout?.assumptions, ...choices };
  const isOffered = ({ key }: { key: keyof TableChoices }): boolean =>
    key in values || ("error" in result && result.resolvingChoice === key);
  const questions = QUESTIONS.filter(isOffered);
  const switches = SWITCHES.filter(isOffered);
  if (questions.length + switches.length === 0) return null;

  return (
    <Section title="How to read it">
      <ListCard>
        {questions.map(({ key, label, options }) => (
          <ChipRow<string>
            key={key}
            label={label}
            options={options}
            value={values[key]}
            onChange={(value) => onChange({ [key]: value })}
          />
        ))}
        {switches.map(({ key, title }) => (
          <SwitchRow
            key={key}
            title={title}
            isOn={values[key] ?? false}
            onChange={(isOn) => onChange({ [key]: isOn })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function toColumnOption({ index, name }: TableColumn): Option<number> {
  const isLong = name.length > MAX_COLUMN_LABEL_LENGTH;
  const label = isLong ? `${name.slice(0, MAX_COLUMN_LABEL_LENGTH)}…` : name;
  return { value: index, label: label || `Column ${index + 1}` };
}

interface ColumnOptionsProps extends Pick<ImportOptionsProps, "onChange"> {
  readonly layout: TableLayout;
}

export function ColumnOptions({ layout, onChange }: ColumnOptionsProps): ReactElement {
  const { columns, mapping } = layout;
  const options: Option<number | undefined>[] = columns.map(toColumnOption);
  const keys: ColumnKey[] = ["x", "y", "freq"];
  return (
    <Section title="Columns">
      <ListCard>
        {keys.map((key) => (
          <ChipRow
            key={key}
            label={COLUMN_LABELS[key]}
            options={key === "x" ? options : [...options, { value: undefined, label: "None" }]}
            value={mapping[key]}
            onChange={(columnIndex) =>
              onChange({ mapping: assignColumn(layout, key, columnIndex) })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
