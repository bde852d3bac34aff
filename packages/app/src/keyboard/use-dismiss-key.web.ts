import { useEffect, useEffectEvent } from "react";

const listeners = new Set<(event: KeyboardEvent) => void>();

export function useDismissKey(onDismiss: () => void, isEnabled: boolean): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isEnabled) return undefined;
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
  }, [isEnabled]);
}
