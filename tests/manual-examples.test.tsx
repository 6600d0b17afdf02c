import { fireEvent, screen } from "@testing-library/react-native";

import { TOOL_KINDS, type ToolKind } from "@/config/tool-kinds";
import { buildSchedule } from "@/features/amortization/services/build-schedule";
import { initialLoanSchema } from "@/features/amortization/validators";
import { calculatorInputsSchema } from "@/features/calculator/validators";
import { calculateNpv } from "@/features/cash-flow/services/calculate-npv";
import { findIrrPercents } from "@/features/cash-flow/services/find-irr-percents";
import { cashFlowInputsSchema } from "@/features/cash-flow/validators";
import { MANUAL_PAGES } from "@/features/help/content/manual-pages";
import { splitStep } from "@/features/help/services/split-step";
import { solvePercent } from "@/features/percent/services/solve-percent";
import { percentInputsSchema } from "@/features/percent/validators";
import { convertRate } from "@/features/rate-conversion/services/convert-rate";
import { rateInputsSchema } from "@/features/rate-conversion/validators";
import { convertLength } from "@/features/scales/services/convert-length";
import { scaleInputsSchema } from "@/features/scales/validators";
import { calculateSummaryStatistics } from "@/features/statistics/services/calculate-summary-statistics";
import { fitLinearRegression } from "@/features/statistics/services/fit-linear-regression";
import { statisticsInputsSchema } from "@/features/statistics/validators";
import { solveTvm } from "@/features/tvm/services/solve-tvm";
import { tvmInputsSchema } from "@/features/tvm/validators";
import { evaluateExpression } from "@/shared/math/expression";
import { navigationRef } from "@/shared/navigation/open-screen";
import { TOOL_CATALOG } from "@/shared/navigation/tool-catalog";
import { getHistoryEntries } from "@/stores/history-store";

import { renderApp } from "./support/render-app";
import { flushUpdates, tap } from "./support/user-actions";

/** One more than the most decimals that a user can choose. */
const CHECKED_DECIMALS = 7;

/** Validates an example with its tool's schema, and returns the services' answers in its order. */
const SOLVERS: Record<ToolKind, (initialInputs: unknown) => unknown[]> = {
  keypad(initialInputs) {
    const { tokens, evalMode } = calculatorInputsSchema.parse(initialInputs);
    return Object.values(evaluateExpression(tokens, evalMode));
  },
  tvm: (initialInputs) => solveTvm(tvmInputsSchema.parse(initialInputs)),
  amort(initialInputs) {
    const inputs = initialLoanSchema.parse(initialInputs);
    const schedule = buildSchedule({
      ...inputs,
      payment: null,
      roundingMode: inputs.roundingMode!,
    });
    return [schedule.payment, schedule.totalInterest];
  },
  cashflow(initialInputs) {
    const inputs = cashFlowInputsSchema.parse(initialInputs);
    return [calculateNpv(inputs, inputs.discountRatePercent!), ...findIrrPercents(inputs)];
  },
  percent: (initialInputs) => Object.values(solvePercent(percentInputsSchema.parse(initialInputs))),
  rate: (initialInputs) => [convertRate(rateInputsSchema.parse(initialInputs))],
  stats1(initialInputs) {
    const summary = calculateSummaryStatistics(readPoints(initialInputs));
    return [summary.mean, summary.sampleStandardDeviation];
  },
  stats2(initialInputs) {
    const line = fitLinearRegression(readPoints(initialInputs));
    return [line?.slope, line?.intercept, line?.correlationCoefficient];
  },
  scale(initialInputs) {
    const inputs = scaleInputsSchema.parse(initialInputs);
    if (inputs.mode !== "length") throw new Error(`mode is ${inputs.mode}, not length`);
    const length = Number(inputs.length);
    return [convertLength({ ...inputs, length, direction: "drawingToReal" }).realMeters];
  },
};

function readPoints(initialInputs: unknown) {
  return statisticsInputsSchema.parse(initialInputs).points.map(({ x, y }) => ({ x: x!, y }));
}

test.each(TOOL_KINDS)("the services give the stated answer of the %s example", (tool) => {
  const { initialInputs, answers } = MANUAL_PAGES[tool].example;

  expect(SOLVERS[tool](initialInputs)).toEqual(
    answers.map(({ value }) => expect.closeTo(value.value, CHECKED_DECIMALS)),
  );
});

async function tryExample(tool: ToolKind): Promise<void> {
  await renderApp();
  await tap("More", "Manual");
  // The first match is the row; the Calculator and Scales tabs have the same labels.
  fireEvent.press(screen.getAllByRole("button", { name: TOOL_CATALOG[tool].title })[0]);
  await flushUpdates();
  await tap("Try it");
}

describe("Try it", () => {
  test.each([
    ["tvm", "200,000"],
    ["amort", "10,000"],
    ["cashflow", "−1,000"],
    ["percent", "60"],
    ["rate", "12"],
    ["stats1", "62"],
    ["stats2", "52"],
    ["scale", "40"],
  ] as const)("opens the %s tool with %s in a field", async (tool, expected) => {
    await tryExample(tool);

    expect(navigationRef.getCurrentRoute()?.name).toBe(TOOL_CATALOG[tool].route);
    expect(screen.getByDisplayValue(expected)).toBeOnTheScreen();
  });

  test("opens the calculator with the example's expression", async () => {
    await tryExample("keypad");

    expect(screen.getByText("250 − 20% + 8% =")).toBeOnTheScreen();
  });

  test("saves nothing to History", async () => {
    await tryExample("tvm");

    expect(getHistoryEntries()).toEqual([]);
  });
});

/** The button that leads to the second screen, for tools whose steps cover two. */
const SECOND_SCREEN_BUTTONS: Partial<Record<ToolKind, string>> = {
  amort: "Solve",
  stats2: "Results",
};

function isMissingFromScreen(label: string): boolean {
  return screen.queryAllByText(label).length + screen.queryAllByLabelText(label).length === 0;
}

test.each(TOOL_KINDS)("every label in the steps for %s is on the tool's screens", async (tool) => {
  const labels = MANUAL_PAGES[tool].steps
    .flatMap(splitStep)
    .flatMap(({ text, isLabel }) => (isLabel ? [text] : []));
  const secondScreenButton = SECOND_SCREEN_BUTTONS[tool];

  await tryExample(tool);
  const remainingLabels = labels.filter(isMissingFromScreen);
  if (secondScreenButton !== undefined) await tap(secondScreenButton);

  expect(remainingLabels.filter(isMissingFromScreen)).toEqual([]);
});
