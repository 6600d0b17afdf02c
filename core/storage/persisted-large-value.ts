import { useEffect } from "react";
import { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { readPayload } from "./database";
import { encodeDocument, migrateData } from "./document-format";
import { type PayloadReference, payloadReferenceSchema } from "./payload-reference";
import { createPayload } from "./payloads";
import { createCollection, type PersistedCollection } from "./persisted-collection";
import type { PersistedValueOptions } from "./persisted-value";
import { reportFault } from "./storage-faults";

export const SAVE_DELAY_MS = 1500;

interface PersistedLargeValue<T> {
  /** `value` is `null` until it has been loaded or set, and again after a restore. */
  readonly useStore: UseBoundStore<StoreApi<{ readonly value: T | null }>>;
  /** Loads the value when it is needed, and returns whether it is there. */
  readonly useIsLoaded: () => boolean;
  /** Never rejects: after a fault the user is told and the value is the default. */
  readonly loadValue: () => Promise<void>;
  /** Throws unless the value is loaded. */
  readonly getValue: () => T;
  /** A whole value can be set at any time; an updater needs the value loaded. */
  readonly setValue: (next: T | ((previous: T) => T)) => void;
  readonly collection: PersistedCollection;
}

/** The payload keeps its own format version, because it is migrated only when it is loaded. */
const pointerSchema = z
  .object({ version: z.int().positive(), payload: payloadReferenceSchema })
  .nullable();
type Pointer = { readonly version: number; readonly payload: PayloadReference } | null;

/**
 * Creates a store of one large value that is edited in place. It is read on first use, not at
 * launch, and written once edits pause or `flushWrites` is called.
 *
 * ```ts
 * const workingSet = createPersistedLargeValue({ name, label, version: 1, schema, getDefault });
 *
 * const isLoaded = workingSet.useIsLoaded(); // In the screen, which renders the editor once true
 * const pointCount = workingSet.useStore((state) => state.value?.points.length ?? 0);
 * workingSet.setValue((previous) => ({ ...previous, points })); // On each keystroke
 * ```
 */
export function createPersistedLargeValue<T extends object>(
  options: PersistedValueOptions<T>,
): PersistedLargeValue<T> {
  const { label, version, schema, getDefault } = options;
  const useStore = create<{ readonly value: T | null }>(() => ({ value: null }));
  let pointer: Pointer = null;
  let unserializedValue: T | null = null;

  const collection = createCollection<Pointer>(options, {
    parseData: (data) => ({ value: pointerSchema.parse(data) }),
    resetState(storedPointer = null) {
      pointer = storedPointer;
      unserializedValue = null;
      useStore.setState({ value: pointer === null ? getDefault() : null });
    },
    serializeState() {
      if (unserializedValue !== null) {
        pointer = { version, payload: createPayload(unserializedValue) };
        unserializedValue = null;
      }
      return JSON.stringify(pointer);
    },
  });

  /** A read that fails may succeed later, so it is not taken for damage. */
  async function readValue(source: Pointer): Promise<T | "unreadable" | "damaged"> {
    if (source === null) return getDefault();
    const text = await readPayload(source.payload.payloadId).catch(() => undefined);
    if (text === undefined) return "unreadable";
    if (text === null) return "damaged";
    try {
      return schema.parse(migrateData(JSON.parse(text), source.version, options));
    } catch {
      return "damaged";
    }
  }

  async function loadValue(): Promise<void> {
    if (useStore.getState().value !== null) return;
    const source = pointer;
    const value = await readValue(source);
    // An edit or a reload during the read takes precedence.
    if (useStore.getState().value !== null) return;
    if (pointer !== source) return loadValue();

    if (typeof value !== "string") return useStore.setState({ value });

    if (value === "unreadable") collection.markUnreadable();
    else collection.preserveDamagedText(encodeDocument(version, JSON.stringify(source)));
    reportFault({ label, type: value });
    useStore.setState({ value: getDefault() });
  }

  function useIsLoaded(): boolean {
    const isLoaded = useStore((state) => state.value !== null);
    useEffect(() => {
      if (!isLoaded) void loadValue();
    }, [isLoaded]);
    return isLoaded;
  }

  function getValue(): T {
    const { value } = useStore.getState();
    if (value === null) throw new Error(`Value of ${options.name} is not loaded`);
    return value;
  }

  function setValue(next: T | ((previous: T) => T)): void {
    const value = typeof next === "function" ? next(getValue()) : next;
    if (value === useStore.getState().value) return;
    unserializedValue = value;
    useStore.setState({ value });
    collection.queueSave(SAVE_DELAY_MS);
  }

  return { useStore, useIsLoaded, loadValue, getValue, setValue, collection };
}
