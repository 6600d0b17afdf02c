import type { AreaFields, FindFields, LengthFields } from "@/features/scales/validators";

import { calculateArea, type RealArea } from "./calculate-area";
import { convertLength, type Conversion } from "./convert-length";
import { findScale, type FoundScale } from "./find-scale";
import { convertUnit, getUnitSystem, isRealUnit, type LengthUnit } from "./length-units";
import { evaluateLengthText, type LengthError, type LengthEvaluation } from "./parse-length";
import { isScaleInRange, SCALE_RANGE_MESSAGE, type ScaleDefinition } from "./scale-definition";

/** `result` is null while a field is blank or has an error. A blank field has no error. */
export interface Outcome<Result, Field extends string> {
  readonly result: Result | null;
  readonly errors: Partial<Record<Field, LengthError>>;
}

/** 100,000 km. Up to here, 15 significant digits resolve a tie between two sixteenths. */
const MAX_LENGTH_METERS = 1e8;

const TOO_LARGE: LengthError = { error: "This length is too large at this scale" };
/** A lone 0 is also the start of 0.5. */
const NOT_POSITIVE: LengthError = { error: "Enter a length above 0", isIncomplete: true };

function getMeters(evaluation: LengthEvaluation | null): number | null {
  return evaluation && "meters" in evaluation ? evaluation.meters : null;
}

function getError(evaluation: LengthEvaluation | null): LengthError | undefined {
  return evaluation && "error" in evaluation ? evaluation : undefined;
}

function convertMeters(scale: ScaleDefinition, meters: number, fieldUnit: LengthUnit): Conversion {
  const direction = isRealUnit(fieldUnit) ? "realToDrawing" : "drawingToReal";
  return convertLength({ scale, direction, length: meters, unit: "m" });
}

function evaluateAtScale(
  text: string,
  unit: LengthUnit,
  scale: ScaleDefinition,
): LengthEvaluation | null {
  if (text === "") return null;
  const evaluation = evaluateLengthText(text, unit);
  if ("error" in evaluation) return evaluation;

  const { realMeters, drawingMillimeters } = convertMeters(scale, evaluation.meters, unit);
  const largerMeters = Math.max(realMeters, convertUnit(drawingMillimeters, "mm", "m"));
  return largerMeters > MAX_LENGTH_METERS ? TOO_LARGE : evaluation;
}

function evaluatePositiveLength(text: string, unit: LengthUnit): LengthEvaluation | null {
  if (text === "") return null;
  const evaluation = evaluateLengthText(text, unit);
  return getMeters(evaluation) === 0 ? NOT_POSITIVE : evaluation;
}

export function evaluateLengthFields(
  { length, unit }: LengthFields,
  scale: ScaleDefinition,
): Outcome<Conversion, "length"> {
  const evaluation = evaluateAtScale(length, unit, scale);
  const meters = getMeters(evaluation);
  return {
    result: meters === null ? null : convertMeters(scale, meters, unit),
    errors: { length: getError(evaluation) },
  };
}

export function evaluateAreaFields(
  fields: AreaFields,
  scale: ScaleDefinition,
): Outcome<RealArea, "width" | "height"> {
  const width = evaluateAtScale(fields.width, fields.unit, scale);
  const height = evaluateAtScale(fields.height, fields.unit, scale);
  const widthMeters = getMeters(width);
  const heightMeters = getMeters(height);
  const isComplete = widthMeters !== null && heightMeters !== null;
  return {
    result: isComplete ? calculateArea(scale, widthMeters, heightMeters) : null,
    errors: { width: getError(width), height: getError(height) },
  };
}

export function evaluateFindFields(
  fields: FindFields,
): Outcome<FoundScale, "measuredLength" | "realLength"> {
  const measured = evaluatePositiveLength(fields.measuredLength, fields.measuredUnit);
  const real = evaluatePositiveLength(fields.realLength, fields.realUnit);
  const measuredMeters = getMeters(measured);
  const realMeters = getMeters(real);
  if (measuredMeters === null || realMeters === null) {
    return {
      result: null,
      errors: { measuredLength: getError(measured), realLength: getError(real) },
    };
  }

  const foundScale = findScale(measuredMeters, realMeters, getUnitSystem(fields.realUnit));
  return isScaleInRange({ kind: "ratio", ratio: foundScale.ratio })
    ? { result: foundScale, errors: {} }
    : { result: null, errors: { realLength: { error: SCALE_RANGE_MESSAGE } } };
}
