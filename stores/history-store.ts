import { z } from "zod";

import { MAX_HISTORY_ENTRIES, MAX_SUMMARY_LENGTH } from "@/config/limits";
import { NUMBER_STYLES, type TextPart } from "@/config/number-styles";
import { TOOL_KINDS, type ToolKind } from "@/config/tool-kinds";
import { isPayloadReference } from "@/core/storage/payload-reference";
import { loadPayload } from "@/core/storage/payloads";
import { createPersistedList } from "@/core/storage/persisted-list";
import { MAX_HISTORY_PAYLOAD_BYTES } from "@/core/storage/storage-limits";

export interface HistoryEntry {
  readonly id: string;
  readonly tool: ToolKind;
  /** The tool's JSON, or a payload reference when it is large. Read it with `loadHistoryInputs`. */
  readonly inputs: unknown;
  /** The tool's JSON, or a payload reference when it is large. */
  readonly result: unknown;
  /** `summaryParts` in the number format that was set when the entry was saved. */
  readonly summary: string;
  readonly summaryParts: readonly TextPart[];
  /** ISO 8601, in UTC. */
  readonly createdAt: string;
}

const entrySchema: z.ZodType<HistoryEntry> = z.object({
  id: z.string(),
  tool: z.enum(TOOL_KINDS),
  inputs: z.unknown(),
  result: z.unknown(),
  summary: z.string().max(MAX_SUMMARY_LENGTH),
  summaryParts: z.array(
    z.union([z.string(), z.object({ value: z.number(), style: z.enum(NUMBER_STYLES) })]),
  ),
  createdAt: z.iso.datetime(),
});

const history = createPersistedList({
  name: "history",
  label: "History",
  version: 1,
  // Launch validates up to 1,000 entries.
  schema: z.compile(entrySchema),
});

export const historyCollection = history.collection;
/** Newest first. */
export const getHistoryEntries = history.getValue;

/** Newest first. */
export function useHistoryEntries(): readonly HistoryEntry[] {
  return history.useStore(({ value }) => value);
}

/**
 * Keeps the newest entries: at most `MAX_HISTORY_ENTRIES`, whose distinct payloads fit the budget.
 * Past the budget only entries with a payload go, so large sets do not erase small calculations.
 */
function pruneEntries(entries: readonly HistoryEntry[]): HistoryEntry[] {
  const keptPayloadIds = new Set<string>();
  let payloadBytes = 0;

  function admitValue(value: unknown): boolean {
    if (!isPayloadReference(value) || keptPayloadIds.has(value.payloadId)) return true;
    payloadBytes += value.byteCount;
    if (payloadBytes > MAX_HISTORY_PAYLOAD_BYTES) return false;
    keptPayloadIds.add(value.payloadId);
    return true;
  }

  return entries
    .filter((entry) => admitValue(entry.inputs) && admitValue(entry.result))
    .slice(0, MAX_HISTORY_ENTRIES);
}

export function addHistoryEntry(entry: HistoryEntry): void {
  history.setValue((entries) => pruneEntries([entry, ...entries]));
}

/** Returns the function that undoes the deletion. */
export function deleteHistoryEntry(id: string): () => void {
  const undoRemoval = history.removeRecord(id);
  return () => {
    undoRemoval();
    history.setValue(pruneEntries);
  };
}

export function clearHistory(): void {
  history.setValue([]);
}

/** Rejects when the entry's payload cannot be read. The tool validates the result. */
export async function loadHistoryInputs({ inputs }: HistoryEntry): Promise<unknown> {
  return isPayloadReference(inputs) ? loadPayload(inputs, z.unknown()) : inputs;
}
