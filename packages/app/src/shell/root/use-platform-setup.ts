import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { deleteAllPickedCopies } from "@/device/file-picker";

export function usePlatformSetup(): void {
  // The upload queue is not persisted, so nothing refers to the previous run's copies.
  useEffect(deleteAllPickedCopies, []);

  // A return to the foreground counts as window focus, which refetches and flushes the outbox.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);
}
