import { isImplicitFactor, type MathNode, type MathRow } from "./parse-math";

const SPOKEN_WORDS: Readonly<Record<string, string>> = {
  "=": "equals",
  "+": "plus",
  "−": "minus",
  "×": "times",
  "÷": "divided by",
  "±": "plus or minus",
  "%": "percent",
  σ: "sigma",
  ln: "natural log of",
  "I/YR": "I per year",
  "P/YR": "P per year",
  "C/YR": "C per year",
};

/** Marks the end of a part with several terms, where a listener could not tell it otherwise. */
function speakPart(row: MathRow, partName: string): string {
  return row.length > 1 ? `${speakMath(row)}, end ${partName},` : speakMath(row);
}

function speakNode(node: MathNode): string {
  switch (node.type) {
    case "fraction":
      return `the fraction ${speakMath(node.numerator)} over ${speakMath(node.denominator)}, end fraction,`;
    case "sum":
      return node.lower.length === 0
        ? "the sum of"
        : `the sum from ${speakMath(node.lower)} to ${speakMath(node.upper)} of`;
    case "parentheses":
      return `open parenthesis ${speakMath(node.content)} close parenthesis`;
    case "sqrt":
      return `the square root of ${speakPart(node.content, "root")}`;
    case "abs":
      return `the absolute value of ${speakPart(node.content, "absolute value")}`;
    case "bar":
    case "hat":
      return `${speakMath(node.content)} ${node.type}`;
    case "subscript":
      return `${speakNode(node.base)} sub ${speakPart(node.script, "subscript")}`;
    case "superscript": {
      const exponent = speakPart(node.script, "exponent");
      return `${speakNode(node.base)} ${exponent === "2" ? "squared" : `to the power ${exponent}`}`;
    }
    default:
      return SPOKEN_WORDS[node.text] ?? node.text;
  }
}

/** Returns a formula as a screen reader should say it. */
export function speakMath(row: MathRow): string {
  return row
    .map((node, index) => (isImplicitFactor(row, index) ? "times " : "") + speakNode(node))
    .join(" ")
    .replace(/,$/, "");
}
