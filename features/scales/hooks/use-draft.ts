import { scalesDraftStore } from "@/features/scales/store";
import type { ScalesDraft } from "@/features/scales/validators";

/** Subscribes to one part of the draft. */
export function useDraft<Part>(selectPart: (draft: ScalesDraft) => Part): Part {
  return scalesDraftStore.useStore((state) => selectPart(state.value));
}
