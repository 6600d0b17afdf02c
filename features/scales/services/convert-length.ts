import { convertUnit, type LengthUnit } from "./length-units";
import { calculateScaleRatio, type ScaleDefinition } from "./scale-definition";

export interface ConversionInputs {
  readonly scale: ScaleDefinition;
  readonly direction: "drawingToReal" | "realToDrawing";
  /** A drawing length for `drawingToReal`, a real length for `realToDrawing`. */
  readonly length: number;
  readonly unit: LengthUnit;
}

export interface Conversion {
  readonly realMeters: number;
  readonly drawingMillimeters: number;
}

/** Returns both sides of real = drawing × ratio: 40 mm at 1:50 is 2 m. */
export function convertLength({ scale, direction, length, unit }: ConversionInputs): Conversion {
  const ratio = calculateScaleRatio(scale);
  const drawingLength = direction === "drawingToReal" ? length : length / ratio;
  const realLength = direction === "drawingToReal" ? length * ratio : length;
  return {
    realMeters: convertUnit(realLength, unit, "m"),
    drawingMillimeters: convertUnit(drawingLength, unit, "mm"),
  };
}
