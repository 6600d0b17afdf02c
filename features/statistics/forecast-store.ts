import { create } from "zustand";

import { type FieldValue, toFieldNumber } from "@/shared/forms/field-value";

import type { Analysis } from "./services/analyze-data-set";
import { calculateForecast } from "./services/calculate-forecast";
import type { Variable } from "./services/data-point";
import type { Coordinates } from "./services/scatter-plot";

type ForecastInputs = Readonly<Record<Variable, FieldValue>>;

const BLANK_INPUTS = { x: "", y: "" };

/** The x and the y to forecast from, which Results, Plot and the report share. */
export const useForecastStore = create<ForecastInputs>(() => BLANK_INPUTS);

export function setForecastInput(variable: Variable, value: FieldValue): void {
  useForecastStore.setState({ [variable]: value });
}

export function clearForecastInputs(): void {
  useForecastStore.setState(BLANK_INPUTS);
}

/** Returns the point of each forecast that exists. */
export function listForecastPoints(analysis: Analysis, inputs: ForecastInputs): Coordinates[] {
  const regression = analysis.kind === "two" ? analysis.regression : null;
  return (["x", "y"] as const).flatMap((variable) => {
    const value = toFieldNumber(inputs[variable]);
    if (regression === null || value === null) return [];
    const forecast = calculateForecast(regression, variable, value);
    return "point" in forecast ? [forecast.point] : [];
  });
}
