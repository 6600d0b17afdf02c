import fc from "fast-check";

import type { FieldValue } from "./field-value";
import { NUMBER_EDITOR } from "./number-editor";

const PERIOD_FORMAT = { decimals: 2, separator: "period" } as const;

function applyKeys(keys: string, initialValue: FieldValue = "") {
  return [...keys].reduce(
    (value, key) =>
      key === "⌫" ? NUMBER_EDITOR.applyBackspace(value) : NUMBER_EDITOR.applyKey(value, key),
    initialValue,
  );
}

test.each([
  ["007", "7"],
  [".5", "0.5"],
  ["1.2.3", "1.23"],
  ["1.50", "1.50"],
  ["5±", "−5"],
  ["5±±", "5"],
  ["−5", "−5"],
  ["×5", "5"],
  ["5+×3", "5×3"],
  ["5+−3", "5−3"],
  ["5×−3", "5×−3"],
  ["5×3±", "5×−3"],
  ["12⌫", "1"],
  ["1234567890123456", "123456789012345"],
])("keys %s give the text %s", (keys, expectedText) => {
  expect(applyKeys(keys)).toBe(expectedText);
});

test.each([
  ["30×12", 360],
  ["2+3×4", 14],
  ["5+", 5],
  ["0.1+0.2−0.3", 0],
  ["1.50", "1.50"],
  ["1÷0", "1÷0"],
  ["−", ""],
])("ending entry of %s keeps %p", (text, expectedValue) => {
  expect(NUMBER_EDITOR.completeEntry(text)).toBe(expectedValue);
});

test("changing the sign keeps a computed value's full precision", () => {
  expect(applyKeys("±", 1 / 3)).toBe(-1 / 3);
});

test("backspace removes an exponent whole", () => {
  expect(applyKeys("⌫", "1.5e−20")).toBe("1.5");
});

test("a recalled number becomes the operand of pending arithmetic", () => {
  expect(NUMBER_EDITOR.insertNumber("200×", -1.5)).toBe("200×−1.5");
});

test("arithmetic stops growing at the token limit", () => {
  expect(String(applyKeys("1+".repeat(150))).split("+")).toHaveLength(100);
});

test.each([
  [6.125, "6.125"],
  [0.1 + 0.2, "0.3"],
  [100 / 3, "33.33"],
  [123456789012345, "123,456,789,012,345"],
])("the number %p displays as %s", (value, expectedText) => {
  expect(NUMBER_EDITOR.format(value, PERIOD_FORMAT)).toBe(expectedText);
});

test("no key sequence produces unreadable text", () => {
  const keySequences = fc.array(fc.constantFrom(..."0159.±+−×÷⌫"), { maxLength: 25 });
  fc.assert(
    fc.property(keySequences, (keys) => {
      const value = NUMBER_EDITOR.completeEntry(applyKeys(keys.join("")));
      expect(NUMBER_EDITOR.evaluate(value)).not.toEqual({ error: "This is not a number" });
    }),
    { seed: 11, numRuns: 500 },
  );
});
