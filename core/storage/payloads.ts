/**
 * A payload is a large JSON value under a key of its own. It is not read at launch, identical
 * values are stored once, and it is removed when no record refers to it.
 *
 * A kind's own key is limited to 2 MB for all its records, so a saved list keeps each record's
 * rows or points in a payload:
 *
 * ```ts
 * const savedSets = createPersistedList({
 *   name: "data-sets",
 *   label: "Data sets",
 *   version: 1,
 *   schema: z.object({ id: z.string(), name: z.string(), points: payloadReferenceSchema }),
 * });
 *
 * savedSets.setValue((sets) => [{ id, name, points: createPayload(points) }, ...sets]); // Save
 * const points = await loadPayload(savedSet.points, pointsSchema); // Open; rejects on a fault
 * showUndoToast("Data set deleted", savedSets.removeRecord(savedSet.id)); // Delete
 * ```
 *
 * For a large value that is being edited, see `createPersistedLargeValue`.
 */
import type { z } from "zod";

import { readPayload, stagePayload } from "./database";
import { createPayloadReference, type PayloadReference } from "./payload-reference";

/** Returns the reference to put in a record. The payload is written together with that record. */
export function createPayload(value: unknown): PayloadReference {
  return createPayloadFromJson(JSON.stringify(value));
}

export function createPayloadFromJson(text: string): PayloadReference {
  const reference = createPayloadReference(text);
  stagePayload(reference.payloadId, text);
  return reference;
}

/**
 * Rejects when the payload is missing, unreadable or invalid. Payloads are never rewritten, so
 * `schema` must accept every shape that a release has stored.
 */
export async function loadPayload<T>(
  { payloadId }: PayloadReference,
  schema: z.ZodType<T>,
): Promise<T> {
  const text = await readPayload(payloadId);
  if (text === null) throw new Error(`Payload ${payloadId} is missing`);
  return schema.parse(JSON.parse(text));
}
