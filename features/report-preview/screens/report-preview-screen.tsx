import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/config/design-tokens";
import { PageViewer } from "@/features/report-preview/components/page-viewer";
import { useReportPreview } from "@/features/report-preview/hooks/use-report-preview";
import { Button } from "@/shared/components/button";
import { Column, Divider } from "@/shared/components/layout";
import { Screen, useIsWideLayout } from "@/shared/components/screen";
import { Text } from "@/shared/components/text";
import { TextField } from "@/shared/forms/text-field";
import { usePreviewedReport } from "@/shared/reports/previewed-report";
import type { Report } from "@/shared/reports/report";

const MAX_RECIPIENT_LENGTH = 80;

export function ReportPreviewScreen(): ReactElement {
  const report = usePreviewedReport((state) => state.report);
  return <Screen title="PDF preview">{report && <ReportPreview report={report} />}</Screen>;
}

function ReportPreview({ report }: { readonly report: Report }): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { document, paper, preparedFor, setPreparedFor, sharePdf, isSharing } =
    useReportPreview(report);
  const pageCountText = document?.pageCount === 1 ? "1 page" : `${document?.pageCount} pages`;

  return (
    <>
      <Text variant="secondary" color="$textSecondary" paddingHorizontal="$lg" paddingBottom="$sm">
        {document ? `${pageCountText} · ${paper.name} · Pinch to zoom` : paper.name}
      </Text>
      <Divider />
      <PageViewer html={document?.html ?? null} />
      <Divider />
      <Column
        flexDirection={isWide ? "row" : "column"}
        alignItems={isWide ? "flex-end" : "stretch"}
        gap="$md"
        paddingHorizontal="$lg"
        paddingTop="$md"
        paddingBottom={insets.bottom + SPACING.md}
      >
        <Column flexGrow={2}>
          <TextField
            label="Prepared for"
            placeholder="Client’s name (optional)"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_RECIPIENT_LENGTH}
            value={preparedFor}
            onChangeText={setPreparedFor}
          />
        </Column>
        <Column flexGrow={1}>
          <Button
            icon="export-variant"
            label={isSharing ? "Preparing the PDF…" : "Share PDF"}
            isBusy={isSharing}
            onPress={sharePdf}
          />
        </Column>
      </Column>
    </>
  );
}
