import type { Feature } from "@/core/navigation/feature";

import { CalculatorScreen } from "./screens/calculator-screen";
import { calculatorCollection } from "./store";

export const calculatorFeature: Feature = {
  screens: { Calculator: CalculatorScreen },
  collections: [calculatorCollection],
};
