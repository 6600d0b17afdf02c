import { useState, type ReactElement } from "react";

import { showUndoToast } from "@/core/feedback/toast";
import { useScaleOption } from "@/features/scales/hooks/use-scale-option";
import { deleteCustomScale } from "@/features/scales/store";
import type { CustomScale, ScaleSnapshot } from "@/features/scales/validators";
import { Button, IconButton } from "@/shared/components/button";
import { ListCard } from "@/shared/components/card";
import { Column, Row } from "@/shared/components/layout";
import { ListRow } from "@/shared/components/list-row";

/** The picker is not virtualized, so the rows mount a page at a time. */
const PAGE_SIZE = 20;

export interface CustomScaleActions {
  readonly onSelect: (scale: ScaleSnapshot) => void;
  readonly onEdit: (scale: CustomScale) => void;
}

interface CustomScaleListProps extends CustomScaleActions {
  readonly scales: readonly CustomScale[];
}

export function CustomScaleList({ scales, ...actions }: CustomScaleListProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListCard>
        {scales.slice(0, visibleCount).map((scale) => (
          <CustomScaleRow key={scale.id} scale={scale} {...actions} />
        ))}
      </ListCard>
      {scales.length > visibleCount && (
        <Button
          label="Show more"
          tone="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

interface CustomScaleRowProps extends CustomScaleActions {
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
