import { z } from "zod";

import { findPayloadIds, hashText } from "@/core/storage/payload-reference";
import type { PersistedCollection } from "@/core/storage/persisted-collection";
import type { Snapshot } from "@/core/storage/restore-journal";
import { countBytes, MAX_DATABASE_BYTES, MAX_VALUE_BYTES } from "@/core/storage/storage-limits";

export const MAX_BACKUP_BYTES = MAX_DATABASE_BYTES;

const FORMAT_NAME = "quoin-backup";
const FORMAT_VERSION = 1;
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;

export type BackupError = "notBackup" | "incomplete" | "damaged" | "newer" | "tooLarge";

export interface BackupItem {
  readonly collection: PersistedCollection;
  /** Absent unless the kind is a list. */
  readonly recordCount?: number;
}

export interface Backup {
  readonly createdAt: string;
  readonly items: readonly BackupItem[];
  readonly snapshot: Snapshot;
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

const bodySchema = z.object({
  createdAt: z.iso.datetime(),
  documents: z.record(z.string(), z.unknown()),
  /** `null` is a payload that was already lost when the backup was made. */
  payloads: z.record(z.string(), z.string().nullable()),
});

function findReferencedIds(documents: Snapshot["documents"]): string[] {
  return [...findPayloadIds([...documents.values()].join())];
}

/** Returns whether `snapshot` holds every collection and every payload that they refer to. */
export function isSnapshotComplete(
  { documents, payloads }: Snapshot,
  collections: readonly PersistedCollection[],
): boolean {
  return (
    collections.every(({ name }) => documents.has(name)) &&
    findReferencedIds(documents).every((id) => payloads.has(id))
  );
}

export function encodeBackup({ documents, payloads }: Snapshot, createdAt: Date): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: createdAt.toISOString(),
    documents: Object.fromEntries([...documents].map(([name, text]) => [name, JSON.parse(text)])),
    payloads: Object.fromEntries(
      findReferencedIds(documents).map((id) => [id, payloads.get(id) ?? null]),
    ),
  });
}

function parseBody(
  { createdAt, documents, payloads }: z.infer<typeof bodySchema>,
  collections: readonly PersistedCollection[],
): Backup | BackupError {
  const knownNames = new Set(collections.map(({ name }) => name));
  if (Object.keys(documents).some((name) => !knownNames.has(name))) return "newer";

  const items: BackupItem[] = [];
  const documentTexts = new Map<string, string>();
  for (const collection of collections.filter(({ name }) => name in documents)) {
    const { name, inspect } = collection;
    const text = JSON.stringify(documents[name]);
    if (countBytes(text) > MAX_VALUE_BYTES) return "tooLarge";
    const { fault, recordCount } = inspect(text);
    if (fault !== null) return fault === "newer" ? "newer" : "damaged";
    items.push({ collection, recordCount });
    documentTexts.set(name, text);
  }
  if (items.length === 0) return "damaged";

  const payloadTexts = new Map<string, string>();
  for (const id of findReferencedIds(documentTexts)) {
    const text: string | null | undefined = payloads[id];
    if (text === null) continue;
    if (typeof text !== "string") return "damaged";
    if (countBytes(text) > MAX_VALUE_BYTES) return "tooLarge";
    if (hashText(text) !== id) return "damaged";
    payloadTexts.set(id, text);
  }
  return { createdAt, items, snapshot: { documents: documentTexts, payloads: payloadTexts } };
}

/** Validates a whole backup file against `collections`, and changes nothing. */
export function parseBackup(
  text: string,
  collections: readonly PersistedCollection[],
): Backup | BackupError {
  let file: unknown;
  try {
    file = JSON.parse(text);
  } catch {
    return text.startsWith(FILE_PREFIX) ? "incomplete" : "notBackup";
  }

  const header = headerSchema.safeParse(file);
  if (!header.success) return "notBackup";
  if (header.data.version > FORMAT_VERSION) return "newer";

  const body = bodySchema.safeParse(file);
  return body.success ? parseBody(body.data, collections) : "damaged";
}
