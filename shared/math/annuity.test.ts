import {
  calculateFutureAnnuityFactor,
  calculatePayment,
  calculatePresentAnnuityFactor,
} from "./annuity";

test("three payments at 10% grow to 1.21 + 1.1 + 1", () => {
  expect(calculateFutureAnnuityFactor(0.1, 3)).toBeCloseTo(3.31, 14);
});

test("two payments in advance at 25% are worth 1 + 0.8 today", () => {
  expect(calculatePresentAnnuityFactor(0.25, 2, "begin")).toBeCloseTo(1.8, 14);
});

test("a factor at a zero rate is the period count", () => {
  expect(calculatePresentAnnuityFactor(0, 360)).toBe(360);
});

test("a tiny rate keeps its effect of i × N(N − 1)/2", () => {
  expect(calculateFutureAnnuityFactor(1e-13, 100)).toBeCloseTo(100 + 4.95e-10, 12);
});

test("the payment at a negative rate over a long term does not overflow", () => {
  const payment = calculatePayment({
    periodicRate: -0.5,
    periodCount: 10_000,
    presentValue: 0,
    futureValue: 200,
    paymentTiming: "end",
  });

  expect(payment).toBe(-100);
});
