import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import type { ColorName } from "@/config/design-tokens";
import { useColors } from "@/shared/theme/use-colors";

/** Multiples of the font size. */
const STROKE_WIDTH = 0.07;
const VERTICAL_INSET = 0.14;

interface Sign {
  /** A multiple of the font size. */
  readonly width: number;
  /** Returns SVG path data for a box of width `w`, between `top` and `bottom`. */
  readonly draw: (w: number, top: number, bottom: number) => string;
}

const SIGNS = {
  leftParenthesis: {
    width: 0.42,
    draw: (w, top, bottom) =>
      `M${w * 0.8} ${top} Q${-w * 0.2} ${(top + bottom) / 2} ${w * 0.8} ${bottom}`,
  },
  rightParenthesis: {
    width: 0.42,
    draw: (w, top, bottom) =>
      `M${w * 0.2} ${top} Q${w * 1.2} ${(top + bottom) / 2} ${w * 0.2} ${bottom}`,
  },
  verticalBar: { width: 0.4, draw: (w, top, bottom) => `M${w / 2} ${top} V${bottom}` },
  radical: {
    width: 0.7,
    draw: (w, _top, bottom) =>
      `M1 ${bottom * 0.66} L${w * 0.25} ${bottom * 0.6} L${w * 0.55} ${bottom} L${w} 0.5`,
  },
  sum: {
    width: 1.1,
    draw: (w, top, bottom) =>
      `M${w - 1} ${top + 3} V${top} H1 L${w * 0.58} ${(top + bottom) / 2} L1 ${bottom} H${w - 1} v-3`,
  },
  bar: { width: 0.56, draw: (w, top) => `M1 ${top * 2.2} H${w - 1}` },
  hat: {
    width: 0.56,
    draw: (w, top) => `M1 ${top * 2.6} L${w / 2} ${top * 1.3} L${w - 1} ${top * 2.6}`,
  },
} satisfies Record<string, Sign>;

interface MathSignProps {
  readonly name: keyof typeof SIGNS;
  readonly height: number;
  readonly fontSize: number;
  readonly color: ColorName;
}

/** A sign that is drawn, because a font's glyph cannot stretch to the height of its contents. */
export function MathSign({ name, height, fontSize, color }: MathSignProps): ReactElement {
  const colors = useColors();
  const sign: Sign = SIGNS[name];
  const width = sign.width * fontSize;
  const inset = VERTICAL_INSET * fontSize;
  return (
    <Svg width={width} height={height}>
      <Path
        d={sign.draw(width, inset, height - inset)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH * fontSize}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
