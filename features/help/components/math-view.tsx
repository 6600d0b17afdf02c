import type { ReactElement } from "react";

import { FONT_FAMILIES, type ColorName } from "@/config/design-tokens";
import {
  getHeight,
  getScriptShift,
  LINE_HEIGHT,
  measureNode,
  measureRow,
  RULE_GAP,
  RULE_THICKNESS,
  SCRIPT_SCALE,
  SUM_SIGN_SCALE,
} from "@/features/help/services/measure-math";
import { isImplicitFactor, type MathNode, type MathRow } from "@/features/help/services/parse-math";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";

import { MathSign } from "./math-sign";

/** The space on each side of a binary operator, as a multiple of the font size. */
const OPERATOR_SPACE = 0.24;
const SCRIPT_OPERATOR_SPACE = 0.08;

interface MathStyle {
  readonly fontSize: number;
  readonly color: ColorName;
  readonly isScript?: boolean;
}

interface NodeProps {
  readonly node: MathNode;
  readonly style: MathStyle;
}

function toScriptStyle(style: MathStyle): MathStyle {
  return { ...style, fontSize: style.fontSize * SCRIPT_SCALE, isScript: true };
}

function Rule({ color }: { readonly color: ColorName }): ReactElement {
  return <Column alignSelf="stretch" height={RULE_THICKNESS} backgroundColor={`$${color}`} />;
}

function MathNodeView({ node, style }: NodeProps): ReactElement {
  const { fontSize, color } = style;
  const extent = measureNode(node, fontSize);
  const signProps = { fontSize, color, height: getHeight(extent) };

  switch (node.type) {
    case "fraction":
      return (
        <Column alignItems="center" gap={RULE_GAP} marginHorizontal={1}>
          <MathView row={node.numerator} style={style} paddingHorizontal={RULE_GAP} />
          <Rule color={color} />
          <MathView row={node.denominator} style={style} paddingHorizontal={RULE_GAP} />
        </Column>
      );
    case "sum":
      return (
        <Column alignItems="center" marginRight={fontSize * OPERATOR_SPACE}>
          <MathView row={node.upper} style={toScriptStyle(style)} />
          <MathSign name="sum" {...signProps} height={fontSize * SUM_SIGN_SCALE} />
          <MathView row={node.lower} style={toScriptStyle(style)} />
        </Column>
      );
    case "sqrt":
      return (
        <Row alignItems="flex-start">
          <MathSign name="radical" {...signProps} />
          <Column gap={RULE_GAP}>
            <Rule color={color} />
            <MathView row={node.content} style={style} paddingHorizontal={RULE_GAP} />
          </Column>
        </Row>
      );
    case "parentheses":
    case "abs":
      return (
        <Row>
          <MathSign name={node.type === "abs" ? "verticalBar" : "leftParenthesis"} {...signProps} />
          <MathView row={node.content} style={style} />
          <MathSign
            name={node.type === "abs" ? "verticalBar" : "rightParenthesis"}
            {...signProps}
          />
        </Row>
      );
    case "bar":
    case "hat":
      return (
        <Column alignItems="center">
          <MathView row={node.content} style={style} />
          <Column position="absolute" top={0}>
            <MathSign name={node.type} {...signProps} />
          </Column>
        </Column>
      );
    case "superscript":
    case "subscript": {
      const scriptStyle = toScriptStyle(style);
      const scriptTop =
        getScriptShift(node, fontSize) + measureRow(node.script, scriptStyle.fontSize).above;
      return (
        <Row alignItems="flex-start">
          <Column marginTop={extent.above - measureNode(node.base, fontSize).above}>
            <MathNodeView node={node.base} style={style} />
          </Column>
          <Column marginTop={extent.above - scriptTop} marginLeft={1}>
            <MathView row={node.script} style={scriptStyle} />
          </Column>
        </Row>
      );
    }
    default:
      return (
        <Text
          color={`$${color}`}
          fontFamily={node.type === "identifier" ? FONT_FAMILIES.medium : FONT_FAMILIES.regular}
          fontSize={fontSize}
          lineHeight={fontSize * LINE_HEIGHT}
          allowFontScaling={false}
        >
          {node.text}
        </Text>
      );
  }
}

interface MathViewProps {
  readonly row: MathRow;
  readonly style: MathStyle;
  readonly paddingHorizontal?: number;
}

/** Typesets `row` with every node on one math axis. The caller applies the system's font scale. */
export function MathView({ row, style, paddingHorizontal }: MathViewProps): ReactElement {
  const { fontSize, isScript } = style;
  const { above } = measureRow(row, fontSize);
  const operatorSpace = fontSize * (isScript ? SCRIPT_OPERATOR_SPACE : OPERATOR_SPACE);

  function getSpacing(node: MathNode, index: number): number {
    const isBinaryOperator =
      node.type === "operator" && node.text !== "%" && (index > 0 || node.text !== "−");
    return isBinaryOperator ? operatorSpace : 0;
  }

  return (
    <Row alignItems="flex-start" paddingHorizontal={paddingHorizontal}>
      {row.map((node, index) => (
        <Column
          key={index}
          marginTop={above - measureNode(node, fontSize).above}
          marginHorizontal={getSpacing(node, index)}
          paddingLeft={isImplicitFactor(row, index) ? operatorSpace / 2 : 0}
        >
          <MathNodeView node={node} style={style} />
        </Column>
      ))}
    </Row>
  );
}
