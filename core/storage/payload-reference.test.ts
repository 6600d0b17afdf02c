import fc from "fast-check";

import { createPayloadReference, findPayloadIds, hashText } from "./payload-reference";

test("sets that differ in one point have different hashes", () => {
  const hashes = Array.from({ length: 20_000 }, (_, x) => hashText(`[{"x":${x}},{"x":2}]`));

  expect(new Set(hashes).size).toBe(20_000);
});

test("different texts have different hashes", () => {
  const text = fc.string({ unit: "binary" });
  fc.assert(
    fc.property(fc.uniqueArray(text, { minLength: 2, maxLength: 2 }), ([first, second]) => {
      expect(hashText(first)).not.toBe(hashText(second));
    }),
    { seed: 1 },
  );
});

test("the size of a payload is counted in UTF-8", () => {
  expect(createPayloadReference('"−1"').byteCount).toBe(6);
});

test("references are found in cut-off JSON", () => {
  const text = '[{"points":{"payloadId":"0123456789abcdef","byteCou';

  expect([...findPayloadIds(text)]).toEqual(["0123456789abcdef"]);
});

test("a name that looks like a reference is not one", () => {
  const text = JSON.stringify({ name: '"payloadId":"0123456789abcdef"' });

  expect(findPayloadIds(text).size).toBe(0);
});
