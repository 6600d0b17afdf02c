/** Paper dimensions in points (1/72 inch). */
export interface PageGeometry {
  readonly width: number;
  readonly height: number;
  readonly margin: number;
}

export interface PdfFile {
  /** A file name with its extension and without path separators; see `createFileName`. */
  readonly fileName: string;
  readonly html: string;
  readonly page: PageGeometry;
}

export interface TextFile {
  /** A file name with its extension and without path separators; see `createFileName`. */
  readonly fileName: string;
  readonly text: string;
  readonly mimeType: string;
}

export interface PickTextFileOptions {
  readonly maxBytes: number;
  /** Every file is selectable when absent. Android providers report unreliable MIME types. */
  readonly mimeTypes?: readonly string[];
}

export type PickTextFileResult =
  | { readonly status: "picked"; readonly fileName: string; readonly text: string }
  | { readonly status: "tooLarge"; readonly fileName: string }
  | { readonly status: "cancelled" };

/**
 * The boundary to the device's printer, share sheet and file picker. Every method rejects on
 * failure. A share resolves when the sheet closes, whether the user sent the file or cancelled.
 */
export interface FileGateway {
  readonly sharePdf: (file: PdfFile) => Promise<void>;
  readonly shareTextFile: (file: TextFile) => Promise<void>;
  readonly pickTextFile: (options: PickTextFileOptions) => Promise<PickTextFileResult>;
}
