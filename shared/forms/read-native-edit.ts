import type { Separator } from "@/config/settings-types";
import { DECIMAL_MARKS } from "@/shared/format/separators";

import type { FieldEditor } from "./field-editor";
import { STANDARD_KEYS } from "./standard-keys";

const KEY_ID_BY_CHARACTER: Readonly<Record<string, string>> = { "-": "−", "*": "×", "/": "÷" };

export type NativeEdit =
  | { readonly kind: "key"; readonly keyId: string }
  | { readonly kind: "paste"; readonly text: string }
  | { readonly kind: "replace"; readonly text: string }
  | { readonly kind: "rejected"; readonly message: string };

function readCharacter(character: string, editor: FieldEditor, separator: Separator): NativeEdit {
  const decimalMark = DECIMAL_MARKS[separator];
  if (character === decimalMark) return { kind: "key", keyId: STANDARD_KEYS.decimal.id };
  // The other mark could be meant as a decimal or as grouping, so it is neither.
  if (character === "." || character === ",") {
    return {
      kind: "rejected",
      message: `Type “${decimalMark}” for decimals. Grouping is automatic.`,
    };
  }
  const keyIds = editor.keyRows.flat().map((key) => key.id);
  const keyId =
    editor.keyIdByCharacter?.[character] ??
    [character, KEY_ID_BY_CHARACTER[character]].find((id) => keyIds.includes(id));
  if (keyId !== undefined) return { kind: "key", keyId };
  return { kind: "rejected", message: `“${character}” cannot be typed here.` };
}

/**
 * Interprets the text that a `TextInput` reports after a hardware key or the system's Paste.
 * `retainedText` is the text before the caret: "" when the whole value was selected.
 */
export function readNativeEdit(
  retainedText: string,
  reportedText: string,
  editor: FieldEditor,
  separator: Separator,
): NativeEdit {
  if (retainedText !== "" && reportedText === retainedText.slice(0, -1)) {
    return { kind: "key", keyId: STANDARD_KEYS.backspace.id };
  }
  if (reportedText === "" || !reportedText.startsWith(retainedText)) {
    return { kind: "replace", text: reportedText };
  }
  const insertedText = reportedText.slice(retainedText.length);
  if (insertedText.length === 1) return readCharacter(insertedText, editor, separator);
  return { kind: "paste", text: insertedText };
}
