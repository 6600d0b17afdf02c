import fc from "fast-check";

import { readSnapshot } from "@/core/storage/snapshots";
import { MAX_VALUE_BYTES } from "@/core/storage/storage-limits";
import { createSampleStorage, SAMPLE_COLLECTIONS } from "@/tests/support/sample-storage";
import type { StorageDouble } from "@/tests/support/storage-double";

import { encodeBackup, isSnapshotComplete, parseBackup } from "./backup-file";

const CREATED_AT = new Date("2027-01-10T09:30:00Z");

let storage: StorageDouble;
let backupText: string;

beforeEach(async () => {
  storage = await createSampleStorage({ rate: 6, pointsById: { a: [1], b: [2] } });
  backupText = encodeBackup(await readSnapshot(SAMPLE_COLLECTIONS), CREATED_AT);
});

test("a backup parses to the snapshot that it was made from", async () => {
  expect(parseBackup(backupText, SAMPLE_COLLECTIONS)).toEqual({
    createdAt: "2027-01-10T09:30:00.000Z",
    items: [
      { collection: SAMPLE_COLLECTIONS[0], recordCount: 2 },
      { collection: SAMPLE_COLLECTIONS[1] },
    ],
    snapshot: await readSnapshot(SAMPLE_COLLECTIONS),
  });
});

test.each(["", "x,y\n1,2", "null", "[]", '{"format":"other","version":1}'])(
  "%j is not a backup",
  (text) => {
    expect(parseBackup(text, SAMPLE_COLLECTIONS)).toBe("notBackup");
  },
);

test("a file that is cut off anywhere past its first field is incomplete", () => {
  fc.assert(
    fc.property(fc.integer({ min: 24, max: backupText.length - 1 }), (length) => {
      expect(parseBackup(backupText.slice(0, length), SAMPLE_COLLECTIONS)).toBe("incomplete");
    }),
    { seed: 1 },
  );
});

test.each([
  ["a later file version", '"version":1,"createdAt"', '"version":2,"createdAt"', "newer"],
  ["a later version of one kind", '"rate":{"version":1', '"rate":{"version":2', "newer"],
  ["an unknown kind", '"rate":', '"bonds":', "newer"],
  ["an invalid value", '"data":6', '"data":"six"', "damaged"],
  ["one invalid record", '"id":"b"', '"id":2', "damaged"],
  ["an altered payload", '"[2]"', '"[3]"', "damaged"],
  ["a missing payload", /,"\w+":"\[2]"/, "", "damaged"],
  ["no kinds", /"documents":.*,"payloads"/, '"documents":{},"payloads"', "damaged"],
  ["an oversized kind", '"id":"b"', `"id":"${"b".repeat(MAX_VALUE_BYTES)}"`, "tooLarge"],
  ["an oversized payload", '"[2]"', `"${"2".repeat(MAX_VALUE_BYTES + 1)}"`, "tooLarge"],
])("a file with %s is refused", (_description, pattern, replacement, expected) => {
  expect(parseBackup(backupText.replace(pattern, replacement), SAMPLE_COLLECTIONS)).toBe(expected);
});

test("a lost payload makes a backup incomplete, and the rest can be restored", async () => {
  storage.values.delete(storage.getPayloadKeys()[0]);

  const snapshot = await readSnapshot(SAMPLE_COLLECTIONS);

  expect(isSnapshotComplete(snapshot, SAMPLE_COLLECTIONS)).toBe(false);
  expect(parseBackup(encodeBackup(snapshot, CREATED_AT), SAMPLE_COLLECTIONS)).toMatchObject({
    snapshot,
  });
});
