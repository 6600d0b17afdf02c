import { create } from "zustand";

import { MEMORY_REGISTER_COUNT } from "@/config/limits";
import { readClipboardText } from "@/core/device/clipboard";
import { createPersistedValue } from "@/core/storage/persisted-value";
import { parseLocalizedNumber } from "@/shared/format/parse-localized-number";
import { recordCalculation } from "@/shared/history/record-calculation";
import { getMemoryValue, setMemoryValue } from "@/stores/memory-store";
import { getSettings, updateSettings } from "@/stores/settings-store";

import { buildSummaryParts } from "./services/build-summary-parts";
import {
  createResultState,
  EMPTY_CALCULATION,
  IDLE_STATUS,
  type Calculation,
  type CalculatorInputs,
  type CalculatorState,
  type KeypadStatus,
} from "./services/calculator-state";
import {
  reduceCalculator,
  type CalculatorEffect,
  type CalculatorKey,
} from "./services/reduce-calculator";
import { calculationSchema } from "./validators";

/** The calculation is written once typing pauses, so that no key press waits for storage. */
const SAVE_DELAY_MS = 1000;

const draft = createPersistedValue<Calculation>({
  name: "calculator-draft",
  label: "Calculator",
  version: 1,
  schema: calculationSchema,
  getDefault: () => EMPTY_CALCULATION,
});

export const calculatorCollection = draft.collection;
export const useKeypadStatus = create<KeypadStatus>(() => IDLE_STATUS);

export function useCalculation(): Calculation {
  return draft.useStore(({ value }) => value);
}

function setCalculatorState({ pendingMemoryKey, notice, ...value }: CalculatorState): void {
  useKeypadStatus.setState({ pendingMemoryKey, notice });
  draft.useStore.setState({ value });
  draft.collection.queueSave(SAVE_DELAY_MS);
}

function applyEffect(effect: CalculatorEffect): void {
  if (effect.type === "setMemory") return setMemoryValue(effect.index, effect.value);

  const { inputs, value } = effect;
  const summaryParts = buildSummaryParts(inputs, value);
  recordCalculation({ tool: "keypad", inputs, result: value, summaryParts });
}

/** A number as `input` is a pasted value. */
export function enterInput(input: CalculatorKey | number): void {
  const previousState = { ...draft.getValue(), ...useKeypadStatus.getState() };
  const { state, effect } = reduceCalculator(previousState, input, {
    evalMode: getSettings().evalMode,
    memoryValues: Array.from({ length: MEMORY_REGISTER_COUNT }, (_, index) =>
      getMemoryValue(index),
    ),
  });
  setCalculatorState(state);
  if (effect !== undefined) applyEffect(effect);
}

export async function pasteClipboard(): Promise<void> {
  const value = parseLocalizedNumber(await readClipboardText(), getSettings().separator);
  if (value !== null) enterInput(value);
  else useKeypadStatus.setState({ ...IDLE_STATUS, notice: "The clipboard holds no number" });
}

/** Cancels a pending memory key and removes the notice. */
export function resetKeypadStatus(): void {
  useKeypadStatus.setState(IDLE_STATUS);
}

export function loadInputs(inputs: CalculatorInputs): void {
  updateSettings({ evalMode: inputs.evalMode });
  setCalculatorState(createResultState(inputs, { isRecorded: false }));
}
