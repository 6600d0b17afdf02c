import { findBracketedRoot, type FunctionSample } from "./root-finder";

function findRoot(evaluate: (x: number) => FunctionSample, lowerX: number, upperX: number) {
  return findBracketedRoot(evaluate, evaluate(lowerX), evaluate(upperX));
}

test("a simple root has full precision", () => {
  const root = findRoot((x) => ({ x, value: x * x - 2, slope: 2 * x }), 1, 2);

  expect(root).toBeCloseTo(Math.SQRT2, 15);
});

test("bisection takes over where Newton's method diverges", () => {
  const root = findRoot((x) => ({ x, value: -Math.atan(x), slope: -1 / (1 + x * x) }), -5, 40);

  expect(root).toBeCloseTo(0, 15);
});

test("a zero slope at the starting point is bisected", () => {
  const root = findRoot((x) => ({ x, value: x ** 3 - 8, slope: 3 * x * x }), 0, 100);

  expect(root).toBeCloseTo(2, 14);
});
