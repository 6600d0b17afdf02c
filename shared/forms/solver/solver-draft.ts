import { z } from "zod";

import { fieldValueSchema, type FieldValue } from "@/shared/forms/field-value";

/** The stored state of a form in which the one blank field is the unknown. */
export interface SolverDraft<Name extends string, Options> {
  readonly fields: Readonly<Record<Name, FieldValue>>;
  /** Inputs that are never solved for. */
  readonly options: Options;
  /** The field that holds the last answer, at full precision. */
  readonly solvedField: Name | null;
}

export function createSolverDraftSchema<Name extends string, Options>(
  fieldNames: readonly Name[],
  optionsSchema: z.ZodType<Options>,
): z.ZodType<SolverDraft<Name, Options>> {
  const nameSchema = z.enum(fieldNames);
  return z.object({
    fields: z.record(nameSchema, fieldValueSchema),
    options: optionsSchema,
    solvedField: nameSchema.nullable(),
  }) as z.ZodType<SolverDraft<Name, Options>>;
}

export function mapFields<Name extends string, Value>(
  fieldNames: readonly Name[],
  getValue: (name: Name) => Value,
): Record<Name, Value> {
  return Object.fromEntries(fieldNames.map((name) => [name, getValue(name)])) as Record<
    Name,
    Value
  >;
}

export function createBlankDraft<Name extends string, Options>(
  fieldNames: readonly Name[],
  options: Options,
): SolverDraft<Name, Options> {
  return { fields: mapFields(fieldNames, () => ""), options, solvedField: null };
}

export function getBlankFields<Name extends string>(draft: SolverDraft<Name, unknown>): Name[] {
  return (Object.keys(draft.fields) as Name[]).filter((name) => draft.fields[name] === "");
}

/** Returns the solved field while its value answers the other fields as they are now. */
export function getAnsweredField<Name extends string>(
  draft: SolverDraft<Name, unknown>,
): Name | null {
  return getBlankFields(draft).length === 0 ? draft.solvedField : null;
}

/** An answer stays only while it is an input to another, blank field. Otherwise it is outdated. */
function blankOutdatedAnswer<Name extends string, Options>(
  draft: SolverDraft<Name, Options>,
): SolverDraft<Name, Options> {
  const answeredField = getAnsweredField(draft);
  if (answeredField === null) return draft;
  return { ...draft, fields: { ...draft.fields, [answeredField]: "" }, solvedField: null };
}

export function editField<Name extends string, Options>(
  draft: SolverDraft<Name, Options>,
  name: Name,
  value: FieldValue,
): SolverDraft<Name, Options> {
  return blankOutdatedAnswer({
    ...draft,
    fields: { ...draft.fields, [name]: value },
    solvedField: draft.solvedField === name ? null : draft.solvedField,
  });
}

export function editOptions<Name extends string, Options>(
  draft: SolverDraft<Name, Options>,
  changes: Partial<Options>,
): SolverDraft<Name, Options> {
  return blankOutdatedAnswer({ ...draft, options: { ...draft.options, ...changes } });
}
