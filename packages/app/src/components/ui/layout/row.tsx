import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { selectByDensity } from "@/styles/tokens";
import { Icon } from "../icon";
import { Text } from "../text";
import { Touchable } from "../touchable";

interface RowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Content before the text, such as an avatar. */
  leading?: ReactNode;
  /** Non-interactive content after the text, such as a chip. */
  trailing?: ReactNode;
  /** Buttons or a menu. They are rendered outside the row's own touch target. */
  actions?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without actions. */
  chevron?: boolean;
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

/** A list row with a bottom hairline. Group related rows in a Card. */
export function Row({
  title,
  description,
  icon,
  leading,
  trailing,
  actions,
  onPress,
  chevron,
  selected,
  destructive,
  disabled,
}: RowProps): ReactNode {
  const hasChevron = chevron ?? (onPress !== undefined && !actions && !destructive);
  const content = (
    <>
      {icon && <Icon icon={icon} size={18} color={destructive ? "danger" : "muted"} />}
      {leading}
      <View style={styles.text}>
        <Text color={destructive ? "danger" : "default"} numberOfLines={2}>
          {title}
        </Text>
        {description ? (
          <Text variant="small" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} />}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Touchable
          aria-current={selected ? "true" : undefined}

          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

/** A Row's padding and hairline around other content, such as a Switch. */
export function RowFrame({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", borderBottomWidth: 1, borderColor: theme.colors.border },
  selected: { backgroundColor: theme.colors.hover },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[3],
    minHeight: selectByDensity(52, 44),
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[3],
  },
  text: { flex: 1 },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[1],
    paddingRight: theme.spacing[2],
  },
  frame: {
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[1.5],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
}));
