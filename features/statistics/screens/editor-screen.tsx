import type { ReactElement } from "react";
import { ActivityIndicator, ScrollView } from "react-native";

import { SPACING } from "@/config/design-tokens";
import { AnalysisChart } from "@/features/statistics/components/analysis-chart";
import { DataSetSheets } from "@/features/statistics/components/data-set-sheets";
import { EditorControls, ResultButtons } from "@/features/statistics/components/editor-controls";
import { EditorTable } from "@/features/statistics/components/editor-table";
import { loadInputs } from "@/features/statistics/data-set-actions";
import { openDialog } from "@/features/statistics/dialog-store";
import { useDeferredAnalysis } from "@/features/statistics/hooks/use-analysis";
import { statisticsInputsSchema } from "@/features/statistics/validators";
import { useIsWorkingSetLoaded, useWorkingSet } from "@/features/statistics/working-set-store";
import { Card } from "@/shared/components/card";
import { EmptyState } from "@/shared/components/empty-state";
import { Column, Row } from "@/shared/components/layout";
import { Screen, useIsWideLayout } from "@/shared/components/screen";
import { useIsNumberPadOpen } from "@/shared/forms/number-pad-store";
import { openScreen } from "@/shared/navigation/open-screen";
import { useInitialInputs } from "@/shared/navigation/use-initial-inputs";
import { useColors } from "@/shared/theme/use-colors";

const PREVIEW_CHART_HEIGHT = 300;

function ChartPreview(): ReactElement {
  const analysis = useDeferredAnalysis();
  if (analysis.points.length > 0)
    return <AnalysisChart analysis={analysis} height={PREVIEW_CHART_HEIGHT} />;
  return (
    <Card>
      <EmptyState icon="chart-line" title="No chart yet" message="It appears here as you type." />
    </Card>
  );
}

function PhoneLayout(): ReactElement {
  // The rows need the height that the pad leaves.
  const isPadOpen = useIsNumberPadOpen();
  return (
    <Column flex={1} gap="$sm" paddingHorizontal="$lg" paddingTop="$xs" paddingBottom="$sm">
      {!isPadOpen && <EditorControls />}
      <EditorTable />
      {!isPadOpen && <ResultButtons />}
    </Column>
  );
}

function TabletLayout(): ReactElement {
  return (
    <Row flex={1} alignItems="stretch" gap="$lg" padding="$lg" paddingTop="$xs">
      <Column flex={1} flexBasis={0}>
        <EditorTable />
      </Column>
      <Column flex={1} flexBasis={0}>
        <ScrollView contentContainerStyle={{ gap: SPACING.md }} keyboardShouldPersistTaps="always">
          <EditorControls />
          <ChartPreview />
          <ResultButtons />
        </ScrollView>
      </Column>
    </Row>
  );
}

export function EditorScreen(): ReactElement {
  const colors = useColors();
  const isLoaded = useIsWorkingSetLoaded();
  const kind = useWorkingSet((set) => set.kind);
  const Layout = useIsWideLayout() ? TabletLayout : PhoneLayout;
  useInitialInputs(statisticsInputsSchema, loadInputs);

  return (
    <Screen
      title="Stats"
      helpTool={kind === "one" ? "stats1" : "stats2"}
      actions={[
        {
          icon: "tray-arrow-down",
          label: "Import",
          isDisabled: !isLoaded,
          onPress: () => openScreen("StatisticsImport"),
        },
        {
          icon: "folder-outline",
          label: "Data sets",
          isDisabled: !isLoaded,
          onPress: () => openDialog({ type: "savedSets" }),
        },
      ]}
    >
      {isLoaded ? (
        <Layout />
      ) : (
        <ActivityIndicator
          accessibilityLabel="Loading"
          color={colors.primary}
          style={{ flex: 1 }}
        />
      )}
      <DataSetSheets />
    </Screen>
  );
}
