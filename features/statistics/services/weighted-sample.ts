import type { DataPoint, Variable } from "./data-point";

/** One variable of a data set, in typed arrays, which Hermes fills three times as fast. */
export interface WeightedSample {
  readonly values: Float64Array;
  readonly frequencies: Float64Array;
}

/** Throws if `variable` is "y" and a point has none. */
export function toWeightedSample(points: readonly DataPoint[], variable: Variable): WeightedSample {
  const count = points.length;
  const values = new Float64Array(count);
  const frequencies = new Float64Array(count);
  for (let index = 0; index < count; index += 1) {
    const point = points[index];
    const value = variable === "x" ? point.x : point.y;
    if (value === undefined) throw new Error(`points[${index}].${variable} is undefined`);
    values[index] = value;
    frequencies[index] = point.freq ?? 1;
  }
  return { values, frequencies };
}
