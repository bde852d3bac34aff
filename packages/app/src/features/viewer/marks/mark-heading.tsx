import type { Mark } from "@cropmark/contract/geometry/schemas";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { MarkBadge } from "@/features/canvas/marks/mark-badge";
import { moveFocus } from "@/keyboard/move-focus";
import { describePosition } from "./page-regions";

interface MarkHeadingProps {
  title: string;
  mark: Mark & { label: string; color: string; page: number };
  /** Takes the focus from the list row that the thread replaces. */
  autoFocus?: boolean;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

/** The first row of a thread or a draft. */
export function MarkHeading({ title, mark, autoFocus, children }: MarkHeadingProps): ReactNode {
  const titlesRef = useRef<View>(null);
  useEffect(() => {
    if (autoFocus) moveFocus(titlesRef.current);
  }, [autoFocus]);
  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.badge}>
        <MarkBadge label={mark.label} color={mark.color} />
      </View>
      <View ref={titlesRef} accessible tabIndex={-1} aria-live="polite" style={styles.titles}>
        <Text variant="label" weight="semibold" headingLevel={2} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {describePosition(mark, mark.page)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingLeft: theme.spacing[4],
    paddingRight: { xs: theme.spacing[1], lg: theme.spacing[2] },
  },
  // As wide as an avatar, so that the title lines up with the messages below it.
  badge: { minWidth: 32, alignItems: "center", marginRight: theme.spacing[3] },
  titles: { flex: 1, _web: { outlineStyle: "none" } },
}));
