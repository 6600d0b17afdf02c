import { showErrorToast, showToast } from "@/core/feedback/toast";

import { removeOrphanPayloads } from "./database";
import { findPayloadIds } from "./payload-reference";

export const RETRY_DELAY_MS = 5000;

const FAILURE_MESSAGE = "Your latest changes could not be saved. Quoin will keep trying.";

/** Saves one document. A writer that is queued several times runs once, with the latest state. */
export interface Writer {
  readonly name: string;
  readonly serialize: () => string;
  readonly write: () => Promise<void>;
}

/** Receives the names of the documents just written. Resolves to true when it needs no more. */
export type WriteObserver = (writtenNames: readonly string[]) => Promise<boolean>;

const queuedWriters = new Set<Writer>();
const delayTimers = new Map<Writer, ReturnType<typeof setTimeout>>();
const retainedPayloadIds = new Map<string, readonly string[]>();
let lastTask: Promise<unknown> = Promise.resolve();
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let isFailing = false;
let writeObserver: WriteObserver | null = null;

/** Runs `task` after every earlier task and before every later one. */
export function runExclusively<T>(task: () => Promise<T>): Promise<T> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}

function cancelDelay(writer: Writer): void {
  clearTimeout(delayTimers.get(writer));
  delayTimers.delete(writer);
}

function getRetainedPayloadIds(): string[] {
  const queuedIds = [...queuedWriters].flatMap((writer) => [...findPayloadIds(writer.serialize())]);
  return queuedIds.concat(...retainedPayloadIds.values());
}

/** Reports the first failure of a series, and retries until the writes succeed. */
function handleOutcome(hasFailed: boolean): void {
  clearTimeout(retryTimer);
  if (hasFailed) retryTimer = setTimeout(() => void startWrites(), RETRY_DELAY_MS);
  if (hasFailed && !isFailing) showErrorToast(FAILURE_MESSAGE);
  isFailing = hasFailed;
}

async function writeQueuedDocuments(): Promise<void> {
  let hasFailed = false;
  const writtenNames: string[] = [];
  // One failing document must not hold back the others, whose writes may free space.
  for (const writer of [...queuedWriters]) {
    queuedWriters.delete(writer);
    try {
      await writer.write();
      writtenNames.push(writer.name);
    } catch {
      queuedWriters.add(writer);
      hasFailed = true;
    }
  }
  try {
    if (await writeObserver?.(writtenNames)) writeObserver = null;
    await removeOrphanPayloads(getRetainedPayloadIds());
  } catch {
    hasFailed = true;
  }
  handleOutcome(hasFailed);
}

function startWrites(): Promise<void> {
  return runExclusively(writeQueuedDocuments);
}

/** Queues `writer` now, or once `delayMs` has passed without another call for it. */
export function queueWrite(writer: Writer, delayMs = 0): void {
  cancelDelay(writer);
  if (delayMs > 0) {
    delayTimers.set(
      writer,
      setTimeout(() => queueWrite(writer), delayMs),
    );
  } else {
    queuedWriters.add(writer);
    void startWrites();
  }
}

/** Calls `observer` after each run of the queue, until it is done. */
export function observeWrites(observer: WriteObserver): void {
  writeObserver = observer;
}

/** Confirms an explicit save, unless writes are failing. A new failure replaces the confirmation. */
export function showSavedToast(itemName: string): void {
  if (isFailing) showErrorToast(FAILURE_MESSAGE);
  else showToast({ message: `Saved “${itemName}”` });
}

/** Keeps the payloads that the JSON `text` refers to, until the next call for `owner`. */
export function retainPayloads(owner: string, text: string): void {
  retainedPayloadIds.set(owner, [...findPayloadIds(text)]);
}

/** Attempts every queued, delayed and failed write now. Never rejects. */
export function flushWrites(): Promise<void> {
  for (const writer of [...delayTimers.keys()]) {
    cancelDelay(writer);
    queuedWriters.add(writer);
  }
  return startWrites();
}

/** Drops every write that has not happened, as the end of the process does. */
export function resetWriteQueue(): void {
  [...delayTimers.keys()].forEach(cancelDelay);
  queuedWriters.clear();
  retainedPayloadIds.clear();
  writeObserver = null;
  handleOutcome(false);
}
