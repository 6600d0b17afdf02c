import dayjs from "dayjs";
import { use, useState } from "react";

import { useDevice } from "@/core/device/device";
import { showToast } from "@/core/feedback/toast";
import { createFileName } from "@/core/files/file-name";
import { CollectionsContext } from "@/core/storage/collections-context";
import { readSnapshot, restoreSnapshot } from "@/core/storage/snapshots";
import { countBytes } from "@/core/storage/storage-limits";
import {
  type Backup,
  type BackupError,
  encodeBackup,
  isSnapshotComplete,
  MAX_BACKUP_BYTES,
  parseBackup,
} from "@/features/settings/services/backup-file";

const SIZE_LIMIT = `${MAX_BACKUP_BYTES / 1024 / 1024} MB`;

const REFUSAL_MESSAGES: Record<BackupError, string> = {
  notBackup: "This is not a Quoin backup file.",
  incomplete: "This backup is cut off. Copy it to this device again.",
  damaged: "This backup is damaged. Try another one.",
  newer: "This backup is from a newer Quoin. Update Quoin to restore it.",
  tooLarge: `This file is too large for a Quoin backup, which holds up to ${SIZE_LIMIT}.`,
};

const FAILURE_MESSAGES = {
  save: "The backup file could not be made. Check the free space and try again.",
  open: "The file could not be read. Nothing was changed.",
  restore: "The backup could not be restored. Check the free space. Nothing was changed.",
};

type BackupTask = keyof typeof FAILURE_MESSAGES;

interface BackupState {
  readonly runningTask: BackupTask | null;
  /** Why the last task did not succeed. */
  readonly problem: string | null;
  /** A validated backup that awaits the user's confirmation. */
  readonly pendingBackup: Backup | null;
  readonly saveBackup: () => void;
  readonly openBackup: () => void;
  readonly confirmRestore: () => void;
  readonly dismissBackup: () => void;
}

export function useBackup(): BackupState {
  const collections = use(CollectionsContext);
  const { files } = useDevice();
  const [runningTask, setRunningTask] = useState<BackupTask | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [pendingBackup, setPendingBackup] = useState<Backup | null>(null);

  /** Runs one task at a time. `run` returns its problem for the user, or `null`. */
  async function runTask(task: BackupTask, run: () => Promise<string | null>): Promise<void> {
    if (runningTask !== null) return;
    setRunningTask(task);
    setProblem(null);
    setProblem(await run().catch(() => FAILURE_MESSAGES[task]));
    setRunningTask(null);
  }

  async function shareBackupFile(): Promise<string | null> {
    const snapshot = await readSnapshot(collections);
    const createdAt = new Date();
    const text = encodeBackup(snapshot, createdAt);
    if (countBytes(text) > MAX_BACKUP_BYTES) {
      return `A backup holds up to ${SIZE_LIMIT}. Delete some data sets and try again.`;
    }
    const fileName = createFileName("Quoin backup", dayjs(createdAt).format("YYYY-MM-DD"), "json");
    await files.shareTextFile({ fileName, text, mimeType: "application/json" });
    return isSnapshotComplete(snapshot, collections)
      ? null
      : "Some stored data could not be read, so the backup file leaves it out.";
  }

  async function pickBackupFile(): Promise<string | null> {
    const file = await files.pickTextFile({ maxBytes: MAX_BACKUP_BYTES });
    if (file.status === "cancelled") return null;
    const backup = file.status === "tooLarge" ? "tooLarge" : parseBackup(file.text, collections);
    if (typeof backup === "string") return `${REFUSAL_MESSAGES[backup]} Nothing was changed.`;
    setPendingBackup(backup);
    return null;
  }

  async function restoreBackup({ snapshot }: Backup): Promise<null> {
    await restoreSnapshot(snapshot, collections);
    showToast({ message: "Backup restored" });
    return null;
  }

  return {
    runningTask,
    problem,
    pendingBackup,
    saveBackup: () => void runTask("save", shareBackupFile),
    openBackup: () => void runTask("open", pickBackupFile),
    confirmRestore: () => {
      if (pendingBackup) void runTask("restore", () => restoreBackup(pendingBackup));
    },
    dismissBackup: () => setPendingBackup(null),
  };
}
