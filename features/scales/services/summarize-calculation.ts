import type { TextPart } from "@/config/number-styles";
import type { ScaleInputs } from "@/features/scales/validators";

import {
  describeArea,
  describeConversion,
  describeEnteredLength,
  describeFoundScale,
  type ResultFigure,
} from "./describe-results";
import { describeScale } from "./describe-scale";
import { evaluateAreaFields, evaluateFindFields, evaluateLengthFields } from "./evaluate-fields";

export interface CalculationDescription {
  readonly result: unknown;
  readonly mainFigure: ResultFigure;
  /** The entered lengths, as "40 mm × 60 mm". */
  readonly inputParts: readonly TextPart[];
}

interface CalculationSummary {
  readonly result: unknown;
  readonly summaryParts: readonly TextPart[];
}

/** Returns null while `inputs` have no result. */
export function describeCalculation(inputs: ScaleInputs): CalculationDescription | null {
  switch (inputs.mode) {
    case "length": {
      const { result } = evaluateLengthFields(inputs, inputs.scale);
      if (result === null) return null;
      const [mainFigure] = describeConversion(result, inputs.unit, inputs.scale);
      return { result, mainFigure, inputParts: describeEnteredLength(inputs.length, inputs.unit) };
    }
    case "area": {
      const { result } = evaluateAreaFields(inputs, inputs.scale);
      if (result === null) return null;
      const inputParts = [
        ...describeEnteredLength(inputs.width, inputs.unit),
        " × ",
        ...describeEnteredLength(inputs.height, inputs.unit),
      ];
      return { result, mainFigure: describeArea(result, inputs.scale)[0], inputParts };
    }
    case "find": {
      const { result } = evaluateFindFields(inputs);
      if (result === null) return null;
      const inputParts = [
        ...describeEnteredLength(inputs.measuredLength, inputs.measuredUnit),
        " measured for ",
        ...describeEnteredLength(inputs.realLength, inputs.realUnit),
      ];
      return { result, mainFigure: describeFoundScale(result)[0], inputParts };
    }
  }
}

function describeScaleClause(inputs: ScaleInputs): TextPart[] {
  if (inputs.mode === "find") return [];
  const { scale } = inputs;
  return [" at ", ...(scale.name ? [scale.name] : describeScale(scale))];
}

/** Returns what History stores about `inputs`, or null while they have no result. */
export function summarizeCalculation(inputs: ScaleInputs): CalculationSummary | null {
  const description = describeCalculation(inputs);
  if (description === null) return null;

  const { result, mainFigure, inputParts } = description;
  return {
    result,
    summaryParts: [...mainFigure.parts, " · ", ...inputParts, ...describeScaleClause(inputs)],
  };
}
