import { NavigationContext } from "expo-router/react-navigation";
import { use, useSyncExternalStore } from "react";

/** Unlike the router's `useIsFocused`, it also works outside a screen, where it returns true. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);

  function subscribeToFocus(onChange: () => void): () => void {
    const unsubscribers = [
      navigation?.addListener("focus", onChange),
      navigation?.addListener("blur", onChange),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
  }

  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
