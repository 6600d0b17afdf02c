import { createContext, use } from "react";

import type { ThemePreference } from "@/config/settings-types";
import type { FileGateway } from "@/core/files/file-gateway";

/** The parts of a phone that the entry point hands to `<App>`, so that tests can hand in others. */
export interface Device {
  readonly files: FileGateway;
  /** Themes what the system draws: Android's navigation bar, pickers and text menus. */
  readonly applyTheme: (theme: ThemePreference) => void;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (device === null)
    throw new Error("useDevice requires a DeviceContext provider, but found none");
  return device;
}
