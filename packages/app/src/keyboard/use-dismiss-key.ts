import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Handles the Android back button, or Escape on the web. The last handler enabled takes the key. */
export function useDismissKey(onDismiss: () => void, isEnabled: boolean): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
