/**
 * The only module that calls AsyncStorage. It has two kinds of key: a *document* is read at launch
 * and replaced on change; a *payload* is immutable, read on demand, and kept for as long as a
 * document refers to it. Functions that write must run inside the write queue.
 */
import AsyncStorage from "@react-native-async-storage/async-storage";

import { findPayloadIds } from "./payload-reference";
import { countBytes, MAX_VALUE_BYTES } from "./storage-limits";

const DOCUMENT_PREFIX = "quoin/document/";
const PAYLOAD_PREFIX = "quoin/payload/";

/** Marks a document that exists and whose read failed. */
export const UNREADABLE = Symbol("unreadable");
/** A document's text; `null` when there is no such document. */
export type DocumentText = string | null | typeof UNREADABLE;

const unwrittenPayloads = new Map<string, string>();
const storedPayloadIds = new Set<string>();
const payloadIdsByDocument = new Map<string, ReadonlySet<string> | typeof UNREADABLE>();

function selectNames(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

async function writeValue(key: string, text: string): Promise<void> {
  const byteCount = countBytes(text);
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(`Value of ${key} has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
  }
  await AsyncStorage.setItem(key, text);
}

/** Forgets all state held in memory, and returns every document by name. Reads no payload. */
export async function openDatabase(): Promise<Map<string, DocumentText>> {
  unwrittenPayloads.clear();
  storedPayloadIds.clear();
  payloadIdsByDocument.clear();

  const keys = await AsyncStorage.getAllKeys();
  const documents = new Map<string, DocumentText>();
  // One read a key: `multiGet` fails as a whole when one value is unreadable.
  await Promise.all(
    selectNames(keys, DOCUMENT_PREFIX).map(async (name) => {
      const text: DocumentText = await AsyncStorage.getItem(DOCUMENT_PREFIX + name).catch(
        (): DocumentText => UNREADABLE,
      );
      documents.set(name, text);
      payloadIdsByDocument.set(name, text === UNREADABLE ? UNREADABLE : findPayloadIds(text ?? ""));
    }),
  );
  selectNames(keys, PAYLOAD_PREFIX).forEach((id) => storedPayloadIds.add(id));
  return documents;
}

/** Holds a payload in memory until the first write of a document that refers to it. */
export function stagePayload(id: string, text: string): void {
  unwrittenPayloads.set(id, text);
}

export async function readPayload(id: string): Promise<string | null> {
  return unwrittenPayloads.get(id) ?? AsyncStorage.getItem(PAYLOAD_PREFIX + id);
}

export async function writePayload(id: string, text: string): Promise<void> {
  await writeValue(PAYLOAD_PREFIX + id, text);
  storedPayloadIds.add(id);
  unwrittenPayloads.delete(id);
}

/** Writes the staged payloads that `text` refers to, and then the document. */
export async function writeDocument(name: string, text: string): Promise<void> {
  const payloadIds = findPayloadIds(text);
  for (const id of payloadIds) {
    const payloadText = unwrittenPayloads.get(id);
    if (payloadText !== undefined) await writePayload(id, payloadText);
  }
  await writeValue(DOCUMENT_PREFIX + name, text);
  payloadIdsByDocument.set(name, payloadIds);
}

export async function removeDocument(name: string): Promise<void> {
  await AsyncStorage.removeItem(DOCUMENT_PREFIX + name);
  payloadIdsByDocument.delete(name);
}

/**
 * Removes each payload that is neither in a stored document nor in `retainedIds`. Removes nothing
 * while a document is unreadable, since its references are unknown.
 */
export async function removeOrphanPayloads(retainedIds: readonly string[]): Promise<void> {
  const orphanIds = new Set(storedPayloadIds);
  retainedIds.forEach((id) => orphanIds.delete(id));
  for (const payloadIds of payloadIdsByDocument.values()) {
    if (payloadIds === UNREADABLE) return;
    payloadIds.forEach((id) => orphanIds.delete(id));
  }
  if (orphanIds.size === 0) return;

  await AsyncStorage.multiRemove([...orphanIds].map((id) => PAYLOAD_PREFIX + id));
  orphanIds.forEach((id) => storedPayloadIds.delete(id));
}
