import { z } from "zod";

import { countBytes } from "./storage-limits";

/** Stands in a stored record for a large value that has a key of its own. */
export interface PayloadReference {
  readonly payloadId: string;
  readonly byteCount: number;
}

const ID_LENGTH = 16;
const ID_MARKER = '"payloadId":"';

export const payloadReferenceSchema: z.ZodType<PayloadReference> = z.object({
  payloadId: z.string().length(ID_LENGTH),
  byteCount: z.int().nonnegative(),
});

export function isPayloadReference(value: unknown): value is PayloadReference {
  return typeof value === "object" && value !== null && "payloadId" in value;
}

function formatHex(word: number): string {
  return (word >>> 0).toString(16).padStart(8, "0");
}

/**
 * Returns a 64-bit, non-cryptographic hash of `text` as 16 hexadecimal digits. Stored payloads and
 * backup files are named by it, so the algorithm is part of the storage format.
 */
export function hashText(text: string): string {
  const { imul } = Math;
  const { length } = text;
  let high = length;
  let low = 0x41c6ce57;
  // Two code units a step. Past the end `charCodeAt` is NaN, which shifts to 0.
  for (let index = 0; index < length; index += 2) {
    low = imul(low ^ text.charCodeAt(index) ^ (text.charCodeAt(index + 1) << 16), 0x9e3779b1);
    low ^= low >>> 15;
    high = ((high << 5) - high + low) | 0;
  }
  return formatHex(high) + formatHex(low);
}

export function createPayloadReference(text: string): PayloadReference {
  return { payloadId: hashText(text), byteCount: countBytes(text) };
}

/**
 * Returns the id of every payload reference in the JSON `text`. It scans and does not parse, so it
 * also finds those of damaged data and of a newer format. A user's text cannot match, because JSON
 * escapes its quotes.
 */
export function findPayloadIds(text: string): Set<string> {
  const ids = new Set<string>();
  let markerIndex = text.indexOf(ID_MARKER);
  while (markerIndex !== -1) {
    const idIndex = markerIndex + ID_MARKER.length;
    ids.add(text.slice(idIndex, idIndex + ID_LENGTH));
    markerIndex = text.indexOf(ID_MARKER, idIndex);
  }
  return ids;
}
