import type { ReactElement } from "react";

import { MIN_TOUCH_SIZE } from "@/config/design-tokens";
import { showUndoToast } from "@/core/feedback/toast";
import { IconButton } from "@/shared/components/button";
import { Figure } from "@/shared/components/figure";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { formatValue } from "@/shared/format/format-number";
import { setMemoryValue } from "@/stores/memory-store";
import { useNumberFormat } from "@/stores/settings-store";

interface RegisterRowProps {
  readonly index: number;
  readonly value: number | null;
}

export function RegisterRow({ index, value }: RegisterRowProps): ReactElement {
  const numberFormat = useNumberFormat();
  const name = `M${index}`;
  const isEmpty = value === null;

  function clearRegister(): void {
    setMemoryValue(index, null);
    showUndoToast(`${name} cleared`, () => setMemoryValue(index, value));
  }

  return (
    <Row gap="$md" minHeight={MIN_TOUCH_SIZE + 8} paddingLeft="$md" paddingRight="$xs">
      <Row
        aria-hidden
        minWidth={44}
        minHeight={32}
        justifyContent="center"
        paddingHorizontal="$sm"
        borderRadius={10}
        backgroundColor={isEmpty ? "$surfaceVariant" : "$primaryContainer"}
      >
        <Text variant="label" color={isEmpty ? "$textSecondary" : "$primary"}>
          {name}
        </Text>
      </Row>
      {isEmpty ? (
        <Text color="$textSecondary" aria-label={`${name} is empty`} flex={1}>
          Empty
        </Text>
      ) : (
        <>
          <Column flex={1}>
            <Figure
              label={name}
              text={formatValue(value, "significant", numberFormat)}
              value={value}
            />
          </Column>
          <IconButton
            icon="close-circle-outline"
            label={`Clear ${name}`}
            color="textSecondary"
            onPress={clearRegister}
          />
        </>
      )}
    </Row>
  );
}
