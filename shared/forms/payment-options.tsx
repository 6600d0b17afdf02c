import type { ReactElement } from "react";

import { Card } from "@/shared/components/card";
import { Column, Row } from "@/shared/components/layout";
import { SegmentedControl } from "@/shared/components/segmented-control";
import type { PaymentTiming } from "@/shared/math/annuity";
import type { Compounding } from "@/shared/math/compounding";

import { FrequencyField } from "./frequency-field";

const TIMING_OPTIONS = [
  { value: "begin", label: "Begin" },
  { value: "end", label: "End" },
] as const;

const COMPOUNDING_OPTIONS = [
  { value: null, label: "Same as P/YR" },
  { value: "continuous", label: "Continuous" },
] as const;

interface PaymentOptionValues {
  readonly paymentsPerYear: number;
  readonly paymentTiming: PaymentTiming;
  readonly compounding?: Compounding;
}

interface PaymentOptionsProps {
  readonly options: PaymentOptionValues;
  readonly onChange: (changes: Partial<PaymentOptionValues>) => void;
}

/** Payments per year, and Begin or End. */
export function PaymentTimingFields({ options, onChange }: PaymentOptionsProps): ReactElement {
  return (
    <Row gap="$sm" flexWrap="wrap">
      <Card flexGrow={1} minWidth="45%">
        <FrequencyField<never>
          isCompact
          symbol="P/YR"
          label="Payments per year"
          value={options.paymentsPerYear}
          onChange={(paymentsPerYear) => onChange({ paymentsPerYear })}
        />
      </Card>
      <Column flexGrow={1} minWidth="45%">
        <SegmentedControl
          label="Payments fall at each period's"
          options={TIMING_OPTIONS}
          value={options.paymentTiming}
          onChange={(paymentTiming) => onChange({ paymentTiming })}
        />
      </Column>
    </Row>
  );
}

export function CompoundingField({ options, onChange }: PaymentOptionsProps): ReactElement {
  return (
    <Card>
      <FrequencyField
        symbol="C/YR"
        label="Compounding"
        specialOptions={COMPOUNDING_OPTIONS}
        value={options.compounding ?? null}
        onChange={(compounding) => onChange({ compounding: compounding ?? undefined })}
      />
    </Card>
  );
}
