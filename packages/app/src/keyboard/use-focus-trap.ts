import { type RefObject, useEffect, useState } from "react";
import { TextInput, type View } from "react-native";
import { moveFocus } from "./move-focus";

/** Takes focus from the screen behind a modal container, which also closes that screen's keyboard. */
export function useFocusTrap(containerRef: RefObject<View | null>, isActive: boolean): void {
  const [previousInput] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => {
    if (!isActive) return;
    previousInput?.blur();
    moveFocus(containerRef.current);
  }, [containerRef, isActive, previousInput]);
}
