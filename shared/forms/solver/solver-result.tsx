import type { ReactElement } from "react";

import type { NumberFormat } from "@/config/settings-types";
import { ResultCard, type ResultContent } from "@/shared/components/result-card";
import { formatValue, NO_VALUE } from "@/shared/format/format-number";
import { useNumberFormat } from "@/stores/settings-store";

import type { Answer, Solution } from "./solve-draft";
import { getBlankFields } from "./solver-draft";
import type { SolverForm } from "./solver-form";

export interface SolverExample<Name extends string, Options> {
  readonly label: string;
  readonly values: Readonly<Record<Name, number | null>>;
  readonly options: Options;
}

interface SolverResultProps<Name extends string, Options, ToolAnswer extends Answer> {
  readonly form: SolverForm<Name, Options, ToolAnswer>;
  /** What to enter; shown until there is a result. */
  readonly instructions: string;
  readonly examples: readonly SolverExample<Name, Options>[];
  /** Returns the sentence and the details. The main figure defaults to the solved field. */
  readonly describeSolution: (
    solution: Solution<Name, Options, ToolAnswer>,
    numberFormat: NumberFormat,
  ) => Partial<ResultContent>;
}

/** The result card of a solver form, in its empty, solved and failed states. */
export function SolverResult<Name extends string, Options, ToolAnswer extends Answer>({
  form,
  instructions,
  examples,
  describeSolution,
}: SolverResultProps<Name, Options, ToolAnswer>): ReactElement {
  const numberFormat = useNumberFormat();
  const outcome = form.useOutcome();
  const blankNames = form.useDraft((draft) => getBlankFields(draft).join());

  if (outcome !== null && "failure" in outcome) {
    return <ResultCard figures={[]} failure={outcome.failure} />;
  }

  const field = form.fields.find(({ name }) => name === (outcome?.unknown ?? blankNames));
  if (outcome === null || field === undefined) {
    return (
      <ResultCard
        figures={[{ label: field?.label ?? "Result", text: NO_VALUE }]}
        message={instructions}
        examples={examples.map(({ label, values, options }) => ({
          label,
          onPress: () => form.load(values, options),
        }))}
      />
    );
  }

  const { value } = outcome;
  return (
    <ResultCard
      figures={[{ label: field.label, text: formatValue(value, field.style, numberFormat), value }]}
      {...describeSolution(outcome, numberFormat)}
    />
  );
}
