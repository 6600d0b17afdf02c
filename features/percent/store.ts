import { z } from "zod";

import { createPersistedValue } from "@/core/storage/persisted-value";
import { closeNumberPad } from "@/shared/forms/number-pad-store";
import type { Answer } from "@/shared/forms/solver/solve-draft";
import {
  createBlankDraft,
  createSolverDraftSchema,
  mapFields,
  type SolverDraft,
} from "@/shared/forms/solver/solver-draft";
import { createSolverForm, type SolverForm } from "@/shared/forms/solver/solver-form";
import { recordCalculation } from "@/shared/history/record-calculation";

import { summarizePercentSolution } from "./services/describe-percent";
import {
  PERCENT_FIELD_NAMES,
  type PercentFieldName,
  type PercentOptions,
  solvePercentProblem,
} from "./services/percent-problem";
import { PERCENT_TOOL_DEFINITIONS } from "./services/percent-tools";
import { PERCENT_TOOLS, type PercentTool } from "./services/solve-percent";
import { percentToolSchema } from "./validators";

interface PercentState {
  readonly activeTool: PercentTool;
  readonly drafts: Readonly<Record<PercentTool, SolverDraft<PercentFieldName, PercentOptions>>>;
}

export const percentState = createPersistedValue<PercentState>({
  name: "percent-drafts",
  label: "Percent tool inputs",
  version: 1,
  schema: z.object({
    activeTool: percentToolSchema,
    drafts: z.record(
      percentToolSchema,
      createSolverDraftSchema(PERCENT_FIELD_NAMES, z.object({ tool: percentToolSchema })),
    ),
  }),
  getDefault: () => ({
    activeTool: "margin",
    drafts: mapFields(PERCENT_TOOLS, (tool) => createBlankDraft(PERCENT_FIELD_NAMES, { tool })),
  }),
});

export function useActivePercentTool(): PercentTool {
  return percentState.useStore(({ value }) => value.activeTool);
}

export function selectPercentTool(activeTool: PercentTool): void {
  closeNumberPad();
  percentState.setValue((state) => ({ ...state, activeTool }));
}

function createPercentForm(
  tool: PercentTool,
): SolverForm<PercentFieldName, PercentOptions, Answer> {
  return createSolverForm({
    id: `percent.${tool}`,
    store: {
      useDraft: (select) => percentState.useStore(({ value }) => select(value.drafts[tool])),
      getDraft: () => percentState.getValue().drafts[tool],
      setDraft: (draft) =>
        percentState.setValue((state) => ({
          ...state,
          drafts: { ...state.drafts, [tool]: draft },
        })),
    },
    defaultOptions: { tool },
    fields: PERCENT_TOOL_DEFINITIONS[tool].fields,
    solve: solvePercentProblem,
    onSolved: (solution) =>
      recordCalculation({
        tool: "percent",
        inputs: { ...solution.options, ...solution.values },
        result: { [solution.unknown]: solution.value },
        summaryParts: summarizePercentSolution(solution),
      }),
  });
}

/** Each tab keeps its own inputs. */
export const percentForms = mapFields(PERCENT_TOOLS, createPercentForm);
