import type { MathNode, MathRow } from "./parse-math";

/**
 * The height of a node above and below the math axis, the line through fraction bars and the middle
 * of plain text. Widths are left to flexbox, which knows the font.
 */
interface Extent {
  readonly above: number;
  readonly below: number;
}

/** Multiples of the font size. */
export const LINE_HEIGHT = 1.4;
export const SCRIPT_SCALE = 0.72;
export const SUM_SIGN_SCALE = 1.5;
const SUPERSCRIPT_DROP = 0.34;
const SUBSCRIPT_RISE = 0.38;

/** In points. */
export const RULE_THICKNESS = 1;
export const RULE_GAP = 2;

export function getHeight({ above, below }: Extent): number {
  return above + below;
}

/** Returns how far above the axis the axis of a script lies; negative for a subscript. */
export function getScriptShift(
  node: Extract<MathNode, { script: MathRow }>,
  fontSize: number,
): number {
  const base = measureNode(node.base, fontSize);
  if (node.type !== "superscript") return SUBSCRIPT_RISE * fontSize - base.below;
  // A fraction as an exponent stays above the base's axis, or it would read as a factor.
  const scriptDepth = measureRow(node.script, fontSize * SCRIPT_SCALE).below;
  return Math.max(base.above - SUPERSCRIPT_DROP * fontSize, scriptDepth);
}

export function measureNode(node: MathNode, fontSize: number): Extent {
  const scriptSize = fontSize * SCRIPT_SCALE;
  switch (node.type) {
    case "fraction": {
      const padding = RULE_GAP + RULE_THICKNESS / 2;
      return {
        above: getHeight(measureRow(node.numerator, fontSize)) + padding,
        below: getHeight(measureRow(node.denominator, fontSize)) + padding,
      };
    }
    case "sum": {
      const halfSign = (fontSize * SUM_SIGN_SCALE) / 2;
      return {
        above: halfSign + getHeight(measureRow(node.upper, scriptSize)),
        below: halfSign + getHeight(measureRow(node.lower, scriptSize)),
      };
    }
    case "sqrt": {
      const { above, below } = measureRow(node.content, fontSize);
      return { above: above + RULE_GAP + RULE_THICKNESS, below };
    }
    case "parentheses":
    case "abs":
    case "bar":
    case "hat":
      return measureRow(node.content, fontSize);
    case "superscript":
    case "subscript": {
      const base = measureNode(node.base, fontSize);
      const script = measureRow(node.script, scriptSize);
      const shift = getScriptShift(node, fontSize);
      return {
        above: Math.max(base.above, script.above + shift),
        below: Math.max(base.below, script.below - shift),
      };
    }
    default:
      return { above: (fontSize * LINE_HEIGHT) / 2, below: (fontSize * LINE_HEIGHT) / 2 };
  }
}

export function measureRow(row: MathRow, fontSize: number): Extent {
  const extents = row.map((node) => measureNode(node, fontSize));
  return {
    above: Math.max(0, ...extents.map(({ above }) => above)),
    below: Math.max(0, ...extents.map(({ below }) => below)),
  };
}
