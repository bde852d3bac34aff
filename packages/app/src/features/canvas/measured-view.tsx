import type { Size } from "@cropmark/contract/geometry/schemas";
import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Fills its parent, and renders its children once its size is known. */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }): ReactNode {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // On the web, a screen that is hidden under another reports an empty size.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: "hidden" } });
