import { getLocales } from "expo-localization";
import { useEffect, useMemo, useState } from "react";

import { useDevice } from "@/core/device/device";
import { getPaperForRegion, type Paper } from "@/shared/reports/paper";
import type { Report } from "@/shared/reports/report";
import { createReportFileName } from "@/shared/reports/report-file-name";
import { renderReportHtml, type ReportDocument } from "@/shared/reports/report-html";
import { useFileShare } from "@/shared/reports/use-file-share";
import { useNumberFormat } from "@/stores/settings-store";

/** The pages are laid out again when typing pauses for this long. */
const TYPING_DEBOUNCE_MS = 700;

interface ReportPreview {
  /** `null` until the pages are first laid out. */
  readonly document: ReportDocument | null;
  readonly paper: Paper;
  readonly preparedFor: string;
  readonly setPreparedFor: (text: string) => void;
  readonly sharePdf: () => void;
  readonly isSharing: boolean;
}

export function useReportPreview(report: Report): ReportPreview {
  const { files } = useDevice();
  const numberFormat = useNumberFormat();
  const [paper] = useState(() => getPaperForRegion(getLocales()[0].regionCode));
  const [createdAt] = useState(Date.now);
  const [preparedFor, setPreparedFor] = useState("");
  const [document, setDocument] = useState<ReportDocument | null>(null);
  const { isSharing, startShare } = useFileShare(
    "The PDF could not be shared. Check your free storage and try again.",
  );
  const options = useMemo(
    () => ({ numberFormat, paper, createdAt, preparedFor }),
    [numberFormat, paper, createdAt, preparedFor],
  );

  useEffect(() => {
    const delay = options.preparedFor === "" ? 0 : TYPING_DEBOUNCE_MS;
    const timer = setTimeout(() => setDocument(renderReportHtml(report, options)), delay);
    return () => clearTimeout(timer);
  }, [report, options]);

  // The HTML is rendered again because `document` may lack the last characters typed.
  const sharePdf = (): void =>
    void startShare(() =>
      files.sharePdf({
        fileName: createReportFileName(report, { ...options, extension: "pdf" }),
        html: renderReportHtml(report, options).html,
        page: paper,
      }),
    );

  return { document, paper, preparedFor, setPreparedFor, sharePdf, isSharing };
}
