import { closeNumberPad, useNumberPadStore } from "@/shared/forms/number-pad-store";
import { recordCalculation } from "@/shared/history/record-calculation";

import { applyInputs, getDraftInputs, swapDirection } from "./services/edit-draft";
import { evaluateLengthFields } from "./services/evaluate-fields";
import { summarizeCalculation } from "./services/summarize-calculation";
import { scalesDraftStore, selectScale } from "./store";
import type { ScaleInputs, ScalesDraft, ScaleSnapshot } from "./validators";

type Mode = ScalesDraft["mode"];

let hasUnrecordedEdit = false;

function recordEdit(): void {
  if (!hasUnrecordedEdit) return;
  hasUnrecordedEdit = false;

  const inputs = getDraftInputs(scalesDraftStore.getValue());
  const summary = summarizeCalculation(inputs);
  if (summary !== null) recordCalculation({ tool: "scale", inputs, ...summary });
}

/** Saves an edited calculation to History, unless the pad is open and entry may continue. */
export function recordFinishedEntry(): void {
  if (useNumberPadStore.getState().activeFieldId === null) recordEdit();
}

export function editFields<M extends Mode>(mode: M, fields: Partial<ScalesDraft[M]>): void {
  scalesDraftStore.setValue((draft) => ({ ...draft, [mode]: { ...draft[mode], ...fields } }));
  hasUnrecordedEdit = true;
  recordFinishedEntry();
}

/** Saves the length to History and clears its field. Without a result, it ends entry instead. */
export function startNextLength(): void {
  const { length, scale } = scalesDraftStore.getValue();
  if (evaluateLengthFields(length, scale).result === null) return closeNumberPad();
  recordEdit();
  editFields("length", { length: "" });
}

export function changeScale(scale: ScaleSnapshot): void {
  selectScale(scale);
  // The result of Find scale does not depend on the selected scale.
  hasUnrecordedEdit = scalesDraftStore.getValue().mode !== "find";
  recordFinishedEntry();
}

/** Ends entry, then changes the draft without saving the outcome to History. */
function replaceDraft(getNextDraft: (draft: ScalesDraft) => ScalesDraft): void {
  closeNumberPad();
  scalesDraftStore.setValue(getNextDraft);
}

export function changeMode(mode: Mode): void {
  replaceDraft((draft) => ({ ...draft, mode }));
}

export function swapLength(): void {
  replaceDraft((draft) => ({ ...draft, length: swapDirection(draft.length, draft.scale) }));
}

export function loadInputs(inputs: ScaleInputs): void {
  replaceDraft((draft) => applyInputs(draft, inputs));
}
