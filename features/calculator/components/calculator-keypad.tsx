import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/config/design-tokens";
import { useIsCompactLayout } from "@/features/calculator/hooks/use-compact-layout";
import { formatRegisterCaption } from "@/features/calculator/services/describe-registers";
import { isDigitKey } from "@/features/calculator/services/reduce-calculator";
import { enterInput, useKeypadStatus } from "@/features/calculator/store";
import { Key, KEY_INSET } from "@/shared/components/key";
import { Column, Row } from "@/shared/components/layout";
import { DECIMAL_MARKS } from "@/shared/format/separators";
import { useMemoryValues } from "@/stores/memory-store";
import { useNumberFormat, useSetting } from "@/stores/settings-store";

import {
  MAIN_ROWS,
  MEMORY_ROW,
  SCIENTIFIC_ROW,
  type CalculatorKeyDefinition,
  type KeyRow,
} from "./key-rows";

/** The keypad's share of the window's height. It shrinks from there when the display needs room. */
const HEIGHT_FRACTION = 0.56;
/** A main row takes this many times the spare height that a function row takes. */
const MAIN_ROW_GROWTH = 4;

/** On a short screen the scientific keys form a column, which saves the height of one row. */
export function CalculatorKeypad(): ReactElement {
  const pendingMemoryKey = useKeypadStatus((state) => state.pendingMemoryKey);
  const memoryValues = useMemoryValues();
  const numberFormat = useNumberFormat();
  const evalMode = useSetting("evalMode");
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const functionRows = isCompact ? [MEMORY_ROW] : [MEMORY_ROW, SCIENTIFIC_ROW];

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

  function renderKey(key: CalculatorKeyDefinition): ReactElement {
    return <Key key={key.id} {...key} {...getKeyOverrides(key)} onPress={enterInput} />;
  }

  function renderRow(keys: KeyRow, growth: number): ReactElement {
    return (
      <Row key={keys[0].id} flexGrow={growth} flexBasis={MIN_TOUCH_SIZE} alignItems="stretch">
        {keys.map(renderKey)}
      </Row>
    );
  }

  return (
    <Row
      flexBasis={height * HEIGHT_FRACTION}
      flexShrink={1}
      minHeight={(functionRows.length + MAIN_ROWS.length) * MIN_TOUCH_SIZE}
      alignItems="stretch"
      marginHorizontal={SPACING.lg - KEY_INSET}
      marginVertical={isCompact ? 0 : "$xs"}
    >
      {isCompact && (
        <Column flex={1} flexBasis={0}>
          {SCIENTIFIC_ROW.map(renderKey)}
        </Column>
      )}
      <Column flex={MEMORY_ROW.length} flexBasis={0}>
        {functionRows.map((keys) => renderRow(keys, 1))}
        {MAIN_ROWS.map((keys) => renderRow(keys, isCompact ? 1 : MAIN_ROW_GROWTH))}
      </Column>
    </Row>
  );
}
