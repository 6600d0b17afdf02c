import { fireEvent, render, screen, within } from "@testing-library/react-native";
import { loadAsync } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";

import { App } from "@/app/app";
import { emptyAdSlot } from "@/core/ads/ad-slot";
import { nativeDevice } from "@/core/device/native-device";
import * as tvmDescriptions from "@/features/tvm/services/describe-tvm";

import { pressHardwareBack } from "./support/hardware-back";
import { renderApp, restartApp } from "./support/render-app";
import { writeStorageFixture } from "./support/storage-fixtures";
import { flushUpdates, getControl, getFigure, tap } from "./support/user-actions";

function queryHeading(name) {
  return screen.queryByRole("heading", { name });
}

beforeEach(() => jest.clearAllMocks());

test("the tab bar has the five tabs", async () => {
  await renderApp();

  const labels = within(screen.getByTestId("tab-list"))
    .getAllByLabelText(/./)
    .map((tab) => tab.props.accessibilityLabel);

  expect(labels).toEqual(["Calculator", "Finance", "Stats", "Scales", "More"]);
});

test("nothing renders under the splash until the fonts are loaded", async () => {
  jest.mocked(loadAsync).mockReturnValueOnce(new Promise(() => {}));

  render(<App adSlot={emptyAdSlot} device={nativeDevice} />);
  await flushUpdates();

  expect(screen.toJSON()).toBeNull();
  expect(hideAsync).not.toHaveBeenCalled();
});

test("the splash hides after the first layout", async () => {
  await renderApp();

  fireEvent(screen.getByTestId("app-root"), "layout");

  expect(hideAsync).toHaveBeenCalledTimes(1);
});

test("a stored dark theme is the only one that reaches the system", async () => {
  const { device } = await renderApp({ settings: { theme: "dark" } });

  expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([["#070B12"]]);
  expect(device.applyTheme.mock.calls).toEqual([["dark"]]);
});

test("tapping the selected tab returns to its first screen", async () => {
  await renderApp();
  await tap("Finance", "Time value of money");

  await tap("Finance");

  expect(await screen.findByRole("heading", { name: "Finance" })).toBeOnTheScreen();
});

test("Back from a reopened tool leads to its hub", async () => {
  await renderApp();
  await tap("Finance", "Time value of money");
  await restartApp();

  await tap("Back");

  expect(queryHeading("Finance")).toBeOnTheScreen();
});

test("hardware Back closes a sheet and keeps the screen", async () => {
  await renderApp();
  await tap("Finance", "Time value of money", "Compounding");

  await pressHardwareBack();

  expect(queryHeading("Compounding")).toBeNull();
  expect(queryHeading("Time value of money")).toBeOnTheScreen();
});

test("a render error offers a way back to the calculator", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const formatTerm = jest.spyOn(tvmDescriptions, "formatTerm").mockImplementation(() => {
    throw new Error("render failure");
  });
  await renderApp();
  await tap("Finance", "Time value of money", "Try a mortgage");

  await tap("Back to the calculator");

  expect(getControl("Calculator")).toBeSelected();
  formatTerm.mockRestore();
  consoleError.mockRestore();
});

test("the stored active route and TVM draft of format version 1 open", async () => {
  await renderApp({
    prepareStorage: async () => {
      await writeStorageFixture("active-route", 1);
      await writeStorageFixture("tvm-draft", 1);
    },
  });

  expect(getFigure("Payment")).toHaveTextContent("−1,279.61");
});
