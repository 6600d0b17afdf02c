import { z } from "zod";

import type { TextPart } from "@/config/number-styles";
import { HALF_CENT } from "@/shared/math/rounding";
import type { HistoryEntry } from "@/stores/history-store";

import type { Amortization } from "./amortize-loan";
import { summarizeAmortization, toAmount } from "./describe-amortization";

const MAX_COMPARED_LOANS = 5;

const loanResultSchema = z.object({ totalInterest: z.number() });

export interface LoanSummary {
  readonly summaryParts: readonly TextPart[];
  readonly totalInterest: number;
}

export interface EarlierLoan extends LoanSummary {
  readonly entry: HistoryEntry;
}

export function toLoanSummary(amortization: Amortization): LoanSummary {
  return {
    summaryParts: summarizeAmortization(amortization),
    totalInterest: amortization.schedule.totalInterest,
  };
}

/** Returns `null` for an entry of another tool. */
function readLoan(entry: HistoryEntry): EarlierLoan | null {
  const result = entry.tool === "amort" && loanResultSchema.safeParse(entry.result).data;
  return result ? { entry, summaryParts: entry.summaryParts, ...result } : null;
}

function getLoanKey({ summaryParts, totalInterest }: LoanSummary): string {
  return JSON.stringify([summaryParts, totalInterest]);
}

export function isLoanRecorded(entries: readonly HistoryEntry[], loan: LoanSummary): boolean {
  const key = getLoanKey(loan);
  return entries.map(readLoan).some((other) => other !== null && getLoanKey(other) === key);
}

/** Returns the distinct loans of `entries` other than `currentLoan`, in the order of `entries`. */
export function listEarlierLoans(
  entries: readonly HistoryEntry[],
  currentLoan: LoanSummary,
): EarlierLoan[] {
  const seenKeys = new Set([getLoanKey(currentLoan)]);
  const loans: EarlierLoan[] = [];
  for (const entry of entries) {
    if (loans.length === MAX_COMPARED_LOANS) break;
    const loan = readLoan(entry);
    if (loan === null || seenKeys.has(getLoanKey(loan))) continue;
    seenKeys.add(getLoanKey(loan));
    loans.push(loan);
  }
  return loans;
}

/** Returns "137,526.34 more interest" when `loan` costs that much more than `currentLoan`. */
export function describeInterestDifference(
  loan: LoanSummary,
  currentLoan: LoanSummary,
): TextPart[] {
  const difference = loan.totalInterest - currentLoan.totalInterest;
  if (Math.abs(difference) < HALF_CENT) return ["The same interest"];
  return [toAmount(Math.abs(difference)), difference > 0 ? " more interest" : " less interest"];
}
