import { getLocales, type Locale } from "expo-localization";

import { loadCollections } from "@/core/storage/load-collections";
import { installStorageDouble } from "@/tests/support/storage-double";
import { writeStorageFixture } from "@/tests/support/storage-fixtures";

import { getSettings, settingsCollection } from "./settings-store";

beforeEach(() => {
  installStorageDouble();
});

test("a first launch has the default settings", async () => {
  await loadCollections([settingsCollection]);

  expect(getSettings()).toEqual({
    decimals: 2,
    separator: "period",
    evalMode: "CHN",
    theme: "system",
    keySound: false,
    vibration: false,
    firstRunDone: false,
  });
});

test("the default separator is the device's", async () => {
  jest.mocked(getLocales).mockReturnValueOnce([{ decimalSeparator: "," } as Locale]);

  await loadCollections([settingsCollection]);

  expect(getSettings().separator).toBe("comma");
});

test("the version 1 fixture opens", async () => {
  await writeStorageFixture("settings", 1);

  await loadCollections([settingsCollection]);

  expect(getSettings()).toMatchObject({ decimals: 4, separator: "comma", evalMode: "ALG" });
});
