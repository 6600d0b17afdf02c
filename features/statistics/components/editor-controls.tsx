import type { ReactElement } from "react";

import { MAX_DATA_POINTS } from "@/config/limits";
import { saveWorkingSet, showResults } from "@/features/statistics/data-set-actions";
import { useSavedSets } from "@/features/statistics/saved-sets-store";
import { countRows, hasPoints } from "@/features/statistics/services/data-set";
import { KIND_LABELS } from "@/features/statistics/services/describe-analysis";
import { editWorkingSet, useWorkingSet } from "@/features/statistics/working-set-store";
import { Button, ButtonRow } from "@/shared/components/button";
import { Chip } from "@/shared/components/chip";
import { Column, Row } from "@/shared/components/layout";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { Text } from "@/shared/components/text";
import { describeCount } from "@/shared/format/describe-count";
import { formatTextParts } from "@/shared/format/format-number";
import { closeNumberPad } from "@/shared/forms/number-pad-store";
import { useNumberFormat } from "@/stores/settings-store";

const KIND_OPTIONS = [
  { value: "one", label: KIND_LABELS.one },
  { value: "two", label: KIND_LABELS.two },
] as const;

const changeColumns: typeof editWorkingSet = (changes) => {
  closeNumberPad();
  editWorkingSet(changes);
};

/** The set's name and size, its Save button, and the choice of columns. */
export function EditorControls(): ReactElement {
  const numberFormat = useNumberFormat();
  const name = useWorkingSet((set) => set.name);
  const kind = useWorkingSet((set) => set.kind);
  const hasFrequencies = useWorkingSet((set) => set.hasFrequencies);
  const rowCount = useWorkingSet((set) => countRows(set).total);
  const unmodifiedSetId = useWorkingSet((set) => (set.isModified ? null : set.savedSetId));
  const isSaved = useSavedSets().some(({ id }) => id === unmodifiedSetId);
  const status = [
    rowCount === 0 ? "No rows yet" : formatTextParts(describeCount(rowCount, "row"), numberFormat),
    ...(rowCount === MAX_DATA_POINTS ? ["Full"] : []),
    ...(isSaved ? ["Saved"] : []),
  ];

  return (
    <Column gap="$sm">
      <SegmentedControl
        label="Variables"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(nextKind) => changeColumns({ kind: nextKind })}
      />
      <Row columnGap="$sm" paddingLeft="$xs">
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {name ?? "Untitled set"}
          </Text>
          <Text variant="caption" color="$textSecondary" maxFontSizeMultiplier={1.5}>
            {status.join(" · ")}
          </Text>
        </Column>
        <Chip
          label="Frequencies"
          isSelected={hasFrequencies}
          onPress={() => changeColumns({ hasFrequencies: !hasFrequencies })}
        />
        {rowCount > 0 && !isSaved && (
          <Chip label="Save" accessibilityLabel="Save set" tone="tinted" onPress={saveWorkingSet} />
        )}
      </Row>
    </Column>
  );
}

export function ResultButtons(): ReactElement {
  const isDisabled = useWorkingSet((set) => !hasPoints(set));
  return (
    <ButtonRow>
      <Button
        label="Plot"
        tone="secondary"
        isDisabled={isDisabled}
        onPress={() => showResults("StatisticsPlot")}
      />
      <Button
        label="Results"
        isDisabled={isDisabled}
        onPress={() => showResults("StatisticsResults")}
      />
    </ButtonRow>
  );
}
