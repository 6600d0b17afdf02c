import { abbreviateRegisters, formatRegisterCaption } from "./describe-registers";

test.each([
  [null, "Empty"],
  [42, "42.000000"],
  [431676.378, "431,676.38"],
  [98765432100.12, "9.877e10"],
])("the caption of %d at 6 decimals is %s", (value, expected) => {
  expect(formatRegisterCaption(value, { decimals: 6, separator: "period" })).toBe(expected);
});

test("registers beyond maxItemCount are abbreviated with a count", () => {
  expect(abbreviateRegisters(["M0", "M2", "M4", "M9"], 3)).toBe("M0 · M2 · +2");
});
