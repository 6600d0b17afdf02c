import type { ManualPage } from "./manual-page";

export const SUMMARY_PAGE: ManualPage = {
  summary: "Summarize a list of values",
  steps: [
    "Choose **1 variable** and enter a value in each row. The Next key moves to a new row.",
    "To bring in a table from a spreadsheet or a file, tap **Import**, the arrow at the top.",
    "Turn on **Frequencies** if a value occurs several times.",
    "Tap **Results** for the summary, or **Plot** for a histogram.",
  ],
  mistakes: [
    {
      title: "The wrong standard deviation",
      advice:
        "Use the sample figure when your data is part of a larger group, and the population figure when it is the whole group.",
    },
    {
      title: "Quartiles unlike the textbook's",
      advice: "Several methods exist. Quoin interpolates as a spreadsheet's QUARTILE.INC does.",
    },
    {
      title: "A blank meant as zero",
      advice: "A row with a missing value is left out. Enter 0 if you mean zero.",
    },
  ],
  example: {
    question: ["Six students take a test. What is a typical score, and how far do scores spread?"],
    entries: [["x", "62  70  75  78  85  92"]],
    answers: [
      { label: "Mean", value: { value: 77, style: "significant" } },
      { label: "Sample SD", value: { value: 10.65833008, style: "significant" } },
    ],
    initialInputs: { kind: "one", points: [62, 70, 75, 78, 85, 92].map((x) => ({ x })) },
  },
};

export const REGRESSION_PAGE: ManualPage = {
  summary: "Fit a line and forecast",
  steps: [
    "Choose **2 variables** and enter x and y in each row. For a table, tap **Import**, the arrow at the top.",
    "Tap **Results** for the slope a, the intercept b and the correlation r.",
    "Under **Forecast**, enter an x to get its y, or a y to get its x.",
    "Tap **Plot** to see the points and the line.",
  ],
  mistakes: [
    {
      title: "Swapping a and b",
      advice:
        "Here the line is y = ax + b, so a is the slope. Some calculators use a for the intercept.",
    },
    {
      title: "Swapping x and y",
      advice:
        "Put what you know in x and what you want to predict in y. The other way gives another line.",
    },
    {
      title: "Trusting r without the plot",
      advice:
        "A curve or one outlier can still give a high r. Look at the plot, above all before you forecast beyond your data.",
    },
  ],
  example: {
    question: ["Five students study x hours and score y. How many points is an hour worth?"],
    entries: [
      ["x", "1   2   3   4   5"],
      ["y", "52  60  63  71  79"],
    ],
    answers: [
      { label: "Slope a", value: { value: 6.5, style: "significant" } },
      { label: "Intercept b", value: { value: 45.5, style: "significant" } },
      { label: "Correlation r", value: { value: 0.9912407, style: "correlation" } },
    ],
    initialInputs: {
      kind: "two",
      points: [52, 60, 63, 71, 79].map((y, index) => ({ x: index + 1, y })),
    },
  },
};
