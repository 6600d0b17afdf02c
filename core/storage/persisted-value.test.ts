import { z } from "zod";

import { dismissToast, useToastStore } from "@/core/feedback/toast";
import {
  getDocumentKey,
  installStorageDouble,
  type StorageDouble,
} from "@/tests/support/storage-double";

import { loadCollections } from "./load-collections";
import { createPersistedValue } from "./persisted-value";
import { flushWrites } from "./write-queue";

const KEY = getDocumentKey("rate");

const rate = createPersistedValue({
  name: "rate",
  label: "Rate",
  version: 3,
  migrations: { 1: (text) => Number(text), 2: (percent) => ({ percent }) },
  schema: z.object({ percent: z.number() }),
  getDefault: () => ({ percent: 5 }),
});

let storage: StorageDouble;

async function restartApp(): Promise<void> {
  await loadCollections([rate.collection]);
  await flushWrites();
}

async function savePercent(percent: number): Promise<void> {
  rate.setValue({ percent });
  await flushWrites();
}

beforeEach(async () => {
  storage = installStorageDouble();
  await restartApp();
  dismissToast();
});

test("a first launch has the default and writes nothing", () => {
  expect(rate.getValue()).toEqual({ percent: 5 });
  expect(storage.writtenKeys).toEqual([]);
});

test("a value is stored with its format version", async () => {
  await savePercent(7);

  expect(storage.values.get(KEY)).toBe('{"version":3,"data":{"percent":7}}');
});

test("a value survives a restart", async () => {
  rate.setValue(({ percent }) => ({ percent: percent + 1 }));

  await restartApp();

  expect(rate.getValue()).toEqual({ percent: 6 });
});

test.each([
  [1, '"7"'],
  [2, "7"],
])("version %i is migrated to the current version", async (version, data) => {
  storage.values.set(KEY, `{"version":${version},"data":${data}}`);

  await restartApp();

  expect(rate.getValue()).toEqual({ percent: 7 });
});

describe.each([
  ["invalid JSON", '{"version":3,"data":{"perc'],
  ["an invalid value", '{"version":3,"data":{"percent":"high"}}'],
  ["no format version", '{"percent":7}'],
])("a document with %s", (_description, text) => {
  beforeEach(async () => {
    storage.values.set(KEY, text);
    await restartApp();
  });

  test("is reported", () => {
    expect(useToastStore.getState().toast?.message).toMatch(/^Rate: damaged/);
  });

  test("is not overwritten by the default", () => {
    expect(rate.getValue()).toEqual({ percent: 5 });
    expect(storage.values.get(KEY)).toBe(text);
  });

  test("is copied aside when a change replaces it", async () => {
    await savePercent(8);
    await restartApp();

    expect(rate.getValue()).toEqual({ percent: 8 });
    expect([...storage.values.values()]).toContain(text);
  });
});

describe("a document of a newer version", () => {
  const text = '{"version":4,"data":{"basisPoints":700}}';

  beforeEach(async () => {
    storage.values.set(KEY, text);
    await restartApp();
  });

  test("is reported", () => {
    expect(useToastStore.getState().toast?.message).toMatch(/^Rate: saved by a newer Quoin/);
  });

  test("is not overwritten by a change, which stays in memory", async () => {
    await savePercent(8);

    expect(rate.getValue()).toEqual({ percent: 8 });
    expect(storage.values.get(KEY)).toBe(text);
  });
});

describe("a document whose read fails", () => {
  beforeEach(async () => {
    await savePercent(7);
    storage.isReadFailing = () => true;
    await restartApp();
  });

  test("is reported", () => {
    expect(useToastStore.getState().toast?.message).toMatch(/^Rate: could not be read/);
  });

  test("is reported again at the first change that is not saved", async () => {
    dismissToast();

    await savePercent(8);

    expect(useToastStore.getState().toast?.message).toMatch(/changes are not saved/);
  });

  test("opens intact at the next launch", async () => {
    await savePercent(8);
    storage.isReadFailing = () => false;

    await restartApp();

    expect(rate.getValue()).toEqual({ percent: 7 });
  });
});
