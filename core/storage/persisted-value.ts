import type { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { migrateData } from "./document-format";
import {
  type CollectionOptions,
  createCollection,
  type PersistedCollection,
} from "./persisted-collection";

export interface PersistedValueOptions<T> extends CollectionOptions {
  readonly schema: z.ZodType<T>;
  readonly getDefault: () => T;
}

export interface PersistedValue<T> {
  readonly useStore: UseBoundStore<StoreApi<{ readonly value: T }>>;
  readonly getValue: () => T;
  /** Changes the value at once and queues the write. */
  readonly setValue: (next: T | ((previous: T) => T)) => void;
  readonly collection: PersistedCollection;
}

/** Returns the accessors of a store whose every change saves `collection`. */
export function bindStore<T>(
  useStore: PersistedValue<T>["useStore"],
  collection: PersistedCollection,
): PersistedValue<T> {
  const getValue = (): T => useStore.getState().value;
  return {
    useStore,
    collection,
    getValue,
    setValue(next) {
      const value = typeof next === "function" ? (next as (previous: T) => T)(getValue()) : next;
      if (value === getValue()) return;
      useStore.setState({ value });
      collection.queueSave();
    },
  };
}

/** Creates a store of one small JSON value that is read at launch and written on each change. */
export function createPersistedValue<T>(options: PersistedValueOptions<T>): PersistedValue<T> {
  const { schema, getDefault } = options;
  const useStore = create<{ readonly value: T }>(() => ({ value: getDefault() }));
  const collection = createCollection<T>(options, {
    parseData: (data, storedVersion) => ({
      value: schema.parse(migrateData(data, storedVersion, options)),
    }),
    resetState: (value = getDefault()) => useStore.setState({ value }),
    serializeState: () => JSON.stringify(useStore.getState().value),
  });
  return bindStore(useStore, collection);
}
