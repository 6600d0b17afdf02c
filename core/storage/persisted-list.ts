import type { z } from "zod";
import { create } from "zustand";

import { migrateData, type ParsedData } from "./document-format";
import { type CollectionOptions, createCollection } from "./persisted-collection";
import { bindStore, type PersistedValue } from "./persisted-value";
import { retainPayloads } from "./write-queue";

interface StoredRecord {
  readonly id: string;
}

interface PersistedListOptions<T> extends CollectionOptions {
  /** The schema of one record. Migrations also receive one record. */
  readonly schema: z.ZodType<T>;
}

interface PersistedList<T> extends PersistedValue<readonly T[]> {
  /**
   * Removes a record and returns the function that puts it back. That function, and the record's
   * payloads, last until the next removal or reload.
   */
  readonly removeRecord: (id: string) => () => void;
}

function parseRecords<T extends StoredRecord>(
  data: unknown,
  storedVersion: number,
  options: PersistedListOptions<T>,
): ParsedData<readonly T[]> {
  if (!Array.isArray(data)) throw new TypeError(`Data of ${options.name} is not an array`);

  const recordsById = new Map<string, T>();
  const invalidRecords: unknown[] = [];
  for (const storedRecord of data) {
    try {
      const record = options.schema.parse(migrateData(storedRecord, storedVersion, options));
      if (recordsById.has(record.id)) invalidRecords.push(storedRecord);
      else recordsById.set(record.id, record);
    } catch {
      invalidRecords.push(storedRecord);
    }
  }
  return { value: [...recordsById.values()], recordCount: recordsById.size, invalidRecords };
}

/**
 * Creates a store of immutable records with unique ids, empty by default. Each record is validated
 * separately, so an invalid one loses no other. For large records, see `payloads.ts`.
 */
export function createPersistedList<T extends StoredRecord>(
  options: PersistedListOptions<T>,
): PersistedList<T> {
  const useStore = create<{ readonly value: readonly T[] }>(() => ({ value: [] }));
  const jsonByRecord = new WeakMap<T, string>();
  let removedRecord: T | undefined;

  /** Memoized, so that a change serializes only the records that are new. */
  function serializeRecord(record: T): string {
    let json = jsonByRecord.get(record);
    if (json === undefined) {
      json = JSON.stringify(record);
      jsonByRecord.set(record, json);
    }
    return json;
  }

  const collection = createCollection<readonly T[]>(options, {
    parseData: (data, storedVersion) => parseRecords(data, storedVersion, options),
    resetState(value = []) {
      removedRecord = undefined;
      useStore.setState({ value });
    },
    serializeState: () => `[${useStore.getState().value.map(serializeRecord).join(",")}]`,
  });
  const store = bindStore(useStore, collection);

  function insertBefore(record: T, nextId: string | undefined): void {
    store.setValue((records) => {
      const nextIndex = records.findIndex(({ id }) => id === nextId);
      const index = nextIndex === -1 ? records.length : nextIndex;
      return [...records.slice(0, index), record, ...records.slice(index)];
    });
  }

  function removeRecord(id: string): () => void {
    const records = store.getValue();
    const index = records.findIndex((record) => record.id === id);
    if (index === -1) return () => undefined;

    const record = records[index];
    removedRecord = record;
    retainPayloads(options.name, serializeRecord(record));
    store.setValue(records.filter((other) => other !== record));

    return () => {
      if (removedRecord !== record) return;
      removedRecord = undefined;
      insertBefore(record, records[index + 1]?.id);
    };
  }

  return { ...store, removeRecord };
}
