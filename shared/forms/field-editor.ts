import type { NumberFormat, Separator } from "@/config/settings-types";
import type { KeyDefinition } from "@/shared/components/key";
import type { Evaluation } from "@/shared/math/expression";

import type { FieldValue } from "./field-value";

/** The rules of one kind of field: its pad's keys, and how they change its value. */
export interface FieldEditor {
  /**
   * Four rows of keys. The pad adds the last column (backspace, Clear, Next, action) and shows the
   * user's separator on the key whose id is ".". A hardware key maps to the key with its character
   * as id; "-", "*" and "/" map to "−", "×" and "÷" where the pad has no such key.
   */
  readonly keyRows: readonly (readonly KeyDefinition[])[];
  /** Overrides that mapping for hardware keys. The id need not be on the pad. */
  readonly keyIdByCharacter?: Readonly<Record<string, string>>;
  /** Whether `keyId` continues the value of a newly focused field. Any other key replaces it. */
  readonly continuesValue: (keyId: string) => boolean;
  readonly applyKey: (value: FieldValue, keyId: string) => FieldValue;
  readonly applyBackspace: (value: FieldValue) => FieldValue;
  /** Enters a recalled number. */
  readonly insertNumber: (value: FieldValue, number: number) => FieldValue;
  /** Enters pasted text, or returns `null` when it is unreadable. */
  readonly insertText: (value: FieldValue, text: string, separator: Separator) => FieldValue | null;
  /** Returns the value to keep when entry ends, such as the result of typed arithmetic. */
  readonly completeEntry: (value: FieldValue) => FieldValue;
  /** Returns the number that STO stores. */
  readonly evaluate: (value: FieldValue) => Evaluation;
  readonly format: (value: FieldValue, numberFormat: NumberFormat) => string;
}
