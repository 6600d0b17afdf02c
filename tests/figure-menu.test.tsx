import { fireEvent } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";

import { getMemoryValue } from "@/stores/memory-store";

import { renderApp } from "./support/render-app";
import { flushUpdates, getFigure, tap } from "./support/user-actions";

async function openPaymentMenu() {
  await renderApp();
  await tap("Finance", "Time value of money", "Try a mortgage");
  fireEvent(getFigure("Payment"), "longPress");
  await flushUpdates();
}

test("Copy writes the figure with a sign that spreadsheets read", async () => {
  await openPaymentMenu();

  await tap("Copy");

  expect(await getStringAsync()).toBe("-1,199.10");
});

test("Store in memory keeps the unrounded value", async () => {
  await openPaymentMenu();

  await tap("Store in M3");

  expect(getMemoryValue(3)).toBeCloseTo(-1199.1010503055, 9);
});
