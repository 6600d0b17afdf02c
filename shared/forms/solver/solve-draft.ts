import { z } from "zod";

import type { NumberStyle } from "@/config/number-styles";
import type { ResultFailure } from "@/shared/components/result-card";
import { toFieldNumber, validateFieldValue, type FieldValue } from "@/shared/forms/field-value";

import { getAnsweredField, getBlankFields, mapFields, type SolverDraft } from "./solver-draft";

const ANY_NUMBER = z.number();

export interface SolverField<Name extends string> {
  readonly name: Name;
  readonly label: string;
  readonly symbol?: string;
  /** How the field's answer is displayed. `percent` also adds a percent sign to typed values. */
  readonly style: Extract<NumberStyle, "amount" | "significant" | "percent">;
  /** Restricts typed values. Its messages appear under the field. */
  readonly schema?: z.ZodType<number>;
}

/** The fields' numbers, with `null` for `unknown`. */
export interface Problem<Name extends string, Options> {
  readonly values: Readonly<Record<Name, number | null>>;
  readonly options: Options;
  readonly unknown: Name;
}

export interface Answer {
  readonly value: number;
}

export interface Failure {
  readonly failure: ResultFailure;
}

export type Solution<Name extends string, Options, ToolAnswer> = Problem<Name, Options> &
  ToolAnswer;

export interface Solver<Name extends string, Options, ToolAnswer extends Answer> {
  readonly fields: readonly SolverField<Name>[];
  readonly solve: (problem: Problem<Name, Options>) => ToolAnswer | Failure;
}

/** Returns the message for an invalid value; a blank field is valid. */
export function getFieldError(field: SolverField<string>, value: FieldValue): string | undefined {
  if (value === "") return undefined;
  const evaluation = validateFieldValue(value, field.schema ?? ANY_NUMBER);
  return "error" in evaluation ? evaluation.error : undefined;
}

function listFields(fields: readonly SolverField<string>[], conjunction: string): string {
  const names = fields.map((field) => field.symbol ?? field.label);
  return `${names.slice(0, -1).join(", ")} ${conjunction} ${names[names.length - 1]}`;
}

function createFailure(title: string, message: string): Failure {
  return { failure: { title, message } };
}

/** `message` gives the likely cause, and what to change. */
export function createNoSolutionFailure(message: string): Failure {
  return createFailure("No solution for these inputs", message);
}

/** Returns every field's number, with the answer in place of the unknown. */
export function getSolvedValues<Name extends string>({
  values,
  unknown,
  value,
}: Solution<Name, unknown, Answer>): Readonly<Record<Name, number>> {
  return { ...values, [unknown]: value } as Record<Name, number>;
}

/** Solves for the one blank field, or again for the answered one. */
export function solveDraft<Name extends string, Options, ToolAnswer extends Answer>(
  { fields, solve }: Solver<Name, Options, ToolAnswer>,
  draft: SolverDraft<Name, Options>,
): Solution<Name, Options, ToolAnswer> | Failure {
  const blankNames = getBlankFields(draft);
  const unknown = getAnsweredField(draft) ?? blankNames.at(0);
  if (unknown === undefined) {
    return createFailure(
      "Clear one field",
      `Clear the one to solve for: ${listFields(fields, "or")}.`,
    );
  }
  if (blankNames.length > 1) {
    const blankFields = fields.filter((field) => blankNames.includes(field.name));
    return createFailure(
      "Leave only one field blank",
      `${listFields(blankFields, "and")} are blank. Fill in all but the one to solve for.`,
    );
  }

  for (const field of fields) {
    const error =
      field.name === unknown ? undefined : getFieldError(field, draft.fields[field.name]);
    if (error !== undefined)
      return createFailure(
        `Check ${field.symbol ?? `the ${field.label.toLowerCase()}`}`,
        `${error}.`,
      );
  }

  const values = mapFields(
    fields.map((field) => field.name),
    (name) => (name === unknown ? null : toFieldNumber(draft.fields[name])),
  );
  const problem = { values, options: draft.options, unknown };
  const outcome = solve(problem);
  return "failure" in outcome ? outcome : { ...problem, ...outcome };
}
