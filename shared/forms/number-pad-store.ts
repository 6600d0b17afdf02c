import { create } from "zustand";

import type { FieldEditor } from "./field-editor";

/** The active field's side of the pad. */
export interface PadTarget {
  readonly keyRows: FieldEditor["keyRows"];
  readonly actionLabel: string;
  readonly pressKey: (keyId: string) => void;
  readonly recallNumber: (number: number) => void;
  readonly storeNumber: (registerIndex: number) => void;
  readonly pasteText: (text: string) => void;
  /** Ends entry: evaluates typed arithmetic and notifies the field's owner. */
  readonly completeEntry: () => void;
}

interface NumberPadState {
  readonly activeFieldId: string | null;
  /** Outlives its field until the next one connects, so the pad stays open between fields. */
  readonly target: PadTarget | null;
}

export const useNumberPadStore = create<NumberPadState>(() => ({
  activeFieldId: null,
  target: null,
}));

/** Activates the field with `fieldId`, now or as soon as it mounts. */
export function focusField(fieldId: string): void {
  const { activeFieldId, target } = useNumberPadStore.getState();
  if (fieldId === activeFieldId) return;
  target?.completeEntry();
  useNumberPadStore.setState({ activeFieldId: fieldId });
}

/** Ends entry in the active field, synchronously, and closes the pad. */
export function closeNumberPad(): void {
  const { activeFieldId, target } = useNumberPadStore.getState();
  if (activeFieldId === null) return;
  useNumberPadStore.setState({ activeFieldId: null, target: null });
  target?.completeEntry();
}

export function useIsFieldActive(fieldId: string): boolean {
  return useNumberPadStore((state) => state.activeFieldId === fieldId);
}

export function useIsNumberPadOpen(): boolean {
  return useNumberPadStore((state) => state.target !== null);
}
