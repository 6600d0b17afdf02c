import type { ReactElement } from "react";

import { DECIMALS_OPTIONS } from "@/config/settings-types";
import { ListCard, Section } from "@/shared/components/card";
import { ResultCard } from "@/shared/components/result-card";
import { formatNumber } from "@/shared/format/format-number";
import { useNumberFormat } from "@/stores/settings-store";

import { ChoiceRow } from "./choice-row";

const SAMPLE_VALUE = 1234.56789;

const DECIMALS_CHOICES = DECIMALS_OPTIONS.map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: `${value} decimals`,
}));

const SEPARATOR_CHOICES = [
  { value: "period", label: "Period" },
  { value: "comma", label: "Comma" },
] as const;

export function NumbersSection(): ReactElement {
  const sample = formatNumber(SAMPLE_VALUE, useNumberFormat());
  return (
    <>
      <ResultCard
        figures={[{ label: "Format sample", text: sample }]}
        message="Only the display is rounded."
        minHeight={0}
      />
      <Section title="Numbers">
        <ListCard>
          <ChoiceRow settingKey="decimals" title="Decimal places" options={DECIMALS_CHOICES} />
          <ChoiceRow settingKey="separator" title="Decimal separator" options={SEPARATOR_CHOICES} />
        </ListCard>
      </Section>
    </>
  );
}
