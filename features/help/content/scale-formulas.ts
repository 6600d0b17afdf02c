import type { Formula } from "./formula";

const LENGTHS = { R: "Real length", D: "Length on the drawing, in the same unit" };
const RATIO = { k: "The scale's ratio: 50 for 1:50" };

export const SCALE_FORMULAS: readonly Formula[] = [
  {
    title: "Length",
    lines: ["R = D × k", "D = frac{R}{k}"],
    symbols: { ...LENGTHS, ...RATIO },
    note: "An inch is exactly 25.4 mm. Feet and inches are rounded to 1/16 inch.",
  },
  {
    title: "Ratio from a pair of lengths",
    lines: ["k = frac{R}{D}"],
    symbols: { ...RATIO, ...LENGTHS },
    note: "A quarter inch to the foot is 12 ÷ ¼, or 1:48. Find scale uses the same division.",
  },
  {
    title: "Area",
    lines: ["A = w × h × k^{2}"],
    symbols: { A: "Real area", w: "Width on the drawing", h: "Height on the drawing", ...RATIO },
  },
  {
    title: "Size of a print",
    lines: ["Size = frac{s}{k} × 100%"],
    symbols: { s: "Ratio of the nearest standard scale", k: "Ratio found by measuring" },
    note: "Below 100% the print was reduced, and above it enlarged.",
  },
];
