import fc from "fast-check";

import { createAxis } from "./axis";

test("a short axis has at least two ticks", () => {
  const values = fc.integer({ min: -100_000, max: 100_000 });
  fc.assert(
    fc.property(values, values, (first, second) => {
      const extent = [Math.min(first, second), Math.max(first, second)] as const;
      expect(createAxis({ extent, isExtentExact: true }, 2).ticks.length).toBeGreaterThan(1);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
