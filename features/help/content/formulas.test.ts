import { parseMath, type MathRow } from "@/features/help/services/parse-math";

import { FORMULAS } from "./formulas";

/** A capitalized word, such as "Margin", needs no definition. */
const WORD = /^[A-Z][a-z]+$/;

function listSymbols(row: MathRow): string[] {
  return row.flatMap((node) => {
    if (node.type === "identifier") return WORD.test(node.text) ? [] : [node.text];
    const children = Object.values(node).filter((child) => typeof child === "object");
    return children.flatMap((child) => listSymbols([child].flat()));
  });
}

describe.each(Object.values(FORMULAS).flat())("$title", ({ lines, symbols }) => {
  const usedSymbols = new Set(listSymbols(lines.flatMap(parseMath)));
  const definedSymbols = new Set(listSymbols(Object.keys(symbols).flatMap(parseMath)));

  test("defines exactly the symbols that it uses", () => {
    expect(definedSymbols).toEqual(usedSymbols);
  });
});
