import type { Formula } from "./formula";

const VALUES = { x: "Each value", f: "Its frequency, normally 1" };
const POINTS = { x: "Each point's first value", y: "Its second value", f: VALUES.f };
const SAMPLE_SIZE = { n: "Number of values" };
const MEAN = { "bar{x}": "Mean of x" };
const MEANS = { ...MEAN, "bar{y}": "Mean of y" };
const LINE = { a: "Slope", b: "Intercept" };
const DEVIATION_SUMS = {
  "S_{xx}": "Sum of squared deviations of x",
  "S_{xy}": "Sum of products of deviations",
};
const Y_DEVIATION_SUM = { "S_{yy}": "Sum of squared deviations of y" };

export const SUMMARY_FORMULAS: readonly Formula[] = [
  {
    title: "Count and mean",
    lines: ["n = sum{}{} f", "bar{x} = frac{sum{}{} f x}{n}"],
    symbols: { ...SAMPLE_SIZE, ...MEAN, ...VALUES },
    note: "The sums Σx and Σx² also count each value f times.",
  },
  {
    title: "Sample standard deviation",
    lines: ["s = sqrt{frac{sum{}{} f (x − bar{x})^{2}}{n − 1}}"],
    symbols: { s: "Sample standard deviation", ...VALUES, ...MEAN, ...SAMPLE_SIZE },
    note: "For data drawn from a larger group. The sample variance is s².",
  },
  {
    title: "Population standard deviation",
    lines: ["σ = sqrt{frac{sum{}{} f (x − bar{x})^{2}}{n}}"],
    symbols: { σ: "Population standard deviation", ...VALUES, ...MEAN, ...SAMPLE_SIZE },
    note: "For data that is the whole group. The population variance is σ².",
  },
  {
    title: "Median and quartiles",
    lines: ["h = 1 + p (n − 1)", "Q = x_{k} + (h − k) (x_{k + 1} − x_{k})"],
    symbols: {
      Q: "The quartile",
      p: "¼, ½ for the median, or ¾",
      h: "Its position among the sorted values",
      k: "The whole part of h",
      "x_{k}": "The kth smallest value",
      ...SAMPLE_SIZE,
    },
    note: "The inclusive method, as in a spreadsheet's QUARTILE.INC.",
  },
  {
    title: "Range",
    lines: ["Range = max(x) − min(x)"],
    symbols: { x: VALUES.x },
  },
  {
    title: "Histogram bins",
    lines: ["k = frac{ln(n)}{ln(2)} + 1"],
    symbols: { k: "Number of bins to aim for, rounded up", ...SAMPLE_SIZE },
    note: "Sturges' rule. The edges are then moved to round numbers, which can change the count.",
  },
];

export const REGRESSION_FORMULAS: readonly Formula[] = [
  {
    title: "Sums of deviations",
    lines: [
      "S_{xx} = sum{}{} f (x − bar{x})^{2}",
      "S_{yy} = sum{}{} f (y − bar{y})^{2}",
      "S_{xy} = sum{}{} f (x − bar{x}) (y − bar{y})",
    ],
    symbols: { ...DEVIATION_SUMS, ...Y_DEVIATION_SUM, ...POINTS, ...MEANS },
    note: "Σxy is the plain sum of x times y, with each point counted f times.",
  },
  {
    title: "Least-squares line",
    lines: ["a = frac{S_{xy}}{S_{xx}}", "b = bar{y} − a bar{x}"],
    symbols: { ...LINE, ...DEVIATION_SUMS, ...MEANS },
    note: "A line needs at least two different values of x.",
  },
  {
    title: "Correlation",
    lines: ["r = frac{S_{xy}}{sqrt{S_{xx} S_{yy}}}"],
    symbols: { r: "Correlation coefficient, from −1 to 1", ...DEVIATION_SUMS, ...Y_DEVIATION_SUM },
    note: "r² is the share of the variation in y that the line explains.",
  },
  {
    title: "Forecasts",
    lines: ["hat{y} = a x + b", "hat{x} = frac{y − b}{a}"],
    symbols: {
      "hat{y}": "Forecast y for a given x",
      "hat{x}": "Forecast x for a given y",
      ...LINE,
    },
  },
];
