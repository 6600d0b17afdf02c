import { loadCollections } from "@/core/storage/load-collections";
import { installStorageDouble } from "@/tests/support/storage-double";
import { writeStorageFixture } from "@/tests/support/storage-fixtures";

import { customScalesStore, scalesDraftStore } from "./store";

beforeEach(() => {
  installStorageDouble();
});

test("version 1 of the custom scales opens", async () => {
  await writeStorageFixture("custom-scales", 1);

  await loadCollections([customScalesStore.collection]);

  expect(customScalesStore.getValue()).toMatchObject([
    { name: "Site 1:250", kind: "ratio", ratio: 250 },
    { name: "Survey", kind: "unitPair", drawLen: 1, drawUnit: "in", realLen: 80, realUnit: "ft" },
  ]);
});

test("version 1 of the draft opens", async () => {
  await writeStorageFixture("scales-draft", 1);

  await loadCollections([scalesDraftStore.collection]);

  expect(scalesDraftStore.getValue()).toMatchObject({
    scale: { name: "Site 1:250", ratio: 250 },
    length: { length: `12'6"+3'4 1/2"`, unit: "ft" },
  });
});
