import type { View } from "react-native";

export function moveFocus(view: View): void {
  if (view instanceof HTMLElement) view.focus({ preventScroll: true });
}
