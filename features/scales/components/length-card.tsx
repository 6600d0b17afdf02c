import type { ReactElement, ReactNode } from "react";

import type { LengthUnit } from "@/features/scales/services/length-units";
import { Card } from "@/shared/components/card";
import { Row } from "@/shared/components/layout";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { Text } from "@/shared/components/text";
import { useNumberPadStore } from "@/shared/forms/number-pad-store";

export const UNIT_NAMES: Readonly<Record<LengthUnit, string>> = {
  mm: "Millimetres",
  cm: "Centimetres",
  m: "Metres",
  in: "Inches",
  ft: "Feet",
};

interface LengthCardProps<Unit> {
  readonly title: string;
  /** The card is outlined while one of these fields is active. */
  readonly fieldIds: readonly string[];
  readonly units: readonly Unit[];
  readonly unit: Unit;
  readonly onUnitChange: (unit: Unit) => void;
  readonly children: ReactNode;
}

/** The frame of one or more length inputs, with the choice of their unit. */
export function LengthCard<Unit extends LengthUnit>(props: LengthCardProps<Unit>): ReactElement {
  const { title, fieldIds, units } = props;
  const isActive = useNumberPadStore((state) => fieldIds.includes(state.activeFieldId ?? ""));
  return (
    <Card
      paddingHorizontal="$lg"
      paddingTop="$md"
      paddingBottom="$sm"
      borderColor={isActive ? "$primary" : "$outline"}
    >
      <Row gap="$sm" flexWrap="wrap" justifyContent="space-between" marginRight={-4}>
        <Text variant="overline" color="$textSecondary" role="heading">
          {title}
        </Text>
        <SegmentedControl
          label={`${title}: unit`}
          options={units.map((unit) => ({
            value: unit,
            label: unit,
            accessibilityLabel: UNIT_NAMES[unit],
          }))}
          value={props.unit}
          onChange={props.onUnitChange}
        />
      </Row>
      {props.children}
    </Card>
  );
}
