import { describeRatio, describeScale } from "@/features/scales/services/describe-scale";
import { calculateScaleRatio } from "@/features/scales/services/scale-definition";
import { isSameScale } from "@/features/scales/services/scale-snapshot";
import type { ScaleSnapshot } from "@/features/scales/validators";

import { useDraft } from "./use-draft";
import { useFormatParts } from "./use-format-parts";

interface ScaleOption {
  readonly isSelected: boolean;
  readonly scaleText: string;
  /** Undefined for a scale that is written as its ratio. */
  readonly ratioText: string | undefined;
}

export function useScaleOption(scale: ScaleSnapshot): ScaleOption {
  const formatParts = useFormatParts();
  const isSelected = useDraft((draft) => isSameScale(draft.scale, scale));
  const ratioText = formatParts(describeRatio(calculateScaleRatio(scale)));
  return {
    isSelected,
    scaleText: formatParts(describeScale(scale)),
    ratioText: scale.kind === "ratio" ? undefined : ratioText,
  };
}
