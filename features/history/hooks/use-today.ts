import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

function getTodayStart(): number {
  return new Date().setHours(0, 0, 0, 0);
}

/** Returns the start of the local day, refreshed when the screen or the app comes back. */
export function useToday(): number {
  const [today, setToday] = useState(getTodayStart);
  useFocusEffect(
    useCallback(() => {
      setToday(getTodayStart());
      const subscription = AppState.addEventListener("change", () => setToday(getTodayStart()));
      return () => subscription.remove();
    }, []),
  );
  return today;
}
