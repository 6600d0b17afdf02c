import { useMemo } from "react";
import { create } from "zustand";

import { showUndoToast } from "@/core/feedback/toast";
import type { PersistedValue } from "@/core/storage/persisted-value";
import { revealResult } from "@/shared/components/result-reveal";
import type { FieldValue } from "@/shared/forms/field-value";
import { closeNumberPad } from "@/shared/forms/number-pad-store";

import { solveDraft, type Answer, type Failure, type Solution, type Solver } from "./solve-draft";
import {
  createBlankDraft,
  editField,
  editOptions,
  getAnsweredField,
  getBlankFields,
  mapFields,
  type SolverDraft,
} from "./solver-draft";

/** Where a form keeps its draft: a whole store, or one part of a store. */
export interface DraftStore<Draft> {
  readonly useDraft: <Selected>(select: (draft: Draft) => Selected) => Selected;
  readonly getDraft: () => Draft;
  readonly setDraft: (draft: Draft) => void;
}

export function toDraftStore<Draft>({
  useStore,
  getValue,
  setValue,
}: PersistedValue<Draft>): DraftStore<Draft> {
  return {
    useDraft: (select) => useStore((state) => select(state.value)),
    getDraft: getValue,
    setDraft: setValue,
  };
}

interface SolverFormConfig<Name extends string, Options, ToolAnswer extends Answer> extends Solver<
  Name,
  Options,
  ToolAnswer
> {
  /** Prefixes the ids of the form's fields. */
  readonly id: string;
  readonly store: DraftStore<SolverDraft<Name, Options>>;
  readonly defaultOptions: Options;
  /** Saves the history entry. It is not called for a reload, or twice for one answer. */
  readonly onSolved: (solution: Solution<Name, Options, ToolAnswer>) => void;
}

export interface SolverForm<Name extends string, Options, ToolAnswer extends Answer> extends Pick<
  SolverFormConfig<Name, Options, ToolAnswer>,
  "id" | "fields"
> {
  readonly useDraft: DraftStore<SolverDraft<Name, Options>>["useDraft"];
  /** Returns the solution or the failure of the current inputs; `null` before Solve. */
  readonly useOutcome: () => Solution<Name, Options, ToolAnswer> | Failure | null;
  readonly setField: (name: Name, value: FieldValue) => void;
  readonly setOptions: (changes: Partial<Options>) => void;
  /** The Solve button. Returns the solution, or `null` when the result card shows a failure. */
  readonly submit: () => Solution<Name, Options, ToolAnswer> | null;
  /** Fills the form and shows the answer without saving it. `null` marks the unknown. */
  readonly load: (values: Readonly<Record<Name, number | null>>, options: Options) => void;
  /** Blanks the form, with Undo. */
  readonly clear: () => void;
}

/** Creates the state and actions of a tool in which the user leaves one field blank and solves. */
export function createSolverForm<Name extends string, Options, ToolAnswer extends Answer>(
  config: SolverFormConfig<Name, Options, ToolAnswer>,
): SolverForm<Name, Options, ToolAnswer> {
  const { getDraft, setDraft, useDraft } = config.store;
  const fieldNames = config.fields.map((field) => field.name);
  // Both are compared by identity, so any edit invalidates them.
  const useFailedDraft = create<SolverDraft<Name, Options> | null>(() => null);
  let savedDraft: SolverDraft<Name, Options> | null = null;

  function solveAndShow(
    draft: SolverDraft<Name, Options>,
  ): Solution<Name, Options, ToolAnswer> | null {
    revealResult();
    const outcome = solveDraft(config, draft);
    if ("failure" in outcome) {
      setDraft(draft);
      useFailedDraft.setState(draft, true);
      return null;
    }
    const fields = { ...draft.fields, [outcome.unknown]: outcome.value };
    setDraft({ ...draft, fields, solvedField: outcome.unknown });
    return outcome;
  }

  return {
    id: config.id,
    fields: config.fields,
    useDraft,

    useOutcome() {
      const failedDraft = useFailedDraft();
      const submittedDraft = useDraft((draft) =>
        draft === failedDraft || getAnsweredField(draft) !== null ? draft : null,
      );
      return useMemo(() => submittedDraft && solveDraft(config, submittedDraft), [submittedDraft]);
    },

    setField: (name, value) => setDraft(editField(getDraft(), name, value)),

    setOptions: (changes) => setDraft(editOptions(getDraft(), changes)),

    submit() {
      closeNumberPad();
      const isSaved = getDraft() === savedDraft;
      const solution = solveAndShow(getDraft());
      if (solution === null) return null;
      savedDraft = getDraft();
      if (!isSaved) config.onSolved(solution);
      return solution;
    },

    load(values, options) {
      closeNumberPad();
      const previousDraft = getDraft();
      const fields = mapFields<Name, FieldValue>(fieldNames, (name) => values[name] ?? "");
      solveAndShow({ fields, options, solvedField: null });

      const hadUnsolvedInputs =
        getAnsweredField(previousDraft) === null &&
        getBlankFields(previousDraft).length < fieldNames.length;
      if (hadUnsolvedInputs) showUndoToast("Inputs replaced", () => setDraft(previousDraft));
    },

    clear() {
      closeNumberPad();
      const previousDraft = getDraft();
      setDraft(createBlankDraft(fieldNames, config.defaultOptions));
      showUndoToast("Inputs cleared", () => setDraft(previousDraft));
    },
  };
}
