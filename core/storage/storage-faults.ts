import { create } from "zustand";

import { showErrorToast } from "@/core/feedback/toast";

/**
 * Why a kind did not load whole.
 *
 * - `damaged`: invalid JSON, value or records. They are copied aside before the next write.
 * - `unreadable`: the read failed. The kind is not written until a launch reads it.
 * - `newer`: a later release wrote it. The kind is not written.
 */
export type FaultType = "damaged" | "unreadable" | "newer";

export interface StorageFault {
  readonly label: string;
  readonly type: FaultType;
}

const MAX_LISTED_LABELS = 3;

const FAULT_MESSAGES: Record<FaultType, string> = {
  unreadable: "could not be read, so changes are not saved. Restart Quoin to try again.",
  newer: "saved by a newer Quoin, so changes are not saved. Update Quoin to open it.",
  damaged: "damaged data was set aside. Everything else is intact.",
};

/** The faults of the last load. */
export const useStorageFaults = create<readonly StorageFault[]>(() => []);

/** Returns one message for each type of fault, the most serious first. */
export function describeFaults(faults: readonly StorageFault[]): string[] {
  return Object.entries(FAULT_MESSAGES).flatMap(([type, message]) => {
    const labels = faults.filter((fault) => fault.type === type).map((fault) => fault.label);
    if (labels.length === 0) return [];
    return `${labels.length > MAX_LISTED_LABELS ? "Your data" : labels.join(", ")}: ${message}`;
  });
}

export function showFaultToast(faults: readonly StorageFault[]): void {
  if (faults.length > 0) showErrorToast(describeFaults(faults).join(" "));
}

/** Adds a fault that was found after launch, and tells the user. */
export function reportFault(fault: StorageFault): void {
  useStorageFaults.setState((faults) => [...faults, fault], true);
  showFaultToast([fault]);
}
