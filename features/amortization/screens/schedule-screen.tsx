import { useState, type ReactElement } from "react";
import { ScrollView } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING } from "@/config/design-tokens";
import { ScheduleSummary } from "@/features/amortization/components/schedule-summary";
import { ScheduleTable } from "@/features/amortization/components/schedule-table";
import { useLoanOutcome } from "@/features/amortization/hooks/use-loan-outcome";
import type { Amortization } from "@/features/amortization/services/amortize-loan";
import type { ScheduleView } from "@/features/amortization/services/build-amortization-report";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { Column, Row } from "@/shared/components/layout";
import { Screen, useIsWideLayout } from "@/shared/components/screen";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { UnmountWhenCollapsed } from "@/shared/components/unmount-when-collapsed";
import { openScreen } from "@/shared/navigation/open-screen";

const VIEW_OPTIONS = [
  { value: "payment", label: "By payment" },
  { value: "year", label: "By year" },
] as const;

function openLoanForm(): void {
  openScreen("Amortization");
}

export function ScheduleScreen(): ReactElement {
  const outcome = useLoanOutcome();
  return (
    <Screen
      title="Schedule"
      helpTool="amort"
      actions={[{ icon: "pencil-outline", label: "Edit the loan", onPress: openLoanForm }]}
    >
      {outcome !== null && "schedule" in outcome ? (
        <ScheduleContent amortization={outcome} />
      ) : (
        <EmptyState icon="table" title="No schedule yet" message="Enter a loan and tap Solve.">
          <Button label="Enter a loan" onPress={openLoanForm} />
        </EmptyState>
      )}
    </Screen>
  );
}

/** The summary scrolls above the table on a phone, and stands beside it on a tablet. */
function ScheduleContent({ amortization }: { readonly amortization: Amortization }): ReactElement {
  const isWide = useIsWideLayout();
  const [view, setView] = useState<ScheduleView>("payment");
  const summary = <ScheduleSummary amortization={amortization} view={view} />;
  const tableHeader = (
    <Column gap="$md" paddingTop="$xs" paddingBottom="$md">
      {!isWide && summary}
      <SegmentedControl label="Rows" options={VIEW_OPTIONS} value={view} onChange={setView} />
    </Column>
  );

  return (
    <Row flex={1} alignItems="stretch" justifyContent="center" gap="$lg" paddingHorizontal="$lg">
      {isWide && (
        <Column flex={5}>
          <ScrollView contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom: SPACING.lg }}>
            {summary}
          </ScrollView>
        </Column>
      )}
      <Column flex={6} maxWidth={MAX_CONTENT_WIDTH}>
        <UnmountWhenCollapsed>
          <ScheduleTable amortization={amortization} view={view} header={tableHeader} />
        </UnmountWhenCollapsed>
      </Column>
    </Row>
  );
}
