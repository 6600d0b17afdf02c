import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { flushUpdates } from "./user-actions";

const backHandlers: (() => unknown)[] = [];

// Android's behavior under both presets: the newest handler that returns true consumes the press.
BackHandler.addEventListener = (_eventName, handler: any) => {
  backHandlers.unshift(handler);
  return { remove: () => void backHandlers.splice(backHandlers.indexOf(handler), 1) };
};

export async function pressHardwareBack(): Promise<void> {
  act(() => void [...backHandlers].some((handler) => handler()));
  await flushUpdates();
}
