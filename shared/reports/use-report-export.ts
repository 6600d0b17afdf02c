import { useDevice } from "@/core/device/device";
import { closeNumberPad } from "@/shared/forms/number-pad-store";
import { openScreen } from "@/shared/navigation/open-screen";
import { useNumberFormat } from "@/stores/settings-store";

import { usePreviewedReport } from "./previewed-report";
import type { Report } from "./report";
import { renderReportCsv } from "./report-csv";
import { createReportFileName } from "./report-file-name";
import { useFileShare } from "./use-file-share";

/** Called on each export. Returns `null` when there is nothing to export, having told the user why. */
export type ReportBuilder = () => Report | null;

interface ReportExport {
  /** Opens the preview, from which the user shares the PDF. */
  readonly exportPdf: () => void;
  /** Opens the share sheet, and resolves when it has closed or the failure is shown. */
  readonly exportCsv: () => Promise<void>;
  readonly isExportingCsv: boolean;
}

export function useReportExport(buildReport: ReportBuilder): ReportExport {
  const { files } = useDevice();
  const numberFormat = useNumberFormat();
  const { isSharing, startShare } = useFileShare(
    "The CSV file could not be shared. Check your free storage and try again.",
  );

  function exportPdf(): void {
    closeNumberPad();
    const report = buildReport();
    if (report === null) return;
    usePreviewedReport.setState({ report });
    openScreen("ReportPreview");
  }

  async function shareCsv(): Promise<void> {
    closeNumberPad();
    const report = buildReport();
    if (report === null) return;
    await files.shareTextFile({
      fileName: createReportFileName(report, { extension: "csv", createdAt: Date.now() }),
      text: renderReportCsv(report, numberFormat),
      mimeType: "text/csv",
    });
  }

  return { exportPdf, exportCsv: () => startShare(shareCsv), isExportingCsv: isSharing };
}
