import { useState, type ReactElement } from "react";

import { MAX_CONTENT_WIDTH } from "@/config/design-tokens";
import { CalculatorDisplay } from "@/features/calculator/components/calculator-display";
import { CalculatorKeypad } from "@/features/calculator/components/calculator-keypad";
import { CalculatorSidePane } from "@/features/calculator/components/calculator-side-pane";
import { CalculatorToolbar } from "@/features/calculator/components/calculator-toolbar";
import { createCalculator } from "@/features/calculator/store";
import { calculatorInputsSchema } from "@/features/calculator/validators";
import { Column, Row } from "@/shared/components/layout";
import { Screen, useIsWideLayout } from "@/shared/components/screen";
import { useInitialInputs } from "@/shared/navigation/use-initial-inputs";

export function CalculatorScreen(): ReactElement {
  const [calculator] = useState(createCalculator);
  const isWideLayout = useIsWideLayout();
  useInitialInputs(calculatorInputsSchema, calculator.loadInputs);

  return (
    <Screen>
      <Row flex={1} alignItems="stretch" justifyContent="center">
        <Column flex={3} flexBasis={0} maxWidth={MAX_CONTENT_WIDTH}>
          <CalculatorToolbar onPaste={calculator.pasteClipboard} />
          <CalculatorDisplay calculator={calculator} />
          <CalculatorKeypad calculator={calculator} />
        </Column>
        {isWideLayout && (
          <Column flex={2} flexBasis={0}>
            <CalculatorSidePane calculator={calculator} />
          </Column>
        )}
      </Row>
    </Screen>
  );
}
