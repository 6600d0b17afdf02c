import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { create } from "zustand";

const revealRequests = create<number>(() => 0);

/** Scrolls the focused screen to its result card, which typing may have pushed out of view. */
export function revealResult(): void {
  revealRequests.setState((count) => count + 1);
}

export function useResultReveal(scrollToResult: () => void): void {
  const navigation = useNavigation();
  const handleRequest = useEffectEvent(() => {
    if (navigation.isFocused()) scrollToResult();
  });
  useEffect(() => revealRequests.subscribe(() => handleRequest()), []);
}
