import type {
  LengthFields,
  ScaleInputs,
  ScalesDraft,
  ScaleSnapshot,
} from "@/features/scales/validators";

import { DEFAULT_SCALES } from "./built-in-scales";
import { evaluateLengthFields } from "./evaluate-fields";
import {
  convertUnit,
  getUnitSystem,
  isRealUnit,
  SYSTEM_UNITS,
  type LengthUnit,
} from "./length-units";
import { evaluateLengthText } from "./parse-length";
import { getScaleSystem, type ScaleDefinition } from "./scale-definition";
import { toLengthText } from "./to-length-text";

export const DEFAULT_DRAFT: ScalesDraft = {
  mode: "length",
  scale: DEFAULT_SCALES.metric,
  length: { length: "", unit: "mm" },
  area: { width: "", height: "", unit: "mm" },
  find: { measuredLength: "", measuredUnit: "mm", realLength: "", realUnit: "m" },
};

/** Selects `scale`. Blank fields take the units of its system; typed lengths keep their meaning. */
export function applyScale(draft: ScalesDraft, scale: ScaleSnapshot): ScalesDraft {
  const system = getScaleSystem(scale);
  if (system === getScaleSystem(draft.scale)) return { ...draft, scale };

  const { drawingUnit, realUnit } = SYSTEM_UNITS[system];
  const { length, area, find } = draft;
  const lengthUnit = isRealUnit(length.unit) ? realUnit : drawingUnit;
  return {
    ...draft,
    scale,
    length: length.length ? length : { ...length, unit: lengthUnit },
    area: area.width || area.height ? area : { ...area, unit: drawingUnit },
    find:
      find.measuredLength || find.realLength
        ? find
        : { ...find, measuredUnit: drawingUnit, realUnit },
  };
}

/**
 * Returns a field's text after its unit changes. A bare number stays, since the user is correcting
 * the unit. Text that names a unit is converted, so that it never contradicts the selected unit.
 */
export function adaptTextToUnit(text: string, oldUnit: LengthUnit, newUnit: LengthUnit): string {
  const evaluation = evaluateLengthText(text, oldUnit);
  const hasUnit = /['"a-z]/.test(text);
  return hasUnit && "meters" in evaluation ? toLengthText(evaluation.meters, newUnit) : text;
}

/** Reverses the direction. The result becomes the input, in the system that was typed. */
export function swapDirection(fields: LengthFields, scale: ScaleDefinition): LengthFields {
  const { drawingUnit, realUnit } = SYSTEM_UNITS[getUnitSystem(fields.unit)];
  const unit = isRealUnit(fields.unit) ? drawingUnit : realUnit;
  const { result } = evaluateLengthFields(fields, scale);
  if (result === null) return { length: fields.length, unit };

  const meters = isRealUnit(unit)
    ? result.realMeters
    : convertUnit(result.drawingMillimeters, "mm", "m");
  return { length: toLengthText(meters, unit), unit };
}

/** Returns the inputs of the draft's current mode. */
export function getDraftInputs({ mode, scale, length, area, find }: ScalesDraft): ScaleInputs {
  switch (mode) {
    case "length":
      return { mode, scale, ...length };
    case "area":
      return { mode, scale, ...area };
    case "find":
      return { mode, ...find };
  }
}

/** Shows `inputs`, leaving the fields of the other modes as they are. */
export function applyInputs(draft: ScalesDraft, inputs: ScaleInputs): ScalesDraft {
  switch (inputs.mode) {
    case "length": {
      const { mode, scale, ...length } = inputs;
      return { ...applyScale(draft, scale), mode, length };
    }
    case "area": {
      const { mode, scale, ...area } = inputs;
      return { ...applyScale(draft, scale), mode, area };
    }
    case "find": {
      const { mode, ...find } = inputs;
      return { ...draft, mode, find };
    }
  }
}
