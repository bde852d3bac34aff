import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak each new `message`. Only browsers do so for `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
