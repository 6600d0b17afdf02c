import { screen } from "@testing-library/react-native";
import { createAudioPlayer } from "expo-audio";
import { impactAsync } from "expo-haptics";

import { getSettings } from "@/stores/settings-store";

import { renderApp, restartApp } from "./support/render-app";
import { getDocumentKey } from "./support/storage-double";
import { getControl, getFigure, tap } from "./support/user-actions";

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await tap("More", "Settings");
  return app;
}

beforeEach(() => jest.clearAllMocks());

test("the format sample follows the decimals and the separator", async () => {
  await openSettings();

  await tap("4 decimals", "Comma");

  expect(getFigure("Format sample")).toHaveTextContent("1.234,5679");
});

test("all six settings survive a restart", async () => {
  await openSettings();
  await tap("6 decimals", "Comma", "Algebraic", "Dark", "Key sound", "Vibration");

  await restartApp();

  expect(getSettings()).toEqual({
    decimals: 6,
    separator: "comma",
    evalMode: "ALG",
    theme: "dark",
    keySound: true,
    vibration: true,
    firstRunDone: true,
  });
});

test("a chosen theme is applied to the device", async () => {
  const { device } = await openSettings();

  await tap("Dark");

  expect(device.applyTheme).toHaveBeenLastCalledWith("dark");
});

test("turning vibration on plays it once, without the click", async () => {
  await openSettings();

  await tap("Vibration");

  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(createAudioPlayer().play).not.toHaveBeenCalled();
});

test("a failed write shows a toast, and the setting still applies", async () => {
  const { storage } = await openSettings();
  storage.remainingWriteCount = 0;

  await tap("Comma");

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(getControl("Comma")).toBeChecked();
  storage.remainingWriteCount = Infinity;
  await restartApp();
});

test("a fault at launch is shown in a toast, and in Settings", async () => {
  await openSettings({
    prepareStorage: ({ values }) => void values.set(getDocumentKey("history"), '{"version":1,"da'),
  });

  expect(screen.getAllByText(/^History: damaged data was set aside/)).toHaveLength(2);
});

test("a fault at launch is flagged in the More list", async () => {
  await renderApp({
    prepareStorage: ({ values }) => void values.set(getDocumentKey("history"), '{"version":1,"da'),
  });

  await tap("More");

  expect(screen.getByText("Some stored data did not open")).toBeOnTheScreen();
});
