import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { MIN_TOUCH_SIZE, SPACING } from "@/config/design-tokens";
import { formatRegisterCaption } from "@/features/calculator/services/describe-registers";
import { isDigitKey } from "@/features/calculator/services/reduce-calculator";
import type { Calculator } from "@/features/calculator/store";
import { Key, KEY_INSET } from "@/shared/components/key";
import { Column, Row } from "@/shared/components/layout";
import { DECIMAL_MARKS } from "@/shared/format/separators";
import { useMemoryValues } from "@/stores/memory-store";
import { useNumberFormat, useSetting } from "@/stores/settings-store";

import { FUNCTION_ROWS, MAIN_ROWS, type CalculatorKeyDefinition } from "./key-rows";

/** The keypad's share of the window's height. It shrinks from there when the display needs room. */
const HEIGHT_FRACTION = 0.56;
const MIN_HEIGHT = (FUNCTION_ROWS.length + MAIN_ROWS.length) * MIN_TOUCH_SIZE;
/** A main row takes this many times the spare height that a function row takes. */
const MAIN_ROW_GROWTH = 4;

export function CalculatorKeypad({
  calculator,
}: {
  readonly calculator: Calculator;
}): ReactElement {
  const pendingMemoryKey = useStore(calculator.store, (state) => state.pendingMemoryKey);
  const memoryValues = useMemoryValues();
  const numberFormat = useNumberFormat();
  const evalMode = useSetting("evalMode");
  const { height } = useWindowDimensions();

  function getKeyOverrides({ id }: CalculatorKeyDefinition): Partial<CalculatorKeyDefinition> & {
    caption?: string;
  } {
    if (id === pendingMemoryKey) return { tone: "action" };
    if (id === ".") return { label: DECIMAL_MARKS[numberFormat.separator] };
    if (evalMode === "CHN" && (id === "(" || id === ")")) return { caption: "ALG" };
    if (pendingMemoryKey !== null && isDigitKey(id)) {
      const caption = formatRegisterCaption(memoryValues[Number(id)], numberFormat);
      return { label: `M${id}`, spokenLabel: id, caption };
    }
    return {};
  }

  function renderRow(keys: readonly CalculatorKeyDefinition[], growth: number): ReactElement {
    return (
      <Row key={keys[0].id} flexGrow={growth} flexBasis={MIN_TOUCH_SIZE} alignItems="stretch">
        {keys.map((key) => (
          <Key key={key.id} {...key} {...getKeyOverrides(key)} onPress={calculator.enterInput} />
        ))}
      </Row>
    );
  }

  return (
    <Column
      flexBasis={height * HEIGHT_FRACTION}
      flexShrink={1}
      minHeight={MIN_HEIGHT}
      marginHorizontal={SPACING.lg - KEY_INSET}
      marginBottom="$xs"
    >
      {FUNCTION_ROWS.map((keys) => renderRow(keys, 1))}
      {MAIN_ROWS.map((keys) => renderRow(keys, MAIN_ROW_GROWTH))}
    </Column>
  );
}
