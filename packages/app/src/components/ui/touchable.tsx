import type { ReactNode, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  /** Use "highlight" on a transparent background and "fade" on a filled one. */
  feedback?: "highlight" | "fade";
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** A Pressable with the app's hover, pressed and disabled states. Its default role is "button". */
export function Touchable({ feedback = "highlight", style, ...props }: TouchableProps): ReactNode {
  const isHighlight = feedback === "highlight";
  // iOS and Android ignore both attributes, and have a "selected" state instead.
  const isSelected = Boolean(props["aria-pressed"] || props["aria-current"]);
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      {...props}
      style={({ hovered, pressed }) => [
        style,
        hovered && (isHighlight ? styles.highlightHovered : styles.fadeHovered),
        pressed && (isHighlight ? styles.highlightPressed : styles.fadePressed),
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  highlightHovered: { backgroundColor: theme.colors.hover },
  highlightPressed: { backgroundColor: theme.colors.pressed },
  fadeHovered: { opacity: 0.92 },
  fadePressed: { opacity: 0.72 },
  disabled: { opacity: theme.disabledOpacity },
}));
