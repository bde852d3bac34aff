import { type RefObject, useEffect, useRef } from "react";
import type { View } from "react-native";
import { useIsScreenFocused } from "./use-is-screen-focused";

/** After going back to a screen, focuses the control that the user left it from. */
export function useFocusRestoration(screenRef: RefObject<View | null>): void {
  const isScreenFocused = useIsScreenFocused();
  const lastControlRef = useRef<HTMLElement | null>(null);
  useEffect(() => {
    const screen = screenRef.current;
    if (!isScreenFocused || !(screen instanceof HTMLElement)) return undefined;

    function rememberControl({ target }: FocusEvent): void {
      // Focusing a text field would open a phone's keyboard.
      const isControl = target instanceof HTMLElement && !target.matches("input, textarea");
      lastControlRef.current = isControl ? target : null;
    }
    lastControlRef.current?.focus({ preventScroll: true });
    screen.addEventListener("focusin", rememberControl);
    return () => screen.removeEventListener("focusin", rememberControl);
  }, [isScreenFocused, screenRef]);
}
