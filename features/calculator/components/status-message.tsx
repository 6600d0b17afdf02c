import type { ReactElement } from "react";

import { useHardwareBack } from "@/core/navigation/use-hardware-back";
import { useMaxDisplayTextScale } from "@/features/calculator/hooks/use-compact-layout";
import type { MemoryKey } from "@/features/calculator/services/calculator-state";
import { resetKeypadStatus } from "@/features/calculator/store";
import { Chip } from "@/shared/components/chip";
import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";

export const MEMORY_PROMPTS = {
  STO: "Press 0 to 9 to store",
  RCL: "Press 0 to 9 to recall",
  "M+": "Press 0 to 9 to add",
} as const;

interface StatusMessageProps {
  readonly message: string;
  readonly isError?: boolean;
}

export function StatusMessage({ message, isError = false }: StatusMessageProps): ReactElement {
  const maxTextScale = useMaxDisplayTextScale();
  return (
    <Row
      flexShrink={1}
      minHeight={32}
      marginVertical={6}
      paddingHorizontal="$md"
      paddingVertical="$xs"
      borderRadius="$result"
      backgroundColor={isError ? "$surfaceVariant" : "$primaryContainer"}
    >
      <Text
        variant="label"
        color={isError ? "$error" : "$primary"}
        flexShrink={1}
        maxFontSizeMultiplier={maxTextScale}
      >
        {message}
      </Text>
    </Row>
  );
}

export function MemoryPrompt({ memoryKey }: { readonly memoryKey: MemoryKey }): ReactElement {
  useHardwareBack(true, resetKeypadStatus);
  return (
    <Row gap="$sm">
      <StatusMessage message={MEMORY_PROMPTS[memoryKey]} />
      <Chip label="Cancel" onPress={resetKeypadStatus} />
    </Row>
  );
}
