import type { Evaluation } from "@/shared/math/expression";
import { addWithoutResidue } from "@/shared/math/rounding";

export const PERCENT_TOOLS = ["margin", "markup", "change", "total"] as const;
export type PercentTool = (typeof PERCENT_TOOLS)[number];

/**
 * Every tool relates two amounts and a percentage. Exactly one is `null`: the unknown.
 *
 * | Tool   | `base`    | `amount`  | `percent`                    |
 * | ------ | --------- | --------- | ---------------------------- |
 * | margin | cost      | price     | (price − cost) / price       |
 * | markup | cost      | price     | (price − cost) / cost        |
 * | change | old value | new value | (new − old) / magnitude(old) |
 * | total  | total     | part      | part / total                 |
 */
interface PercentInputs {
  readonly tool: PercentTool;
  readonly base: number | null;
  readonly amount: number | null;
  readonly percent: number | null;
}

interface PercentSolver {
  readonly solveBase: (amount: number, percent: number) => Evaluation;
  readonly solveAmount: (base: number, percent: number) => Evaluation;
  readonly solvePercent: (base: number, amount: number) => Evaluation;
}

const ZERO_PRICE = { error: "Margin is a share of the price, so the price can’t be zero." };
const ZERO_COST = { error: "Markup is a share of the cost, so the cost can’t be zero." };
const ZERO_OLD_VALUE = { error: "Change is a share of the old value, so it can’t be zero." };
const ZERO_TOTAL = { error: "The part is a share of the total, so the total can’t be zero." };

function calculateProfit(cost: number, price: number): number {
  return addWithoutResidue(price, -cost);
}

const MARGIN_SOLVER: PercentSolver = {
  solveBase: (price, margin) =>
    price === 0 ? ZERO_PRICE : { value: (price * addWithoutResidue(100, -margin)) / 100 },
  solveAmount: (cost, margin) => {
    if (margin >= 100) {
      return { error: "No price gives a margin of 100% or more. Did you mean a markup?" };
    }
    if (cost === 0) return { error: "With a cost of zero, the margin is 100% at any price." };
    return { value: (100 * cost) / addWithoutResidue(100, -margin) };
  },
  solvePercent: (cost, price) =>
    price === 0 ? ZERO_PRICE : { value: (100 * calculateProfit(cost, price)) / price },
};

const MARKUP_SOLVER: PercentSolver = {
  solveBase: (price, markup) => {
    if (markup === -100) return { error: "A markup of −100% gives a price of zero at any cost." };
    if (price === 0) return { error: "Only a markup of −100% gives a price of zero." };
    return { value: (100 * price) / addWithoutResidue(100, markup) };
  },
  solveAmount: (cost, markup) =>
    cost === 0 ? ZERO_COST : { value: (cost * addWithoutResidue(100, markup)) / 100 },
  solvePercent: (cost, price) =>
    cost === 0 ? ZERO_COST : { value: (100 * calculateProfit(cost, price)) / cost },
};

const CHANGE_SOLVER: PercentSolver = {
  solveBase: (newValue, change) => {
    if (change === -100 && newValue === 0) {
      return { error: "A change of −100% takes any positive old value to zero." };
    }
    const growthPercent = addWithoutResidue(100, change);
    return newValue * growthPercent > 0
      ? { value: (100 * newValue) / growthPercent }
      : { error: "No positive old value gives this new value with this change." };
  },
  solveAmount: (oldValue, change) =>
    oldValue === 0
      ? ZERO_OLD_VALUE
      : { value: addWithoutResidue(oldValue, (Math.abs(oldValue) * change) / 100) },
  solvePercent: (oldValue, newValue) =>
    oldValue === 0
      ? ZERO_OLD_VALUE
      : { value: (100 * addWithoutResidue(newValue, -oldValue)) / Math.abs(oldValue) },
};

const TOTAL_SOLVER: PercentSolver = {
  solveBase: (part, percent) => {
    if (percent === 0) return { error: "0% of any total is zero, so the percent can’t be zero." };
    if (part === 0) return { error: "A part of zero is 0% of any total." };
    return { value: (100 * part) / percent };
  },
  solveAmount: (total, percent) => (total === 0 ? ZERO_TOTAL : { value: (total * percent) / 100 }),
  solvePercent: (total, part) => (total === 0 ? ZERO_TOTAL : { value: (100 * part) / total }),
};

const SOLVERS: Readonly<Record<PercentTool, PercentSolver>> = {
  margin: MARGIN_SOLVER,
  markup: MARKUP_SOLVER,
  change: CHANGE_SOLVER,
  total: TOTAL_SOLVER,
};

function solveUnknown({ tool, base, amount, percent }: PercentInputs): Evaluation {
  const solver = SOLVERS[tool];
  if (base === null && amount !== null && percent !== null)
    return solver.solveBase(amount, percent);
  if (base !== null && amount === null && percent !== null)
    return solver.solveAmount(base, percent);
  if (base !== null && amount !== null && percent === null)
    return solver.solvePercent(base, amount);
  throw new RangeError(
    `exactly 1 input must be null, but base is ${base}, amount is ${amount} and percent is ${percent}`,
  );
}

/** Solves for the `null` input. An error is a message for users. */
export function solvePercent(inputs: PercentInputs): Evaluation {
  const solution = solveUnknown(inputs);
  const hasOverflowed = "value" in solution && !Number.isFinite(solution.value);
  return hasOverflowed ? { error: "The result is too large to calculate." } : solution;
}
