import { calculatorInputsSchema } from "./validators";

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
