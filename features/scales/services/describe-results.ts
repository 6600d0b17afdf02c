import type { NumberStyle, TextPart } from "@/config/number-styles";

import type { RealArea } from "./calculate-area";
import { convertLength, type Conversion } from "./convert-length";
import { describeRatio, describeScale } from "./describe-scale";
import type { FoundScale } from "./find-scale";
import { formatFeetInches, formatFractionalInches } from "./format-imperial";
import { formatLengthText } from "./length-text";
import { convertUnit, isRealUnit, type LengthUnit } from "./length-units";
import { evaluateLengthText } from "./parse-length";
import {
  calculateScaleRatio,
  getScaleSystem,
  isEngineeringScale,
  type ScaleDefinition,
} from "./scale-definition";
import { toLengthText } from "./to-length-text";

const EXAMPLE_LENGTHS = {
  metric: { length: 10, unit: "mm" },
  imperial: { length: 1, unit: "in" },
} as const;

export interface ResultFigure {
  readonly label: string;
  readonly parts: readonly TextPart[];
  /** The unrounded number, in the figure's largest unit. */
  readonly value: number;
}

function createDecimalFigure(
  label: string,
  value: number,
  unit: string,
  style: NumberStyle = "significant",
): ResultFigure {
  return { label, value, parts: [{ value, style }, ` ${unit}`] };
}

/** Returns a real length in both systems, the scale's own first. */
export function describeRealLength(meters: number, scale: ScaleDefinition): ResultFigure[] {
  const feet = convertUnit(meters, "m", "ft");
  const metric = createDecimalFigure("Metres", meters, "m", "meters");
  const imperial = { label: "Feet and inches", value: feet, parts: [formatFeetInches(meters)] };
  if (getScaleSystem(scale) === "metric") return [metric, imperial];
  return isEngineeringScale(scale)
    ? [imperial, metric, createDecimalFigure("Decimal feet", feet, "ft")]
    : [imperial, metric];
}

function describeDrawingLength(millimeters: number, scale: ScaleDefinition): ResultFigure[] {
  const inches = convertUnit(millimeters, "mm", "in");
  const metric = createDecimalFigure("Millimetres", millimeters, "mm");
  const centimeters = createDecimalFigure(
    "Centimetres",
    convertUnit(millimeters, "mm", "cm"),
    "cm",
  );
  const fraction = formatFractionalInches(convertUnit(millimeters, "mm", "m"));
  const imperial = { label: "Inches", value: inches, parts: [fraction] };
  return getScaleSystem(scale) === "metric"
    ? [metric, imperial, centimeters]
    : [
        imperial,
        metric,
        createDecimalFigure("Decimal inches", inches, "in", "meters"),
        centimeters,
      ];
}

/** Returns the side of `conversion` that was not entered in `inputUnit`, in both systems. */
export function describeConversion(
  conversion: Conversion,
  inputUnit: LengthUnit,
  scale: ScaleDefinition,
): ResultFigure[] {
  return isRealUnit(inputUnit)
    ? describeDrawingLength(conversion.drawingMillimeters, scale)
    : describeRealLength(conversion.realMeters, scale);
}

/** Returns an area in both systems, the scale's own first. */
export function describeArea(area: RealArea, scale: ScaleDefinition): ResultFigure[] {
  const metric = createDecimalFigure("Square metres", area.squareMeters, "m²");
  const imperial = createDecimalFigure("Square feet", area.squareFeet, "ft²");
  return getScaleSystem(scale) === "metric" ? [metric, imperial] : [imperial, metric];
}

/** Returns the total of a field's canonical text, as "40 mm" or `15'-10 1/2"`; [] if it has none. */
export function describeEnteredLength(text: string, unit: LengthUnit): TextPart[] {
  const evaluation = evaluateLengthText(text, unit);
  if ("error" in evaluation) return [];

  const total = toLengthText(evaluation.meters, unit);
  return total.endsWith('"')
    ? [formatLengthText(total, "period")]
    : [{ value: Number(total), style: "plain" }, ` ${unit}`];
}

/** Returns a sentence on how the print differs from the nearest standard scale. */
export function describePrintSize(foundScale: FoundScale): TextPart[] {
  const { nearestScale, printSize, printSizePercent } = foundScale;
  if (printSize === "exact") return ["This print is true to ", ...describeScale(nearestScale), "."];

  const changePercent = Number(Math.abs(printSizePercent - 100).toFixed(1));
  return [
    "If drawn at ",
    ...describeScale(nearestScale),
    `, the print was ${printSize} by `,
    { value: changePercent, style: "plainPercent" },
    ".",
  ];
}

export function describeFoundScale(foundScale: FoundScale): ResultFigure[] {
  const { ratio, nearestScale, printSizePercent } = foundScale;
  return [
    { label: "Ratio", value: ratio, parts: describeRatio(ratio) },
    {
      label: "Nearest standard scale",
      value: calculateScaleRatio(nearestScale),
      parts: describeScale(nearestScale),
    },
    {
      label: "Print size",
      value: printSizePercent,
      parts: [{ value: printSizePercent, style: "percent" }],
    },
  ];
}

/** Returns the scale bar in words. */
export function describeScaleBar(
  conversion: Conversion | null,
  scale: ScaleDefinition,
): TextPart[] {
  const title = ["Scale bar at ", ...describeScale(scale)];
  if (conversion === null) return title;

  const [drawing] = describeDrawingLength(conversion.drawingMillimeters, scale);
  const [real] = describeRealLength(conversion.realMeters, scale);
  return [...title, ": ", ...drawing.parts, " on the drawing is ", ...real.parts];
}

/** Returns a sentence that converts a round length: "At 1:250, 10 mm on the drawing is 2.500 m." */
export function describeScaleExample(scale: ScaleDefinition): TextPart[] {
  const { length, unit } = EXAMPLE_LENGTHS[getScaleSystem(scale)];
  const { realMeters } = convertLength({ scale, direction: "drawingToReal", length, unit });
  return [
    "At ",
    ...describeRatio(calculateScaleRatio(scale)),
    `, ${length} ${unit} on the drawing is `,
    ...describeRealLength(realMeters, scale)[0].parts,
    ".",
  ];
}
