import type { ReactElement } from "react";

import { RADII, SPACING } from "@/config/design-tokens";
import {
  editFields,
  recordFinishedEntry,
  startNextLength,
  swapLength,
} from "@/features/scales/draft-actions";
import { useDraft } from "@/features/scales/hooks/use-draft";
import { useFormatParts } from "@/features/scales/hooks/use-format-parts";
import { describeConversion, describeScaleBar } from "@/features/scales/services/describe-results";
import { adaptTextToUnit } from "@/features/scales/services/edit-draft";
import { evaluateLengthFields } from "@/features/scales/services/evaluate-fields";
import {
  DRAWING_UNITS,
  isRealUnit,
  REAL_UNITS,
  SYSTEM_UNITS,
  type LengthUnit,
} from "@/features/scales/services/length-units";
import { calculateScaleRatio, getScaleSystem } from "@/features/scales/services/scale-definition";
import { Icon } from "@/shared/components/icon";
import { Column } from "@/shared/components/layout";
import { useIsWideLayout } from "@/shared/components/screen";
import { Touchable } from "@/shared/components/touchable";
import { useColors } from "@/shared/theme/use-colors";

import { LengthCard } from "./length-card";
import { LengthInput } from "./length-input";
import { ScaleBarCard } from "./scale-bar-card";
import { ScaleResult } from "./scale-result";

const FIELD_ID = "scales-length";
const SWAP_BUTTON_SIZE = 54;

const EXAMPLES: Readonly<Record<LengthUnit, { label: string; length: string }>> = {
  mm: { label: "Try 40 mm", length: "40" },
  cm: { label: "Try 12 cm", length: "12" },
  m: { label: "Try 6 m", length: "6" },
  in: { label: 'Try 3 5/8"', length: '3 5/8"' },
  ft: { label: `Try 12'-6"`, length: `12'6"` },
};

export function LengthFields(): ReactElement {
  const { length, unit } = useDraft((draft) => draft.length);
  const scale = useDraft((draft) => draft.scale);
  const { errors } = evaluateLengthFields({ length, unit }, scale);
  const isReal = isRealUnit(unit);
  return (
    <>
      <LengthCard<LengthUnit>
        title={isReal ? "In reality" : "On the drawing"}
        fieldIds={[FIELD_ID]}
        units={isReal ? REAL_UNITS : DRAWING_UNITS}
        unit={unit}
        onUnitChange={(newUnit) =>
          editFields("length", { unit: newUnit, length: adaptTextToUnit(length, unit, newUnit) })
        }
      >
        <Column paddingRight={SWAP_BUTTON_SIZE}>
          <LengthInput
            id={FIELD_ID}
            label={isReal ? "Real length" : "Drawing length"}
            text={length}
            unit={unit}
            error={errors.length}
            onChange={(text) => editFields("length", { length: text })}
            onNext={startNextLength}
            onEndEntry={recordFinishedEntry}
          />
        </Column>
      </LengthCard>
      <SwapButton />
    </>
  );
}

/** Straddles the gap between the input card and the card under it. */
function SwapButton(): ReactElement {
  const colors = useColors();
  const overlap = (SWAP_BUTTON_SIZE + SPACING.md) / 2;
  return (
    <Touchable
      accessibilityLabel="Swap direction"
      onPress={swapLength}
      style={{
        zIndex: 1,
        alignSelf: "flex-end",
        alignItems: "center",
        width: SWAP_BUTTON_SIZE,
        height: SWAP_BUTTON_SIZE,
        marginTop: -overlap,
        marginBottom: useIsWideLayout() ? 0 : -overlap,
        marginRight: SPACING.lg,
        borderRadius: RADII.full,
        borderWidth: 4,
        borderColor: colors.background,
        backgroundColor: colors.primary,
      }}
    >
      <Icon name="swap-vertical" size={24} color="onPrimary" />
    </Touchable>
  );
}

export function LengthResults(): ReactElement {
  const { length, unit } = useDraft((draft) => draft.length);
  const scale = useDraft((draft) => draft.scale);
  const { result, errors } = evaluateLengthFields({ length, unit }, scale);
  const formatParts = useFormatParts();
  const isReal = isRealUnit(unit);
  const systemUnits = SYSTEM_UNITS[getScaleSystem(scale)];
  const example = EXAMPLES[unit];
  const enterExample = (): void => editFields("length", { length: example.length });

  return (
    <>
      <ScaleResult
        label={isReal ? "Drawing length" : "Real length"}
        figures={result && describeConversion(result, unit, scale)}
        hasSecondSystem
        errors={errors}
        instructions={isReal ? "Enter a real length." : "Enter a length from the drawing."}
        example={length === "" ? { label: example.label, onPress: enterExample } : null}
      />
      <ScaleBarCard
        drawingMillimeters={result?.drawingMillimeters ?? 0}
        ratio={calculateScaleRatio(scale)}
        drawingUnit={isReal ? systemUnits.drawingUnit : unit}
        realUnit={isReal ? unit : systemUnits.realUnit}
        summary={formatParts(describeScaleBar(result, scale))}
      />
    </>
  );
}
