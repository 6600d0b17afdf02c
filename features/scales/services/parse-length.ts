import type { Separator } from "@/config/settings-types";
import type { Evaluation } from "@/shared/math/expression";
import { addWithoutResidue, toDecimal } from "@/shared/math/rounding";

import { MAX_LENGTH_TEXT_LENGTH, toCanonicalLengthText } from "./length-text";
import { convertUnit, getUnitSystem, MICROMETERS_PER_UNIT, type LengthUnit } from "./length-units";

export interface LengthError {
  /** A message for users. */
  readonly error: string;
  /** The text is the start of a valid length, as "3 5/" is of "3 5/8". */
  readonly isIncomplete?: boolean;
}

export type LengthEvaluation = { readonly meters: number } | LengthError;

interface LengthPart {
  readonly quantity: number;
  readonly unit: LengthUnit | null;
  readonly isBareFraction: boolean;
}

const EMPTY: LengthError = { error: "Enter a length", isIncomplete: true };
const UNFINISHED_FRACTION: LengthError = {
  error: "Finish the fraction, as in 3 5/8",
  isIncomplete: true,
};
const ZERO_DENOMINATOR: LengthError = { error: "A fraction can’t divide by zero" };
const NEGATIVE: LengthError = { error: "A length can’t be negative" };
const TOO_LONG: LengthError = { error: `Use at most ${MAX_LENGTH_TEXT_LENGTH} characters` };
const UNREADABLE: LengthError = { error: `This isn’t a length. Try 40, 3 5/8 or 12'6"` };
const HYPHEN_AS_MINUS: LengthError = {
  error: `A hyphen joins parts, as in 12'-6". To subtract, use the − key`,
};

// 12'15 is on the way to 12'-15/16".
const TOO_MANY_INCHES: LengthError = {
  error: "After feet, use under 12 inches",
  isIncomplete: true,
};
const METRIC_PART_TOO_LARGE: LengthError = {
  error: "The second part is too large. To add, use the + key",
};

const UNIT_PATTERNS: readonly (readonly [LengthUnit, RegExp])[] = [
  ["ft", /^(?:'|ft\.?|foot|feet)$/],
  ["in", /^(?:"|in\.?|inch|inches)$/],
  ["mm", /^(?:mm|millimet(?:er|re)s?)$/],
  ["cm", /^(?:cm|centimet(?:er|re)s?)$/],
  ["m", /^(?:m|met(?:er|re)s?)$/],
];

/** A fraction with an optional whole number, or a decimal; then a unit; then a space or hyphen. */
const PART =
  /^(?:(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)|(\d+\.?\d*|\.\d+))(?![\d.]) ?(['"]|[a-z]+\.?)? ?(?:- ?)?/;
const ENDS_INSIDE_FRACTION = /(?:\d\/|(?:\d |")\d+)$/;

function parsePart(match: RegExpExecArray): LengthPart | LengthError {
  const [, whole, numerator, denominator, decimal, unitText] = match;
  const unit = unitText ? UNIT_PATTERNS.find(([, pattern]) => pattern.test(unitText))?.[0] : null;
  if (unit === undefined) return UNREADABLE;
  if (decimal) return { quantity: Number(decimal), unit, isBareFraction: false };

  if (Number(denominator) === 0) return ZERO_DENOMINATOR;
  const fraction = Number(numerator) / Number(denominator);
  // "3 5/1" is on the way to "3 5/16", and is not 8.
  if (whole && fraction >= 1) return UNFINISHED_FRACTION;
  return { quantity: Number(whole ?? 0) + fraction, unit, isBareFraction: !whole };
}

/** Returns the unit of a part after the first, or null where it cannot follow `previousPart`. */
function resolveLaterUnit(part: LengthPart, previousPart: LengthPart): LengthUnit | null {
  const previousUnit = previousPart.unit;
  if (previousUnit === null || !Number.isInteger(previousPart.quantity)) return null;
  if (part.unit === null && previousUnit === "ft") return "in";
  // 6" 1/2 is the order of keys on construction calculators.
  if (previousUnit === "in")
    return part.isBareFraction && (part.unit ?? "in") === "in" ? "in" : null;

  const isSmallerUnit =
    part.unit !== null &&
    getUnitSystem(part.unit) === getUnitSystem(previousUnit) &&
    MICROMETERS_PER_UNIT[part.unit] < MICROMETERS_PER_UNIT[previousUnit];
  return isSmallerUnit ? part.unit : null;
}

function diagnoseTerm(term: string): LengthError {
  if (ENDS_INSIDE_FRACTION.test(term)) return UNFINISHED_FRACTION;
  return /\d ?- ?\d[\d.]*$|" ?-/.test(term) ? HYPHEN_AS_MINUS : UNREADABLE;
}

/** Returns the error for a part that amounts to one `previousUnit` or more. */
function diagnoseOversizedPart(previousUnit: LengthUnit): LengthError {
  if (previousUnit === "ft") return TOO_MANY_INCHES;
  return previousUnit === "in" ? UNFINISHED_FRACTION : METRIC_PART_TOO_LARGE;
}

/** Returns one length of a sum, such as `12'-6 1/2"`, in micrometers. */
function evaluateTerm(term: string, defaultUnit: LengthUnit): number | LengthError {
  let micrometers = 0;
  let previousPart: LengthPart | undefined;
  let remainingText = term.trim();
  do {
    const match = PART.exec(remainingText);
    if (match === null) return diagnoseTerm(term);
    const part = parsePart(match);
    if ("error" in part) return part;
    const unit = previousPart ? resolveLaterUnit(part, previousPart) : (part.unit ?? defaultUnit);
    if (unit === null) return diagnoseTerm(term);

    const partMicrometers = part.quantity * MICROMETERS_PER_UNIT[unit];
    if (previousPart?.unit && partMicrometers >= MICROMETERS_PER_UNIT[previousPart.unit]) {
      return diagnoseOversizedPart(previousPart.unit);
    }
    micrometers += partMicrometers;
    previousPart = part;
    remainingText = remainingText.slice(match[0].length);
  } while (remainingText !== "");
  return micrometers;
}

/**
 * Evaluates canonical length text (see length-text.ts). A number without a unit is in
 * `defaultUnit`, or in inches after feet. A trailing + or − is ignored.
 */
export function evaluateLengthText(canonical: string, defaultUnit: LengthUnit): LengthEvaluation {
  if (canonical.length > MAX_LENGTH_TEXT_LENGTH) return TOO_LONG;
  if (canonical === "") return EMPTY;
  if (/^[−-]/.test(canonical)) return NEGATIVE;

  let micrometers = 0;
  for (const signedTerm of canonical.replace(/[+−]$/, "").split(/(?=[+−])/)) {
    const term = evaluateTerm(signedTerm.replace(/^[+−]/, ""), defaultUnit);
    if (typeof term !== "number") return term;
    micrometers = addWithoutResidue(micrometers, signedTerm.startsWith("−") ? -term : term);
  }
  return micrometers < 0 ? NEGATIVE : { meters: micrometers / MICROMETERS_PER_UNIT.m };
}

/** Returns canonical length text as a number of `unit`, without conversion round-off. */
export function evaluateLengthInUnit(text: string, unit: LengthUnit): Evaluation {
  const evaluation = evaluateLengthText(text, unit);
  if ("error" in evaluation) return evaluation;
  return { value: toDecimal(convertUnit(evaluation.meters, "m", unit)).toNumber() };
}

/** Returns a length or a sum of lengths as people write it, in meters; null if it is not one. */
export function parseLength(
  text: string,
  options: { readonly defaultUnit: LengthUnit; readonly separator: Separator },
): number | null {
  const canonical = toCanonicalLengthText(text, options.separator);
  const evaluation = evaluateLengthText(canonical, options.defaultUnit);
  return "meters" in evaluation ? evaluation.meters : null;
}
