import { getStringAsync } from "expo-clipboard";

/** A refused clipboard permission reads as an empty clipboard. */
export function readClipboardText(): Promise<string> {
  return getStringAsync().catch(() => "");
}
