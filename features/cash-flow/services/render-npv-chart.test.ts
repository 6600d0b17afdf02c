import fc from "fast-check";

import { LIGHT_COLORS } from "@/config/design-tokens";

import { buildNpvProfile } from "./build-npv-profile";
import type { CashFlows } from "./cash-flows";
import { findIrrPercents } from "./find-irr-percents";
import { renderNpvChart } from "./render-npv-chart";

const WIDTH = 320;
const HEIGHT = 180;

const TWO_ROOT_FLOWS: CashFlows = {
  initialFlow: -100,
  rows: [
    { amount: 230, count: 1 },
    { amount: -132, count: 1 },
  ],
};

function renderChart(flows: CashFlows, discountRatePercent: number | null): string {
  return renderNpvChart(buildNpvProfile(flows, discountRatePercent, findIrrPercents(flows)), {
    width: WIDTH,
    height: HEIGHT,
    colors: LIGHT_COLORS,
    numberFormat: { decimals: 2, separator: "comma" },
  });
}

function getCurvePoints(svg: string): string[] {
  return / d="M([^"]*)"/.exec(svg)![1].split(/[ML]/);
}

function getMarkerPoints(svg: string): string[] {
  return [...svg.matchAll(/cx="([^"]*)" cy="([^"]*)"/g)].map(([, x, y]) => `${x},${y}`);
}

test("the discount rate and both IRRs have a marker on the curve", () => {
  const svg = renderChart(TWO_ROOT_FLOWS, 15);

  expect(getMarkerPoints(svg)).toHaveLength(3);
  expect(getCurvePoints(svg)).toEqual(expect.arrayContaining(getMarkerPoints(svg)));
});

test("each IRR is labelled with the user's separator", () => {
  expect(renderChart(TWO_ROOT_FLOWS, null)).toMatch(/>10,00%<.*>20,00%</);
});

test("huge values at negative rates do not flatten the rest of the curve", () => {
  const rows = [...Array(20).fill({ amount: 100, count: 99 }), { amount: -50, count: 10 }];
  const flows = { initialFlow: -5000, rows };

  const { npvExtent } = buildNpvProfile(flows, 1, findIrrPercents(flows));

  // Three times the total of 192,500.
  expect(npvExtent[1]).toBe(577_500);
});

test("the curve and the markers stay inside the chart for any flows", () => {
  const amount = fc.oneof(fc.constant(0), fc.integer({ min: -1e9, max: 1e9 }));
  const flows = fc.record({
    initialFlow: amount,
    rows: fc.array(fc.record({ amount, count: fc.integer({ min: 1, max: 99 }) }), {
      maxLength: 20,
    }),
  });

  fc.assert(
    fc.property(flows, fc.option(fc.integer({ min: -99, max: 500 })), (cashFlows, ratePercent) => {
      const svg = renderChart(cashFlows, ratePercent);

      const outsidePoints = [...getCurvePoints(svg), ...getMarkerPoints(svg)].filter((point) => {
        const [x, y] = point.split(",").map(Number);
        return !(x >= 0 && x <= WIDTH && y >= 0 && y <= HEIGHT);
      });

      expect(outsidePoints).toEqual([]);
    }),
    { seed: 1 },
  );
});
