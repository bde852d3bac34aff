import { AccessibilityInfo, type View } from "react-native";

/** Moves the screen reader's focus to `view`, and on the web the keyboard's too. */
export function moveFocus(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
