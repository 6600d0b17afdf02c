import { convertUnit } from "./length-units";
import { calculateScaleRatio, type ScaleDefinition } from "./scale-definition";

export interface RealArea {
  readonly widthMeters: number;
  readonly heightMeters: number;
  readonly squareMeters: number;
  readonly squareFeet: number;
}

/** Returns the real size of a rectangle on the drawing: 40 × 60 mm at 1:50 is 6 m². */
export function calculateArea(
  scale: ScaleDefinition,
  drawingWidthMeters: number,
  drawingHeightMeters: number,
): RealArea {
  const ratio = calculateScaleRatio(scale);
  const widthMeters = drawingWidthMeters * ratio;
  const heightMeters = drawingHeightMeters * ratio;
  return {
    widthMeters,
    heightMeters,
    squareMeters: widthMeters * heightMeters,
    squareFeet: convertUnit(widthMeters, "m", "ft") * convertUnit(heightMeters, "m", "ft"),
  };
}
