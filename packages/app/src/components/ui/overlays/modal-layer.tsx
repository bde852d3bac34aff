import { type ReactNode, useRef } from "react";
import { Pressable, type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import { useFocusTrap } from "@/keyboard/use-focus-trap";
import { useModalStackEntry } from "./modal-stack";

export interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  /** Called for Escape, the Android back button and a press outside the content. */
  onDismiss: () => void;
  /** False during an exit animation, when the layer is visible but inert. */
  active?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** On Android, a touch on a transparent view that has no gesture reaches the gestures under it. */
function createBackdropGesture(): PanGesture {
  return Gesture.Pan();
}

/** A full-window layer that holds keyboard and screen reader focus until it is dismissed. */
export function ModalLayer({
  label,
  onDismiss,
  active = true,
  style,
  children,
}: ModalLayerProps): ReactNode {
  const layerRef = useRef<View>(null);
  useDismissKey(onDismiss, active);
  useFocusTrap(layerRef, active);
  const { isCovered } = useModalStackEntry(active);
  return (
    <View
      ref={layerRef}
      role="dialog"
      aria-label={label}
      // On iOS a modal view hides its siblings, which would include the layer above it.
      aria-modal={active && !isCovered}
      aria-hidden={!active}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      tabIndex={-1}
      onAccessibilityEscape={onDismiss}
      style={[styles.layer, !active && styles.inert, style]}
    >
      <GestureDetector gesture={createBackdropGesture()}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={!active}
          onPress={onDismiss}
          style={styles.layer}
        />
      </GestureDetector>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    _web: { outlineStyle: "none", cursor: "default", overflow: "clip" },
  },
  inert: { pointerEvents: "none" },
});
