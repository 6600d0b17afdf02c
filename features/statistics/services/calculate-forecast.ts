import { getValueError, type Variable } from "./data-point";
import { forecastX, forecastY, type LinearRegression } from "./fit-linear-regression";
import type { Coordinates } from "./scatter-plot";

export const HORIZONTAL_LINE_REASON = "The line is horizontal, so a y value gives no x.";

/** Returns the point of the line at which `variable` is `value`, or the reason for the user. */
export function calculateForecast(
  regression: LinearRegression,
  variable: Variable,
  value: number,
): { point: Coordinates } | { reason: string } {
  const x = variable === "x" ? value : forecastX(regression, value);
  if (x === null) return { reason: HORIZONTAL_LINE_REASON };
  const y = variable === "y" ? value : forecastY(regression, value);
  const isInRange = getValueError("x", x) === null && getValueError("y", y) === null;
  return isInRange ? { point: { x, y } } : { reason: "This forecast is out of range." };
}
