import { type ReactElement, useState } from "react";
import { ScrollView } from "react-native";

import { RegisterRow } from "@/features/memory/components/register-row";
import { ListCard } from "@/shared/components/card";
import { ConfirmationSheet } from "@/shared/components/confirmation-sheet";
import { Column, Row } from "@/shared/components/layout";
import { Notice } from "@/shared/components/notice";
import { Screen, useIsWideLayout } from "@/shared/components/screen";
import { LIST_CONTENT_STYLE } from "@/shared/components/scroll-content";
import { clearMemory, useMemoryValues } from "@/stores/memory-store";

/** It leads an empty screen, and otherwise follows the registers. */
const HINT =
  "To store a number, press STO and a digit, or press and hold any result. RCL recalls it in every tool.";

export function MemoryScreen(): ReactElement {
  const values = useMemoryValues();
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = values.every((value) => value === null);
  const rows = values.map((value, index) => (
    <RegisterRow key={index} index={index} value={value} />
  ));
  const half = rows.length / 2;
  const columns = useIsWideLayout() ? [rows.slice(0, half), rows.slice(half)] : [rows];

  return (
    <Screen
      title="Memory"
      actions={[
        {
          icon: "trash-can-outline",
          label: "Clear all registers",
          isDisabled: isEmpty,
          onPress: () => setIsConfirming(true),
        },
      ]}
    >
      <ScrollView contentContainerStyle={LIST_CONTENT_STYLE}>
        <Column gap="$md">
          {isEmpty && <Notice message={HINT} />}
          <Row gap="$md" alignItems="flex-start">
            {columns.map((columnRows, index) => (
              <Column key={index} flex={1}>
                <ListCard>{columnRows}</ListCard>
              </Column>
            ))}
          </Row>
          {!isEmpty && <Notice message={HINT} />}
        </Column>
      </ScrollView>
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Clear all registers?"
        message="This empties M0 to M9 and cannot be undone."
        confirmLabel="Clear all"
        onClose={() => setIsConfirming(false)}
        onConfirm={clearMemory}
      />
    </Screen>
  );
}
