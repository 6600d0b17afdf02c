import { type ReactElement, useState } from "react";
import { ScrollView } from "react-native";

import { CashFlowDetails } from "@/features/cash-flow/components/cash-flow-details";
import { CashFlowResult } from "@/features/cash-flow/components/cash-flow-result";
import { FlowEditor } from "@/features/cash-flow/components/flow-editor";
import {
  SavedListsSheets,
  type SavedListsStep,
} from "@/features/cash-flow/components/saved-lists-sheets";
import { clearDraft, replaceInputs } from "@/features/cash-flow/draft-store";
import { cashFlowInputsSchema } from "@/features/cash-flow/validators";
import { Column, Row } from "@/shared/components/layout";
import { Screen, useIsWideLayout } from "@/shared/components/screen";
import { LIST_CONTENT_STYLE } from "@/shared/components/scroll-content";
import { useInitialInputs } from "@/shared/navigation/use-initial-inputs";

export function CashFlowScreen(): ReactElement {
  useInitialInputs(cashFlowInputsSchema, replaceInputs);
  const [savedListsStep, setSavedListsStep] = useState<SavedListsStep | null>(null);
  const isWide = useIsWideLayout();

  return (
    <Screen
      title="Cash flow"
      helpTool="cashflow"
      actions={[
        {
          icon: "folder-outline",
          label: "Saved lists",
          onPress: () => setSavedListsStep({ name: "browse" }),
        },
        { icon: "eraser", label: "Clear all fields", onPress: clearDraft },
      ]}
    >
      {isWide ? (
        <Row flex={1} alignItems="stretch">
          <Column flex={1}>
            <FlowEditor />
          </Column>
          <Column flex={1}>
            <ScrollView
              keyboardShouldPersistTaps="always"
              contentContainerStyle={[LIST_CONTENT_STYLE, { paddingLeft: 0 }]}
            >
              <Column gap="$md">
                <CashFlowResult />
                <CashFlowDetails />
              </Column>
            </ScrollView>
          </Column>
        </Row>
      ) : (
        <FlowEditor result={<CashFlowResult />} details={<CashFlowDetails />} />
      )}
      <SavedListsSheets step={savedListsStep} onStepChange={setSavedListsStep} />
    </Screen>
  );
}
