import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { SPACING, TEXT_STYLES } from "@/config/design-tokens";
import type { Formula } from "@/features/help/content/formula";
import { parseMath } from "@/features/help/services/parse-math";
import { speakMath } from "@/features/help/services/speak-math";
import { Card } from "@/shared/components/card";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { useFontScale } from "@/shared/theme/use-font-scale";

import { MathView } from "./math-view";

const FORMULA_FONT_SIZE = 17;
const SYMBOL_COLUMN_WIDTH = 44;

export function FormulaCard({ formula }: { readonly formula: Formula }): ReactElement {
  const fontScale = useFontScale();
  const formulaStyle = { fontSize: FORMULA_FONT_SIZE * fontScale, color: "text" } as const;
  const symbolStyle = {
    fontSize: TEXT_STYLES.label.fontSize * fontScale,
    color: "primary",
  } as const;
  const rows = formula.lines.map(parseMath);

  return (
    <Card flexGrow={1} paddingVertical="$lg" gap="$md">
      <Text variant="bodyStrong" role="heading" paddingHorizontal="$lg">
        {formula.title}
      </Text>
      <Column backgroundColor="$primaryContainer">
        <ScrollView
          horizontal
          contentContainerStyle={{ flexGrow: 1, justifyContent: "center", padding: SPACING.lg }}
        >
          <Column accessible role="img" aria-label={rows.map(speakMath).join(". ")} gap="$sm">
            {rows.map((row, index) => (
              <Column
                key={index}
                paddingLeft={row[0].type === "operator" ? formulaStyle.fontSize : 0}
              >
                <MathView row={row} style={formulaStyle} />
              </Column>
            ))}
          </Column>
        </ScrollView>
      </Column>
      <Column paddingHorizontal="$lg" gap="$xs">
        {Object.entries(formula.symbols).map(([source, meaning]) => {
          const symbol = parseMath(source);
          return (
            <Row
              key={source}
              accessible
              aria-label={`${speakMath(symbol)}: ${meaning}`}
              alignItems="flex-start"
              gap="$sm"
            >
              <Column minWidth={SYMBOL_COLUMN_WIDTH * fontScale}>
                <MathView row={symbol} style={symbolStyle} />
              </Column>
              <Text variant="secondary" flex={1}>
                {meaning}
              </Text>
            </Row>
          );
        })}
      </Column>
      {formula.note !== undefined && (
        <Text variant="secondary" color="$textSecondary" paddingHorizontal="$lg">
          {formula.note}
        </Text>
      )}
    </Card>
  );
}
