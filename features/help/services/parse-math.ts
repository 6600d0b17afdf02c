/** A formula as a tree. A `MathRow` is a horizontal sequence of nodes. */
export type MathNode =
  | { readonly type: "identifier" | "number" | "operator" | "function"; readonly text: string }
  | { readonly type: "fraction"; readonly numerator: MathRow; readonly denominator: MathRow }
  | { readonly type: "sum"; readonly lower: MathRow; readonly upper: MathRow }
  | { readonly type: EnclosureType; readonly content: MathRow }
  | {
      readonly type: "superscript" | "subscript";
      readonly base: MathNode;
      readonly script: MathRow;
    };

export type MathRow = readonly MathNode[];

const ENCLOSURE_COMMANDS = ["sqrt", "abs", "bar", "hat"] as const;
type EnclosureType = (typeof ENCLOSURE_COMMANDS)[number] | "parentheses";

const FUNCTION_NAMES = ["ln", "min", "max"];
const OPERATORS = "=+−×÷±%";
/** A name such as "PMT" or "P/YR", a number, or any other single character. */
const TOKEN = /[A-Za-z]+(?:\/[A-Z]+)?|\d+|\S/g;

function takeToken(tokens: string[], expected: string): void {
  const token = tokens.shift();
  if (token !== expected) throw new Error(`Expected "${expected}" in source, found "${token}"`);
}

function parseArgument(tokens: string[]): MathRow {
  takeToken(tokens, "{");
  const row = parseRow(tokens);
  takeToken(tokens, "}");
  return row;
}

function parseBase(tokens: string[]): MathNode {
  const text = tokens.shift() ?? "";
  if (text === "(") {
    const content = parseRow(tokens);
    takeToken(tokens, ")");
    return { type: "parentheses", content };
  }
  if (text === "frac") {
    return {
      type: "fraction",
      numerator: parseArgument(tokens),
      denominator: parseArgument(tokens),
    };
  }
  if (text === "sum") {
    return { type: "sum", lower: parseArgument(tokens), upper: parseArgument(tokens) };
  }

  const enclosure = ENCLOSURE_COMMANDS.find((command) => command === text);
  if (enclosure !== undefined) return { type: enclosure, content: parseArgument(tokens) };
  if (FUNCTION_NAMES.includes(text)) return { type: "function", text };
  if (/^[A-Za-zσ]/.test(text)) return { type: "identifier", text };
  if (/^\d/.test(text)) return { type: "number", text };
  if (OPERATORS.includes(text)) return { type: "operator", text };
  throw new Error(`Unexpected "${text}" in source`);
}

function parseRow(tokens: string[]): MathRow {
  const row: MathNode[] = [];
  while (tokens.length > 0 && tokens[0] !== "}" && tokens[0] !== ")") {
    let node = parseBase(tokens);
    while (tokens[0] === "^" || tokens[0] === "_") {
      const type = tokens.shift() === "^" ? "superscript" : "subscript";
      node = { type, base: node, script: parseArgument(tokens) };
    }
    row.push(node);
  }
  return row;
}

/**
 * Parses a formula written in a subset of TeX without backslashes: `frac{a}{b}`, `sum{from}{to}`,
 * `sqrt{a}`, `abs{a}`, `bar{x}`, `hat{y}`, `a^{b}`, `a_{b}` and parentheses.
 */
export function parseMath(source: string): MathRow {
  const tokens: string[] = source.match(TOKEN) ?? [];
  const row = parseRow(tokens);
  if (tokens.length > 0) throw new Error(`Unmatched "${tokens[0]}" in source "${source}"`);
  return row;
}

/** Whether `row[index]` multiplies the node before it without a sign, as x does in "a x + b". */
export function isImplicitFactor(row: MathRow, index: number): boolean {
  if (index === 0 || row[index].type === "operator") return false;
  return !["operator", "function", "sum"].includes(row[index - 1].type);
}
