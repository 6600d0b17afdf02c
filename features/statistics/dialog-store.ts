import { create } from "zustand";

import type { SavedSet } from "./saved-sets-store";

type Dialog =
  | { readonly type: "savedSets" }
  | { readonly type: "save"; readonly onSaved?: () => void }
  | { readonly type: "rename"; readonly savedSet: SavedSet }
  | { readonly type: "replace"; readonly onConfirm: () => void; readonly canSaveFirst: boolean };

/** The open sheet of the Stats tab. */
export const useDialogStore = create<{ readonly dialog: Dialog | null }>(() => ({ dialog: null }));

export function openDialog(dialog: Dialog): void {
  useDialogStore.setState({ dialog });
}

export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}
