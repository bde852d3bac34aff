import type { ReactNode } from "react";

/** Dispatches key presses to shortcuts. React Native reports no hardware keys on iOS or Android. */
export function KeyboardHost(): ReactNode {
  return null;
}
