import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { AD_LOAD_TIMEOUT_MS } from "@/app/ad-banner";
import { createFakeAdSlot } from "@/dev/stand-ins/fake-ad-slot";

import { setOnline } from "./support/network-state";
import { renderApp } from "./support/render-app";
import { flushUpdates, getControl } from "./support/user-actions";

function queryBanner() {
  return screen.queryByTestId("ad-banner");
}

async function changeNetwork(isOnline) {
  act(() => setOnline(isOnline));
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

test("a loaded banner is shown", async () => {
  await renderApp({ adSlot: createFakeAdSlot("placeholder") });

  expect(queryBanner()).toBeOnTheScreen();
});

test.each(["failure", "pending"] as const)(
  "the slot is collapsed for a %s load",
  async (behavior) => {
    await renderApp({ adSlot: createFakeAdSlot(behavior) });

    expect(queryBanner()).toBeNull();
  },
);

test("the slot is collapsed when the load throws", async () => {
  await renderApp({ adSlot: { loadBanner: () => Promise.reject(new Error("refused")) } });

  expect(queryBanner()).toBeNull();
});

test("a banner that arrives after the timeout is dropped", async () => {
  let resolveLoad;
  await renderApp({
    isOnline: false,
    adSlot: { loadBanner: () => new Promise((resolve) => (resolveLoad = resolve)) },
  });
  jest.useFakeTimers();
  act(() => setOnline(true));
  act(() => jest.advanceTimersByTime(AD_LOAD_TIMEOUT_MS));
  jest.useRealTimers();

  await act(async () => resolveLoad({ Banner: () => <Text>Late</Text> }));

  expect(queryBanner()).toBeNull();
});

test("a banner that fails to render collapses and leaves the app working", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const Banner = () => {
    throw new Error("render failure");
  };

  await renderApp({ adSlot: { loadBanner: async () => ({ Banner }) } });

  expect(queryBanner()).toBeNull();
  expect(getControl("Finance")).toBeOnTheScreen();
});

test("losing the network collapses the slot", async () => {
  await renderApp({ adSlot: createFakeAdSlot("placeholder") });

  await changeNetwork(false);

  expect(queryBanner()).toBeNull();
});

test("the banner loads when the network returns", async () => {
  await renderApp({ adSlot: createFakeAdSlot("placeholder"), isOnline: false });

  await changeNetwork(true);

  expect(queryBanner()).toBeOnTheScreen();
});
