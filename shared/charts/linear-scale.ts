export type Interval = readonly [start: number, end: number];
export type LinearScale = (value: number) => number;

/** Maps `domain` onto `range`. The ends of `domain` must differ. */
export function createLinearScale(domain: Interval, range: Interval): LinearScale {
  const domainStart = domain[0];
  const domainSpan = domain[1] - domainStart;
  const rangeStart = range[0];
  const rangeSpan = range[1] - rangeStart;
  return (value) => rangeStart + ((value - domainStart) / domainSpan) * rangeSpan;
}
