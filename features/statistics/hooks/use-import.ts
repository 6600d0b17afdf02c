import { useMemo, useState } from "react";

import { MAX_IMPORT_BYTES, MAX_SAVED_NAME_LENGTH } from "@/config/limits";
import { readClipboardText } from "@/core/device/clipboard";
import { useDevice } from "@/core/device/device";
import { showErrorToast } from "@/core/feedback/toast";
import { replaceWorkingSet } from "@/features/statistics/data-set-actions";
import {
  parsePointTable,
  type PointTableChoices,
  type PointTableResult,
  toDataSet,
} from "@/features/statistics/services/parse-point-table";
import { loadWorkingSet } from "@/features/statistics/working-set-store";
import { openScreen } from "@/shared/navigation/open-screen";
import { IMPORT_TOO_LARGE_MESSAGE } from "@/shared/tables/read-table";
import { useSetting } from "@/stores/settings-store";

export interface ImportSource {
  readonly text: string;
  readonly fileName?: string;
  /** A file over the size limit is not read, and has no text. */
  readonly isTooLarge?: boolean;
}

interface ImportState {
  readonly source: ImportSource;
  readonly choices: PointTableChoices;
  /** Null while there is no text. */
  readonly result: PointTableResult | null;
  readonly isPickingFile: boolean;
  readonly setSource: (source: ImportSource) => void;
  readonly updateChoices: (changes: PointTableChoices) => void;
  readonly pasteText: () => Promise<void>;
  readonly pickFile: () => Promise<void>;
  readonly importRows: () => Promise<void>;
}

function toSetName(fileName = ""): string | null {
  return (
    fileName
      .replace(/\.\w+$/, "")
      .slice(0, MAX_SAVED_NAME_LENGTH)
      .trim() || null
  );
}

export function useImport(initialText: string): ImportState {
  const { files } = useDevice();
  const separator = useSetting("separator");
  const [source, setSourceState] = useState<ImportSource>({ text: initialText });
  const [choices, setChoices] = useState<PointTableChoices>({});
  const [isPickingFile, setIsPickingFile] = useState(false);

  const result = useMemo(() => {
    if (source.isTooLarge) return { error: IMPORT_TOO_LARGE_MESSAGE };
    const isBlank = source.text === "" && source.fileName === undefined;
    return isBlank ? null : parsePointTable(source.text, separator, choices);
  }, [source, separator, choices]);

  function setSource(nextSource: ImportSource): void {
    setSourceState(nextSource);
    setChoices({});
  }

  function updateChoices(changes: PointTableChoices): void {
    const changesColumns = "commaRole" in changes || "spaceRole" in changes;
    setChoices({ ...choices, ...(changesColumns && { mapping: undefined }), ...changes });
  }

  async function pasteText(): Promise<void> {
    const text = await readClipboardText();
    if (text === "") showErrorToast("There is nothing to paste. Copy some cells first.");
    else setSource({ text });
  }

  async function pickFile(): Promise<void> {
    setIsPickingFile(true);
    const file = await files.pickTextFile({ maxBytes: MAX_IMPORT_BYTES }).catch(() => null);
    setIsPickingFile(false);
    if (file === null)
      showErrorToast("Could not read that file. Save it as “CSV UTF-8” and try again.");
    else if (file.status === "picked") setSource({ text: file.text, fileName: file.fileName });
    else if (file.status === "tooLarge")
      setSource({ text: "", fileName: file.fileName, isTooLarge: true });
  }

  async function importRows(): Promise<void> {
    if (result === null || "error" in result) return;
    await loadWorkingSet();
    replaceWorkingSet(
      { ...toDataSet(result), name: toSetName(source.fileName), isModified: true },
      () => openScreen("Statistics"),
    );
  }

  return {
    source,
    choices,
    result,
    isPickingFile,
    setSource,
    updateChoices,
    pasteText,
    pickFile,
    importRows,
  };
}
