import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The bottom safe area inset, or 0 while the keyboard covers that area. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardState((keyboard) => keyboard.isVisible) ? 0 : bottom;
}
