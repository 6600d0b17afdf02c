import type { Formula } from "./formula";

const PERIODIC_RATE = { i: "Interest rate per period" };
const ANNUAL_RATE = { "I/YR": "Annual rate, in percent", "P/YR": "Payments per year" };
const PAYMENT_COUNT = { N: "Number of periods" };
const BEGIN_FLAG = { b: "1 in Begin mode, 0 in End mode" };
const AMOUNTS = { PV: "Present value", PMT: "Payment each period", FV: "Future value" };

export const TVM_FORMULAS: readonly Formula[] = [
  {
    title: "The time value equation",
    lines: ["0 = PV × (1 + i)^{N} + FV", "+ PMT × (1 + i × b) × frac{(1 + i)^{N} − 1}{i}"],
    symbols: { ...AMOUNTS, ...PAYMENT_COUNT, ...PERIODIC_RATE, ...BEGIN_FLAG },
    note: "Money you receive is positive and money you pay is negative. PV, PMT and FV follow by rearranging. The rate is found by search, and there can be two.",
  },
  {
    title: "At a rate of zero",
    lines: ["0 = PV + PMT × N + FV"],
    symbols: { ...AMOUNTS, ...PAYMENT_COUNT },
  },
  {
    title: "Number of periods",
    lines: ["N = frac{ln(frac{A − FV × i}{A + PV × i})}{ln(1 + i)}", "A = PMT × (1 + i × b)"],
    symbols: {
      ...PAYMENT_COUNT,
      A: "The payment's value at the end of its period",
      ...AMOUNTS,
      ...PERIODIC_RATE,
      ...BEGIN_FLAG,
    },
    note: "N is not rounded up. A fraction means a smaller final payment.",
  },
  {
    title: "Rate per period",
    lines: ["i = frac{I/YR}{100 × P/YR}"],
    symbols: { ...PERIODIC_RATE, ...ANNUAL_RATE },
    note: "Used when interest compounds as often as you pay.",
  },
  {
    title: "Rate per period, with other compounding",
    lines: ["i = (1 + frac{I/YR}{100 × C/YR})^{frac{C/YR}{P/YR}} − 1"],
    symbols: { ...PERIODIC_RATE, ...ANNUAL_RATE, "C/YR": "Compounding periods per year" },
  },
  {
    title: "Rate per period, with continuous compounding",
    lines: ["i = e^{frac{I/YR}{100 × P/YR}} − 1"],
    symbols: { ...PERIODIC_RATE, ...ANNUAL_RATE, e: "The base of the natural logarithm" },
  },
  {
    title: "Total interest",
    lines: ["Interest = PV + PMT × N + FV"],
    note: "A negative total is interest that you pay, and a positive one is interest that you earn.",
    symbols: { ...AMOUNTS, ...PAYMENT_COUNT },
  },
];

export const AMORTIZATION_FORMULAS: readonly Formula[] = [
  {
    title: "Level payment",
    lines: ["P = frac{L − F × (1 + i)^{−N}}{1 + i × b}", "× frac{i}{1 − (1 + i)^{−N}}"],
    symbols: {
      P: "Payment",
      L: "Loan amount",
      F: "Balloon left at the end, or 0",
      ...PAYMENT_COUNT,
      ...PERIODIC_RATE,
      ...BEGIN_FLAG,
    },
    note: "At a rate of zero, the loan less the balloon is divided evenly over the periods.",
  },
  {
    title: "Each row",
    lines: ["I_{k} = B_{k − 1} × i", "R_{k} = P + E_{k} − I_{k}", "B_{k} = B_{k − 1} − R_{k}"],
    symbols: {
      "I_{k}": "Interest in row k",
      "R_{k}": "Principal repaid in row k",
      "B_{k}": "Balance after row k; the loan amount before row 1",
      "E_{k}": "Extra payment in row k",
      P: "Payment",
      ...PERIODIC_RATE,
    },
    note: "In Begin mode the first row has no interest. With rounding to cents, the payment and each row's interest are rounded before they are used.",
  },
  {
    title: "Final payment",
    lines: ["P_{n} = B_{n − 1} × (1 + i)"],
    symbols: {
      "P_{n}": "Payment in the last row, n",
      "B_{n − 1}": "Balance before it",
      ...PERIODIC_RATE,
    },
    note: "The last row pays what is left, so the balance ends at exactly zero.",
  },
  {
    title: "Totals",
    lines: ["Interest = sum{k = 1}{n} I_{k}", "Paid = L + Interest"],
    symbols: { "I_{k}": "Interest in row k", n: "Number of rows", L: "Loan amount" },
    note: "Interest saved by extra payments is the difference from the same loan without them.",
  },
];
