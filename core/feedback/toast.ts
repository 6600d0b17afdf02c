import { create } from "zustand";

export interface Toast {
  readonly message: string;
  readonly tone?: "neutral" | "error";
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export const useToastStore = create<{ readonly toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in place of the visible one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(message: string): void {
  showToast({ message, tone: "error" });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: "Undo", onPress: onUndo } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
