import { act, fireEvent, screen } from "@testing-library/react-native";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { setStringAsync } from "expo-clipboard";
import { impactAsync } from "expo-haptics";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { getMemoryValue, setMemoryValue } from "@/stores/memory-store";
import { updateSettings } from "@/stores/settings-store";

import { pressHardwareBack } from "./support/hardware-back";
import { renderApp } from "./support/render-app";
import {
  enterNumber,
  enterText,
  flushUpdates,
  getField,
  pressKeys,
  tap,
} from "./support/user-actions";

async function focusPresentValue(options = {}) {
  await renderApp(options);
  await tap("Finance", "Time value of money");
  await enterNumber("Present value", "");
}

beforeEach(() => jest.clearAllMocks());

test("a field suppresses the system keyboard", async () => {
  await focusPresentValue();

  expect(getField("Present value")).toHaveProp("showSoftInputOnFocus", false);
});

test("the pad takes the space of the tab bar", async () => {
  await focusPresentValue();

  expect(screen.queryByTestId("tab-list")).toBeNull();
});

test("hardware Back closes the pad and keeps the screen", async () => {
  await focusPresentValue();

  await pressHardwareBack();

  expect(screen.queryByTestId("number-pad")).toBeNull();
  expect(getField("Present value")).toBeOnTheScreen();
});

test("typed input shows as typed, with grouping", async () => {
  await focusPresentValue();

  await pressKeys("12345.50");

  expect(getField("Present value")).toHaveDisplayValue("12,345.50");
});

test("arithmetic becomes its result on Next", async () => {
  await focusPresentValue();

  await pressKeys("30 × 12 Next");

  expect(getField("Present value")).toHaveDisplayValue("360");
});

test("a digit replaces the value of a newly focused field", async () => {
  await focusPresentValue();
  await pressKeys("500 Next");

  await enterNumber("Present value", "7");

  expect(getField("Present value")).toHaveDisplayValue("7");
});

test("an operator continues the value of a newly focused field", async () => {
  await focusPresentValue();
  await pressKeys("500 Next");

  await enterNumber("Present value", "× 2 Next");

  expect(getField("Present value")).toHaveDisplayValue("1,000");
});

test("two touches that begin before either ends or renders both register", async () => {
  await focusPresentValue();

  act(() => {
    getByGestureTestId("key-4").handlers.onBegin();
    getByGestureTestId("key-2").handlers.onBegin();
  });

  expect(getField("Present value")).toHaveDisplayValue("42");
});

test("a late focus event does not reopen the pad", async () => {
  await focusPresentValue();
  await tap("Hide number pad");

  fireEvent(getField("Present value"), "focus");

  expect(screen.queryByTestId("number-pad")).toBeNull();
});

test("focus from a screen reader or a hardware keyboard activates a field", async () => {
  await focusPresentValue();

  fireEvent(getField("Future value"), "focus");
  await pressKeys("7");

  expect(getField("Future value")).toHaveDisplayValue("7");
});

test("changing the separator keeps an entered value", async () => {
  await focusPresentValue();
  await pressKeys("1234.5");

  act(() => updateSettings({ separator: "comma" }));

  expect(getField("Present value")).toHaveDisplayValue("1.234,5");
});

test("STO stores the field's value", async () => {
  await focusPresentValue();

  await pressKeys("6 × 7 STO");
  await tap("Store in M3");

  expect(getMemoryValue(3)).toBe(42);
});

test("RCL enters a register", async () => {
  await focusPresentValue({ prepareStorage: () => setMemoryValue(3, 4200.5) });

  await tap("recall from memory", "Recall M3");

  expect(getField("Present value")).toHaveDisplayValue("4,200.5");
});

test("Paste reads an amount as people write it", async () => {
  await focusPresentValue();
  await setStringAsync("($1,400.82)");

  await tap("Paste");

  expect(getField("Present value")).toHaveDisplayValue("−1,400.82");
});

test("an unreadable paste keeps the value and says why", async () => {
  await focusPresentValue();
  await pressKeys("5");
  await setStringAsync("abc");

  await tap("Paste");

  expect(getField("Present value")).toHaveDisplayValue("5");
  expect(screen.getByRole("alert")).toHaveTextContent("Could not read “abc”.");
});

test("a hardware keyboard types, groups and deletes", async () => {
  await focusPresentValue();

  for (const text of ["1", "12", "123", "1234", "1,234*", "1,234 ×5", "1,234 × 56", "1,234 × 5"]) {
    await enterText("Present value", text);
  }

  expect(getField("Present value")).toHaveDisplayValue("1,234 × 5");
});

test("a hardware key with the other separator is refused, not dropped silently", async () => {
  await focusPresentValue({ settings: { separator: "comma" } });
  await pressKeys("1");

  await enterText("Present value", "1.");

  expect(screen.getByRole("alert")).toHaveTextContent(/Type “,” for decimals/);
});

test("a hardware Enter runs the action key", async () => {
  await focusPresentValue();

  fireEvent(getField("Present value"), "submitEditing");
  await flushUpdates();

  expect(screen.getByText("Leave only one field blank")).toBeOnTheScreen();
});

test("keys are silent and still by default", async () => {
  await focusPresentValue();

  await pressKeys("1");

  expect(createAudioPlayer().play).not.toHaveBeenCalled();
  expect(impactAsync).not.toHaveBeenCalled();
});

test("the key sound respects silent mode and leaves music playing", async () => {
  await focusPresentValue({ settings: { keySound: true } });

  await pressKeys("1");

  expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: "mixWithOthers",
  });
});

test("each key vibrates when vibration is on", async () => {
  await focusPresentValue({ settings: { vibration: true } });

  await pressKeys("12");

  expect(impactAsync).toHaveBeenCalledTimes(2);
});
