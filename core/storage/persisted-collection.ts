import { type DocumentText, UNREADABLE, writeDocument } from "./database";
import {
  decodeDocument,
  type DocumentFormat,
  encodeDocument,
  type ParsedData,
} from "./document-format";
import { hashText } from "./payload-reference";
import { type FaultType, showFaultToast } from "./storage-faults";
import { queueWrite, type Writer } from "./write-queue";

export interface CollectionOptions extends DocumentFormat {
  /** Names the storage key and the fixture. It never changes after a release. */
  readonly name: string;
  /** The kind's name for users, such as "Settings". */
  readonly label: string;
}

export interface DocumentReport {
  readonly fault: FaultType | null;
  /** Absent unless the kind is a list. */
  readonly recordCount?: number;
}

/** One stored kind, as start-up, backup and restore see it. */
export interface PersistedCollection {
  readonly name: string;
  readonly label: string;
  readonly version: number;
  /** Validates a document and changes nothing. */
  readonly inspect: (text: string) => DocumentReport;
  /** Replaces the state in memory with the document's. */
  readonly reload: (text: DocumentText) => FaultType | null;
  /** Returns the document of the state in memory. */
  readonly serialize: () => string;
  /** True when the stored document could not be opened and must not be replaced. */
  readonly isReadOnly: () => boolean;
  /** Call before an explicit save. When the kind is read-only, tells the user and returns false. */
  readonly ensureWritable: () => boolean;
  readonly queueSave: (delayMs?: number) => void;
}

interface StateAdapter<T> {
  readonly parseData: (data: unknown, storedVersion: number) => ParsedData<T>;
  /** Receives `undefined` when nothing usable is stored. */
  readonly resetState: (value: T | undefined) => void;
  readonly serializeState: () => string;
}

interface Collection extends PersistedCollection {
  /** Has `text` copied to a document of its own before the next write. */
  readonly preserveDamagedText: (text: string) => void;
  /** Makes the kind read-only until the next load. */
  readonly markUnreadable: () => void;
}

/** The fault handling that values, lists and large values share. */
export function createCollection<T>(
  { name, label, version }: CollectionOptions,
  { parseData, resetState, serializeState }: StateAdapter<T>,
): Collection {
  let readOnlyFault: FaultType | null = null;
  let hasReportedReadOnly = false;
  let damagedText: string | null = null;

  function serialize(): string {
    return encodeDocument(version, serializeState());
  }

  const writer: Writer = {
    name,
    serialize,
    async write() {
      if (damagedText !== null) {
        await writeDocument(`damaged/${name}/${hashText(damagedText)}`, damagedText);
        damagedText = null;
      }
      await writeDocument(name, serialize());
    },
  };

  function ensureWritable(): boolean {
    if (readOnlyFault !== null) showFaultToast([{ label, type: readOnlyFault }]);
    return readOnlyFault === null;
  }

  return {
    name,
    label,
    version,
    serialize,
    isReadOnly: () => readOnlyFault !== null,
    ensureWritable,

    inspect(text) {
      const { fault, parsed } = decodeDocument(text, version, parseData);
      return { fault, recordCount: parsed?.recordCount };
    },

    reload(text) {
      const decoded = typeof text === "string" ? decodeDocument(text, version, parseData) : null;
      const fault = text === UNREADABLE ? "unreadable" : (decoded?.fault ?? null);
      damagedText = decoded?.fault === "damaged" ? decoded.damagedText : null;
      readOnlyFault = fault === "damaged" ? null : fault;
      hasReportedReadOnly = false;
      resetState(decoded?.parsed?.value);
      return fault;
    },

    queueSave(delayMs) {
      if (readOnlyFault === null) {
        queueWrite(writer, delayMs);
      } else if (!hasReportedReadOnly) {
        hasReportedReadOnly = true;
        ensureWritable();
      }
    },

    preserveDamagedText(text) {
      damagedText = text;
    },

    markUnreadable() {
      readOnlyFault = "unreadable";
    },
  };
}
