import { act, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { App } from "@/app/app";
import { COLLECTIONS } from "@/app/features";
import { emptyAdSlot, type AdSlot } from "@/core/ads/ad-slot";
import type { Device } from "@/core/device/device";
import { nativeDevice } from "@/core/device/native-device";
import { dismissToast } from "@/core/feedback/toast";
import { loadCollections } from "@/core/storage/load-collections";
import { flushWrites } from "@/core/storage/write-queue";
import { updateSettings, type Settings } from "@/stores/settings-store";

import { setOnline } from "./network-state";
import { installStorageDouble, type StorageDouble } from "./storage-double";
import { flushUpdates } from "./user-actions";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

interface RenderOptions {
  readonly settings?: Partial<Settings>;
  readonly adSlot?: AdSlot;
  readonly isOnline?: boolean;
  /** Runs before launch, with the stores loaded from empty storage. What it writes is stored. */
  readonly prepareStorage?: (storage: StorageDouble) => void | Promise<void>;
}

function createDevice() {
  return {
    ...nativeDevice,
    applyTheme: jest.fn(),
    files: {
      sharePdf: jest.fn(async (_file) => {}),
      shareTextFile: jest.fn(async (_file) => {}),
      pickTextFile: jest.fn(async (_options): Promise<any> => ({ status: "cancelled" })),
    },
  } satisfies Device;
}

let appProps: { adSlot: AdSlot; device: Device };

async function launchApp(): Promise<void> {
  dismissToast();
  render(<App {...appProps} />);
  await screen.findByTestId("app-root", {}, { timeout: 60_000 });
  await flushUpdates();
}

/** Launches a fresh install, with the first-run card dismissed, on a phone-sized window. */
export async function renderApp(options: RenderOptions = {}) {
  await flushWrites();
  const storage = installStorageDouble();
  await loadCollections(COLLECTIONS);
  updateSettings({ firstRunDone: true, ...options.settings });
  await flushWrites();
  await options.prepareStorage?.(storage);
  await flushWrites();

  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  setOnline(options.isOnline ?? true);
  const device = createDevice();
  appProps = { adSlot: options.adSlot ?? emptyAdSlot, device };
  await launchApp();
  return { storage, device };
}

/** Quits the app and launches it again on the same storage. */
export async function restartApp(): Promise<void> {
  await act(() => flushWrites());
  screen.unmount();
  await launchApp();
}
