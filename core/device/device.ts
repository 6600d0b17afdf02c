import { createContext, use, type ComponentType } from "react";

import type { ThemePreference } from "@/config/settings-types";
import type { FileGateway } from "@/core/files/file-gateway";

export interface HtmlViewProps {
  readonly html: string;
  readonly label: string;
  readonly onLoad: () => void;
  readonly onError: () => void;
}

export interface DatePickerProps {
  readonly value: Date;
  readonly accentColor: string;
  readonly onChange: (date: Date) => void;
  /** Called when Android's dialog closes without a date. */
  readonly onDismiss?: () => void;
}

/** The parts of a phone that the entry point hands to `<App>`, so that tests can hand in others. */
export interface Device {
  readonly files: FileGateway;
  /** Themes what the system draws: pickers, keyboards and text menus. */
  readonly applyTheme: (theme: ThemePreference) => void;
  /** Shows a static document, zoomable and without scripts, on a transparent background. */
  readonly HtmlView: ComponentType<HtmlViewProps>;
  /** On Android a dialog that is open while mounted; elsewhere a calendar in the layout. */
  readonly DatePicker: ComponentType<DatePickerProps>;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (device === null)
    throw new Error("useDevice requires a DeviceContext provider, but found none");
  return device;
}
