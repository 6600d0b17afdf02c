import { createStore, type StoreApi } from "zustand";

import { MEMORY_REGISTER_COUNT } from "@/config/limits";
import { readClipboardText } from "@/core/device/clipboard";
import { parseLocalizedNumber } from "@/shared/format/parse-localized-number";
import { recordCalculation } from "@/shared/history/record-calculation";
import { getMemoryValue, setMemoryValue } from "@/stores/memory-store";
import { getSettings, updateSettings } from "@/stores/settings-store";

import { buildSummaryParts } from "./services/build-summary-parts";
import {
  createResultState,
  INITIAL_STATE,
  type CalculatorInputs,
  type CalculatorState,
} from "./services/calculator-state";
import {
  reduceCalculator,
  type CalculatorEffect,
  type CalculatorKey,
} from "./services/reduce-calculator";

/** The actions keep their identity, so a key press renders only what subscribes to `store`. */
export interface Calculator {
  readonly store: StoreApi<CalculatorState>;
  readonly enterInput: (input: CalculatorKey | number) => void;
  readonly pasteClipboard: () => Promise<void>;
  readonly cancelMemoryKey: () => void;
  readonly loadInputs: (inputs: CalculatorInputs) => void;
}

function applyEffect(effect: CalculatorEffect): void {
  if (effect.type === "setMemory") return setMemoryValue(effect.index, effect.value);

  const { inputs, value } = effect;
  const summaryParts = buildSummaryParts(inputs, value);
  recordCalculation({ tool: "keypad", inputs, result: value, summaryParts });
}

export function createCalculator(): Calculator {
  const store = createStore<CalculatorState>(() => INITIAL_STATE);

  function enterInput(input: CalculatorKey | number): void {
    const { state, effect } = reduceCalculator(store.getState(), input, {
      evalMode: getSettings().evalMode,
      memoryValues: Array.from({ length: MEMORY_REGISTER_COUNT }, (_, index) =>
        getMemoryValue(index),
      ),
    });
    store.setState(state);
    if (effect !== undefined) applyEffect(effect);
  }

  async function pasteClipboard(): Promise<void> {
    const text = await readClipboardText();
    const value = parseLocalizedNumber(text, getSettings().separator);
    if (value !== null) enterInput(value);
    else store.setState({ pendingMemoryKey: null, notice: "The clipboard holds no number" });
  }

  function cancelMemoryKey(): void {
    store.setState({ pendingMemoryKey: null });
  }

  function loadInputs(inputs: CalculatorInputs): void {
    updateSettings({ evalMode: inputs.evalMode });
    store.setState(createResultState(inputs, { isRecorded: false }));
  }

  return { store, enterInput, pasteClipboard, cancelMemoryKey, loadInputs };
}
