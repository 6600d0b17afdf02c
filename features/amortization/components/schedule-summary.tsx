import { groups } from "d3-array";
import { useState, type ReactElement } from "react";

import { useExtrasSheet } from "@/features/amortization/hooks/use-extras-sheet";
import type { Amortization } from "@/features/amortization/services/amortize-loan";
import {
  buildAmortizationReport,
  type ScheduleView,
} from "@/features/amortization/services/build-amortization-report";
import { listScheduleNotes } from "@/features/amortization/services/describe-amortization";
import { getResultContent } from "@/features/amortization/services/get-result-content";
import { Card } from "@/shared/components/card";
import { Column } from "@/shared/components/layout";
import { Notice } from "@/shared/components/notice";
import { ResultCard } from "@/shared/components/result-card";
import { Sheet } from "@/shared/components/sheet";
import { formatTextParts } from "@/shared/format/format-number";
import { ExportButtons } from "@/shared/reports/export-buttons";
import { useNumberFormat } from "@/stores/settings-store";

import { ComparisonSheet } from "./comparison-sheet";
import { ExtrasSheet } from "./extras-sheet";
import { PaymentSplitCard } from "./payment-split-card";
import { RoundingSwitch } from "./rounding-switch";

interface ScheduleSummaryProps {
  readonly amortization: Amortization;
  /** The table that an export holds. */
  readonly view: ScheduleView;
}

export function ScheduleSummary({ amortization, view }: ScheduleSummaryProps): ReactElement {
  const numberFormat = useNumberFormat();
  const extrasSheet = useExtrasSheet();
  const [isRoundingOpen, setIsRoundingOpen] = useState(false);
  const [isComparisonOpen, setIsComparisonOpen] = useState(false);
  const isRounded = amortization.inputs.roundingMode === "cents";
  const notesByTone = groups(listScheduleNotes(amortization), (note) => note.tone);

  return (
    <Column gap="$md">
      <ResultCard
        {...getResultContent(amortization, numberFormat)}
        examples={[
          { label: amortization.savings ? "Edit extras" : "Pay extra", onPress: extrasSheet.open },
          { label: "Compare", onPress: () => setIsComparisonOpen(true) },
          {
            label: isRounded ? "Rounded to cents" : "Full precision",
            onPress: () => setIsRoundingOpen(true),
          },
        ]}
      />
      {notesByTone.map(([tone, notes]) => (
        <Notice
          key={tone}
          tone={tone}
          message={notes.map(({ parts }) => formatTextParts(parts, numberFormat)).join(" ")}
        />
      ))}
      <PaymentSplitCard amortization={amortization} />
      <ExportButtons buildReport={() => buildAmortizationReport(amortization, view)} />
      <ExtrasSheet {...extrasSheet} />
      <ComparisonSheet
        isOpen={isComparisonOpen}
        amortization={amortization}
        onClose={() => setIsComparisonOpen(false)}
      />
      <Sheet isOpen={isRoundingOpen} title="Rounding" onClose={() => setIsRoundingOpen(false)}>
        <Card>
          <RoundingSwitch />
        </Card>
      </Sheet>
    </Column>
  );
}
