// What renders, and what is read and written. The row counts of each long list, and the renders of
// its keys, are tested with that list's feature. Times belong to `npm run benchmark`.
import { act, fireEvent, screen } from "@testing-library/react-native";

import { SCREENS } from "@/app/features";
import { TAB_ROOT_ROUTES } from "@/core/navigation/routes";
import { SAVE_DELAY_MS } from "@/core/storage/persisted-large-value";
import { flushWrites } from "@/core/storage/write-queue";
import { saveDataSet } from "@/features/statistics/saved-sets-store";
import { EMPTY_WORKING_SET, setWorkingSet } from "@/features/statistics/working-set-store";
import { recordCalculation } from "@/shared/history/record-calculation";

import { renderApp } from "./support/render-app";
import { getDocumentKey, isPayloadKey, type StorageDouble } from "./support/storage-double";
import { enterNumber, getControl, getField, pressKeys, tap } from "./support/user-actions";

function createRows(y: number) {
  return Array.from({ length: 5000 }, (_, x) => ({ x, y }));
}

/** Launches with three different large payloads: a saved set, a history entry and the working set. */
async function renderAppWithLargeData(): Promise<StorageDouble> {
  const { storage } = await renderApp({
    prepareStorage() {
      saveDataSet({ kind: "two", hasFrequencies: false, rows: createRows(1) }, "Saved", null);
      const inputs = { kind: "two", points: createRows(2) };
      recordCalculation({ tool: "stats2", inputs, result: null, summaryParts: ["Regression"] });
      setWorkingSet({ ...EMPTY_WORKING_SET, kind: "two", rows: createRows(3) });
    },
  });
  return storage;
}

function listMountedTabs(): string[] {
  return Object.entries(TAB_ROOT_ROUTES)
    .filter(([, route]) => screen.UNSAFE_queryByType(SCREENS[route]) !== null)
    .map(([tab]) => tab);
}

describe("launch", () => {
  test("only the first tab mounts", async () => {
    await renderApp();

    expect(listMountedTabs()).toEqual(["CalculatorTab"]);
  });

  test("another tab mounts when it is opened", async () => {
    await renderApp();

    await tap("Scales");

    expect(listMountedTabs()).toEqual(["CalculatorTab", "ScalesTab"]);
  });

  test("no payload is read", async () => {
    const storage = await renderAppWithLargeData();

    expect(storage.getPayloadKeys()).toHaveLength(3);
    expect(storage.readKeys.filter(isPayloadKey)).toEqual([]);
  });
});

// A host element gets a new props object whenever its component renders.
describe("a key of the number pad", () => {
  beforeEach(async () => {
    await renderApp();
    await tap("Finance", /^Time value of money/);
    await enterNumber(/^Present value/, "1");
  });

  test("renders its field", async () => {
    const previousProps = getField(/^Present value/).props;

    await pressKeys("2");

    expect(getField(/^Present value/).props).not.toBe(previousProps);
  });

  test("renders no other field", async () => {
    const previousProps = getField(/^Future value/).props;

    await pressKeys("2");

    expect(getField(/^Future value/).props).toBe(previousProps);
  });

  test("renders no key", async () => {
    const previousProps = getControl("2").props;

    await pressKeys("2");

    expect(getControl("2").props).toBe(previousProps);
  });
});

describe("editing one of 5,000 points", () => {
  let storage: StorageDouble;

  beforeEach(async () => {
    storage = await renderAppWithLargeData();
    await tap("Stats");
    await act(flushWrites);
    storage.writtenKeys.length = 0;
  });

  afterEach(() => jest.useRealTimers());

  test("a key writes nothing until the save delay has passed", async () => {
    await enterNumber("x, row 1", "7");
    await act(flushWrites);
    storage.writtenKeys.length = 0;
    jest.useFakeTimers();

    fireEvent(getControl("8"), "accessibilityTap");
    await act(() => jest.advanceTimersByTimeAsync(SAVE_DELAY_MS - 1));

    expect(getField("x, row 1")).toHaveDisplayValue("78");
    expect(storage.writtenKeys).toEqual([]);
  });

  test("the delayed write replaces no document but the working set's", async () => {
    await enterNumber("x, row 1", "7");

    await act(flushWrites);

    const documentKeys = storage.writtenKeys.filter((key) => !isPayloadKey(key));
    expect(documentKeys).toEqual([getDocumentKey("working-data-set")]);
  });

  test("the delayed write leaves the other payloads untouched", async () => {
    const previousKeys = storage.getPayloadKeys();
    await enterNumber("x, row 1", "7");

    await act(flushWrites);

    expect(previousKeys.filter((key) => !storage.writtenKeys.includes(key))).toHaveLength(2);
  });
});
