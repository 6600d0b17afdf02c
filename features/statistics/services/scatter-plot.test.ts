import fc from "fast-check";

import { LIGHT_COLORS } from "@/config/design-tokens";
import {
  getMaxDistanceToLine,
  readLineEnds,
  readPointPositions,
} from "@/tests/support/scatter-geometry";

import { analyzeDataSet, type TwoVariableAnalysis } from "./analyze-data-set";
import { createDataSet } from "./data-set";
import { type Coordinates, createScatterPlot, type ScatterPlot } from "./scatter-plot";

const OPTIONS = {
  width: 320,
  height: 260,
  colors: LIGHT_COLORS,
  numberFormat: { decimals: 2, separator: "period" },
} as const;

function plotPoints(points: Coordinates[], forecasts: Coordinates[] = []): ScatterPlot {
  const analysis = analyzeDataSet(createDataSet("two", points)) as TwoVariableAnalysis;
  return createScatterPlot(analysis, forecasts, OPTIONS);
}

function createLinePoints(getPoint: (step: number) => Coordinates): Coordinates[] {
  return [1, 2, 3].map(getPoint);
}

function isInsideChart({ x, y }: Coordinates): boolean {
  return x >= 0 && x <= OPTIONS.width && y >= 0 && y <= OPTIONS.height;
}

const DOUBLED_POINTS = createLinePoints((step) => ({ x: step, y: 2 * step }));

test.each<[string, (step: number) => Coordinates]>([
  ["negative", (step) => ({ x: -7 * step, y: 13 * step - 20 })],
  ["tiny", (step) => ({ x: step * 1e-90, y: step * 3e-12 })],
  ["huge", (step) => ({ x: step * 1e90, y: step * -7e30 })],
  ["offset", (step) => ({ x: 1e9 + step, y: 2 * step })],
  ["constant y", (step) => ({ x: step, y: 0.1 })],
])("the line passes through collinear %s values", (_name, getPoint) => {
  expect(getMaxDistanceToLine(plotPoints(createLinePoints(getPoint)).renderSvg())).toBeLessThan(
    0.2,
  );
});

test("identical points are drawn inside the chart, without a line", () => {
  const svg = plotPoints(createLinePoints(() => ({ x: 5, y: 0 }))).renderSvg();

  expect(readPointPositions(svg).filter(isInsideChart)).toHaveLength(3);
  expect(svg).not.toContain("fitted-line");
});

test("5,000 points take fewer than 30 elements", () => {
  const points = Array.from({ length: 5000 }, (_, index) => ({ x: index, y: index % 7 }));

  expect(plotPoints(points).renderSvg().split("</").length).toBeLessThan(30);
});

test("the axes extend to a distant forecast", () => {
  const forecast = { x: 100, y: 200 };

  expect(isInsideChart(plotPoints(DOUBLED_POINTS, [forecast]).locatePoint(forecast))).toBe(true);
});

test("a tap beside a point finds it", () => {
  const plot = plotPoints(DOUBLED_POINTS);
  const { x, y } = plot.locatePoint(DOUBLED_POINTS[1]);

  expect(plot.findPointIndex({ x: x + 10, y: y - 10 })).toBe(1);
});

test("a tap far from every point finds none", () => {
  expect(plotPoints(DOUBLED_POINTS).findPointIndex({ x: 0, y: 0 })).toBeNull();
});

test("points and line stay inside the chart", () => {
  const points = fc.uniqueArray(fc.record({ x: fc.integer(), y: fc.integer() }), {
    minLength: 2,
    selector: (point) => point.x,
  });
  fc.assert(
    fc.property(points, (randomPoints) => {
      const svg = plotPoints(randomPoints).renderSvg();

      expect([...readPointPositions(svg), ...readLineEnds(svg)].every(isInsideChart)).toBe(true);
    }),
    { seed: 1 },
  );
});
