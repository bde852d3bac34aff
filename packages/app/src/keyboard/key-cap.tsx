import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { formatKeys } from "./format-keys";

/** Shows a key combination such as "mod+k". */
export function KeyCap({ keys }: { keys: string }): ReactNode {
  return (
    <View style={styles.cap}>
      <Text variant="caption" color="muted" align="center">
        {formatKeys(keys)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cap: {
    minWidth: 22,
    paddingHorizontal: theme.spacing[1.5],
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: theme.radius.xs,
    borderColor: theme.colors.borderStrong,
  },
}));
