import fc from "fast-check";

import { EVALUATION_MODES, type EvaluationMode } from "@/config/settings-types";
import { calculationSchema, calculatorInputsSchema } from "@/features/calculator/validators";
import { formatTextParts } from "@/shared/format/format-number";

import { buildDisplay } from "./build-display";
import { buildSummaryParts } from "./build-summary-parts";
import { createResultState, INITIAL_STATE, type CalculatorInputs } from "./calculator-state";
import { reduceCalculator, type CalculatorKey } from "./reduce-calculator";

const FORMAT = { decimals: 2, separator: "period" } as const;
const KEYS_BY_LABEL: Record<string, CalculatorKey> = {
  "%": "percent",
  "√": "sqrt",
  "x²": "square",
  "1/x": "reciprocal",
  eˣ: "exp",
};

/** Presses space-separated keys; a number stands for its digits. */
function pressKeys(labels: string, evalMode: EvaluationMode = "CHN", initialState = INITIAL_STATE) {
  const keys = labels
    .split(" ")
    .flatMap((label) => (/^[\d.]+$/.test(label) ? [...label] : [KEYS_BY_LABEL[label] ?? label]));
  const memoryValues = Array<number | null>(10).fill(null);
  const history: { inputs: CalculatorInputs; value: number }[] = [];
  let state = initialState;
  for (const key of keys) {
    const transition = reduceCalculator(state, key as CalculatorKey, { evalMode, memoryValues });
    const { effect } = transition;
    state = transition.state;
    if (effect?.type === "setMemory") memoryValues[effect.index] = effect.value;
    if (effect?.type === "recordHistory") history.push(effect);
  }
  return { ...buildDisplay(state, evalMode, FORMAT), state, memoryValues, history };
}

describe.each(EVALUATION_MODES)("in %s mode", (evalMode) => {
  test.each([
    ["200 + 10 % =", "220.00"],
    ["200 − 10 % =", "180.00"],
    ["200 × 10 % =", "20.00"],
    ["900 ÷ 10 % =", "9,000.00"],
    ["50 %", "0.50"],
    ["200 + 10 %", "20.00"],
    ["2 × 50 + 10 % =", "110.00"],
    ["5 + × 3 =", "15.00"],
    ["4 + =", "4.00"],
    ["8 + 5 CE 2 =", "10.00"],
    ["8 + 5 CE", "0"],
    ["8 + 9 √ CE 2 =", "10.00"],
    ["8 + 5 C 2 =", "2.00"],
    ["2 + 3 = =", "5.00"],
    ["2 + 3 = 7", "7"],
    ["2 × 3 +", "6.00"],
    ["5 × 2 = ± =", "−10.00"],
    ["5 × ± 2 =", "−10.00"],
    ["− 5 =", "−5.00"],
    ["0 ± =", "0.00"],
    ["100 ÷ 3 = × 3 =", "100.00"],
    ["1.15 × 1.5 =", "1.73"],
    ["1 ÷ 800 =", "0.00125"],
    ["2 ^ 10 =", "1,024.00"],
    ["10 ^ 15 =", "1.00e15"],
    ["2 ± ^ 2 =", "4.00"],
    ["9 √", "3.00"],
    ["9 √ 4", "4"],
    ["9 √ ± ±", "3.00"],
    ["3 x² + 4 x² = √", "5.00"],
    ["5 × x² =", "125.00"],
    ["8 1/x", "0.13"],
    ["1 eˣ", "2.72"],
    ["2 ln", "0.69"],
    ["1234.50", "1,234.50"],
    ["007", "7"],
    [". . 5", "0.5"],
    ["± . 5", "−0.5"],
    ["123 ⌫", "12"],
    ["12 + ⌫ 3", "123"],
    ["12 + 3 ⌫ ⌫ 3", "123"],
    ["12 + 3 = ⌫ 0 =", "42.00"],
    ["9 √ ⌫", "9"],
    ["⌫ =", "0"],
  ])("%s shows %s", (keys, expected) => {
    expect(pressKeys(keys, evalMode).figure).toBe(expected);
  });

  test.each(["0.1 + 0.2 − 0.3 =", "100.1 − 100 − 0.1 =", "2 √ x² − 2 ="])(
    "%s is exactly 0",
    (keys) => {
      expect(pressKeys(keys, evalMode).value).toBe(0);
    },
  );
});

test.each([
  ["2 + 3 × 4 =", "20.00", "14.00"],
  ["100 + 10 % × 2 =", "220.00", "120.00"],
  ["2 + 3 ×", "5.00", "3.00"],
  ["2 × 3 ^ 2 =", "36.00", "18.00"],
  ["2 ^ 3 ^ 2 =", "64.00", "512.00"],
])("%s shows %s in CHN mode and %s in ALG mode", (keys, chainFigure, algebraicFigure) => {
  expect(pressKeys(keys, "CHN").figure).toBe(chainFigure);
  expect(pressKeys(keys, "ALG").figure).toBe(algebraicFigure);
});

describe("parentheses", () => {
  test.each([
    ["164 + ( 265 − 20 % ) =", "376.00"],
    ["2 × ( 3 + 4 =", "14.00"],
    ["2 ( 3 ) =", "6.00"],
    ["( 2 ) 3 =", "6.00"],
    ["( 2 + ) × 3 =", "6.00"],
    ["2 × ( =", "2.00"],
    ["200 + ( 5 + 5 ) % =", "220.00"],
    ["1 + ( 2 × ( 3 ) ) √ CE 4 =", "5.00"],
    ["8 + 5 CE ( 2 ) =", "10.00"],
    ["2 ± ^ ( 0.3 ÷ 0.1 =", "−8.00"],
    ["1.1 × 1.1 ÷ 1.21 = ln", "0.00"],
    ["1.000000000001 ln", "1.00e−12"],
  ])("%s shows %s in ALG mode", (keys, expected) => {
    expect(pressKeys(keys, "ALG").figure).toBe(expected);
  });

  test("are refused in CHN mode", () => {
    expect(pressKeys("2 (", "CHN").state).toMatchObject({
      entry: "2",
      notice: "For parentheses, switch CHN to ALG",
    });
  });
});

describe("errors", () => {
  test.each([
    ["1 ÷ 0 =", "Can't divide by zero"],
    ["1 ÷ 0 + 2 ⌫ 0 1/x", "Can't divide by zero"],
    ["1 ÷ ( 0.1 + 0.2 − 0.3 ) =", "Can't divide by zero"],
    ["9 ± √ =", "A negative number has no square root"],
    ["0 ln", "ln needs a number above zero"],
    ["8 ± ^ 0.5 =", "A negative number needs a whole power"],
    ["0 ^ 0 =", "Zero needs a positive power"],
    ["10 ^ 400 =", "The result is too large"],
    ["1000 eˣ 1/x =", "The result is too large"],
  ])("%s shows the cause %j and saves no history", (keys, errorCause) => {
    expect(pressKeys(keys, "ALG")).toMatchObject({ figure: "Error", errorCause, history: [] });
  });

  test("the next digit starts afresh", () => {
    expect(pressKeys("1 ÷ 0 = 7")).toMatchObject({ expression: "", figure: "7" });
  });

  test("an operator leaves the error on display", () => {
    expect(pressKeys("1 ÷ 0 = +").figure).toBe("Error");
  });

  test("backspace returns to the expression", () => {
    expect(pressKeys("1 ÷ 0 = ⌫ 4 =").figure).toBe("0.25");
  });
});

describe("the expression line", () => {
  test.each([
    ["( 1250 + 380 ) × 12 =", "(1,250 + 380) × 12 ="],
    ["2 ( 3 + 4 =", "2 × (3 + 4) ="],
    ["200 + 1.50", "200 + 1.50"],
    ["200 + 10 %", "200 + 10%"],
    ["100 ÷ 3 = ×", "33.33 ×"],
    ["9 √ + 2 ± x²", "√9 + (−2)²"],
    ["2 ± ^ 2", "(−2) ^ 2"],
    ["8 ÷ 4 1/x", "8 ÷ (1/4)"],
    ["( 1 + 2 ) ln eˣ ±", "−(exp(ln(1 + 2)))"],
  ])("for %s is %s", (keys, expected) => {
    expect(pressKeys(keys, "ALG").expression).toBe(expected);
  });

  test("is hidden when its result belongs to the other mode", () => {
    const { state } = pressKeys("2 + 3 × 4 =", "CHN");

    expect(buildDisplay(state, "ALG", FORMAT)).toMatchObject({ expression: "", figure: "20.00" });
  });
});

describe("memory", () => {
  test("STO keeps full precision", () => {
    expect(pressKeys("1 ÷ 3 = STO 3").memoryValues[3]).toBe(1 / 3);
  });

  test("RCL supplies an operand", () => {
    expect(pressKeys("42 STO 3 C 8 + RCL 3 =").figure).toBe("50.00");
  });

  test("a digit after STO starts a new number", () => {
    expect(pressKeys("42 STO 3 7").figure).toBe("7");
  });

  test("M+ adds to a register, starting from zero", () => {
    expect(pressKeys("0.1 M+ 0 0.2 M+ 0").memoryValues[0]).toBe(0.3);
  });

  test("M+ keeps the register when the sum overflows", () => {
    expect(pressKeys("2 ^ 1023 = STO 0 M+ 0").memoryValues[0]).toBe(2 ** 1023);
  });

  test("RCL of an empty register says so and keeps the entry", () => {
    expect(pressKeys("12 RCL 5").state).toMatchObject({ entry: "12", notice: "M5 is empty" });
  });

  test.each(["STO", "C", "CE", "⌫"])("%s cancels STO and keeps the entry", (key) => {
    expect(pressKeys(`12 STO ${key} 3`).figure).toBe("123");
  });

  test("an error is not stored", () => {
    expect(pressKeys("5 STO 1 1 ÷ 0 = STO 1").memoryValues[1]).toBe(5);
  });
});

describe("history", () => {
  function getSummary(keys: string): string {
    const [{ inputs, value }] = pressKeys(keys).history;
    return formatTextParts(buildSummaryParts(inputs, value), FORMAT);
  }

  test("a repeated = saves one entry", () => {
    expect(pressKeys("2 + 3 = =").history).toHaveLength(1);
  });

  test("= saves a reloaded result again", () => {
    const [entry] = pressKeys("2 + 3 =").history;
    const reloadedState = createResultState(entry.inputs, { isRecorded: false });

    expect(pressKeys("= =", "CHN", reloadedState).history).toEqual([entry]);
  });

  test.each([
    ["2 × 3 + 4 =", "2 × 3 + 4 = 10.00"],
    ["2 + 3 × 4 =", "2 + 3 × 4 = 20.00 · CHN"],
  ])("summarizes %s", (keys, expected) => {
    expect(getSummary(keys)).toBe(expected);
  });
});

describe("limits", () => {
  test("a 16th digit is refused", () => {
    expect(pressKeys("1234567890123456").state).toMatchObject({
      entry: "123456789012345",
      notice: "A number can have 15 digits",
    });
  });

  test("a 21st open parenthesis is refused", () => {
    expect(pressKeys(`${"( ".repeat(20)}(`, "ALG").state.tokens).toHaveLength(20);
  });

  test("a 201st token is refused", () => {
    expect(pressKeys(`${"1 + ".repeat(100)}1`).state.notice).toMatch(/is full/);
  });

  test("a full expression can be evaluated", () => {
    expect(pressKeys(`${"1 + ".repeat(100)}1 =`).figure).toBe("100.00");
  });
});

describe("for any key sequence", () => {
  const labels = "0 1 7 25 . + − × ÷ ^ ( ) % ± √ x² 1/x ln eˣ = CE ⌫ STO RCL M+".split(" ");
  const sequences = fc
    .array(fc.constantFrom(...labels), { minLength: 1, maxLength: 40, size: "max" })
    .map((keys) => keys.join(" "));
  const modes = fc.constantFrom(...EVALUATION_MODES);
  const seeded = { seed: 1, numRuns: 1500 };

  test("the display is a number or Error", () => {
    fc.assert(
      fc.property(sequences, modes, (keys, evalMode) => {
        expect(pressKeys(keys, evalMode).figure).toMatch(/^(Error|−|−?\d[\d,.]*(e−?\d+)?)$/);
      }),
      seeded,
    );
  });

  test("each history entry reloads from JSON to the same value", () => {
    fc.assert(
      fc.property(sequences, modes, (keys, evalMode) => {
        for (const { inputs, value } of pressKeys(`${keys} =`, evalMode).history) {
          const storedInputs = calculatorInputsSchema.parse(JSON.parse(JSON.stringify(inputs)));
          const state = createResultState(storedInputs, { isRecorded: false });
          expect(buildDisplay(state, evalMode, FORMAT).value).toBe(value);
        }
      }),
      seeded,
    );
  });

  test("the calculation reopens from JSON with the same display", () => {
    fc.assert(
      fc.property(sequences, modes, (keys, evalMode) => {
        const { state } = pressKeys(keys, evalMode);
        const storedCalculation = calculationSchema.parse(JSON.parse(JSON.stringify(state)));
        expect(buildDisplay(storedCalculation, evalMode, FORMAT)).toEqual(
          buildDisplay(state, evalMode, FORMAT),
        );
      }),
      seeded,
    );
  });
});

test("ALG mode agrees with a sum of products of integers", () => {
  const factors = fc.array(fc.nat(999), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.array(factors, { minLength: 1, maxLength: 8 }), (terms) => {
      const keys = terms.map((term) => term.join(" × ")).join(" + ");
      const products = terms.map((term) => term.reduce((product, factor) => product * factor));
      const expected = products.reduce((sum, product) => sum + product);
      expect(pressKeys(`${keys} =`, "ALG").value).toBe(expected);
    }),
    { seed: 1 },
  );
});
