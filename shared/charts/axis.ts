import { nice, ticks } from "d3-array";

import type { Interval } from "./linear-scale";

export interface AxisOptions {
  /** The smallest and the largest value to show. Both must be finite; they may be equal. */
  readonly extent: Interval;
  /** Keeps the axis at `extent`. By default it extends to the next round values. */
  readonly isExtentExact?: boolean;
  /** Replaces the round ticks, as for the edges of histogram bins. */
  readonly ticks?: readonly number[];
  /** Omits fractional ticks, as for counts. */
  readonly hasIntegerTicks?: boolean;
  /** Follows each label, as "%". */
  readonly labelSuffix?: string;
}

export interface Axis {
  readonly domain: Interval;
  readonly ticks: readonly number[];
}

/** Below this span, relative to the values, the labels of neighboring ticks would be equal. */
const MIN_RELATIVE_SPAN = 1e-12;

/** Returns `extent`, or an interval around it when its ends are indistinguishable. */
export function widenEmptyExtent(extent: Interval): Interval {
  const [min, max] = extent;
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  if (max - min > magnitude * MIN_RELATIVE_SPAN) return extent;
  const margin = magnitude === 0 ? 1 : magnitude / 10;
  return [min - margin, max + margin];
}

/** A lone tick shows no scale, so it gives way to a finer step. */
function listRoundTicks([min, max]: Interval, tickCount: number): number[] {
  const roundTicks = ticks(min, max, tickCount);
  return roundTicks.length >= 2 ? roundTicks : ticks(min, max, 3 * tickCount);
}

/** Chooses a domain and about `tickCount` (2 or more) ticks at multiples of 1, 2 or 5 × 10ⁿ. */
export function createAxis(options: AxisOptions, tickCount: number): Axis {
  const extent = widenEmptyExtent(options.extent);
  const domain = options.isExtentExact ? extent : nice(extent[0], extent[1], tickCount);
  const axisTicks = options.ticks ?? listRoundTicks(domain, tickCount);
  return {
    domain,
    ticks: options.hasIntegerTicks ? axisTicks.filter(Number.isInteger) : axisTicks,
  };
}
