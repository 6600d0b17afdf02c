import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback, type ReactElement } from "react";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";

import type { DatePickerProps, HtmlViewProps } from "./device";

export function NativeHtmlView({ html, label, onLoad, onError }: HtmlViewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={["*"]}
      javaScriptEnabled={false}
      dataDetectorTypes={["none"]}
      // The pages are laid out for paper, so Android's system font scale must not apply.
      textZoom={100}
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={{ backgroundColor: "transparent" }}
    />
  );
}

export function NativeDatePicker({ onChange, ...props }: DatePickerProps): ReactElement {
  // Android opens its dialog again whenever this callback changes.
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => onChange(date),
    [onChange],
  );
  return (
    <DateTimePicker
      {...props}
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      onValueChange={handleValueChange}
    />
  );
}
