import fc from "fast-check";

import { amortizeDraft } from "./loan-draft";

const magnitudes = fc
  .tuple(fc.integer({ min: 0, max: 9999 }), fc.integer({ min: -8, max: 10 }))
  .map(([digits, exponent]) => Number(`${digits}e${exponent}`));
const optionalMagnitudes = fc.oneof(fc.constant(""), magnitudes);

const drafts = fc.record({
  fields: fc.record({
    loanAmount: magnitudes,
    annualRatePercent: fc.oneof(
      magnitudes,
      magnitudes.map((rate) => -rate),
    ),
    periodCount: fc.oneof(fc.integer({ min: 1, max: 1201 }), fc.double({ min: 0, max: 1201 })),
    payment: optionalMagnitudes,
    balloon: optionalMagnitudes,
  }),
  options: fc.record({
    paymentsPerYear: fc.constantFrom(0.5, 1, 12, 365, 1e6),
    paymentTiming: fc.constantFrom("begin", "end"),
    compounding: fc.constantFrom(undefined, 1, "continuous"),
    roundingMode: fc.constantFrom("none", "cents"),
    extraPayment: fc.constantFrom(0, 200),
  }),
  isSubmitted: fc.constant(true),
});

test("any field values give a finite schedule that ends at 0, or a cause", () => {
  fc.assert(
    fc.property(drafts, (draft) => {
      const outcome = amortizeDraft(draft);
      if ("cause" in outcome) return outcome.cause.length > 0;

      const { rows, payment } = outcome.schedule;
      const isFinite = rows.every((row) => Object.values(row).every(Number.isFinite));
      return isFinite && Number.isFinite(payment) && rows.at(-1)?.balance === 0;
    }),
    { seed: 1, numRuns: 500 },
  );
});
