import fc from "fast-check";

import { BLANK_FIELDS, type CashFlowFields } from "./cash-flow-draft";
import { type PasteMode, previewPaste } from "./paste-amounts";

const FILLED_FIELDS: CashFlowFields = {
  ...BLANK_FIELDS,
  discountRatePercent: "10",
  initialFlow: "−5",
  rows: [
    { id: 7, amount: "9", count: 2 },
    { id: 2, amount: "", count: 1 },
  ],
};

function pasteLines(lines: readonly (number | string)[], mode: PasteMode, fields = BLANK_FIELDS) {
  return previewPaste(fields, lines.join("\n"), { mode, separator: "period" });
}

test("CF0 is never grouped with an equal first flow", () => {
  expect(pasteLines([-100, -100, 300], "replace")).toMatchObject({
    fields: { initialFlow: -100, rows: [{ amount: -100, count: 1 }, { amount: 300 }] },
  });
});

test("more than 99 equal amounts continue in a new row", () => {
  expect(pasteLines(Array(120).fill(50), "append")).toMatchObject({
    fields: { rows: [{ count: 99 }, { count: 21 }] },
  });
});

test("appending replaces the blank last row and keeps everything else", () => {
  expect(pasteLines([40, 40], "append", FILLED_FIELDS)).toMatchObject({
    fields: {
      discountRatePercent: "10",
      initialFlow: "−5",
      rows: [FILLED_FIELDS.rows[0], { id: 8, amount: 40, count: 2 }],
    },
  });
});

test("a paste that would exceed 100 rows is refused with the limit", () => {
  const amounts = Array.from({ length: 100 }, (_, index) => 7 * index);

  expect(pasteLines(amounts, "append", FILLED_FIELDS)).toEqual({
    error: expect.stringMatching(/101 rows.*limit is 100/),
  });
});

test("a cell that is not a number is refused with its line", () => {
  expect(pasteLines([-100, 50, "abc", 70], "replace")).toMatchObject({
    error: expect.stringMatching(/line 3/i),
  });
});

test("an empty clipboard is refused", () => {
  expect(pasteLines([" "], "replace")).toEqual({ error: "There is nothing to paste." });
});

test("expanding the rows gives back the pasted amounts", () => {
  const amounts = fc.array(fc.constantFrom(-250, 0, 12.5), { minLength: 1, maxLength: 100 });

  fc.assert(
    fc.property(amounts, (lines) => {
      const preview = pasteLines(lines, "append");

      const rows = "error" in preview ? [] : preview.fields.rows;
      expect(rows.flatMap(({ amount, count }) => Array(count).fill(amount))).toEqual(lines);
    }),
    { seed: 1 },
  );
});
