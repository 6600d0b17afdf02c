import { range, sum } from "d3-array";

import type { ChartOptions } from "@/shared/charts/chart-options";
import { renderSvgDocument, renderSvgElement, renderSvgText } from "@/shared/charts/svg";

import type { Amortization } from "./amortize-loan";

interface SplitBar {
  readonly label: string;
  readonly payment: number;
  readonly interest: number;
}

export interface PaymentSplit {
  readonly title: string;
  /** The chart in words, for screen readers. */
  readonly summary: string;
  readonly bars: readonly SplitBar[];
}

export const PAYMENT_SPLIT_LEGEND = [
  { label: "Principal", color: "primary" },
  { label: "Interest", color: "accentFill" },
] as const;

/** A loan of up to this many payments has a bar for each; a longer one has a bar for each year. */
const MAX_PAYMENT_BARS = 48;
const MAX_BARS = 60;
const LABEL_HEIGHT = 20;
const BAR_GAP_RATIO = 0.25;
const MAX_BAR_GAP = 6;
const SEGMENT_GAP = 1.5;
const CORNER_RADIUS = 2;

/** Returns the part of a bar that is interest, from 0 to 1. */
function getInterestShare({ payment, interest }: SplitBar): number {
  return interest <= 0 ? 0 : Math.min(1, interest / payment);
}

function mergeBars(bars: readonly SplitBar[]): SplitBar[] {
  const groupSize = Math.ceil(bars.length / MAX_BARS);
  return range(0, bars.length, groupSize).map((startIndex) => {
    const group = bars.slice(startIndex, startIndex + groupSize);
    const isLastGroup = startIndex + groupSize >= bars.length;
    return {
      label: group[isLastGroup ? group.length - 1 : 0].label,
      payment: sum(group, (bar) => bar.payment),
      interest: sum(group, (bar) => bar.interest),
    };
  });
}

export function getPaymentSplit({ schedule, yearRows, calendar }: Amortization): PaymentSplit {
  const isByPayment = schedule.rows.length <= MAX_PAYMENT_BARS || yearRows.length < 3;
  const bars = mergeBars(
    isByPayment
      ? schedule.rows.map((row) => ({ ...row, label: `#${row.period}` }))
      : yearRows.map((row) => ({ ...row, label: calendar ? `${row.year}` : `Year ${row.year}` })),
  );
  const [firstPercent, lastPercent] = [bars[0], bars[bars.length - 1]].map((bar) =>
    Math.round(100 * getInterestShare(bar)),
  );
  return {
    title: isByPayment ? "Split of each payment" : "Split of each year",
    summary: `Interest takes ${firstPercent}% of the first payments and ${lastPercent}% of the last. The rest is principal.`,
    bars,
  };
}

function renderLabels(
  bars: readonly SplitBar[],
  { width, height, colors }: ChartOptions,
): string[] {
  const style = { y: height - 3, color: colors.textSecondary };
  const lastIndex = bars.length - 1;
  const middleIndex = Math.floor(lastIndex / 2);
  const middleX = (width * (middleIndex + 0.5)) / bars.length;
  const labels = [
    renderSvgText(bars[0].label, { ...style, x: 0 }),
    renderSvgText(bars[lastIndex].label, { ...style, x: width, anchor: "end" }),
    renderSvgText(bars[middleIndex].label, { ...style, x: middleX, anchor: "middle" }),
  ];
  return labels.slice(0, bars.length);
}

/** Draws bars of equal height, each divided into principal above and interest below. */
export function renderPaymentSplitChart({ bars }: PaymentSplit, options: ChartOptions): string {
  const { width, height, colors } = options;
  const gap = Math.min(MAX_BAR_GAP, (BAR_GAP_RATIO * width) / bars.length);
  const step = (width + gap) / bars.length;
  const plotHeight = height - LABEL_HEIGHT;

  const renderSegment = (index: number, y: number, segmentHeight: number, fill: string): string =>
    segmentHeight > 0
      ? renderSvgElement("rect", {
          x: index * step,
          y,
          width: step - gap,
          height: segmentHeight,
          rx: CORNER_RADIUS,
          fill,
        })
      : "";

  const segments = bars.map((bar, index) => {
    const share = getInterestShare(bar);
    const stackHeight = share > 0 && share < 1 ? plotHeight - SEGMENT_GAP : plotHeight;
    const interestHeight = share * stackHeight;
    return (
      renderSegment(index, 0, stackHeight - interestHeight, colors.primary) +
      renderSegment(index, plotHeight - interestHeight, interestHeight, colors.accentFill)
    );
  });
  return renderSvgDocument(options, [...segments, ...renderLabels(bars, options)]);
}
