import { useEffect, useLayoutEffect, useRef, useState } from "react";

import { showErrorToast } from "@/core/feedback/toast";
import { storeInRegister } from "@/shared/components/register-grid";
import { getSettings } from "@/stores/settings-store";

import type { FieldEditor } from "./field-editor";
import type { FieldValue } from "./field-value";
import {
  closeNumberPad,
  useIsFieldActive,
  useNumberPadStore,
  type PadTarget,
} from "./number-pad-store";
import { STANDARD_KEYS } from "./standard-keys";

export const PAD_COMMANDS = { clear: "Clear", next: "Next", action: "Action" } as const;

export interface FieldBinding {
  /** Unique among the mounted fields; `focusField(id)` activates this one. */
  readonly id: string;
  readonly value: FieldValue;
  readonly onChange: (value: FieldValue) => void;
  /** The Next key. Without it, Next closes the pad. */
  readonly onNext?: () => void;
  /** The pad's action key. Without it, the key is Done. The pad closes first in both cases. */
  readonly action?: { readonly label: string; readonly onPress: () => void };
  /** Called once when the field stops being active, after the last `onChange`. */
  readonly onEndEntry?: () => void;
  /** Receives pasted text that has several cells. Without it, such text is refused. */
  readonly onPasteTable?: (text: string) => void;
}

interface PadConnection {
  readonly isActive: boolean;
  /** True from focus until the first key: the whole value is selected and typing replaces it. */
  readonly isSelected: boolean;
}

function createPadTarget(
  editor: FieldEditor,
  initialField: FieldBinding,
  onDeselect: () => void,
): { target: PadTarget; updateField: (field: FieldBinding) => void } {
  let field = initialField;
  // Tracked here because a second key can arrive before React renders the first.
  let value = field.value;
  let isSelected = true;
  let hasEnded = false;

  function setValue(nextValue: FieldValue): void {
    if (hasEnded) return;
    isSelected = false;
    onDeselect();
    if (nextValue === value) return;
    value = nextValue;
    field.onChange(nextValue);
  }

  function getRetainedValue(): FieldValue {
    return isSelected ? "" : value;
  }

  function pressKey(keyId: string): void {
    if (keyId === PAD_COMMANDS.next) {
      (field.onNext ?? closeNumberPad)();
    } else if (keyId === PAD_COMMANDS.action) {
      closeNumberPad();
      field.action?.onPress();
    } else if (keyId === PAD_COMMANDS.clear) {
      setValue("");
    } else if (keyId === STANDARD_KEYS.backspace.id) {
      setValue(editor.applyBackspace(typeof value === "number" ? getRetainedValue() : value));
    } else {
      setValue(editor.applyKey(editor.continuesValue(keyId) ? value : getRetainedValue(), keyId));
    }
  }

  const target: PadTarget = {
    keyRows: editor.keyRows,
    actionLabel: field.action?.label ?? "Done",
    pressKey,
    recallNumber: (number) => setValue(editor.insertNumber(getRetainedValue(), number)),
    storeNumber: (registerIndex) => {
      const evaluation = editor.evaluate(value);
      if ("error" in evaluation) showErrorToast(`Nothing was stored. ${evaluation.error}`);
      else storeInRegister(registerIndex, evaluation.value);
    },
    pasteText: (text) => {
      if (field.onPasteTable && /[\t\r\n]/.test(text.trim())) return field.onPasteTable(text);
      const pastedValue = readPastedText(editor, getRetainedValue(), text);
      if (pastedValue !== null) setValue(pastedValue);
    },
    completeEntry: () => {
      if (hasEnded) return;
      setValue(editor.completeEntry(value));
      hasEnded = true;
      field.onEndEntry?.();
    },
  };

  function updateField(nextField: FieldBinding): void {
    // A recycled list row keeps its component but gets another field's props.
    if (nextField.id !== field.id) return;
    if (nextField.value !== field.value) value = nextField.value;
    field = nextField;
  }

  return { target, updateField };
}

/** Returns `value` with `text` entered, or tells the user why not and returns `null`. */
export function readPastedText(
  editor: FieldEditor,
  value: FieldValue,
  text: string,
): FieldValue | null {
  const trimmedText = text.trim();
  const pastedValue = editor.insertText(value, trimmedText, getSettings().separator);
  if (pastedValue === null) {
    const excerpt = trimmedText.length > 24 ? `${trimmedText.slice(0, 24)}…` : trimmedText;
    showErrorToast(excerpt === "" ? "There is nothing to paste." : `Could not read “${excerpt}”.`);
  }
  return pastedValue;
}

/** Connects a field to the number pad while it is the active field. */
export function usePadTarget(editor: FieldEditor, field: FieldBinding): PadConnection {
  const { id } = field;
  const isActive = useIsFieldActive(id);
  const [isSelected, setIsSelected] = useState(true);
  const connection = useRef<ReturnType<typeof createPadTarget> | null>(null);
  const latestField = useRef(field);

  useLayoutEffect(() => {
    latestField.current = field;
    connection.current?.updateField(field);
  });

  useEffect(() => {
    // Unmounting a field with the same id in this commit has closed the pad since the render.
    if (!isActive || useNumberPadStore.getState().activeFieldId !== id) return;
    connection.current = createPadTarget(editor, latestField.current, () => setIsSelected(false));
    useNumberPadStore.setState({ target: connection.current.target });
    return () => {
      connection.current = null;
      setIsSelected(true);
    };
  }, [editor, id, isActive]);

  useEffect(() => {
    if (!isActive) return;
    return () => {
      // The field was unmounted or recycled while it was active.
      if (useNumberPadStore.getState().activeFieldId === id) closeNumberPad();
    };
  }, [id, isActive]);

  return { isActive, isSelected };
}
