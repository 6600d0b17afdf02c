import type { ColorName } from "@/config/design-tokens";
import { type CartesianFrame, createCartesianFrame } from "@/shared/charts/cartesian-frame";
import type { ChartOptions } from "@/shared/charts/chart-options";
import {
  LABEL_FONT_SIZE,
  measureSvgText,
  renderSvgDocument,
  renderSvgElement,
  renderSvgText,
  roundCoordinate,
} from "@/shared/charts/svg";
import { formatValue } from "@/shared/format/format-number";

import type { NpvPoint, NpvProfile } from "./build-npv-profile";

export const NPV_CHART_TITLE = "NPV at other rates";

const MARKER_RADIUS = 5;
const LABEL_OFFSET = 7;
const MAX_LABEL_DECIMALS = 2;

/** Returns the path of the part of a segment that lies within the NPV axis, or "". */
function renderSegment(start: NpvPoint, end: NpvPoint, frame: CartesianFrame): string {
  const [minNpv, maxNpv] = frame.yDomain;
  if (Math.min(start.npv, end.npv) > maxNpv || Math.max(start.npv, end.npv) < minNpv) return "";

  const ratePerNpv = (end.ratePercent - start.ratePercent) / (end.npv - start.npv);
  const formatClippedPoint = (point: NpvPoint): string => {
    const npv = Math.min(Math.max(point.npv, minNpv), maxNpv);
    const ratePercent =
      point.ratePercent + (npv === point.npv ? 0 : (npv - point.npv) * ratePerNpv);
    return `${roundCoordinate(frame.scaleX(ratePercent))},${roundCoordinate(frame.scaleY(npv))}`;
  };
  return `M${formatClippedPoint(start)}L${formatClippedPoint(end)}`;
}

function renderCurve({ points }: NpvProfile, frame: CartesianFrame, options: ChartOptions): string {
  const segments = points.slice(1).map((end, index) => renderSegment(points[index], end, frame));
  return renderSvgElement("path", {
    d: segments.join(""),
    fill: "none",
    stroke: options.colors.primary,
    "stroke-width": 2.5,
    "stroke-linecap": "round",
  });
}

function renderMarker(x: number, y: number, fill: string, { colors }: ChartOptions): string {
  return renderSvgElement("circle", {
    cx: x,
    cy: y,
    r: MARKER_RADIUS,
    fill,
    stroke: colors.surface,
    "stroke-width": 1.5,
  });
}

/**
 * Labels each IRR to the right of its marker, on the side of the zero line that the curve leaves
 * free. A label that would touch the previous one on its side is left out.
 */
function renderIrrLabels(
  profile: NpvProfile,
  frame: CartesianFrame,
  { width, colors, numberFormat }: ChartOptions,
): string[] {
  const format = { ...numberFormat, decimals: Math.min(numberFormat.decimals, MAX_LABEL_DECIMALS) };
  const zeroY = frame.scaleY(0);
  const occupiedUntilX = { above: 0, below: 0 };

  return profile.irrPercents.flatMap((irrPercent) => {
    const label = formatValue(irrPercent, "percent", format);
    const labelWidth = measureSvgText(label);
    const nextNpv = profile.points.find((point) => point.ratePercent > irrPercent)?.npv ?? 0;
    const hasRoomAbove = zeroY >= LABEL_OFFSET + LABEL_FONT_SIZE;
    const hasRoomBelow = zeroY + LABEL_OFFSET + LABEL_FONT_SIZE <= frame.plotArea.bottom;
    const side = hasRoomAbove && (nextNpv <= 0 || !hasRoomBelow) ? "above" : "below";

    const x = Math.min(frame.scaleX(irrPercent) + LABEL_OFFSET, width - labelWidth);
    if (x < occupiedUntilX[side]) return [];
    occupiedUntilX[side] = x + labelWidth + LABEL_OFFSET;

    const y = side === "above" ? zeroY - LABEL_OFFSET : zeroY + LABEL_OFFSET + LABEL_FONT_SIZE;
    return renderSvgText(label, { x, y, color: colors.accentText });
  });
}

/** Names the markers that `profile` has. */
export function getNpvChartLegend(profile: NpvProfile): { label: string; color: ColorName }[] {
  return [
    ...(profile.discountPoint ? [{ label: "Your rate", color: "primary" as const }] : []),
    ...(profile.irrPercents.length > 0 ? [{ label: "IRR", color: "accentFill" as const }] : []),
  ];
}

/** Draws NPV against the rate, with a marker at the discount rate and at each IRR. */
export function renderNpvChart(profile: NpvProfile, options: ChartOptions): string {
  const { colors } = options;
  const frame = createCartesianFrame(
    {
      x: { extent: profile.rateExtent, isExtentExact: true, labelSuffix: "%" },
      y: { extent: profile.npvExtent },
    },
    options,
  );
  const { scaleX, scaleY } = frame;
  const discountPoints = profile.discountPoint ? [profile.discountPoint] : [];

  return renderSvgDocument(options, [
    frame.markup,
    renderCurve(profile, frame, options),
    ...discountPoints.map(({ ratePercent, npv }) =>
      renderMarker(scaleX(ratePercent), scaleY(npv), colors.primary, options),
    ),
    ...profile.irrPercents.map((irrPercent) =>
      renderMarker(scaleX(irrPercent), scaleY(0), colors.accentFill, options),
    ),
    ...renderIrrLabels(profile, frame, options),
  ]);
}
