import { MAX_SUMMARY_LENGTH } from "@/config/limits";
import type { TextPart } from "@/config/number-styles";
import type { NumberFormat } from "@/config/settings-types";
import { countBytes } from "@/core/storage/storage-limits";
import { formatTextParts, NO_VALUE } from "@/shared/format/format-number";

const MAX_SUMMARY_PARTS_BYTES = 640;
const ELLIPSIS = " … ";

/** Shortens `text` in the middle, since a summary starts or ends with its result. */
function shortenText(text: string): string {
  if (text.length <= MAX_SUMMARY_LENGTH) return text;
  const sideLength = Math.floor((MAX_SUMMARY_LENGTH - ELLIPSIS.length) / 2);
  return text.slice(0, sideLength) + ELLIPSIS + text.slice(-sideLength);
}

/** JSON has no non-finite numbers. */
function toStorablePart(part: TextPart): TextPart {
  if (typeof part === "string") return shortenText(part);
  return Number.isFinite(part.value) ? { value: part.value, style: part.style } : NO_VALUE;
}

function countPartBytes(part: TextPart): number {
  return countBytes(JSON.stringify(part)) + ",".length;
}

/** Returns the longest prefix of `parts` whose JSON fits `maxBytes`. */
function takeParts(parts: readonly TextPart[], maxBytes: number): TextPart[] {
  let byteCount = 0;
  const endIndex = parts.findIndex((part) => (byteCount += countPartBytes(part)) > maxBytes);
  return parts.slice(0, endIndex === -1 ? parts.length : endIndex);
}

/** Replaces whole parts in the middle with an ellipsis, so that no number is cut. */
function shortenParts(parts: readonly TextPart[]): readonly TextPart[] {
  if (takeParts(parts, MAX_SUMMARY_PARTS_BYTES).length === parts.length) return parts;
  const sideBytes = (MAX_SUMMARY_PARTS_BYTES - countPartBytes(ELLIPSIS)) / 2;
  const lastParts = takeParts([...parts].reverse(), sideBytes).reverse();
  return [...takeParts(parts, sideBytes), ELLIPSIS, ...lastParts];
}

/** Returns the summary fields of a history entry, each of bounded size. */
export function createSummary(
  parts: readonly TextPart[],
  format: NumberFormat,
): { summary: string; summaryParts: readonly TextPart[] } {
  const summaryParts = shortenParts(parts.map(toStorablePart));
  return { summary: shortenText(formatTextParts(summaryParts, format)), summaryParts };
}
