import type { View } from "react-native";

export function moveFocus(view: View | null): void {
  if (!(view instanceof HTMLElement)) return;
  view.focus({ preventScroll: true });
  // A mouse or touch user sees no focus ring, and expects the page to stay where it is.
  if (view.matches(":focus-visible")) view.scrollIntoView({ block: "nearest", inline: "nearest" });
}
