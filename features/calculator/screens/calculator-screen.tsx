import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";

import { MAX_CONTENT_WIDTH } from "@/config/design-tokens";
import { CalculatorDisplay } from "@/features/calculator/components/calculator-display";
import { CalculatorKeypad } from "@/features/calculator/components/calculator-keypad";
import { CalculatorSidePane } from "@/features/calculator/components/calculator-side-pane";
import { CalculatorToolbar } from "@/features/calculator/components/calculator-toolbar";
import { loadInputs, resetKeypadStatus } from "@/features/calculator/store";
import { calculatorInputsSchema } from "@/features/calculator/validators";
import { Column, Row } from "@/shared/components/layout";
import { Screen, useIsWideLayout } from "@/shared/components/screen";
import { useInitialInputs } from "@/shared/navigation/use-initial-inputs";

export function CalculatorScreen(): ReactElement {
  const isWideLayout = useIsWideLayout();
  useInitialInputs(calculatorInputsSchema, loadInputs);
  // A memory key left pending would make a digit pressed much later overwrite a register.
  useFocusEffect(useCallback(() => resetKeypadStatus, []));

  return (
    <Screen>
      <Row flex={1} alignItems="stretch" justifyContent="center">
        <Column flex={3} flexBasis={0} maxWidth={MAX_CONTENT_WIDTH}>
          <CalculatorToolbar />
          <CalculatorDisplay />
          <CalculatorKeypad />
        </Column>
        {isWideLayout && (
          <Column flex={2} flexBasis={0}>
            <CalculatorSidePane />
          </Column>
        )}
      </Row>
    </Screen>
  );
}
