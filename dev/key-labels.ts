import { STANDARD_KEYS } from "@/shared/forms/standard-keys";

const SPOKEN_LABELS: Readonly<Record<string, string>> = {
  ...Object.fromEntries(Object.values(STANDARD_KEYS).map((key) => [key.id, key.spokenLabel])),
  "=": "equals",
  "%": "percent",
  "(": "open parenthesis",
  ")": "close parenthesis",
  C: "clear",
  CE: "clear entry",
  STO: "store in memory",
  RCL: "recall from memory",
  "M+": "add to memory",
  yˣ: "power",
  "√x": "square root",
  "x²": "square",
  "1/x": "reciprocal",
  ln: "natural logarithm",
  eˣ: "exponential",
};

/** Expands "1.5 × 2 =" into the spoken label of each key press. Any other word is its own label. */
export function toSpokenKeyLabels(keys: string): string[] {
  return keys
    .split(" ")
    .filter((word) => word !== "")
    .flatMap((word) => (/^[\d.]+$/.test(word) ? [...word] : [word]))
    .map((key) => SPOKEN_LABELS[key] ?? key);
}
