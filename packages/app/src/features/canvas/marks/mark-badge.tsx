import { getLabelTextColor } from "@cropmark/contract/geometry/label-color";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, Text, type ViewStyle } from "react-native";
import { InlineView } from "@/styles/inline-view";
import { LABEL_SIZE } from "./canvas-mark";

interface MarkBadgeProps {
  label: string;
  color: string;
  /** Gives the badge a pointed bottom left corner. */
  isPin: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A mark's number, identical on the page and in lists. It does not depend on the theme. */
export function MarkBadge({ label, color, isPin, style }: MarkBadgeProps): ReactNode {
  return (
    <InlineView style={[styles.badge, isPin && styles.pin, { backgroundColor: color }, style]}>
      <Text allowFontScaling={false} style={[styles.text, { color: getLabelTextColor(color) }]}>
        {label}
      </Text>
    </InlineView>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: LABEL_SIZE,
    height: LABEL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 3,
    borderRadius: LABEL_SIZE / 2,
    borderWidth: 2,
    borderColor: "#ffffff",
  },
  pin: { borderBottomLeftRadius: 0 },
  text: { fontSize: 12, lineHeight: 14, fontWeight: "700", fontVariant: ["tabular-nums"] },
});
