import { addWithoutResidue } from "@/shared/math/rounding";

import type { Moments } from "./calculate-moments";
import type { DataPoint } from "./data-point";

const END_OF_LIST = -1;
const EXTENT_SAMPLE_SIZE = 16;

/** Returns the x at a 0-based rank, with each point counted `freq` times. */
type RankSelector = (rank: number) => number;

/**
 * Quickselect: partitions `points` in place, from `start` up to `end`, and a side again only when a
 * rank falls in it. The pivot is random, so that no order of the points takes quadratic time.
 */
function createPartitionSelector(
  points: DataPoint[],
  start = 0,
  end = points.length,
): RankSelector {
  const pivot = points[start + Math.floor(Math.random() * (end - start))].x;
  let lowerEnd = start;
  let upperStart = end;
  let lowerSize = 0;
  let pivotSize = 0;
  for (let index = start; index < upperStart;) {
    const point = points[index];
    const { x, freq = 1 } = point;
    if (x > pivot) {
      upperStart -= 1;
      points[index] = points[upperStart];
      points[upperStart] = point;
    } else if (x < pivot) {
      points[index] = points[lowerEnd];
      points[lowerEnd] = point;
      lowerEnd += 1;
      lowerSize += freq;
      index += 1;
    } else {
      pivotSize += freq;
      index += 1;
    }
  }

  let selectLower: RankSelector | undefined;
  let selectUpper: RankSelector | undefined;
  return (rank) => {
    if (rank < lowerSize) {
      selectLower ??= createPartitionSelector(points, start, lowerEnd);
      return selectLower(rank);
    }
    if (rank < lowerSize + pivotSize) return pivot;
    selectUpper ??= createPartitionSelector(points, upperStart, end);
    return selectUpper(rank - lowerSize - pivotSize);
  };
}

/** Returns the extent of a few evenly spaced points, which a rare outlier does not stretch. */
function estimateExtent(points: readonly DataPoint[]): { low: number; high: number } {
  let low = Infinity;
  let high = -Infinity;
  const step = points.length / EXTENT_SAMPLE_SIZE;
  for (let position = step / 2; position < points.length; position += step) {
    const { x } = points[Math.floor(position)];
    if (x < low) low = x;
    if (x > high) high = x;
  }
  return { low, high };
}

/**
 * Distributes the points over equal-width buckets in one pass, and then searches only the buckets
 * that hold a requested rank. The first and the last bucket take all values beyond them.
 */
function createBucketSelector(points: readonly DataPoint[]): RankSelector {
  const count = points.length;
  const bucketCount = 2 * Math.ceil(Math.sqrt(count));
  const lastBucket = bucketCount - 1;
  const { low, high } = estimateExtent(points);
  const bucketsPerUnit = lastBucket / (high - low);

  // Each bucket is a linked list of point indexes.
  const bucketSizes = new Float64Array(bucketCount);
  const firstIndexes = new Int32Array(bucketCount).fill(END_OF_LIST);
  const nextIndexes = new Int32Array(count);
  for (let index = 0; index < count; index += 1) {
    const { x, freq = 1 } = points[index];
    const bucket = x <= low ? 0 : x >= high ? lastBucket : ((x - low) * bucketsPerUnit) | 0;
    bucketSizes[bucket] += freq;
    nextIndexes[index] = firstIndexes[bucket];
    firstIndexes[bucket] = index;
  }

  function listPoints(bucket: number): DataPoint[] {
    const bucketPoints: DataPoint[] = [];
    for (let index = firstIndexes[bucket]; index !== END_OF_LIST; index = nextIndexes[index]) {
      bucketPoints.push(points[index]);
    }
    return bucketPoints;
  }

  const selectorsByBucket: Record<number, RankSelector> = {};
  return (rank) => {
    let remainingRank = rank;
    let bucket = 0;
    for (; remainingRank >= bucketSizes[bucket]; bucket += 1) remainingRank -= bucketSizes[bucket];
    selectorsByBucket[bucket] ??= createPartitionSelector(listPoints(bucket));
    return selectorsByBucket[bucket](remainingRank);
  };
}

/**
 * Returns the quantile of x over one or more points for each probability p, by linear interpolation
 * at rank p(n − 1), as QUARTILE.INC does: 1, 2, 3, 4 has the quartiles 1.75, 2.5 and 3.25.
 */
export function calculateQuantiles(
  points: readonly DataPoint[],
  moments: Moments,
  probabilities: readonly number[],
): number[] {
  if (moments.min === moments.max) return probabilities.map(() => moments.min);

  const selectRank = createBucketSelector(points);
  return probabilities.map((probability) => {
    const rank = probability * (moments.sampleSize - 1);
    const lower = selectRank(Math.floor(rank));
    const upper = selectRank(Math.ceil(rank));
    const step = (upper - lower) * (rank % 1);
    // Only values of opposite signs can cancel.
    return lower < 0 && upper > 0 ? addWithoutResidue(lower, step) : lower + step;
  });
}
