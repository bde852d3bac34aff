import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";

interface StepProps {
  number: number;
  title: string;
  instructions?: string;
  children: ReactNode;
}

export function Step({ number, title, instructions, children }: StepProps): ReactNode {
  return (
    <View style={[styles.step, number > 1 && styles.divided]}>
      <View style={styles.heading}>
        <View style={styles.number}>
          <Text variant="caption" weight="semibold">
            {number}
          </Text>
        </View>
        <Text weight="semibold" headingLevel={3} style={styles.title}>
          {title}
        </Text>
      </View>
      {instructions ? (
        <Text variant="small" color="muted">
          {instructions}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  step: { gap: theme.spacing[3] },
  divided: { paddingTop: theme.spacing[4], borderTopWidth: 1, borderColor: theme.colors.border },
  heading: { flexDirection: "row", alignItems: "center", gap: theme.spacing[2] },
  title: { flex: 1 },
  number: {
    minWidth: 22,
    minHeight: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.pressed,
  },
}));
