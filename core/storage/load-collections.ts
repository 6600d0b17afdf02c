import { type DocumentText, openDatabase, UNREADABLE } from "./database";
import type { PersistedCollection } from "./persisted-collection";
import { createJournalPruner, JOURNAL_NAME, readJournal } from "./restore-journal";
import { showFaultToast, type StorageFault, useStorageFaults } from "./storage-faults";
import { flushWrites, observeWrites, resetWriteQueue, runExclusively } from "./write-queue";

interface StoredState {
  readonly documents: ReadonlyMap<string, DocumentText>;
  readonly restoredDocuments: ReadonlyMap<string, string>;
}

async function readStoredState(): Promise<StoredState> {
  const documents = await openDatabase();
  return { documents, restoredDocuments: await readJournal(documents.get(JOURNAL_NAME) ?? null) };
}

/** The body of `loadCollections`, for a caller that already runs inside the write queue. */
export async function reloadCollections(
  collections: readonly PersistedCollection[],
): Promise<void> {
  // Without the key list or the journal the true state is unknown, so every kind is unreadable.
  const state = await readStoredState().catch(() => null);
  resetWriteQueue();

  const faults: StorageFault[] = [];
  for (const collection of collections) {
    const { name, label } = collection;
    const restoredText = state?.restoredDocuments.get(name);
    const text = state ? (restoredText ?? state.documents.get(name) ?? null) : UNREADABLE;
    const type = collection.reload(text);
    if (type !== null) faults.push({ label, type });
    if (restoredText !== undefined) collection.queueSave();
  }
  const journalText = state?.documents.get(JOURNAL_NAME);
  if (typeof journalText === "string") {
    const writableNames = collections.filter((kind) => !kind.isReadOnly()).map(({ name }) => name);
    observeWrites(createJournalPruner(journalText, writableNames));
  }

  useStorageFaults.setState(faults, true);
  showFaultToast(faults);
  // Removes the orphans that an interrupted write left.
  if (state) void flushWrites();
}

/**
 * Resets every collection from storage, completing an interrupted restore, and tells the user of
 * faults. Never rejects. Delayed and failed writes are dropped, so a second call is a restart.
 */
export function loadCollections(collections: readonly PersistedCollection[]): Promise<void> {
  return runExclusively(() => reloadCollections(collections));
}
