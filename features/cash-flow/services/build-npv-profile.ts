import type { Interval } from "@/shared/charts/linear-scale";

import { calculateNpv } from "./calculate-npv";
import type { CashFlows } from "./cash-flows";

const SEGMENT_COUNT = 48;
/** The upper end of the range when the only marked rate is 0, or there is none. */
const DEFAULT_MAX_RATE_PERCENT = 20;
/** The margins beyond the marked rates, as fractions of their span. */
const LOWER_MARGIN = 0.1;
const UPPER_MARGIN = 0.4;
/** Larger values would overflow the axis arithmetic. */
const MAX_PLOTTED_NPV = 1e300;

interface NpvPoint {
  readonly ratePercent: number;
  readonly npv: number;
}

/** NPV as a function of the rate, over a range that holds 0, the discount rate and every IRR. */
export interface NpvProfile {
  readonly rateExtent: Interval;
  readonly npvExtent: Interval;
  /** Ascending by rate. */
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

  // NPV grows exponentially toward −100%, so the lower margin must not set the vertical scale.
  const npvs = finitePoints.filter((point) => point.ratePercent >= minRate).map(({ npv }) => npv);
  const npvExtent: Interval = [Math.min(0, ...npvs), Math.max(0, ...npvs)];

  return {
    rateExtent,
    npvExtent,
    points: finitePoints,
    irrPercents: [...irrPercents].sort((first, second) => first - second),
    discountPoint: finitePoints.find((point) => point.ratePercent === discountRatePercent) ?? null,
  };
}
