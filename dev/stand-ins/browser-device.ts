import type { Device } from "@/core/device/device";
import { nativeDevice } from "@/core/device/native-device";

/** Stands in for the parts of a phone that the screenshot browser lacks. */
export const browserDevice: Device = {
  ...nativeDevice,
  applyTheme: () => {},
};
