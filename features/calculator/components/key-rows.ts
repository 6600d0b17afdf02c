import type { CalculatorKey } from "@/features/calculator/services/reduce-calculator";
import type { KeyDefinition } from "@/shared/components/key";
import { createDigitKeys, STANDARD_KEYS } from "@/shared/forms/standard-keys";

export type CalculatorKeyDefinition = KeyDefinition<CalculatorKey>;
export type KeyRow = readonly CalculatorKeyDefinition[];

function createFunctionKey(
  id: CalculatorKey,
  spokenLabel: string,
  label: string = id,
): CalculatorKeyDefinition {
  return { id, label, spokenLabel, tone: "function" };
}

export const MEMORY_ROW: KeyRow = [
  createFunctionKey("STO", "store in memory"),
  createFunctionKey("RCL", "recall from memory"),
  createFunctionKey("M+", "add to memory"),
  createFunctionKey("(", "open parenthesis"),
  createFunctionKey(")", "close parenthesis"),
  createFunctionKey("percent", "percent", "%"),
];

export const SCIENTIFIC_ROW: KeyRow = [
  createFunctionKey("^", "power", "yˣ"),
  createFunctionKey("sqrt", "square root", "√x"),
  createFunctionKey("square", "square", "x²"),
  createFunctionKey("reciprocal", "reciprocal", "1/x"),
  createFunctionKey("ln", "natural logarithm"),
  createFunctionKey("exp", "exponential", "eˣ"),
];

export const MAIN_ROWS: readonly KeyRow[] = [
  [
    createFunctionKey("C", "clear"),
    createFunctionKey("CE", "clear entry"),
    STANDARD_KEYS.backspace,
    STANDARD_KEYS.divide,
  ],
  [...createDigitKeys("7", "8", "9"), STANDARD_KEYS.multiply],
  [...createDigitKeys("4", "5", "6"), STANDARD_KEYS.subtract],
  [...createDigitKeys("1", "2", "3"), STANDARD_KEYS.add],
  [
    STANDARD_KEYS.sign,
    ...createDigitKeys("0"),
    STANDARD_KEYS.decimal,
    { id: "=", label: "=", spokenLabel: "equals", tone: "action" },
  ],
];
