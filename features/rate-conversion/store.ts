import { createPersistedValue } from "@/core/storage/persisted-value";
import { createBlankDraft, createSolverDraftSchema } from "@/shared/forms/solver/solver-draft";
import { createSolverForm, toDraftStore } from "@/shared/forms/solver/solver-form";
import { recordCalculation } from "@/shared/history/record-calculation";

import { summarizeRateSolution } from "./services/describe-rate";
import {
  RATE_FIELD_NAMES,
  type RateAnswer,
  type RateFieldName,
  type RateOptions,
  solveRateProblem,
} from "./services/rate-problem";
import { effectiveRateSchema, rateOptionsSchema } from "./validators";

const DEFAULT_OPTIONS: RateOptions = { periodsPerYear: 12 };

export const rateDraft = createPersistedValue({
  name: "rate-draft",
  label: "Rate conversion inputs",
  version: 1,
  schema: createSolverDraftSchema<RateFieldName, RateOptions>(RATE_FIELD_NAMES, rateOptionsSchema),
  getDefault: () => createBlankDraft(RATE_FIELD_NAMES, DEFAULT_OPTIONS),
});

const solverForm = createSolverForm<RateFieldName, RateOptions, RateAnswer>({
  id: "rate",
  store: toDraftStore(rateDraft),
  defaultOptions: DEFAULT_OPTIONS,
  fields: [
    { name: "nominalRatePercent", label: "Nominal rate", style: "percent" },
    {
      name: "effectiveRatePercent",
      label: "Effective rate",
      style: "percent",
      schema: effectiveRateSchema,
    },
  ],
  solve: solveRateProblem,
  onSolved: (solution) =>
    recordCalculation({
      tool: "rate",
      inputs: { ...solution.values, ...solution.options },
      result: { [solution.unknown]: solution.value },
      summaryParts: summarizeRateSolution(solution),
    }),
});

/** With only two fields, typing either rate makes the other one the unknown. */
export const rateForm: typeof solverForm = {
  ...solverForm,
  setField(name, value) {
    const otherName = name === "nominalRatePercent" ? "effectiveRatePercent" : "nominalRatePercent";
    solverForm.setField(name, value);
    if (value !== "") solverForm.setField(otherName, "");
  },
};
