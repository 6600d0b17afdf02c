import { calculationSchema, calculatorInputsSchema } from "./validators";

const ONE = { value: 1, style: "plain" };

test.each([
  ["no tokens", []],
  ["a trailing operator", [ONE, "+"]],
  ["a leading function", ["sqrt", ONE]],
  ["adjacent numbers", [ONE, ONE]],
  ["an unopened parenthesis", [ONE, ")"]],
  ["an unknown operator", [ONE, "mod", ONE]],
  ["21 open parentheses", [...Array(21).fill("("), ONE]],
  ["201 tokens", [ONE, ...Array(200).fill("sqrt")]],
])("refuses inputs with %s", (_description, tokens) => {
  expect(calculatorInputsSchema.safeParse({ evalMode: "ALG", tokens }).success).toBe(false);
});

test.each([
  ["adjacent operators", { tokens: [ONE, "+", "×"] }],
  ["an entry that is not a number", { entry: "1.2.3" }],
  ["an entry directly after an operand", { tokens: [ONE], entry: "2" }],
  ["a result of no tokens", { result: { evalMode: "CHN", isRecorded: true } }],
])("refuses a stored calculation with %s", (_description, fields) => {
  const calculation = { tokens: [], entry: null, result: null, ...fields };

  expect(calculationSchema.safeParse(calculation).success).toBe(false);
});
