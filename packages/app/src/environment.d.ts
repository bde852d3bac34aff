// Adds react-native-web's props and styles, such as `hovered` and `cursor`, to React Native's types.
import "expo/types";

declare module "react-native" {
  /** ARIA attributes that react-native-web forwards to the DOM. iOS and Android ignore them. */
  interface AccessibilityProps {
    "aria-current"?: "page" | "true";
    "aria-describedby"?: string;
    "aria-haspopup"?: "menu" | "dialog" | "listbox";
    "aria-invalid"?: boolean;
    "aria-level"?: number;
    "aria-pressed"?: boolean;
  }
}
