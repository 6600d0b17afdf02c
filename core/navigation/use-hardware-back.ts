import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Handles Android's Back while `isEnabled`. The most recently enabled handler takes precedence. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
