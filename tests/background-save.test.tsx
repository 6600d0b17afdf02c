import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

import { editWorkingSet } from "@/features/statistics/working-set-store";

import { renderApp } from "./support/render-app";
import { flushUpdates } from "./support/user-actions";

test("a delayed write goes out when the app leaves the foreground", async () => {
  const { storage } = await renderApp();
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([eventName]) => eventName === "change");
  editWorkingSet({ rows: [{ x: 42 }] });

  act(() => listeners.forEach(([, listener]) => listener("background")));
  await flushUpdates();

  expect([...storage.values.values()]).toContainEqual(expect.stringContaining('[{"x":42}]'));
});
