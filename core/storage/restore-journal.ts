/**
 * A restore replaces several documents, and AsyncStorage has no transaction across keys on iOS.
 * So the new documents are first written as payloads, and one write of the journal commits them.
 * Until the journal is removed, a load takes its documents in place of the stored ones.
 */
import { z } from "zod";

import {
  type DocumentText,
  readPayload,
  removeDocument,
  UNREADABLE,
  writeDocument,
  writePayload,
} from "./database";
import { hashText } from "./payload-reference";
import type { WriteObserver } from "./write-queue";

export const JOURNAL_NAME = "restore-journal";

/** The text of documents by name, and of the payloads that they refer to by id. */
export interface Snapshot {
  readonly documents: ReadonlyMap<string, string>;
  readonly payloads: ReadonlyMap<string, string>;
}

const journalSchema = z.looseObject({
  version: z.literal(1),
  documents: z.array(z.object({ name: z.string(), payloadId: z.string() })),
});

export async function writeJournal(snapshot: Snapshot): Promise<void> {
  // The journal lists every payload, so that none counts as an orphan before the replay.
  const payloads = [];
  for (const [payloadId, text] of snapshot.payloads) {
    await writePayload(payloadId, text);
    payloads.push({ payloadId });
  }
  const documents = [];
  for (const [name, text] of snapshot.documents) {
    const payloadId = hashText(text);
    await writePayload(payloadId, text);
    documents.push({ name, payloadId });
  }
  await writeDocument(JOURNAL_NAME, JSON.stringify({ version: 1, documents, payloads }));
}

/** Returns the journal's documents by name. Rejects unless all of them can be read. */
export async function readJournal(journalText: DocumentText): Promise<Map<string, string>> {
  const documents = new Map<string, string>();
  if (journalText === null) return documents;
  if (journalText === UNREADABLE) throw new Error("The restore journal is unreadable");

  for (const { name, payloadId } of journalSchema.parse(JSON.parse(journalText)).documents) {
    const text = await readPayload(payloadId);
    if (text === null) throw new Error(`Payload ${payloadId} of document ${name} is missing`);
    documents.set(name, text);
  }
  return documents;
}

/**
 * Returns the observer that takes each of `names` out of the journal once it is written, and removes
 * the journal with the last. A replay then cannot undo later edits because another document failed.
 */
export function createJournalPruner(journalText: string, names: readonly string[]): WriteObserver {
  const journal = journalSchema.parse(JSON.parse(journalText));
  const pendingNames = new Set(names);
  return async (writtenNames) => {
    writtenNames.forEach((name) => pendingNames.delete(name));
    const documents = journal.documents.filter(({ name }) => pendingNames.has(name));
    if (documents.length === 0) await removeDocument(JOURNAL_NAME);
    else await writeDocument(JOURNAL_NAME, JSON.stringify({ ...journal, documents }));
    return documents.length === 0;
  };
}
