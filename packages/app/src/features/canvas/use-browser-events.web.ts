import { type RefObject, useEffect } from "react";
import type { View } from "react-native";
import type { CameraController } from "./camera/use-camera";
import { createWheelListener } from "./camera/wheel-listener.web";

/** The click that follows a tap would land on the composer that the tap has just opened. */
function suppressClick(event: TouchEvent): void {
  if (event.cancelable) event.preventDefault();
}

export function useBrowserEvents(surface: RefObject<View | null>, camera: CameraController): void {
  const { live, layout } = camera;
  useEffect(() => {
    const element = surface.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const controller = new AbortController();
    // React's listeners are passive, so they cannot prevent the browser's default action.
    const options = { passive: false, signal: controller.signal };
    element.addEventListener("wheel", createWheelListener(live, layout), options);
    element.addEventListener("touchend", suppressClick, options);
    return () => controller.abort();
  }, [surface, live, layout]);
}
