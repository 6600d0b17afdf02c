import { randomUUID } from "expo-crypto";

import type { TextPart } from "@/config/number-styles";
import type { ToolKind } from "@/config/tool-kinds";
import { createPayloadFromJson } from "@/core/storage/payloads";
import { countBytes } from "@/core/storage/storage-limits";
import { addHistoryEntry } from "@/stores/history-store";
import { getSettings } from "@/stores/settings-store";

import { createSummary } from "./summary";

/** With the summary's limits, this keeps 1,000 entries within one storage value. */
const MAX_INLINE_BYTES = 400;

interface Calculation {
  readonly tool: ToolKind;
  /** JSON that the tool's route accepts as `initialInputs`, in this and every later release. */
  readonly inputs: unknown;
  readonly result: unknown;
  /** The parts before the first " · " are the headline. */
  readonly summaryParts: readonly TextPart[];
}

/** Returns what a restart would read back: a JSON copy of `value`, or a payload reference. */
function toStoredValue(value: unknown): unknown {
  const json = JSON.stringify(value ?? null);
  return countBytes(json) > MAX_INLINE_BYTES ? createPayloadFromJson(json) : JSON.parse(json);
}

/** Saves a solved calculation to History. */
export function recordCalculation({ tool, inputs, result, summaryParts }: Calculation): void {
  addHistoryEntry({
    id: randomUUID(),
    tool,
    inputs: toStoredValue(inputs),
    result: toStoredValue(result),
    ...createSummary(summaryParts, getSettings()),
    createdAt: new Date().toISOString(),
  });
}
