import { evaluateTypedText } from "./expression-text";

test.each([
  ["30×12", 360],
  ["2+3×4", 14],
  ["10−4−3", 3],
  ["24÷4÷2", 3],
  ["−1250.5×12", -15006],
  ["5×−3", -15],
  ["5−−3", 8],
  ["0.1+0.2−0.3", 0],
  ["1.5e−20", 1.5e-20],
  ["1e−2−1", -0.99],
  ["3.", 3],
  [".5", 0.5],
  [".", 0],
  ["−0", 0],
  ["4+", 4],
  ["4×−", 4],
])("%s evaluates to %d", (text, value) => {
  expect(evaluateTypedText(text)).toEqual({ value });
});

test.each([
  ["", "Enter a number"],
  ["−", "Enter a number"],
  ["1÷0", "Can't divide by zero"],
  ["1e308×10", "The result is too large"],
  ["1.2.3", "This is not a number"],
  ["×3", "This is not a number"],
  ["1e", "This is not a number"],
])("%j is refused with %j", (text, error) => {
  expect(evaluateTypedText(text)).toEqual({ error });
});
