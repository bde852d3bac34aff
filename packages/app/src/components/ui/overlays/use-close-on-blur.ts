import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect } from "react";

/** Closes an overlay when its screen loses focus, because screens stay mounted in the stack. */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  // useNavigation throws outside a screen, where the shell's own overlays are rendered.
  const navigation = use(NavigationContext);
  useEffect(() => {
    return isOpen ? navigation?.addListener("blur", () => onClose()) : undefined;
  }, [isOpen, navigation, onClose]);
}
