import { nice, range, tickStep } from "d3-array";

import type { ChartOptions } from "@/shared/charts/chart-options";
import { createLinearScale } from "@/shared/charts/linear-scale";
import {
  measureSvgText,
  renderSvgDocument,
  renderSvgElement,
  renderSvgText,
} from "@/shared/charts/svg";
import { formatTickLabels } from "@/shared/charts/tick-labels";

import { formatFractionalInches } from "./format-imperial";
import { convertUnit, type DrawingUnit, type RealUnit } from "./length-units";

export interface ScaleBarData {
  /** The length to highlight; with 0, the ruler is drawn empty. */
  readonly drawingMillimeters: number;
  readonly ratio: number;
  readonly drawingUnit: DrawingUnit;
  readonly realUnit: RealUnit;
}

/** One edge of the ruler, in its own unit. */
interface RulerEdge {
  readonly extent: number;
  readonly step: number;
  readonly subdivisionCount: number;
  readonly labels: readonly string[];
}

export const SCALE_BAR_HEIGHT = 72;

const BAR_HEIGHT = 12;
const MAJOR_TICK_LENGTH = 10;
const MINOR_TICK_LENGTH = 5;
const LABEL_SPACING = 60;
const LABEL_CAP_HEIGHT = 8;
const LABEL_GAP = 6;
/** The last label shifts inwards by half its width, and still needs a gap before it. */
const MIN_STEP_TO_LABEL_RATIO = 1.7;
/** The ruler extends past the highlight, so that the end of the highlight is visible. */
const RULER_LENGTH_FACTOR = 1.02;
const EMPTY_RULER_LENGTH: Readonly<Record<DrawingUnit, number>> = { mm: 100, cm: 10, in: 4 };
/** Inch rulers are divided by halves, down to this step. */
const MIN_FRACTION_STEP = 1 / 32;

/** Returns the multiples of `step` from 0 to `extent`, inclusive despite round-off. */
function listMultiples(step: number, extent: number): number[] {
  return range(Math.floor(extent / step + 1e-9) + 1).map((index) => index * step);
}

function countSteps({ width }: ChartOptions): number {
  return Math.max(2, Math.floor(width / LABEL_SPACING));
}

/** Uses fewer than `stepCount` steps where the labels would touch. */
function createDecimalEdge(
  extent: number,
  options: ChartOptions,
  stepCount = countSteps(options),
): RulerEdge {
  const step = tickStep(0, extent, stepCount);
  const labels = formatTickLabels(listMultiples(step, extent), options.numberFormat);
  const labelWidth = Math.max(...labels.map((label) => measureSvgText(label)));
  const isCrowded = (options.width * step) / extent < labelWidth * MIN_STEP_TO_LABEL_RATIO;
  if (isCrowded && stepCount > 2) return createDecimalEdge(extent, options, stepCount - 1);
  return { extent, step, labels, subdivisionCount: step.toExponential().startsWith("2") ? 4 : 5 };
}

function createDrawingEdge(length: number, unit: DrawingUnit, options: ChartOptions): RulerEdge {
  const stepCount = countSteps(options);
  const step = 2 ** Math.ceil(Math.log2(length / stepCount));
  if (unit !== "in" || step > 2 || step < MIN_FRACTION_STEP) {
    return createDecimalEdge(nice(0, length, stepCount)[1], options);
  }
  const extent = Math.ceil(length / step - 1e-9) * step;
  const labels = listMultiples(step, extent).map((inches) =>
    formatFractionalInches(convertUnit(inches, "in", "m")).replace('"', ""),
  );
  return { extent, step, labels, subdivisionCount: 8 };
}

/** `side` is −1 for the edge above the bar and 1 for the edge below. */
function renderEdge(edge: RulerEdge, side: -1 | 1, color: string, options: ChartOptions): string {
  const { width, height } = options;
  const toX = createLinearScale([0, edge.extent], [1, width - 1]);
  const edgeY = height / 2 + (side * BAR_HEIGHT) / 2;
  const labelOffset = MAJOR_TICK_LENGTH + LABEL_GAP + (side === 1 ? LABEL_CAP_HEIGHT : 0);

  const ticks = listMultiples(edge.step / edge.subdivisionCount, edge.extent).map(
    (value, index) => {
      const isMajor = index % edge.subdivisionCount === 0;
      return renderSvgElement("line", {
        x1: toX(value),
        x2: toX(value),
        y1: edgeY,
        y2: edgeY + side * (isMajor ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH),
        stroke: color,
        "stroke-opacity": isMajor ? 1 : 0.5,
      });
    },
  );
  const labels = edge.labels.map((label, index) => {
    const halfWidth = measureSvgText(label) / 2;
    const x = Math.min(Math.max(toX(index * edge.step), halfWidth), width - halfWidth);
    return renderSvgText(label, { x, y: edgeY + side * labelOffset, color, anchor: "middle" });
  });
  return [...ticks, ...labels].join("");
}

/** Returns SVG markup of a ruler with drawing lengths above and real lengths below. */
export function renderScaleBar(data: ScaleBarData, options: ChartOptions): string {
  const { ratio, drawingUnit, realUnit } = data;
  const { width, height, colors } = options;
  const length = convertUnit(data.drawingMillimeters, "mm", drawingUnit);
  const rulerLength = length > 0 ? length * RULER_LENGTH_FACTOR : EMPTY_RULER_LENGTH[drawingUnit];
  const drawingEdge = createDrawingEdge(rulerLength, drawingUnit, options);
  const realExtent = convertUnit(drawingEdge.extent * ratio, drawingUnit, realUnit);

  const renderBar = (fraction: number, fill: string): string =>
    renderSvgElement("rect", {
      x: 0.5,
      y: (height - BAR_HEIGHT) / 2,
      width: fraction * (width - 1),
      height: BAR_HEIGHT,
      fill,
    });
  return renderSvgDocument(options, [
    renderBar(1, colors.surfaceVariant),
    renderBar(length / drawingEdge.extent, colors.accentFill),
    renderEdge(drawingEdge, -1, colors.textSecondary, options),
    renderEdge(createDecimalEdge(realExtent, options), 1, colors.primary, options),
  ]);
}
