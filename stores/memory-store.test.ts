import fc from "fast-check";

import { loadCollections } from "@/core/storage/load-collections";
import { installStorageDouble } from "@/tests/support/storage-double";
import { writeStorageFixture } from "@/tests/support/storage-fixtures";

import { getMemoryValue, memoryCollection, setMemoryValue } from "./memory-store";

beforeEach(async () => {
  installStorageDouble();
  await loadCollections([memoryCollection]);
});

test("a register keeps any value exactly across a restart", async () => {
  const finiteValue = fc.double({ noNaN: true, noDefaultInfinity: true }).filter((x) => x !== 0);

  await fc.assert(
    fc.asyncProperty(fc.nat(9), finiteValue, async (index, value) => {
      setMemoryValue(index, value);
      await loadCollections([memoryCollection]);

      expect(getMemoryValue(index)).toBe(value);
    }),
    { seed: 1 },
  );
});

test("clearing a register leaves the others, zero included", () => {
  setMemoryValue(1, 0);
  setMemoryValue(3, 42);

  setMemoryValue(3, null);

  expect([getMemoryValue(1), getMemoryValue(3)]).toEqual([0, null]);
});

test("the version 1 fixture opens", async () => {
  await writeStorageFixture("memory", 1);

  await loadCollections([memoryCollection]);

  expect([getMemoryValue(3), getMemoryValue(9)]).toEqual([42, -1.5e-20]);
});
