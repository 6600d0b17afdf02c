import { type FlowRun, type LogValueRatioSample, sampleLogValueRatio } from "./log-value-ratio";
import { findBracketedRoot, type FunctionSample } from "./root-finder";

/** The log rates ln(1 + r) at which a double holds r as finite and above −100%. */
const MIN_LOG_RATE = -36;
const MAX_LOG_RATE = 700;

/** Bounds the time at a root of high multiplicity, where the function is flat over a wide range. */
const MAX_SAMPLE_COUNT = 1000;

/** A sample has a reliable sign when its value exceeds its rounding error by this factor. */
const RELIABLE_SIGN_FACTOR = 4;

type Sample = LogValueRatioSample;
type Evaluate = (x: number) => Sample;

/** Counts the sign changes of the non-zero amounts. By Descartes' rule, no more roots exist. */
export function countSignChanges(runs: readonly FlowRun[]): number {
  let changeCount = 0;
  let previousAmount = 0;
  for (const { amount } of runs) {
    if (amount === 0) continue;
    if (previousAmount !== 0 && amount > 0 !== previousAmount > 0) changeCount++;
    previousAmount = amount;
  }
  return changeCount;
}

function estimateRoundingError({ x, inflowDuration, outflowDuration }: Sample): number {
  return 4 * Number.EPSILON * (1 + Math.abs(x) * (inflowDuration + outflowDuration));
}

function sumDurationChanges(lower: Sample, upper: Sample): number {
  return (
    Math.abs(upper.inflowDuration - lower.inflowDuration) +
    Math.abs(upper.outflowDuration - lower.outflowDuration)
  );
}

/**
 * Bounds the slope on an interval in two ways. Each duration is monotonic in x, so its ends bound
 * it. A duration's derivative is the variance of the flows' periods, which changes by a factor of at
 * most e^(`periodSpan` × width); that bounds the slope's distance from its values at the ends, and
 * is the tighter bound on the short intervals around a multiple root.
 */
function boundSlope(lower: Sample, upper: Sample, periodSpan: number): [number, number] {
  const minSlope =
    Math.min(lower.outflowDuration, upper.outflowDuration) -
    Math.max(lower.inflowDuration, upper.inflowDuration);
  const maxSlope =
    Math.max(lower.outflowDuration, upper.outflowDuration) -
    Math.min(lower.inflowDuration, upper.inflowDuration);
  const exponent = periodSpan * (upper.x - lower.x);
  if (exponent > 1) return [minSlope, maxSlope];

  const deviation = (sumDurationChanges(lower, upper) * Math.expm1(exponent)) / 2;
  return [
    Math.max(minSlope, Math.min(lower.slope, upper.slope) - deviation),
    Math.min(maxSlope, Math.max(lower.slope, upper.slope) + deviation),
  ];
}

/** Tells whether an interval may hold a root that the signs at its ends do not reveal. */
function mayHideRoot(lower: Sample, upper: Sample, periodSpan: number): boolean {
  const [minSlope, maxSlope] = boundSlope(lower, upper, periodSpan);
  if (minSlope >= 0 || maxSlope <= 0) return false;
  if (lower.value * upper.value <= 0) return true;

  // The shortest path to zero and back uses the steepest slope from each end.
  const [lowerSlope, upperSlope] = lower.value > 0 ? [minSlope, maxSlope] : [maxSlope, minSlope];
  const widthToReachZero = -lower.value / lowerSlope + upper.value / upperSlope;
  return widthToReachZero <= upper.x - lower.x;
}

/** Tells whether the function is a straight line on an interval, to within rounding error. */
function isLinear(lower: Sample, upper: Sample): boolean {
  return sumDurationChanges(lower, upper) * (upper.x - lower.x) <= estimateRoundingError(lower);
}

/** Returns the x at which the slope is zero, between two close samples with opposite slopes. */
function findExtremum(evaluate: Evaluate, lower: Sample, upper: Sample): number {
  const curvature = (upper.slope - lower.slope) / (upper.x - lower.x);
  const differentiate = ({ x, slope }: Sample): FunctionSample => ({
    x,
    value: slope,
    slope: curvature,
  });
  return findBracketedRoot(
    (x) => differentiate(evaluate(x)),
    differentiate(lower),
    differentiate(upper),
  );
}

/** Adds samples, breadth first, until no interval between neighbors hides a root. */
function isolateRoots(
  evaluate: Evaluate,
  initialSamples: readonly Sample[],
  periodSpan: number,
): Sample[] {
  const samples = [...initialSamples];
  const intervals = initialSamples.slice(1).map((upper, index) => [initialSamples[index], upper]);

  for (let index = 0; index < intervals.length; index++) {
    const [lower, upper] = intervals[index];
    if (!mayHideRoot(lower, upper, periodSpan)) continue;

    if (samples.length < MAX_SAMPLE_COUNT && !isLinear(lower, upper)) {
      const middle = evaluate((lower.x + upper.x) / 2);
      samples.push(middle);
      intervals.push([lower, middle], [middle, upper]);
    } else if (lower.slope * upper.slope < 0) {
      samples.push(evaluate(findExtremum(evaluate, lower, upper)));
    }
  }
  return samples.sort((first, second) => first.x - second.x);
}

/**
 * Picks the root among neighboring samples that are all zero to within rounding error. A rate of 0
 * is exact, since the flows then sum to zero. Otherwise the flattest locates a multiple root best.
 */
function selectRoot(zeroSamples: readonly Sample[]): number {
  if (zeroSamples.some((sample) => sample.x === 0)) return 0;
  return zeroSamples.reduce((flattest, sample) =>
    Math.abs(sample.slope) < Math.abs(flattest.slope) ? sample : flattest,
  ).x;
}

/** Returns at most one root between each two consecutive samples that have a reliable sign. */
function collectRoots(evaluate: Evaluate, samples: readonly Sample[]): number[] {
  const roots: number[] = [];
  let lower = samples[0];
  let zeroSamples: Sample[] = [];

  for (const sample of samples) {
    const errorMultiple = Math.abs(sample.value) / estimateRoundingError(sample);
    if (errorMultiple <= 1) zeroSamples.push(sample);
    if (errorMultiple <= RELIABLE_SIGN_FACTOR) continue;

    if (zeroSamples.length > 0) {
      roots.push(selectRoot(zeroSamples));
    } else if (lower.value * sample.value < 0) {
      roots.push(findBracketedRoot(evaluate, lower, sample));
    }
    lower = sample;
    zeroSamples = [];
  }
  return roots;
}

/**
 * Returns every log rate x = ln(1 + r) at which `runs`, in period order, have a net present value
 * of zero, ascending. A multiple root appears once. A run with a `count` below 1 must lie between
 * single flows, as the payments of a time value problem do.
 */
export function findInternalLogRates(runs: readonly FlowRun[]): number[] {
  const signChangeCount = countSignChanges(runs);
  if (signChangeCount === 0) return [];

  const inflows = runs.filter((run) => run.amount > 0);
  const outflows = runs.filter((run) => run.amount < 0);
  const evaluate: Evaluate = (x) => sampleLogValueRatio(inflows, outflows, x);
  const samples = [evaluate(MIN_LOG_RATE), evaluate(0), evaluate(MAX_LOG_RATE)];

  // With one sign change the function is monotonic.
  if (signChangeCount === 1) return collectRoots(evaluate, samples);

  // A fractional run is not a set of flows, so the bound by their variance does not apply to it.
  const lastRun = runs[runs.length - 1];
  const periodSpan = runs.every((run) => Number.isInteger(run.count))
    ? lastRun.firstPeriod + lastRun.count - runs[0].firstPeriod
    : Infinity;
  return collectRoots(evaluate, isolateRoots(evaluate, samples, periodSpan));
}
