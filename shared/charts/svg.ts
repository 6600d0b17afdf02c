import { FONT_FAMILIES, MONO_GLYPH_WIDTH } from "@/config/design-tokens";
import { escapeMarkup } from "@/shared/format/escape-markup";

type SvgAttributes = Readonly<Record<string, string | number>>;

interface SvgTextOptions {
  readonly x: number;
  /** The baseline. */
  readonly y: number;
  readonly color: string;
  readonly anchor?: "start" | "middle" | "end";
}

export const LABEL_FONT_SIZE = 11;

/** The screen uses the first family. A report has no bundled font and uses a later one. */
const LABEL_FONT_FAMILY = `${FONT_FAMILIES.mono}, Menlo, monospace`;

/** Rounds to a hundredth of a point, which keeps the markup short and free of exponents. */
export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

/** `content` is markup and is not escaped. Numeric attributes are rounded to 2 decimals. */
export function renderSvgElement(name: string, attributes: SvgAttributes, content = ""): string {
  const attributeMarkup = Object.entries(attributes).map(
    ([key, value]) =>
      ` ${key}="${typeof value === "number" ? roundCoordinate(value) : escapeMarkup(value)}"`,
  );
  return `<${name}${attributeMarkup.join("")}>${content}</${name}>`;
}

export function renderSvgText(text: string, options: SvgTextOptions): string {
  const { x, y, color, anchor = "start" } = options;
  return renderSvgElement(
    "text",
    {
      x,
      y,
      fill: color,
      "text-anchor": anchor,
      "font-family": LABEL_FONT_FAMILY,
      "font-size": LABEL_FONT_SIZE,
    },
    escapeMarkup(text),
  );
}

/** Returns the width in points of `text` as `renderSvgText` draws it. */
export function measureSvgText(text: string): number {
  return text.length * LABEL_FONT_SIZE * MONO_GLYPH_WIDTH;
}

export function renderSvgDocument(
  { width, height }: { readonly width: number; readonly height: number },
  elements: readonly string[],
): string {
  return renderSvgElement(
    "svg",
    { xmlns: "http://www.w3.org/2000/svg", width, height, viewBox: `0 0 ${width} ${height}` },
    elements.join(""),
  );
}
