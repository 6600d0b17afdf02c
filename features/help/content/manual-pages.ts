import type { ToolKind } from "@/config/tool-kinds";
import { toPlainPart } from "@/shared/format/plain-part";

import {
  AMORTIZATION_PAGE,
  CASH_FLOW_PAGE,
  PERCENT_PAGE,
  RATE_PAGE,
  TVM_PAGE,
} from "./finance-manual";
import { type ManualPage } from "./manual-page";
import { REGRESSION_PAGE, SUMMARY_PAGE } from "./statistics-manual";

const KEYPAD_PAGE: ManualPage = {
  summary: "Use the keys and memory",
  steps: [
    "Key in a calculation and press **=**. It is saved to **History**, and you can continue from its result.",
    "Tap the **CHN** badge to switch modes. CHN works from left to right. ALG does × and ÷ first, and has parentheses.",
    "Press **STO** and a digit to store the number on display. **RCL** recalls a register, and **M+** adds to it.",
    "Backspace takes back one key, even after =. **CE** clears the last number, and **C** the whole calculation.",
    "Press and hold the result to copy it.",
  ],
  mistakes: [
    {
      title: "The wrong mode",
      advice: "2 + 3 × 4 is 20 in CHN and 14 in ALG. Check the badge first.",
    },
    {
      title: "The − key for a negative number",
      advice: "A second operator replaces the first, so 5 × − 3 is 5 − 3. Press 5 × 3 ± instead.",
    },
    {
      title: "A function before its number",
      advice: "Enter the number first: 9, then √x.",
    },
  ],
  example: {
    question: ["A coat at 250 is 20% off, and 8% tax is added. What do you pay?"],
    entries: [
      ["Mode", "CHN"],
      ["Keys", "250 − 20 % + 8 % ="],
    ],
    answers: [{ label: "You pay", value: { value: 216, style: "significant" } }],
    initialInputs: {
      evalMode: "CHN",
      tokens: [toPlainPart(250), "−", toPlainPart(20), "percent", "+", toPlainPart(8), "percent"],
    },
  },
};

const SCALE_PAGE: ManualPage = {
  summary: "Take real sizes off a drawing",
  steps: [
    "Choose the drawing's scale. If it is not listed, tap + at the top for a **New custom scale**.",
    "Under **On the drawing**, enter the length that you measured, and its unit. The real length appears as you type.",
    "For a series of dimensions, press the Next key after each. The latest ten stay listed.",
    "Tap **Swap direction**, the round button, to find how long to draw a real length.",
    "Use **Area** for a rectangle, and **Find scale** when you know one real length on the print.",
  ],
  mistakes: [
    {
      title: "A reduced print",
      advice:
        "A copy that was fitted to the page is no longer at its stated scale. Check a known dimension with Find scale first.",
    },
    {
      title: "The wrong unit",
      advice: "40 cm is ten times 40 mm. Check the unit beside the length.",
    },
    {
      title: "Scaling an area once",
      advice: "Both sides are scaled, so an area grows by the square of the ratio. Use Area.",
    },
  ],
  example: {
    question: ["A wall measures 40 mm on a 1:50 plan. How long is it?"],
    entries: [
      ["Scale", "1:50"],
      ["On the drawing", "40 mm"],
    ],
    answers: [{ label: "Real length, m", value: { value: 2, style: "meters" } }],
    initialInputs: {
      mode: "length",
      scale: { kind: "ratio", ratio: 50 },
      length: "40",
      unit: "mm",
    },
  },
};

export const MANUAL_PAGES: Readonly<Record<ToolKind, ManualPage>> = {
  keypad: KEYPAD_PAGE,
  tvm: TVM_PAGE,
  amort: AMORTIZATION_PAGE,
  cashflow: CASH_FLOW_PAGE,
  percent: PERCENT_PAGE,
  rate: RATE_PAGE,
  stats1: SUMMARY_PAGE,
  stats2: REGRESSION_PAGE,
  scale: SCALE_PAGE,
};
