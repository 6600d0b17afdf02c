import type { FlowRun } from "@/shared/math/log-value-ratio";

/** `amount`, repeated for `count` consecutive periods. */
export interface CashFlowRow {
  readonly amount: number;
  readonly count: number;
}

/** `initialFlow` is at period 0, and the rows follow from period 1. Cash out is negative. */
export interface CashFlows {
  readonly initialFlow: number;
  readonly rows: readonly CashFlowRow[];
}

/** Returns the initial flow and then each row, with the period at which it starts. */
export function toFlowRuns({ initialFlow, rows }: CashFlows): FlowRun[] {
  const runs: FlowRun[] = [{ amount: initialFlow, firstPeriod: 0, count: 1 }];
  let firstPeriod = 1;
  for (const { amount, count } of rows) {
    runs.push({ amount, firstPeriod, count });
    firstPeriod += count;
  }
  return runs;
}

export function countPeriods({ rows }: CashFlows): number {
  return rows.reduce((periodCount, row) => periodCount + row.count, 0);
}
