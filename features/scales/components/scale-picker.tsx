import type { ReactElement } from "react";

import { showUndoToast } from "@/core/feedback/toast";
import { useDraft } from "@/features/scales/hooks/use-draft";
import { useFormatParts } from "@/features/scales/hooks/use-format-parts";
import { BUILT_IN_GROUPS, BUILT_IN_SCALES } from "@/features/scales/services/built-in-scales";
import { describeRatio, describeScale } from "@/features/scales/services/describe-scale";
import { calculateScaleRatio } from "@/features/scales/services/scale-definition";
import { isSameScale } from "@/features/scales/services/scale-snapshot";
import { customScalesStore, deleteCustomScale } from "@/features/scales/store";
import type { CustomScale, ScaleSnapshot } from "@/features/scales/validators";
import { Button, IconButton } from "@/shared/components/button";
import { ListCard, Section } from "@/shared/components/card";
import { Column, Row } from "@/shared/components/layout";
import { ListRow } from "@/shared/components/list-row";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useFontScale } from "@/shared/theme/use-font-scale";

const COLUMN_COUNTS = { Metric: 5, Architectural: 3, Engineering: 4 } as const;
const TILE_INSET = 3;

interface ScalePickerProps {
  readonly onSelect: (scale: ScaleSnapshot) => void;
  readonly onCreate: () => void;
  readonly onEdit: (scale: CustomScale) => void;
}

/** The content of the picker sheet: the built-in groups as grids, then the custom scales. */
export function ScalePicker({ onSelect, onCreate, onEdit }: ScalePickerProps): ReactElement {
  const customScales = customScalesStore.useStore((state) => state.value);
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
      <Section title="Custom">
        {customScales.length === 0 ? (
          <Text variant="secondary" color="$textSecondary" paddingHorizontal="$xs">
            No custom scales yet. Add one for a site plan, a map or a reduced print.
          </Text>
        ) : (
          <ListCard>
            {customScales.map((scale) => (
              <CustomScaleRow key={scale.id} scale={scale} onSelect={onSelect} onEdit={onEdit} />
            ))}
          </ListCard>
        )}
        <Button label="New custom scale" icon="plus" tone="secondary" onPress={onCreate} />
      </Section>
    </>
  );
}

/** `ratioText` is undefined for a scale that is written as its ratio. */
function useScaleOption(scale: ScaleSnapshot): {
  isSelected: boolean;
  scaleText: string;
  ratioText: string | undefined;
} {
  const formatParts = useFormatParts();
  const isSelected = useDraft((draft) => isSameScale(draft.scale, scale));
  const ratioText = formatParts(describeRatio(calculateScaleRatio(scale)));
  return {
    isSelected,
    scaleText: formatParts(describeScale(scale)),
    ratioText: scale.kind === "ratio" ? undefined : ratioText,
  };
}

interface ScaleTileProps extends Pick<ScalePickerProps, "onSelect"> {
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

interface CustomScaleRowProps extends Omit<ScalePickerProps, "onCreate"> {
  readonly scale: CustomScale;
}

function CustomScaleRow({ scale, onSelect, onEdit }: CustomScaleRowProps): ReactElement {
  const { isSelected, scaleText, ratioText } = useScaleOption(scale);
  return (
    <Row paddingRight="$xs">
      <Column flex={1}>
        <ListRow
          title={scale.name}
          description={ratioText ? `${scaleText} · ${ratioText}` : scaleText}
          isSelected={isSelected}
          onPress={() => onSelect(scale)}
        />
      </Column>
      <IconButton
        icon="pencil-outline"
        label={`Edit ${scale.name}`}
        color="textSecondary"
        onPress={() => onEdit(scale)}
      />
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${scale.name}`}
        color="textSecondary"
        onPress={() => showUndoToast(`Deleted “${scale.name}”`, deleteCustomScale(scale))}
      />
    </Row>
  );
}
