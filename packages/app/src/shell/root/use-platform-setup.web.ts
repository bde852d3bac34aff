import { useEffect } from "react";
import { registerServiceWorker } from "@/features/offline/register-service-worker.web";
import { useFirstPaintRemoval } from "./use-first-paint.web";

/** Safari covers the page with its keyboard instead of resizing it, so the page resizes itself. */
function fitPageAboveKeyboard(): void {
  if (!window.visualViewport) return;
  const { height, scale } = window.visualViewport;
  const isKeyboardOpen = scale === 1 && height < document.documentElement.clientHeight - 1;
  document.body.style.height = isKeyboardOpen ? `${height}px` : "";
  if (isKeyboardOpen) window.scrollTo(0, 0);
}

export function usePlatformSetup(): void {
  useFirstPaintRemoval();
  useEffect(() => {
    void registerServiceWorker();
    window.visualViewport?.addEventListener("resize", fitPageAboveKeyboard);
    return () => window.visualViewport?.removeEventListener("resize", fitPageAboveKeyboard);
  }, []);
}
