import type { Interval } from "@/shared/charts/linear-scale";

import { calculateNpv } from "./calculate-npv";
import type { CashFlows } from "./cash-flows";

const SEGMENT_COUNT = 48;
/** The upper end of the range when the only marked rate is 0, or there is none. */
const DEFAULT_MAX_RATE_PERCENT = 20;
/** The margins beyond the marked rates, as fractions of their span. */
const LOWER_MARGIN = 0.1;
const UPPER_MARGIN = 0.4;
/** How far values at negative rates may extend the NPV axis, as a multiple of the other values. */
const MAX_NEGATIVE_RATE_SCALE = 3;
/** Larger values would overflow the axis arithmetic. */
const MAX_PLOTTED_NPV = 1e300;

export interface NpvPoint {
  readonly ratePercent: number;
  readonly npv: number;
}

/** NPV as a function of the rate, over a range that holds 0, the discount rate and every IRR. */
export interface NpvProfile {
  readonly rateExtent: Interval;
  readonly npvExtent: Interval;
  /** Ascending by rate. Some may lie outside `npvExtent`. */
  readonly points: readonly NpvPoint[];
  /** Ascending. */
  readonly irrPercents: readonly number[];
  readonly discountPoint: NpvPoint | null;
}

function getRateExtent(minRate: number, maxRate: number): Interval {
  const span = maxRate - minRate;
  if (span === 0) return [0, DEFAULT_MAX_RATE_PERCENT];
  // The lower margin stops halfway to −100%.
  const lowerMargin = minRate < 0 ? Math.min(span * LOWER_MARGIN, (100 + minRate) / 2) : 0;
  return [minRate - lowerMargin, maxRate + span * UPPER_MARGIN];
}

/**
 * NPV grows exponentially toward −100%. So that the rest of the curve stays readable, the lower
 * margin does not count, and values below `minBaseRate` count only up to a limit.
 */
function getNpvExtent(points: readonly NpvPoint[], minRate: number, minBaseRate: number): Interval {
  const getNpvsFrom = (rate: number): number[] =>
    points.filter((point) => point.ratePercent >= rate).map((point) => point.npv);
  const limit = MAX_NEGATIVE_RATE_SCALE * Math.max(...getNpvsFrom(minBaseRate).map(Math.abs));
  const npvs = getNpvsFrom(minRate);
  return [Math.max(-limit, Math.min(0, ...npvs)), Math.min(limit, Math.max(0, ...npvs))];
}

export function buildNpvProfile(
  flows: CashFlows,
  discountRatePercent: number | null,
  irrPercents: readonly number[],
): NpvProfile {
  const baseRates = discountRatePercent === null ? [0] : [0, discountRatePercent];
  const minRate = Math.min(...baseRates, ...irrPercents);
  const rateExtent = getRateExtent(minRate, Math.max(...baseRates, ...irrPercents));
  const rateStep = (rateExtent[1] - rateExtent[0]) / SEGMENT_COUNT;
  const gridRates = Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => rateExtent[0] + index * rateStep,
  );

  const finitePoints = [...gridRates, ...baseRates]
    .map((ratePercent) => ({ ratePercent, npv: calculateNpv(flows, ratePercent) }))
    .concat(irrPercents.map((ratePercent) => ({ ratePercent, npv: 0 })))
    .filter((point) => Math.abs(point.npv) < MAX_PLOTTED_NPV)
    .sort((first, second) => first.ratePercent - second.ratePercent);

  return {
    rateExtent,
    npvExtent: getNpvExtent(finitePoints, minRate, Math.min(...baseRates)),
    points: finitePoints,
    irrPercents: [...irrPercents].sort((first, second) => first - second),
    discountPoint: finitePoints.find((point) => point.ratePercent === discountRatePercent) ?? null,
  };
}
