import type { Answer, Failure, Problem, Solution } from "@/shared/forms/solver/solve-draft";

import { type PercentTool, solvePercent } from "./solve-percent";

export const PERCENT_FIELD_NAMES = ["base", "amount", "percent"] as const;

export type PercentFieldName = (typeof PERCENT_FIELD_NAMES)[number];
export type PercentValues = Readonly<Record<PercentFieldName, number>>;

export interface PercentOptions {
  readonly tool: PercentTool;
}

export type PercentSolution = Solution<PercentFieldName, PercentOptions, Answer>;

export function solvePercentProblem({
  values,
  options,
}: Problem<PercentFieldName, PercentOptions>): Answer | Failure {
  const evaluation = solvePercent({ ...values, ...options });
  return "error" in evaluation
    ? { failure: { title: "No solution for these inputs", message: evaluation.error } }
    : evaluation;
}
