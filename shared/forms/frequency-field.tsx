import { useState, type ReactElement } from "react";

import { Button } from "@/shared/components/button";
import { ListCard } from "@/shared/components/card";
import { Icon } from "@/shared/components/icon";
import { Row } from "@/shared/components/layout";
import { ListRow } from "@/shared/components/list-row";
import type { Option } from "@/shared/components/segmented-control";
import { Sheet } from "@/shared/components/sheet";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useFontScale } from "@/shared/theme/use-font-scale";
import { useNumberFormat } from "@/stores/settings-store";

import { formatInputNumber, validateFieldValue, type FieldValue } from "./field-value";
import { findFrequency, FREQUENCIES, periodsPerYearSchema } from "./frequencies";
import { NumberField } from "./number-field";

interface FrequencyFieldProps<Special> {
  readonly symbol?: string;
  readonly label: string;
  /** Shows only the symbol and the value, for half a row. */
  readonly isCompact?: boolean;
  readonly value: number | Special;
  readonly onChange: (value: number | Special) => void;
  /** Choices that are not a count, such as continuous compounding. */
  readonly specialOptions?: readonly Option<Special>[];
}

/** A row of a `ListCard` that picks how many times a year something happens. */
export function FrequencyField<Special extends string | null = never>({
  symbol,
  label,
  isCompact = false,
  value,
  onChange,
  specialOptions = [],
}: FrequencyFieldProps<Special>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const numberFormat = useNumberFormat();
  const isLargeText = useFontScale() > 1.15;
  const hasLabel = symbol === undefined || !(isCompact || isLargeText);
  const isCount = typeof value === "number";
  const valueText = isCount
    ? formatInputNumber(value, numberFormat)
    : specialOptions.find((option) => option.value === value)?.label;
  const options: Option<number | Special>[] = [
    ...specialOptions,
    ...FREQUENCIES.map(({ periodsPerYear, name }) => ({ value: periodsPerYear, label: name })),
  ];

  function selectValue(nextValue: number | Special): void {
    setIsOpen(false);
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <>
      <Touchable
        feedback="highlight"
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        onPress={() => setIsOpen(true)}
      >
        <Row minHeight={44} paddingLeft="$lg" paddingRight="$md" paddingVertical="$sm">
          {symbol !== undefined && (
            <Text variant="label" color="$primary" minWidth={48} paddingRight="$sm">
              {symbol}
            </Text>
          )}
          <Text color="$textSecondary" flex={1}>
            {hasLabel && label}
          </Text>
          <Text
            variant={isCount ? "fieldFigure" : "body"}
            maxWidth={hasLabel ? "55%" : "70%"}
            marginHorizontal="$xs"
            textAlign="right"
          >
            {valueText}
          </Text>
          <Icon name="chevron-down" size={20} color="textSecondary" />
        </Row>
      </Touchable>
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ListCard>
          {options.map((option) => (
            <ListRow
              key={option.label}
              title={option.label}
              isSelected={option.value === value}
              trailing={<OptionTrailing count={option.value} isSelected={option.value === value} />}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ListCard>
        <OtherCountForm
          initialValue={isCount && !findFrequency(value) ? value : ""}
          onSubmit={selectValue}
        />
      </Sheet>
    </>
  );
}

function OptionTrailing(props: {
  readonly count: unknown;
  readonly isSelected: boolean;
}): ReactElement {
  return (
    <Row gap="$sm">
      {props.isSelected && <Icon name="check" />}
      {typeof props.count === "number" && (
        <Text variant="smallFigure" color="$textSecondary" minWidth={28} textAlign="right">
          {props.count}
        </Text>
      )}
    </Row>
  );
}

interface OtherCountFormProps {
  readonly initialValue: FieldValue;
  readonly onSubmit: (count: number) => void;
}

function OtherCountForm({ initialValue, onSubmit }: OtherCountFormProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();

  function submitCount(): void {
    const evaluation = validateFieldValue(value, periodsPerYearSchema);
    if ("error" in evaluation) setError(evaluation.error);
    else onSubmit(evaluation.value);
  }

  return (
    <>
      <ListCard>
        <NumberField
          id="other-frequency"
          label="Other count a year"
          placeholder="Enter"
          value={value}
          error={error}
          action={{ label: "Done", onPress: submitCount }}
          onChange={(nextValue) => {
            setValue(nextValue);
            setError(undefined);
          }}
        />
      </ListCard>
      {value !== "" && <Button label="Use this count" onPress={submitCount} />}
    </>
  );
}
