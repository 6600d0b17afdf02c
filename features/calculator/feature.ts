import type { Feature } from "@/core/navigation/feature";

import { CalculatorScreen } from "./screens/calculator-screen";

export const calculatorFeature: Feature = { screens: { Calculator: CalculatorScreen } };
