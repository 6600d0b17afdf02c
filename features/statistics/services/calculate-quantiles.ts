import { addWithoutResidue } from "@/shared/math/rounding";

import type { Moments } from "./calculate-moments";
import type { WeightedSample } from "./weighted-sample";

const BUCKET_COUNT = 256;
const END_OF_LIST = -1;

/**
 * Returns a function from a 0-based rank to the value at that rank, for a sample with min < max.
 * It distributes the values over equal-width buckets in one pass, and sorts only the buckets that
 * hold a requested rank.
 */
function createRankSelector(sample: WeightedSample, moments: Moments): (rank: number) => number {
  const { values, frequencies } = sample;
  const { min, max } = moments;
  const bucketsPerUnit = (BUCKET_COUNT - 1) / (max - min);

  // Each bucket is a linked list of sample indexes.
  const bucketSizes = new Float64Array(BUCKET_COUNT);
  const firstIndexes = new Int32Array(BUCKET_COUNT).fill(END_OF_LIST);
  const nextIndexes = new Int32Array(values.length);
  for (let index = 0, count = values.length; index < count; index += 1) {
    const bucket = ((values[index] - min) * bucketsPerUnit) | 0;
    bucketSizes[bucket] += frequencies[index];
    nextIndexes[index] = firstIndexes[bucket];
    firstIndexes[bucket] = index;
  }

  const sortedBuckets = new Map<number, number[]>();
  function getSortedIndexes(bucket: number): number[] {
    let indexes = sortedBuckets.get(bucket);
    if (indexes === undefined) {
      indexes = [];
      for (let index = firstIndexes[bucket]; index !== END_OF_LIST; index = nextIndexes[index]) {
        indexes.push(index);
      }
      sortedBuckets.set(
        bucket,
        indexes.sort((a, b) => values[a] - values[b]),
      );
    }
    return indexes;
  }

  return (rank) => {
    let remainingRank = rank;
    let bucket = 0;
    for (; remainingRank >= bucketSizes[bucket]; bucket += 1) remainingRank -= bucketSizes[bucket];

    const indexes = getSortedIndexes(bucket);
    let position = 0;
    for (; remainingRank >= frequencies[indexes[position]]; position += 1) {
      remainingRank -= frequencies[indexes[position]];
    }
    return values[indexes[position]];
  };
}

/**
 * Returns the quantile of a non-empty sample for each probability p, by linear interpolation at
 * rank p(n − 1), as QUARTILE.INC does: 1, 2, 3, 4 has the quartiles 1.75, 2.5 and 3.25.
 */
export function calculateQuantiles(
  sample: WeightedSample,
  moments: Moments,
  probabilities: readonly number[],
): number[] {
  if (moments.min === moments.max) return probabilities.map(() => moments.min);

  const selectRank = createRankSelector(sample, moments);
  return probabilities.map((probability) => {
    const rank = probability * (moments.sampleSize - 1);
    const lower = selectRank(Math.floor(rank));
    const upper = selectRank(Math.ceil(rank));
    const step = (upper - lower) * (rank % 1);
    // Only values of opposite signs can cancel.
    return lower < 0 && upper > 0 ? addWithoutResidue(lower, step) : lower + step;
  });
}
