import type { ReactElement } from "react";
import { useStore } from "zustand";

import { buildDisplay } from "@/features/calculator/services/build-display";
import type { Calculator } from "@/features/calculator/store";
import { Figure } from "@/shared/components/figure";
import { Column } from "@/shared/components/layout";
import { useAnnouncement } from "@/shared/components/use-announcement";
import { useNumberFormat, useSetting } from "@/stores/settings-store";

import { ExpressionLine } from "./expression-line";
import { FirstRunCard } from "./first-run-card";
import { MEMORY_PROMPTS, MemoryPrompt, StatusMessage } from "./status-message";

/** Holds a message or the first-run card. It shrinks before the keys go below their minimum. */
const MESSAGE_AREA_HEIGHT = 52;

export function CalculatorDisplay({
  calculator,
}: {
  readonly calculator: Calculator;
}): ReactElement {
  const state = useStore(calculator.store);
  const display = buildDisplay(state, useSetting("evalMode"), useNumberFormat());
  const { expression, figure, value, errorCause } = display;
  const message = state.notice ?? errorCause;
  const prompt = state.pendingMemoryKey && MEMORY_PROMPTS[state.pendingMemoryKey];
  useAnnouncement(prompt ?? message ?? (state.entry === null ? figure : null));

  return (
    <>
      <Column
        flexGrow={1}
        flexShrink={1}
        flexBasis={MESSAGE_AREA_HEIGHT}
        minHeight={0}
        marginHorizontal="$lg"
      >
        <FirstRunCard />
        {/* Out of the flow, so that a message never moves the keys. */}
        <Column position="absolute" right={0} bottom={0} maxWidth="100%">
          {state.pendingMemoryKey !== null ? (
            <MemoryPrompt
              memoryKey={state.pendingMemoryKey}
              onCancel={calculator.cancelMemoryKey}
            />
          ) : (
            message !== null && <StatusMessage message={message} isError={message === errorCause} />
          )}
        </Column>
      </Column>
      <ExpressionLine text={expression} />
      <Column paddingHorizontal="$lg" paddingBottom="$xs">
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
