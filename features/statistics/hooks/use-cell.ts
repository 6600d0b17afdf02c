import { useRef, useState } from "react";

import { showErrorToast } from "@/core/feedback/toast";
import { type ColumnKey, getValueError } from "@/features/statistics/services/data-point";
import { setCell, useWorkingSet } from "@/features/statistics/working-set-store";
import { MINUS_SIGN } from "@/shared/format/format-number";
import { evaluateFieldValue, type FieldValue } from "@/shared/forms/field-value";
import { useIsFieldActive } from "@/shared/forms/number-pad-store";

interface Cell {
  readonly id: string;
  readonly value: FieldValue;
  readonly isActive: boolean;
  readonly isInvalid: boolean;
  readonly onChange: (value: FieldValue) => void;
  readonly onEndEntry: () => void;
}

/** What is being typed into a cell. The working set holds only its last valid number. */
interface Draft {
  readonly id: string;
  readonly value: FieldValue;
  readonly error: string | null;
  /** Restored if entry ends on an error. */
  readonly originalNumber: number | undefined;
}

export function getRowIdPrefix(rowIndex: number): string {
  return `data-${rowIndex}-`;
}

export function getCellId(rowIndex: number, column: ColumnKey): string {
  return getRowIdPrefix(rowIndex) + column;
}

function readCell(column: ColumnKey, value: FieldValue): { number?: number; error: string | null } {
  if (value === "" || value === MINUS_SIGN) return { error: null };
  const evaluation = evaluateFieldValue(value);
  if ("error" in evaluation) return evaluation;
  return { number: evaluation.value, error: getValueError(column, evaluation.value) };
}

/** Binds one cell of the working set to a number input. */
export function useCell(rowIndex: number, column: ColumnKey): Cell {
  const id = getCellId(rowIndex, column);
  const storedNumber = useWorkingSet(({ rows }) => rows[rowIndex]?.[column]);
  const isActive = useIsFieldActive(id);
  const [draft, setDraft] = useState<Draft | null>(null);
  // `onEndEntry` follows the last `onChange` without a render between them.
  const latestDraft = useRef<Draft | null>(null);

  function updateDraft(nextDraft: Draft | null): void {
    latestDraft.current = nextDraft;
    setDraft(nextDraft);
  }

  function onChange(value: FieldValue): void {
    const { number, error } = readCell(column, value);
    const previous = latestDraft.current;
    const originalNumber = previous?.id === id ? previous.originalNumber : storedNumber;
    updateDraft({ id, value, error, originalNumber });
    if (error === null) setCell(rowIndex, column, number);
  }

  function onEndEntry(): void {
    const endedDraft = latestDraft.current;
    updateDraft(null);
    if (endedDraft?.id !== id || endedDraft.error === null) return;
    setCell(rowIndex, column, endedDraft.originalNumber);
    showErrorToast(`Row ${rowIndex + 1} is unchanged. ${endedDraft.error}`);
  }

  const activeDraft = isActive && draft?.id === id ? draft : null;
  return {
    id,
    value: activeDraft?.value ?? storedNumber ?? "",
    isActive,
    isInvalid: Boolean(activeDraft?.error),
    onChange,
    onEndEntry,
  };
}
