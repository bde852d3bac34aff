import { useEffect, useEffectEvent } from "react";
import { useIsScreenFocused } from "./use-is-screen-focused";

const listeners = new Set<(event: KeyboardEvent) => void>();

export function useDismissKey(onDismiss: () => void, isEnabled: boolean = true): void {
  const dismiss = useEffectEvent(onDismiss);
  const isListening = useIsScreenFocused() && isEnabled;
  useEffect(() => {
    if (!isListening) return undefined;
    function handleKeyDown(event: KeyboardEvent): void {
      const isTopmost = [...listeners].at(-1) === handleKeyDown;
      if (event.key !== "Escape" || event.isComposing || !isTopmost) return;
      event.stopImmediatePropagation();
      dismiss();
    }
    listeners.add(handleKeyDown);
    // The window's capture phase precedes shortcuts, which listen on the document.
    window.addEventListener("keydown", handleKeyDown, true);
    return () => {
      listeners.delete(handleKeyDown);
      window.removeEventListener("keydown", handleKeyDown, true);
    };
  }, [isListening]);
}
