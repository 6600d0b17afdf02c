import { Appearance } from "react-native";

import { nativeFileGateway } from "@/core/files/native-file-gateway";

import type { Device } from "./device";
import { NativeDatePicker, NativeHtmlView } from "./native-views";

export const nativeDevice: Device = {
  files: nativeFileGateway,
  applyTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  HtmlView: NativeHtmlView,
  DatePicker: NativeDatePicker,
};
