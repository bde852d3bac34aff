import { AccessibilityInfo, type View } from "react-native";

/** Moves the screen reader, and on the web the keyboard focus, to `view`. */
export function moveFocus(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
