import {
  applyLengthKey,
  FRACTION_KEYS,
  type LengthKey,
} from "@/features/scales/services/apply-length-key";
import {
  formatLengthText,
  MAX_LENGTH_TEXT_LENGTH,
  toCanonicalLengthText,
} from "@/features/scales/services/length-text";
import { getUnitSystem, type LengthUnit } from "@/features/scales/services/length-units";
import { evaluateLengthInUnit, parseLength } from "@/features/scales/services/parse-length";
import type { KeyDefinition } from "@/shared/components/key";
import { toTypedText } from "@/shared/format/typed-text";
import type { FieldEditor } from "@/shared/forms/field-editor";
import { createDigitKeys, STANDARD_KEYS } from "@/shared/forms/standard-keys";

type KeyRows = readonly (readonly KeyDefinition<LengthKey>[])[];

const { add, subtract, decimal } = STANDARD_KEYS;

const METERS_KEY = { id: "m", label: "m", spokenLabel: "metres", tone: "function" } as const;
const MILLIMETERS_KEY = {
  ...METERS_KEY,
  id: "mm",
  label: "mm",
  spokenLabel: "millimetres",
} as const;
const FEET_KEY = { id: "'", label: "ft", spokenLabel: "feet", tone: "operator" } as const;
const INCHES_KEY = { id: '"', label: "in", spokenLabel: "inches", tone: "operator" } as const;
const DOUBLE_ZERO_KEY = {
  id: "00",
  label: "00",
  spokenLabel: "double zero",
  tone: "digit",
} as const;
const EIGHTHS = FRACTION_KEYS.map((id) => ({ id, label: id, tone: "function" }) as const);
const SPACE_KEY = { id: " ", label: "space", icon: "keyboard-space", tone: "digit" } as const;
const SLASH_KEY = { id: "/", label: "/", spokenLabel: "fraction bar", tone: "function" } as const;

const METRIC_KEY_ROWS: KeyRows = [
  [...createDigitKeys("7", "8", "9"), METERS_KEY],
  [...createDigitKeys("4", "5", "6"), MILLIMETERS_KEY],
  [...createDigitKeys("1", "2", "3"), subtract],
  [DOUBLE_ZERO_KEY, ...createDigitKeys("0"), decimal, add],
];

const IMPERIAL_KEY_ROWS: KeyRows = [
  [...createDigitKeys("7", "8", "9"), FEET_KEY, EIGHTHS[0], EIGHTHS[1]],
  [...createDigitKeys("4", "5", "6"), INCHES_KEY, EIGHTHS[2], EIGHTHS[3]],
  [...createDigitKeys("1", "2", "3"), subtract, EIGHTHS[4], EIGHTHS[5]],
  [SPACE_KEY, ...createDigitKeys("0"), decimal, add, EIGHTHS[6], SLASH_KEY],
];

const CONTINUING_KEYS = [add, subtract, METERS_KEY, MILLIMETERS_KEY, FEET_KEY, INCHES_KEY];

/** A hardware keyboard types any length on either pad. Its hyphen joins; it does not subtract. */
const KEY_ID_BY_CHARACTER: Readonly<Record<string, LengthKey>> = {
  "-": " ",
  " ": " ",
  "/": "/",
  "'": "'",
  "‘": "'",
  "’": "'",
  '"': '"',
  "“": '"',
  "”": '"',
  m: "m",
};

/** Replaces the length that is being typed, keeping the rest of a sum. Null if it does not fit. */
function replaceLastTerm(text: string, term: string): string | null {
  const nextText = text.replace(/[^+−]*$/, "") + term;
  return nextText.length <= MAX_LENGTH_TEXT_LENGTH ? nextText : null;
}

function createLengthEditor(unit: LengthUnit): FieldEditor {
  return {
    keyRows: getUnitSystem(unit) === "metric" ? METRIC_KEY_ROWS : IMPERIAL_KEY_ROWS,
    keyIdByCharacter: KEY_ID_BY_CHARACTER,
    continuesValue: (keyId) => CONTINUING_KEYS.some(({ id }) => id === keyId),
    applyKey: (value, keyId) => applyLengthKey(String(value), keyId as LengthKey),
    applyBackspace: (value) => applyLengthKey(String(value), "backspace"),
    insertNumber: (value, number) => replaceLastTerm(String(value), toTypedText(number)) ?? value,
    insertText: (value, text, separator) =>
      parseLength(text, { defaultUnit: unit, separator }) === null
        ? null
        : replaceLastTerm(String(value), toCanonicalLengthText(text, separator)),
    completeEntry: (value) => String(value).replace(/[+− ]$/, ""),
    evaluate: (value) => evaluateLengthInUnit(String(value), unit),
    format: (value, { separator }) => formatLengthText(String(value), separator),
  };
}

/** The pad and the editing rules of a length field, by the field's unit. */
export const LENGTH_EDITORS: Readonly<Record<LengthUnit, FieldEditor>> = {
  mm: createLengthEditor("mm"),
  cm: createLengthEditor("cm"),
  m: createLengthEditor("m"),
  in: createLengthEditor("in"),
  ft: createLengthEditor("ft"),
};
