import { randomUUID } from "expo-crypto";

import { createPersistedList } from "@/core/storage/persisted-list";
import { createPersistedValue } from "@/core/storage/persisted-value";

import { DEFAULT_SCALES } from "./services/built-in-scales";
import { applyScale, DEFAULT_DRAFT } from "./services/edit-draft";
import { getScaleSystem } from "./services/scale-definition";
import { isSameScale, toSnapshot, type NamedScale } from "./services/scale-snapshot";
import {
  customScaleSchema,
  scalesDraftSchema,
  type CustomScale,
  type ScaleSnapshot,
} from "./validators";

export const customScalesStore = createPersistedList({
  name: "custom-scales",
  label: "Custom scales",
  version: 1,
  schema: customScaleSchema,
});

export const scalesDraftStore = createPersistedValue({
  name: "scales-draft",
  label: "Scales inputs",
  version: 1,
  schema: scalesDraftSchema,
  getDefault: () => DEFAULT_DRAFT,
});

function isSelected(scale: ScaleSnapshot): boolean {
  return isSameScale(scale, scalesDraftStore.getValue().scale);
}

export function selectScale(scale: ScaleSnapshot): void {
  scalesDraftStore.setValue((draft) => applyScale(draft, toSnapshot(scale)));
}

/** Adds a custom scale and selects it. */
export function addCustomScale(scale: NamedScale): void {
  const customScale = { ...scale, id: randomUUID(), createdAt: new Date().toISOString() };
  customScalesStore.setValue((scales) => [...scales, customScale]);
  selectScale(scale);
}

export function updateCustomScale(oldScale: CustomScale, newScale: NamedScale): void {
  const { id, createdAt } = oldScale;
  customScalesStore.setValue((scales) =>
    scales.map((scale) => (scale.id === id ? { ...newScale, id, createdAt } : scale)),
  );
  if (isSelected(oldScale)) selectScale(newScale);
}

/**
 * Deletes a custom scale and returns the function that undoes this. If it was selected, the default
 * scale of its system is selected instead.
 */
export function deleteCustomScale(scale: CustomScale): () => void {
  const wasSelected = isSelected(scale);
  if (wasSelected) selectScale(DEFAULT_SCALES[getScaleSystem(scale)]);
  const restoreRecord = customScalesStore.removeRecord(scale.id);
  return () => {
    restoreRecord();
    if (wasSelected) selectScale(scale);
  };
}
