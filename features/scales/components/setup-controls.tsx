import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { changeMode } from "@/features/scales/draft-actions";
import { useDraft } from "@/features/scales/hooks/use-draft";
import { useIsWideLayout } from "@/shared/components/screen";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { useIsNumberPadOpen } from "@/shared/forms/number-pad-store";
import { useFontScale } from "@/shared/theme/use-font-scale";

import { ScaleSelector } from "./scale-selector";

/** In a shorter window, the result is visible above the pad only without these controls. */
const MIN_WINDOW_HEIGHT_WITH_PAD = 760;

const MODE_OPTIONS = [
  { value: "length", label: "Length" },
  { value: "area", label: "Area" },
  { value: "find", label: "Find scale" },
] as const;

interface SetupControlsProps {
  readonly onOpenPicker: () => void;
}

/** The choice of the mode and of the scale. */
export function SetupControls({ onOpenPicker }: SetupControlsProps): ReactElement | null {
  const mode = useDraft((draft) => draft.mode);
  const isPadOpen = useIsNumberPadOpen();
  const isWideLayout = useIsWideLayout();
  const isWindowShort = useWindowDimensions().height < MIN_WINDOW_HEIGHT_WITH_PAD * useFontScale();
  if (isPadOpen && isWindowShort && !isWideLayout) return null;
  return (
    <>
      <SegmentedControl label="Mode" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
      {mode !== "find" && <ScaleSelector onPress={onOpenPicker} />}
    </>
  );
}
