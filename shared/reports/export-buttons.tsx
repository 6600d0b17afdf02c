import type { ReactElement } from "react";

import { Button, ButtonRow } from "@/shared/components/button";

import { type ReportBuilder, useReportExport } from "./use-report-export";

interface ExportButtonsProps {
  readonly buildReport: ReportBuilder;
}

export function ExportButtons({ buildReport }: ExportButtonsProps): ReactElement {
  const { exportPdf, exportCsv, isExportingCsv } = useReportExport(buildReport);
  return (
    <ButtonRow>
      <Button
        tone="secondary"
        icon="file-document-outline"
        label="Export PDF"
        onPress={exportPdf}
      />
      <Button
        tone="secondary"
        icon="file-table-outline"
        label="Export CSV"
        isBusy={isExportingCsv}
        onPress={exportCsv}
      />
    </ButtonRow>
  );
}
