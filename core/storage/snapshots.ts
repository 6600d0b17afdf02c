import { readPayload } from "./database";
import { reloadCollections } from "./load-collections";
import { findPayloadIds, hashText } from "./payload-reference";
import type { PersistedCollection } from "./persisted-collection";
import { type Snapshot, writeJournal } from "./restore-journal";
import { flushWrites, runExclusively } from "./write-queue";

/**
 * Returns the state in memory, with its payloads. It leaves out read-only kinds, whose state in
 * memory is not the user's data, and payloads that are missing or corrupt. Rejects if a read fails.
 */
export function readSnapshot(collections: readonly PersistedCollection[]): Promise<Snapshot> {
  return runExclusively(async () => {
    const documents = new Map(
      collections
        .filter((collection) => !collection.isReadOnly())
        .map((collection) => [collection.name, collection.serialize()]),
    );
    const payloads = new Map<string, string>();
    for (const id of findPayloadIds([...documents.values()].join())) {
      const text = await readPayload(id);
      if (text !== null && hashText(text) === id) payloads.set(id, text);
    }
    return { documents, payloads };
  });
}

/**
 * Replaces each kind that `snapshot` holds, all or none, and reloads `collections`. Rejects, with
 * nothing changed, when the snapshot cannot be written.
 */
export async function restoreSnapshot(
  snapshot: Snapshot,
  collections: readonly PersistedCollection[],
): Promise<void> {
  await flushWrites();
  try {
    await runExclusively(async () => {
      await writeJournal(snapshot);
      await reloadCollections(collections);
    });
  } catch (error) {
    // Removes the payloads of the failed attempt.
    await flushWrites();
    throw error;
  }
}
