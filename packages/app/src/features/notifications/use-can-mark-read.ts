import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { useIsOnline } from "@/features/offline/use-is-online";

/** True while the screen is in front of the person and the server can be told so. */
export function useCanMarkRead(): boolean {
  const isScreenFocused = useIsFocused();
  const isAppVisible = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsOnline() && isScreenFocused && isAppVisible;
}
