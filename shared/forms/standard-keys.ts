import type { KeyDefinition } from "@/shared/components/key";

export function createDigitKeys<Digit extends string>(...digits: Digit[]): KeyDefinition<Digit>[] {
  return digits.map((digit) => ({ id: digit, label: digit, tone: "digit" }));
}

/** The keys that the calculator and the number pad have in common. */
export const STANDARD_KEYS = {
  divide: { id: "÷", label: "÷", spokenLabel: "divide", tone: "operator" },
  multiply: { id: "×", label: "×", spokenLabel: "multiply", tone: "operator" },
  subtract: { id: "−", label: "−", spokenLabel: "subtract", tone: "operator" },
  add: { id: "+", label: "+", spokenLabel: "add", tone: "operator" },
  sign: { id: "±", label: "±", spokenLabel: "change sign", tone: "digit" },
  decimal: { id: ".", label: ".", spokenLabel: "decimal", tone: "digit" },
  backspace: {
    id: "⌫",
    label: "⌫",
    spokenLabel: "backspace",
    icon: "backspace-outline",
    tone: "function",
  },
} as const satisfies Record<string, KeyDefinition>;
