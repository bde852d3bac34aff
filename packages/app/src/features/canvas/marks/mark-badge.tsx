import { getLabelTextColor } from "@cropmark/contract/geometry/label-color";
import { DEFAULT_LABEL_DIRECTION } from "@cropmark/contract/geometry/labels";
import type { Point } from "@cropmark/contract/geometry/schemas";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, Text, type ViewStyle } from "react-native";
import { InlineView } from "@/styles/inline-view";
import { LABEL_SIZE } from "./canvas-mark";

interface MarkBadgeProps {
  label: string;
  color: string;
  /** The side of its anchor on which the badge lies. The corner at the anchor is pointed. */
  direction?: Point;
  style?: StyleProp<ViewStyle>;
}

/** A mark's number, identical on the page and in lists. It does not depend on the theme. */
export function MarkBadge(props: MarkBadgeProps): ReactNode {
  const { label, color, direction = DEFAULT_LABEL_DIRECTION, style } = props;
  const corner =
    `${direction.y > 0 ? "top" : "bottom"}${direction.x > 0 ? "Left" : "Right"}` as const;
  return (
    <InlineView style={[styles.badge, styles[corner], { backgroundColor: color }, style]}>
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
  topLeft: { borderTopLeftRadius: 0 },
  topRight: { borderTopRightRadius: 0 },
  bottomLeft: { borderBottomLeftRadius: 0 },
  bottomRight: { borderBottomRightRadius: 0 },
  text: { fontSize: 12, lineHeight: 14, fontWeight: "700", fontVariant: ["tabular-nums"] },
});
