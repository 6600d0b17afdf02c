const MAX_ITERATIONS = 200;
const TOLERANCE = 1e-10;

/** A function's value and first derivative at `x`. */
export interface FunctionSample {
  readonly x: number;
  readonly value: number;
  readonly slope: number;
}

/**
 * Returns a root between `lower` and `upper`, whose values must have opposite signs. Uses Newton's
 * method, and bisects whenever a step leaves the bracket. It stops when both the value and the step
 * are within the tolerance, and applies that last step, so a simple root has full precision.
 */
export function findBracketedRoot(
  evaluate: (x: number) => FunctionSample,
  lower: FunctionSample,
  upper: FunctionSample,
): number {
  const isRising = lower.value < 0;
  let lowerX = lower.x;
  let upperX = upper.x;
  let sample = Math.abs(lower.value) < Math.abs(upper.value) ? lower : upper;

  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const step = -sample.value / sample.slope;
    const newtonX = sample.x + step;
    if (Math.abs(sample.value) <= TOLERANCE && Math.abs(step) <= TOLERANCE) return newtonX;

    const nextX = newtonX > lowerX && newtonX < upperX ? newtonX : (lowerX + upperX) / 2;
    if (nextX === lowerX || nextX === upperX) return nextX;

    sample = evaluate(nextX);
    if (sample.value === 0) return nextX;
    if (sample.value < 0 === isRising) lowerX = nextX;
    else upperX = nextX;
  }
  return sample.x;
}
