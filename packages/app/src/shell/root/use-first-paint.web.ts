import { usePathname } from "expo-router";
import { useEffect } from "react";

/** Limits how long the artwork can cover a Viewer that opened on another page. */
const MAX_OVERLAP_MS = 5000;

/**
 * Removes the artwork that the server puts in a review link's HTML, once the app shows the same
 * image, navigates elsewhere or is touched.
 */
export function useFirstPaintRemoval(): void {
  const isReviewPath = usePathname().startsWith("/review/");
  useEffect(() => {
    const overlay = document.getElementById("first-paint");
    const source = overlay?.querySelector("img")?.src;
    if (!overlay) return undefined;

    const listeners = new AbortController();
    function removeOverlay(): void {
      overlay?.remove();
      listeners.abort();
    }
    async function handleLoad({ target }: Event): Promise<void> {
      if (
        !(target instanceof HTMLImageElement) ||
        target.src !== source ||
        overlay?.contains(target)
      )
        return;
      await Promise.allSettled([target.decode()]);
      removeOverlay();
    }

    const options = { capture: true, signal: listeners.signal };
    document.addEventListener("load", handleLoad, options);
    document.addEventListener("pointerdown", removeOverlay, options);
    const timer = setTimeout(removeOverlay, isReviewPath ? MAX_OVERLAP_MS : 0);
    return () => {
      clearTimeout(timer);
      listeners.abort();
    };
  }, [isReviewPath]);
}
