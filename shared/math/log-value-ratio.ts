import type { FunctionSample } from "./root-finder";

/** Below this product of period count and log rate, the closed form of a duration cancels. */
const DURATION_SERIES_LIMIT = 1e-3;

/** `amount`, repeated in `count` consecutive periods from `firstPeriod`. `count` may be fractional. */
export interface FlowRun {
  readonly amount: number;
  readonly firstPeriod: number;
  readonly count: number;
}

/** A duration is the mean period of the flows, weighted by their present values. */
export interface LogValueRatioSample extends FunctionSample {
  readonly inflowDuration: number;
  readonly outflowDuration: number;
}

/** The present value of some flows is `value` × e^(−x × `anchorPeriod`). */
interface AnchoredValue {
  readonly value: number;
  readonly anchorPeriod: number;
  readonly duration: number;
}

/**
 * Values `runs`, which have one sign and are in period order, at their first flow for x ≥ 0 and at
 * their last flow for x < 0. No discount factor then exceeds 1, so nothing overflows.
 */
function calculateAnchoredValue(runs: readonly FlowRun[], x: number): AnchoredValue {
  const isForward = x >= 0;
  const lastRun = runs[runs.length - 1];
  const anchorPeriod = isForward ? runs[0].firstPeriod : lastRun.firstPeriod + lastRun.count - 1;
  const decayRate = Math.abs(x);
  const periodDecay = -Math.expm1(-decayRate);

  let value = 0;
  let weightedOffset = 0;
  for (let index = 0; index < runs.length; index++) {
    const { amount, firstPeriod, count } = runs[index];
    let offset = isForward ? firstPeriod - anchorPeriod : anchorPeriod - (firstPeriod + count - 1);
    let runValue = amount * Math.exp(-decayRate * offset);
    if (count !== 1) {
      // The sum and the mean offset of a geometric series of `count` terms.
      const runDecay = -Math.expm1(-decayRate * count);
      runValue *= decayRate === 0 ? count : runDecay / periodDecay;
      offset +=
        decayRate * (count + 1) < DURATION_SERIES_LIMIT
          ? (count - 1) / 2 - ((count * count - 1) * decayRate) / 12
          : (1 - periodDecay) / periodDecay - (count * (1 - runDecay)) / runDecay;
    }
    value += runValue;
    weightedOffset += runValue * offset;
  }

  const meanOffset = weightedOffset / value;
  return { value, anchorPeriod, duration: anchorPeriod + (isForward ? meanOffset : -meanOffset) };
}

/** Returns ln |PV| of `runs`, which have one sign and are in period order, at the log rate `x`. */
export function calculateLogPresentValue(runs: readonly FlowRun[], x: number): number {
  const { value, anchorPeriod } = calculateAnchoredValue(runs, x);
  return Math.log(Math.abs(value)) - x * anchorPeriod;
}

/**
 * Samples f(x) = ln(PV of inflows / PV of outflows) at the log rate x = ln(1 + r). f has the sign
 * and the roots of the net present value, is nearly linear, and is finite where that overflows.
 * Both lists must be non-empty and in period order.
 */
export function sampleLogValueRatio(
  inflows: readonly FlowRun[],
  outflows: readonly FlowRun[],
  x: number,
): LogValueRatioSample {
  const inflow = calculateAnchoredValue(inflows, x);
  const outflow = calculateAnchoredValue(outflows, x);
  return {
    x,
    value:
      Math.log(-inflow.value / outflow.value) + x * (outflow.anchorPeriod - inflow.anchorPeriod),
    slope: outflow.duration - inflow.duration,
    inflowDuration: inflow.duration,
    outflowDuration: outflow.duration,
  };
}
