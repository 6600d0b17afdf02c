import type { TextPart } from "@/config/number-styles";
import type { LengthFields, ScaleInputs, ScaleSnapshot } from "@/features/scales/validators";

import { describeArea, describeConversion, describeEnteredLength } from "./describe-results";
import { describeRatio, describeScale } from "./describe-scale";
import { evaluateAreaFields, evaluateFindFields, evaluateLengthFields } from "./evaluate-fields";

interface CalculationSummary {
  readonly result: unknown;
  readonly summaryParts: readonly TextPart[];
}

function describeScaleClause(scale: ScaleSnapshot): TextPart[] {
  return [" at ", ...(scale.name ? [scale.name] : describeScale(scale))];
}

function summarizeLength(fields: LengthFields, scale: ScaleSnapshot): CalculationSummary | null {
  const { result } = evaluateLengthFields(fields, scale);
  if (result === null) return null;

  const [mainFigure] = describeConversion(result, fields.unit, scale);
  const input = describeEnteredLength(fields.length, fields.unit);
  return {
    result,
    summaryParts: [...mainFigure.parts, " · ", ...input, ...describeScaleClause(scale)],
  };
}

/** Returns what History stores about `inputs`, or null while they have no result. */
export function summarizeCalculation(inputs: ScaleInputs): CalculationSummary | null {
  switch (inputs.mode) {
    case "length":
      return summarizeLength(inputs, inputs.scale);
    case "area": {
      const { result } = evaluateAreaFields(inputs, inputs.scale);
      if (result === null) return null;
      const summaryParts = [
        ...describeArea(result, inputs.scale)[0].parts,
        " · ",
        ...describeEnteredLength(inputs.width, inputs.unit),
        " × ",
        ...describeEnteredLength(inputs.height, inputs.unit),
        ...describeScaleClause(inputs.scale),
      ];
      return { result, summaryParts };
    }
    case "find": {
      const { result } = evaluateFindFields(inputs);
      if (result === null) return null;
      const summaryParts = [
        ...describeRatio(result.ratio),
        " · ",
        ...describeEnteredLength(inputs.measuredLength, inputs.measuredUnit),
        " measured for ",
        ...describeEnteredLength(inputs.realLength, inputs.realUnit),
      ];
      return { result, summaryParts };
    }
  }
}
