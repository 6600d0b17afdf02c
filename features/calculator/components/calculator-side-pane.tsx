import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { SPACING } from "@/config/design-tokens";
import { DIGIT_KEYS } from "@/features/calculator/services/reduce-calculator";
import { enterInput, useKeypadStatus } from "@/features/calculator/store";
import { ListCard, Section } from "@/shared/components/card";
import { RegisterGrid } from "@/shared/components/register-grid";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { formatTextParts } from "@/shared/format/format-number";
import { reloadEntry } from "@/shared/history/reload-entry";
import { useHistoryEntries } from "@/stores/history-store";
import { useNumberFormat } from "@/stores/settings-store";

const RECENT_ENTRY_COUNT = 8;

function RecentCalculations(): ReactElement {
  const numberFormat = useNumberFormat();
  const entries = useHistoryEntries()
    .filter(({ tool }) => tool === "keypad")
    .slice(0, RECENT_ENTRY_COUNT);

  return (
    <ListCard>
      {entries.length === 0 && (
        <Text variant="secondary" color="$textSecondary" padding="$lg">
          Press = and the calculation appears here, ready to reload.
        </Text>
      )}
      {entries.map((entry) => {
        const summary = formatTextParts(entry.summaryParts, numberFormat);
        return (
          <Touchable
            key={entry.id}
            feedback="highlight"
            accessibilityLabel={`Reload ${summary}`}
            onPress={() => reloadEntry(entry)}
            style={{ padding: SPACING.md }}
          >
            <Text variant="smallFigure" textAlign="right">
              {summary}
            </Text>
          </Touchable>
        );
      })}
    </ListCard>
  );
}

/** The memory registers and the latest calculations, beside the keypad on a tablet. */
export function CalculatorSidePane(): ReactElement {
  const pendingMemoryKey = useKeypadStatus((state) => state.pendingMemoryKey);
  const isStoring = pendingMemoryKey === "STO" || pendingMemoryKey === "M+";

  /** A register stands for its digit key, and implies RCL when no memory key is waiting. */
  function selectRegister(index: number): void {
    if (pendingMemoryKey === null) enterInput("RCL");
    enterInput(DIGIT_KEYS[index]);
  }

  return (
    <ScrollView contentContainerStyle={{ padding: SPACING.lg, gap: SPACING.lg }}>
      <Section title="Memory">
        <RegisterGrid action={isStoring ? "store" : "recall"} onSelect={selectRegister} />
      </Section>
      <Section title="Recent">
        <RecentCalculations />
      </Section>
    </ScrollView>
  );
}
