import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";
import { breakpoints } from "./tokens";

type LayoutSize = "phone" | "tablet" | "desktop";

function getLayoutSize(): LayoutSize {
  const { width } = Dimensions.get("window");
  if (width >= breakpoints.lg) return "desktop";
  return width >= breakpoints.md ? "tablet" : "phone";
}

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** "phone" below 720 px, "desktop" from 992 px. Re-renders only when the class changes. */
export function useLayoutSize(): LayoutSize {
  return useSyncExternalStore(subscribeToDimensions, getLayoutSize);
}
