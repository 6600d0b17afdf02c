import { useMemo, type ReactElement } from "react";

import { useDraft } from "@/features/scales/hooks/use-draft";
import { useFormatParts } from "@/features/scales/hooks/use-format-parts";
import { listRecentMeasurements } from "@/features/scales/services/list-recent-measurements";
import { ListCard, Section } from "@/shared/components/card";
import { FigureRow } from "@/shared/components/figure-row";
import { useHistoryEntries } from "@/stores/history-store";

/** The lengths and areas in History that were measured at the selected scale, newest first. */
export function RecentMeasurements(): ReactElement | null {
  const formatParts = useFormatParts();
  const entries = useHistoryEntries();
  const scale = useDraft((draft) => draft.scale);
  const measurements = useMemo(() => listRecentMeasurements(entries, scale), [entries, scale]);
  if (measurements.length === 0) return null;

  return (
    <Section title="Recent at this scale">
      <ListCard>
        {measurements.map(({ entryId, inputParts, mainFigure }) => (
          <FigureRow
            key={entryId}
            label={formatParts(inputParts)}
            text={formatParts(mainFigure.parts)}
            value={mainFigure.value}
          />
        ))}
      </ListCard>
    </Section>
  );
}
