import { measureRow } from "./measure-math";
import { parseMath } from "./parse-math";
import { speakMath } from "./speak-math";

test("an exponent applies to the whole group before it", () => {
  expect(parseMath("(i)^{2}")).toEqual([
    {
      type: "superscript",
      base: { type: "parentheses", content: [{ type: "identifier", text: "i" }] },
      script: [{ type: "number", text: "2" }],
    },
  ]);
});

test.each(["frac{a}", "(a + b", "a + b)", "a^b", "a # b"])("refuses the source %j", (source) => {
  expect(() => parseMath(source)).toThrow(/in source/);
});

test.each([
  ["frac{a + 1}{b} × c", "the fraction a plus 1 over b, end fraction, times c"],
  ["x^{2} + e^{n − 1}", "x squared plus e to the power n minus 1, end exponent"],
  ["sum{t = 0}{n} CF_{t}", "the sum from t equals 0 to n of CF sub t"],
  ["a x + ln(x)", "a times x plus natural log of open parenthesis x close parenthesis"],
  ["σ = sqrt{bar{x}}", "sigma equals the square root of x bar"],
])("speaks %s", (source, expected) => {
  expect(speakMath(parseMath(source))).toBe(expected);
});

test("a fraction with a taller numerator extends further above the axis than below", () => {
  const { above, below } = measureRow(parseMath("frac{frac{a}{b}}{c}"), 10);

  expect({ above, below }).toEqual({ above: 35.5, below: 16.5 });
});
