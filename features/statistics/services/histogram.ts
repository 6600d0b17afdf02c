import { bisectRight, nice, pairs, ticks, tickStep } from "d3-array";

import { widenEmptyExtent } from "@/shared/charts/axis";
import { createCartesianFrame } from "@/shared/charts/cartesian-frame";
import type { ChartOptions } from "@/shared/charts/chart-options";
import { renderSvgDocument, renderSvgElement } from "@/shared/charts/svg";

import type { Analysis } from "./analyze-data-set";

/** Counts the values from `start` up to, and not including, `end`. */
export interface Bin {
  readonly start: number;
  readonly end: number;
  readonly count: number;
}

export interface Histogram {
  readonly renderSvg: (selectedIndex?: number) => string;
  /** Returns the index of the bin at a distance from the chart's left edge, or null. */
  readonly findBinIndex: (positionX: number) => number | null;
}

const MIN_BIN_COUNT = 4;
const MAX_BIN_COUNT = 16;
const BAR_GAP = 2;
const MIN_BAR_HEIGHT = 2;

/** Returns round, equally spaced edges; the last is above the maximum. */
function getBinEdges({ points, x }: Analysis): number[] {
  const [min, max] = widenEmptyExtent([x.min ?? 0, x.max ?? 0]);
  const sturgesCount = Math.ceil(Math.log2(x.sampleSize)) + 1;
  const binCount = Math.min(Math.max(sturgesCount, MIN_BIN_COUNT), MAX_BIN_COUNT);
  const [start, end] = nice(min, max, binCount);
  const step = tickStep(start, end, binCount);

  // Bins narrower than 1 would leave gaps between whole numbers.
  if (step < 1 && points.every((point) => Number.isInteger(point.x))) {
    const first = Math.ceil(min);
    return Array.from({ length: Math.floor(max) - first + 2 }, (_, index) => first + index);
  }
  const edges = ticks(start, end, binCount);
  return end > max ? edges : [...edges, Number((end + step).toPrecision(15))];
}

/** Bins the x values of a non-empty analysis, in about as many bins as Sturges' rule gives. */
export function calculateBins(analysis: Analysis): Bin[] {
  const edges = getBinEdges(analysis);
  const lastIndex = edges.length - 2;
  const counts = new Float64Array(edges.length - 1);
  for (const { x, freq = 1 } of analysis.points) {
    counts[Math.min(Math.max(bisectRight(edges, x) - 1, 0), lastIndex)] += freq;
  }
  return pairs(edges).map(([start, end], index) => ({ start, end, count: counts[index] }));
}

export function createHistogram(bins: readonly Bin[], options: ChartOptions): Histogram {
  const { colors } = options;
  const edges = [bins[0].start, ...bins.map((bin) => bin.end)];
  const { markup, plotArea, scaleX, scaleY } = createCartesianFrame(
    {
      x: { extent: [edges[0], edges[bins.length]], isExtentExact: true, ticks: edges },
      y: { extent: [0, Math.max(...bins.map((bin) => bin.count))], hasIntegerTicks: true },
    },
    options,
  );

  function renderBar({ start, end, count }: Bin, isSelected: boolean): string {
    if (count === 0) return "";
    const height = Math.max(MIN_BAR_HEIGHT, plotArea.bottom - scaleY(count));
    return renderSvgElement("rect", {
      x: scaleX(start) + BAR_GAP / 2,
      y: plotArea.bottom - height,
      width: Math.max(1, scaleX(end) - scaleX(start) - BAR_GAP),
      height,
      rx: 3,
      fill: isSelected ? colors.accentFill : colors.primary,
    });
  }

  function renderSvg(selectedIndex?: number): string {
    const bars = bins.map((bin, index) => renderBar(bin, index === selectedIndex));
    return renderSvgDocument(options, [markup, ...bars]);
  }

  function findBinIndex(positionX: number): number | null {
    const index = bins.findIndex(
      ({ start, end }) => scaleX(start) <= positionX && positionX < scaleX(end),
    );
    return index === -1 ? null : index;
  }

  return { renderSvg, findBinIndex };
}
