import type { ReactElement } from "react";

import { editFields, recordFinishedEntry } from "@/features/scales/draft-actions";
import { useDraft } from "@/features/scales/hooks/use-draft";
import { useFormatParts } from "@/features/scales/hooks/use-format-parts";
import { describeArea, describeRealLength } from "@/features/scales/services/describe-results";
import { adaptTextToUnit } from "@/features/scales/services/edit-draft";
import { evaluateAreaFields } from "@/features/scales/services/evaluate-fields";
import { DRAWING_UNITS, type DrawingUnit } from "@/features/scales/services/length-units";
import { ListCard } from "@/shared/components/card";
import { FigureRow } from "@/shared/components/figure-row";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { focusField, useIsFieldActive } from "@/shared/forms/number-pad-store";

import { LengthCard } from "./length-card";
import { LengthInput } from "./length-input";
import { ScaleResult } from "./scale-result";

const WIDTH_ID = "scales-width";
const HEIGHT_ID = "scales-height";

const EXAMPLES: Readonly<Record<DrawingUnit, { width: string; height: string }>> = {
  mm: { width: "40", height: "60" },
  cm: { width: "4", height: "6" },
  in: { width: "3", height: "4" },
};

export function AreaFields(): ReactElement {
  const { width, height, unit } = useDraft((draft) => draft.area);
  const scale = useDraft((draft) => draft.scale);
  const { errors } = evaluateAreaFields({ width, height, unit }, scale);
  const changeUnit = (newUnit: DrawingUnit): void =>
    editFields("area", {
      unit: newUnit,
      width: adaptTextToUnit(width, unit, newUnit),
      height: adaptTextToUnit(height, unit, newUnit),
    });

  return (
    <LengthCard
      title="On the drawing"
      fieldIds={[WIDTH_ID, HEIGHT_ID]}
      units={DRAWING_UNITS}
      unit={unit}
      onUnitChange={changeUnit}
    >
      <Row alignItems="flex-start" gap="$lg" marginTop="$md">
        <Column flex={1}>
          <SideLabel text="Width" fieldId={WIDTH_ID} />
          <LengthInput
            id={WIDTH_ID}
            label="Width"
            text={width}
            unit={unit}
            error={errors.width}
            onChange={(text) => editFields("area", { width: text })}
            onNext={() => focusField(HEIGHT_ID)}
            onEndEntry={recordFinishedEntry}
          />
        </Column>
        <Column width={1} alignSelf="stretch" marginBottom="$sm" backgroundColor="$outline" />
        <Column flex={1}>
          <SideLabel text="Height" fieldId={HEIGHT_ID} />
          <LengthInput
            id={HEIGHT_ID}
            label="Height"
            text={height}
            unit={unit}
            error={errors.height}
            onChange={(text) => editFields("area", { height: text })}
            onEndEntry={recordFinishedEntry}
          />
        </Column>
      </Row>
    </LengthCard>
  );
}

function SideLabel(props: { readonly text: string; readonly fieldId: string }): ReactElement {
  const color = useIsFieldActive(props.fieldId) ? "$primary" : "$textSecondary";
  return (
    <Text variant="secondary" color={color} marginBottom={-4} aria-hidden>
      {props.text}
    </Text>
  );
}

export function AreaResults(): ReactElement {
  const { width, height, unit } = useDraft((draft) => draft.area);
  const scale = useDraft((draft) => draft.scale);
  const { result, errors } = evaluateAreaFields({ width, height, unit }, scale);
  const formatParts = useFormatParts();
  const example = {
    label: `Try ${EXAMPLES[unit].width} × ${EXAMPLES[unit].height} ${unit}`,
    onPress: () => editFields("area", EXAMPLES[unit]),
  };

  function renderSide(label: string, meters: number): ReactElement {
    const [{ parts, value }] = describeRealLength(meters, scale);
    return <FigureRow label={label} text={formatParts(parts)} value={value} />;
  }

  return (
    <>
      <ScaleResult
        label="Real area"
        figures={result && describeArea(result, scale)}
        hasSecondSystem
        errors={errors}
        instructions="Enter a width and a height from the drawing."
        example={width === "" && height === "" ? example : null}
      />
      {result && (
        <ListCard>
          {renderSide("Real width", result.widthMeters)}
          {renderSide("Real height", result.heightMeters)}
        </ListCard>
      )}
    </>
  );
}
