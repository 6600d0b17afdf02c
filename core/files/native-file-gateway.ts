import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import type {
  FileGateway,
  PdfFile,
  PickTextFileOptions,
  PickTextFileResult,
  TextFile,
} from "./file-gateway";

const EXPORT_DIRECTORY_NAME = "exports";

/**
 * Empties the export directory and returns the path of `fileName` in it. A file is deleted by the
 * next export, not after its own share: on Android the receiving app reads it after the sheet closes.
 */
function prepareExportFile(fileName: string): File {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (exportDirectory.exists) exportDirectory.delete();
  exportDirectory.create();
  return new File(exportDirectory, fileName);
}

async function sharePdf({ fileName, html, page }: PdfFile): Promise<void> {
  const exportFile = prepareExportFile(fileName);
  const { width, height, margin } = page;
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // iOS reads `margins`; Android reads the `@page` rule in `html`.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android otherwise applies the system font scale, which invalidates the pagination.
    textZoom: 100,
  });
  await new File(uri).move(exportFile);
  await shareAsync(exportFile.uri, { mimeType: "application/pdf", dialogTitle: fileName });
}

async function shareTextFile({ fileName, text, mimeType }: TextFile): Promise<void> {
  const exportFile = prepareExportFile(fileName);
  exportFile.write(text);
  await shareAsync(exportFile.uri, { mimeType, dialogTitle: fileName });
}

async function pickTextFile({
  maxBytes,
  mimeTypes = ["*/*"],
}: PickTextFileOptions): Promise<PickTextFileResult> {
  const result = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
  if (result.canceled) return { status: "cancelled" };

  const { name: fileName, uri } = result.assets[0];
  const cachedCopy = new File(uri);
  try {
    if (cachedCopy.size > maxBytes) return { status: "tooLarge", fileName };
    return { status: "picked", fileName, text: await cachedCopy.text() };
  } finally {
    cachedCopy.delete();
  }
}

export const nativeFileGateway: FileGateway = { sharePdf, shareTextFile, pickTextFile };
