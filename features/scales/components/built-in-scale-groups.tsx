import type { ReactElement } from "react";

import { useScaleOption } from "@/features/scales/hooks/use-scale-option";
import { BUILT_IN_GROUPS, BUILT_IN_SCALES } from "@/features/scales/services/built-in-scales";
import { calculateScaleRatio } from "@/features/scales/services/scale-definition";
import type { ScaleSnapshot } from "@/features/scales/validators";
import { Section } from "@/shared/components/card";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useFontScale } from "@/shared/theme/use-font-scale";

const COLUMN_COUNTS = { Metric: 5, Architectural: 3, Engineering: 4 } as const;
const TILE_INSET = 3;

interface BuiltInScaleGroupsProps {
  readonly onSelect: (scale: ScaleSnapshot) => void;
}

export function BuiltInScaleGroups({ onSelect }: BuiltInScaleGroupsProps): ReactElement {
  const fontScale = Math.max(useFontScale(), 1);
  return (
    <>
      {BUILT_IN_GROUPS.map((group) => (
        <Section key={group} title={group}>
          <Row flexWrap="wrap" alignItems="stretch" margin={-TILE_INSET}>
            {BUILT_IN_SCALES.filter((scale) => scale.group === group).map(({ definition }) => (
              <ScaleTile
                key={calculateScaleRatio(definition)}
                scale={definition}
                columnCount={Math.floor(COLUMN_COUNTS[group] / fontScale)}
                onSelect={onSelect}
              />
            ))}
          </Row>
        </Section>
      ))}
    </>
  );
}

interface ScaleTileProps extends BuiltInScaleGroupsProps {
  readonly scale: ScaleSnapshot;
  readonly columnCount: number;
}

function ScaleTile({ scale, columnCount, onSelect }: ScaleTileProps): ReactElement {
  const { isSelected, scaleText, ratioText } = useScaleOption(scale);
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={scaleText}
      accessibilityHint={ratioText}
      aria-checked={isSelected}
      onPress={() => onSelect(scale)}
      style={{ width: `${Math.floor(1000 / columnCount) / 10}%`, padding: TILE_INSET }}
    >
      <Column
        flexGrow={1}
        minHeight={42}
        alignItems="center"
        justifyContent="center"
        paddingVertical="$xs"
        borderRadius="$card"
        borderWidth={1}
        borderColor={isSelected ? "$primary" : "$outline"}
        backgroundColor={isSelected ? "$primary" : "$surface"}
      >
        <Text
          variant="label"
          fontSize={ratioText ? 13 : 14}
          textAlign="center"
          color={isSelected ? "$onPrimary" : "$text"}
        >
          {/* An en space keeps 1 1/2 from reading as 11/2. */}
          {scaleText.replace(/(\d) (\d)/, "$1\u2002$2")}
        </Text>
        {ratioText !== undefined && (
          <Text variant="tableFigure" color={isSelected ? "$onPrimary" : "$textSecondary"}>
            {ratioText}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}
