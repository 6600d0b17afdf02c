import type { ReactElement } from "react";

import { MIN_TOUCH_SIZE, SPACING } from "@/config/design-tokens";
import { buildDisplay } from "@/features/calculator/services/build-display";
import { useCalculation, useKeypadStatus } from "@/features/calculator/store";
import { Figure } from "@/shared/components/figure";
import { Column } from "@/shared/components/layout";
import { useAnnouncement } from "@/shared/components/use-announcement";
import { useNumberFormat, useSetting } from "@/stores/settings-store";

import { ExpressionLine } from "./expression-line";
import { FirstRunCard } from "./first-run-card";
import { MEMORY_PROMPTS, MemoryPrompt, StatusMessage } from "./status-message";

export function CalculatorDisplay(): ReactElement {
  const calculation = useCalculation();
  const { pendingMemoryKey, notice } = useKeypadStatus();
  const display = buildDisplay(calculation, useSetting("evalMode"), useNumberFormat());
  const { expression, figure, value, errorCause } = display;
  const message = pendingMemoryKey ? MEMORY_PROMPTS[pendingMemoryKey] : (notice ?? errorCause);
  useAnnouncement(message ?? (calculation.entry === null ? figure : null));

  return (
    <>
      {/* Its content never sets its height, so that no message moves the keys. */}
      <Column
        flexGrow={1}
        flexShrink={1}
        flexBasis={MIN_TOUCH_SIZE + SPACING.lg}
        minHeight={MIN_TOUCH_SIZE}
        marginHorizontal="$lg"
      >
        {message === null ? (
          <FirstRunCard />
        ) : (
          <Column position="absolute" right={0} bottom={0} maxWidth="100%">
            {pendingMemoryKey !== null ? (
              <MemoryPrompt memoryKey={pendingMemoryKey} />
            ) : (
              <StatusMessage message={message} isError={message === errorCause} />
            )}
          </Column>
        )}
      </Column>
      <ExpressionLine text={expression} />
      <Column paddingHorizontal="$lg" marginTop={-2}>
        <Figure
          label="Result"
          text={figure}
          value={value}
          variant="keypadFigure"
          color={errorCause === null ? "text" : "error"}
          align="right"
        />
      </Column>
    </>
  );
}
