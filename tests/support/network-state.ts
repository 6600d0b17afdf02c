import { create } from "zustand";

/** @public Replaces the hook of expo-network, through `jest.requireActual`. */
export const useNetworkState = create(() => ({ isConnected: true, isInternetReachable: true }));

export function setOnline(isOnline: boolean): void {
  useNetworkState.setState({ isConnected: isOnline, isInternetReachable: isOnline });
}
