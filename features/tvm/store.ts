import { createPersistedValue } from "@/core/storage/persisted-value";
import { createBlankDraft, createSolverDraftSchema } from "@/shared/forms/solver/solver-draft";
import { createSolverForm, toDraftStore } from "@/shared/forms/solver/solver-form";
import { recordCalculation } from "@/shared/history/record-calculation";

import { summarizeTvmSolution } from "./services/describe-tvm";
import { TVM_FIELDS } from "./services/tvm-fields";
import {
  solveTvmProblem,
  TVM_FIELD_NAMES,
  type TvmAnswer,
  type TvmFieldName,
  type TvmOptions,
} from "./services/tvm-problem";
import { periodCountSchema, tvmOptionsSchema } from "./validators";

export const DEFAULT_TVM_OPTIONS: TvmOptions = { paymentsPerYear: 12, paymentTiming: "end" };

export const tvmDraft = createPersistedValue({
  name: "tvm-draft",
  label: "Time value of money inputs",
  version: 1,
  schema: createSolverDraftSchema<TvmFieldName, TvmOptions>(TVM_FIELD_NAMES, tvmOptionsSchema),
  getDefault: () => createBlankDraft(TVM_FIELD_NAMES, DEFAULT_TVM_OPTIONS),
});

export const tvmForm = createSolverForm<TvmFieldName, TvmOptions, TvmAnswer>({
  id: "tvm",
  store: toDraftStore(tvmDraft),
  defaultOptions: DEFAULT_TVM_OPTIONS,
  fields: TVM_FIELD_NAMES.map((name) => ({
    name,
    ...TVM_FIELDS[name],
    schema: name === "periodCount" ? periodCountSchema : undefined,
  })),
  solve: solveTvmProblem,
  onSolved: (solution) =>
    recordCalculation({
      tool: "tvm",
      inputs: { ...solution.values, ...solution.options },
      result: { [solution.unknown]: solution.solutions },
      summaryParts: summarizeTvmSolution(solution),
    }),
});
