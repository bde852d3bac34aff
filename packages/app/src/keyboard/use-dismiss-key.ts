import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";
import { useIsScreenFocused } from "./use-is-screen-focused";

/**
 * Handles the Android back button, or Escape on the web, while the calling screen is focused. The
 * last handler enabled takes the key.
 */
export function useDismissKey(onDismiss: () => void, isEnabled: boolean = true): void {
  const dismiss = useEffectEvent(onDismiss);
  const isListening = useIsScreenFocused() && isEnabled;
  useEffect(() => {
    if (!isListening) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isListening]);
}
