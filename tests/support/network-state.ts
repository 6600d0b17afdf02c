import { create } from "zustand";

export const useNetworkState = create(() => ({ isConnected: true, isInternetReachable: true }));

export function setOnline(isOnline: boolean): void {
  useNetworkState.setState({ isConnected: isOnline, isInternetReachable: isOnline });
}
