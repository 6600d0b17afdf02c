import { useState, type ReactElement } from "react";

import { AreaFields, AreaResults } from "@/features/scales/components/area-mode";
import { CustomScaleSheet } from "@/features/scales/components/custom-scale-sheet";
import { FindFields, FindResults } from "@/features/scales/components/find-mode";
import { LengthFields, LengthResults } from "@/features/scales/components/length-mode";
import { RecentMeasurements } from "@/features/scales/components/recent-measurements";
import { NewScaleButton, ScalePicker } from "@/features/scales/components/scale-picker";
import { SetupControls } from "@/features/scales/components/setup-controls";
import { changeScale, loadInputs } from "@/features/scales/draft-actions";
import { useDraft } from "@/features/scales/hooks/use-draft";
import { scaleInputsSchema, type CustomScale } from "@/features/scales/validators";
import { Screen, useIsWideLayout } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { Sheet } from "@/shared/components/sheet";
import { useInitialInputs } from "@/shared/navigation/use-initial-inputs";

const MODE_COMPONENTS = {
  length: { Fields: LengthFields, Results: LengthResults },
  area: { Fields: AreaFields, Results: AreaResults },
  find: { Fields: FindFields, Results: FindResults },
} as const;

type OpenSheet = { kind: "picker" } | { kind: "form"; scale?: CustomScale } | null;

export function ScalesScreen(): ReactElement {
  const mode = useDraft((draft) => draft.mode);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const isWideLayout = useIsWideLayout();
  useInitialInputs(scaleInputsSchema, loadInputs);

  const { Fields, Results } = MODE_COMPONENTS[mode];
  const usesScale = mode !== "find";
  const closeSheet = (): void => setOpenSheet(null);
  const openForm = (scale?: CustomScale): void => setOpenSheet({ kind: "form", scale });
  const picker = (
    <ScalePicker
      onSelect={(scale) => {
        closeSheet();
        changeScale(scale);
      }}
      onCreate={openForm}
      onEdit={openForm}
    />
  );

  return (
    <Screen
      title="Scales"
      helpTool="scale"
      actions={[{ icon: "plus", label: "New custom scale", onPress: openForm }]}
    >
      <ScrollContent
        details={
          <>
            <Results />
            {usesScale && <RecentMeasurements />}
            {usesScale && !isWideLayout && <NewScaleButton onPress={openForm} />}
          </>
        }
      >
        <SetupControls onOpenPicker={() => setOpenSheet({ kind: "picker" })} />
        <Fields />
        {usesScale && isWideLayout && picker}
      </ScrollContent>
      <Sheet isOpen={openSheet?.kind === "picker"} title="Choose a scale" onClose={closeSheet}>
        {picker}
      </Sheet>
      <CustomScaleSheet
        isOpen={openSheet?.kind === "form"}
        scale={openSheet?.kind === "form" ? openSheet.scale : undefined}
        onClose={closeSheet}
      />
    </Screen>
  );
}
