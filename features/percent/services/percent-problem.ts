import {
  createNoSolutionFailure,
  type Answer,
  type Failure,
  type Problem,
  type Solution,
} from "@/shared/forms/solver/solve-draft";

import { type PercentTool, solvePercent } from "./solve-percent";

export const PERCENT_FIELD_NAMES = ["base", "amount", "percent"] as const;

export type PercentFieldName = (typeof PERCENT_FIELD_NAMES)[number];

export interface PercentOptions {
  readonly tool: PercentTool;
}

export type PercentSolution = Solution<PercentFieldName, PercentOptions, Answer>;

export function solvePercentProblem({
  values,
  options,
}: Problem<PercentFieldName, PercentOptions>): Answer | Failure {
  const evaluation = solvePercent({ ...values, ...options });
  return "error" in evaluation ? createNoSolutionFailure(evaluation.error) : evaluation;
}
