import { createFileName } from "@/core/files/file-name";

import type { Report } from "./report";
import { formatIsoDate } from "./report-text";

interface ReportFileNameOptions {
  readonly extension: "pdf" | "csv";
  /** Epoch milliseconds. */
  readonly createdAt: number;
  readonly preparedFor?: string;
}

/** Names the file after the title, the recipient or else a plain-text subtitle, and the date. */
export function createReportFileName(report: Report, options: ReportFileNameOptions): string {
  const subtitle = typeof report.subtitle === "string" ? report.subtitle : "";
  const subject = options.preparedFor?.trim() || subtitle;
  const baseName = subject ? `${report.title} - ${subject}` : report.title;
  return createFileName(baseName, formatIsoDate(options.createdAt), options.extension);
}
