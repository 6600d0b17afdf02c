import AsyncStorage from "@react-native-async-storage/async-storage";

import { MAX_DATABASE_BYTES } from "@/core/storage/storage-limits";

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

/** The state and the fault switches of the storage double. */
export interface StorageDouble {
  readonly values: Map<string, string>;
  /** The key of every read and of every successful write or removal, in order. */
  readonly readKeys: string[];
  readonly writtenKeys: string[];
  capacityBytes: number;
  /** Every write after this many more fails. Zero is a stopped process or a broken disk. */
  remainingWriteCount: number;
  isReadFailing: (key: string) => boolean;
  isWriteFailing: (key: string) => boolean;
  getWriteDelayMs: () => number;
  getTotalBytes: () => number;
  getPayloadKeys: () => string[];
}

export function getDocumentKey(name: string): string {
  return `quoin/document/${name}`;
}

export function getPayloadKey(id: string): string {
  return `quoin/payload/${id}`;
}

export function isPayloadKey(key: string): boolean {
  return key.startsWith(getPayloadKey(""));
}

/**
 * Makes the AsyncStorage mock an empty database with Android's limits: a value above the cursor
 * window is written and then cannot be read, and a write past the capacity fails.
 */
export function installStorageDouble(): StorageDouble {
  const values = new Map<string, string>();
  const byteCounts = new Map<string, number>();
  const storage: StorageDouble = {
    values,
    readKeys: [],
    writtenKeys: [],
    capacityBytes: MAX_DATABASE_BYTES,
    remainingWriteCount: Infinity,
    isReadFailing: () => false,
    isWriteFailing: () => false,
    getWriteDelayMs: () => 0,
    getTotalBytes: () => [...values.keys()].reduce((sum, key) => sum + getByteCount(key), 0),
    getPayloadKeys: () => [...values.keys()].filter(isPayloadKey),
  };

  function getByteCount(key: string): number {
    return byteCounts.get(key) ?? Buffer.byteLength(values.get(key) ?? "");
  }

  function commitWrite(key: string): void {
    if (storage.remainingWriteCount === 0 || storage.isWriteFailing(key)) {
      throw new Error("disk I/O error");
    }
    storage.remainingWriteCount--;
    storage.writtenKeys.push(key);
  }

  async function getItem(key: string): Promise<string | null> {
    storage.readKeys.push(key);
    if (storage.isReadFailing(key)) throw new Error("disk I/O error");
    if (getByteCount(key) > CURSOR_WINDOW_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return values.get(key) ?? null;
  }

  async function setItem(key: string, value: string): Promise<void> {
    const delayMs = storage.getWriteDelayMs();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    const byteCount = Buffer.byteLength(value);
    if (storage.getTotalBytes() - getByteCount(key) + byteCount > storage.capacityBytes) {
      throw new Error("database or disk is full");
    }
    commitWrite(key);
    values.set(key, value);
    byteCounts.set(key, byteCount);
  }

  async function removeItem(key: string): Promise<void> {
    commitWrite(key);
    values.delete(key);
    byteCounts.delete(key);
  }

  const mock = jest.mocked(AsyncStorage);
  mock.getItem.mockImplementation(getItem);
  mock.setItem.mockImplementation(setItem);
  mock.removeItem.mockImplementation(removeItem);
  mock.getAllKeys.mockImplementation(async () => [...values.keys()]);
  mock.multiRemove.mockImplementation(async (keys) => {
    for (const key of keys) await removeItem(key);
  });
  mock.clear.mockImplementation(async () => {
    values.clear();
    byteCounts.clear();
  });
  return storage;
}
