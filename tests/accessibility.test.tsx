import { screen } from "@testing-library/react-native";

import { SCREENS } from "@/app/features";
import { navigationRef } from "@/shared/navigation/open-screen";

import { renderApp } from "./support/render-app";
import { enterNumber, pressKeys, tap } from "./support/user-actions";

const TVM = ["Finance", "Time value of money"];
const SCHEDULE = ["Finance", "Amortization", "Try a mortgage"];
const CASH_FLOW = ["Finance", "Cash flow", "Try a project"];
const DATA_SET = ["Stats", "2 variables", "Try an example"];

/** The taps that lead from launch to each screen, and then to its sheets and other states. */
const PATHS_BY_ROUTE = {
  Calculator: [[], ["store in memory"]],
  FinanceHub: [["Finance"]],
  Tvm: [TVM, [...TVM, "Try a mortgage"], [...TVM, "Compounding"], [...TVM, "Clear all fields"]],
  Amortization: [["Finance", "Amortization"]],
  AmortizationSchedule: [
    SCHEDULE,
    [...SCHEDULE, "By year"],
    [...SCHEDULE, "Pay extra", "Add one-off"],
  ],
  ReportPreview: [[...SCHEDULE, "Export PDF"]],
  CashFlow: [
    CASH_FLOW,
    [...CASH_FLOW, "CF1 options"],
    [...CASH_FLOW, "Save list"],
    [...CASH_FLOW, "Saved lists"],
    [...CASH_FLOW, "Paste column"],
  ],
  Percent: [["Finance", "Percent tools"]],
  RateConversion: [["Finance", "Rate conversion"]],
  Statistics: [["Stats"], DATA_SET, [...DATA_SET, "Data sets"]],
  StatisticsImport: [["Stats", "Import"]],
  StatisticsResults: [[...DATA_SET, "Results"]],
  StatisticsPlot: [[...DATA_SET, "Results", "Plot"]],
  Scales: [
    ["Scales", "Try 40 mm"],
    ["Scales", "Area"],
    ["Scales", "Find scale"],
    ["Scales", "Scale"],
    ["Scales", "New custom scale", "Drawing = real"],
  ],
  MoreHub: [["More"]],
  History: [
    ["More", "History"],
    ["More", "History", "Export history"],
    ["More", "History", "Delete all history"],
  ],
  Memory: [["More", "Memory"]],
  Settings: [["More", "Settings"]],
  FormulaLibrary: [["More", "Formula library"]],
  Manual: [["More", "Manual"]],
  ManualPage: [["More", "Manual", "Time value of money"]],
  About: [["More", "About"]],
  OpenSourceNotices: [["More", "About", "Open-source notices"]],
};

function isHidden(element): boolean {
  return element !== null && (element.props["aria-hidden"] === true || isHidden(element.parent));
}

function isControl(element): boolean {
  const { type, props } = element;
  if (typeof type !== "string" || props.accessible === false || isHidden(element)) return false;
  const hasHandler = props.onClick ?? props.onPress ?? props.onAccessibilityTap;
  return Boolean(hasHandler) || /TextInput|Switch/.test(type);
}

/** A text input has its role from the platform. A label needs a letter or a digit to be spoken. */
function hasRoleAndLabel({ type, props }): boolean {
  const hasRole = type === "TextInput" || Boolean(props.accessibilityRole ?? props.role);
  return hasRole && /[A-Za-z\d]/.test(props.accessibilityLabel ?? props["aria-label"] ?? "");
}

function expectLabelledControls(): void {
  const controls = screen.UNSAFE_root.findAll(isControl);
  expect(controls.length).toBeGreaterThan(0);
  const unlabelledControls = controls.filter((control) => !hasRoleAndLabel(control));
  expect(unlabelledControls.map(({ type, props }) => [type, props.accessibilityLabel])).toEqual([]);
}

test("the paths cover every screen", () => {
  expect(Object.keys(PATHS_BY_ROUTE).sort()).toEqual(Object.keys(SCREENS).sort());
});

test.each(
  Object.entries(PATHS_BY_ROUTE).flatMap(([route, paths]) =>
    paths.map((path) => [route, path] as const),
  ),
)("every control has a role and a label on %s after %j", async (route, path) => {
  await renderApp({ settings: { firstRunDone: false } });
  await pressKeys("1 = STO 1");

  await tap(...path);

  expect(navigationRef.getCurrentRoute()?.name).toBe(route);
  expectLabelledControls();
});

test.each([
  ["number pad", TVM, "Periods", ""],
  ["number pad's registers", TVM, "Periods", "RCL"],
  ["imperial length pad", ["Scales", "Inches"], "Drawing length", ""],
])("every control has a role and a label on the %s", async (_name, path, fieldLabel, keys) => {
  await renderApp();
  await tap(...path);

  await enterNumber(fieldLabel, keys);

  expectLabelledControls();
});
