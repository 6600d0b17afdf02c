import type { Formula } from "./formula";

const SALE = { P: "Selling price", C: "Cost" };
const EULER_NUMBER = { e: "The base of the natural logarithm" };
const ANNUAL_RATES = { E: "Effective annual rate", r: "Nominal annual rate" };
const COMPOUNDING_COUNT = { m: "Compounding periods per year" };

export const KEYPAD_FORMULAS: readonly Formula[] = [
  {
    title: "Adding or subtracting a percentage",
    lines: ["a ± b% = a ± frac{a × b}{100}"],
    symbols: { a: "The amount before + or −", b: "The percentage" },
  },
  {
    title: "A percentage anywhere else",
    lines: ["b% = frac{b}{100}"],
    symbols: { b: "The percentage" },
  },
  {
    title: "Powers, roots and logarithms",
    lines: ["sqrt{x} = x^{frac{1}{2}}", "frac{1}{x} = x^{−1}", "ln(e^{x}) = x"],
    symbols: { x: "The number on display", ...EULER_NUMBER },
    note: "For any other root, raise to its reciprocal: a cube root is the power 1 ÷ 3.",
  },
];

export const PERCENT_FORMULAS: readonly Formula[] = [
  {
    title: "Margin",
    lines: ["Margin = frac{P − C}{P} × 100%"],
    symbols: SALE,
    note: "The profit, P − C, as a share of the price.",
  },
  {
    title: "Markup",
    lines: ["Markup = frac{P − C}{C} × 100%"],
    symbols: SALE,
    note: "The same profit as a share of the cost.",
  },
  {
    title: "Percent change",
    lines: ["Change = frac{b − a}{abs{a}} × 100%"],
    symbols: { a: "Old value", b: "New value" },
    note: "The sign of the old value is ignored, so a loss that halves is a rise of 50%.",
  },
  {
    title: "Percent of total",
    lines: ["Share = frac{p}{T} × 100%"],
    symbols: { p: "Part", T: "Total" },
  },
];

export const RATE_FORMULAS: readonly Formula[] = [
  {
    title: "Effective rate",
    lines: ["E = (1 + frac{r}{m})^{m} − 1"],
    symbols: { ...ANNUAL_RATES, ...COMPOUNDING_COUNT },
    note: "The rate per period is r ÷ m.",
  },
  {
    title: "Nominal rate",
    lines: ["r = m × ((1 + E)^{frac{1}{m}} − 1)"],
    symbols: { ...ANNUAL_RATES, ...COMPOUNDING_COUNT },
    note: "Equivalent rates keep E and change m.",
  },
  {
    title: "Continuous compounding",
    lines: ["E = e^{r} − 1", "r = ln(1 + E)"],
    symbols: { ...ANNUAL_RATES, ...EULER_NUMBER },
  },
];
