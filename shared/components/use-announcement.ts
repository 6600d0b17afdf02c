import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `announcement` when it changes, but not on the first render. */
export function useAnnouncement(announcement: string | null): void {
  const previousAnnouncement = useRef(announcement);
  useEffect(() => {
    if (announcement !== null && announcement !== previousAnnouncement.current) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
    previousAnnouncement.current = announcement;
  }, [announcement]);
}
