import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileImage from "lucide-react-native/icons/file-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

interface PickedFileRowProps {
  name: string;
  detail?: string;
  /** Replaces `detail`. */
  error?: string;
  actions: ReactNode;
  /** Content below the text, such as a progress bar. */
  children?: ReactNode;
}

/** A file on this device that is not on the server yet. */
export function PickedFileRow({
  name,
  detail,
  error,
  actions,
  children,
}: PickedFileRowProps): ReactNode {
  const color = error ? "danger" : "muted";
  return (
    <View style={styles.row}>
      <Icon icon={error ? CircleAlert : FileImage} size={18} color={color} />
      <View style={styles.text}>
        <Text numberOfLines={2}>{name}</Text>
        <Text variant="small" color={color} role={error ? "alert" : undefined}>
          {error ?? detail}
        </Text>
        {children}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[3],
    paddingVertical: theme.spacing[2],
    paddingLeft: theme.spacing[3],
    paddingRight: theme.spacing[1],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  text: { flex: 1, gap: theme.spacing[0.5] },
  actions: { flexDirection: "row" },
}));
