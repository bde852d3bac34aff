import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../icon";
import { Text } from "../text";

const CORNERS = ["topLeft", "topRight", "bottomLeft", "bottomRight"] as const;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** One or more buttons. */
  action?: ReactNode;
}

/** Fills the remaining space with an icon inside crop marks, an explanation and an action. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        {CORNERS.map((corner) => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
        <Icon icon={icon} size={24} strokeWidth={1.6} />
      </View>
      <Text variant="heading" headingLevel={2} align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="muted" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action ? <View style={styles.actions}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing[1],
    padding: theme.spacing[6],
  },
  frame: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: theme.spacing[3],
  },
  corner: { position: "absolute", width: 12, height: 12, borderColor: theme.colors.borderInput },
  topLeft: { top: 0, left: 0, borderRightWidth: 1, borderBottomWidth: 1 },
  topRight: { top: 0, right: 0, borderLeftWidth: 1, borderBottomWidth: 1 },
  bottomLeft: { bottom: 0, left: 0, borderRightWidth: 1, borderTopWidth: 1 },
  bottomRight: { bottom: 0, right: 0, borderLeftWidth: 1, borderTopWidth: 1 },
  text: { width: "100%", maxWidth: 360 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: theme.spacing[2],
    maxWidth: "100%",
    marginTop: theme.spacing[3],
  },
}));
