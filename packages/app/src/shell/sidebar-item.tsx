import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";

interface SidebarItemProps extends TouchableProps {
  label: string;
  icon: LucideIcon;
  isActive?: boolean;
}

export function SidebarItem({
  label,
  icon,
  isActive,
  children,
  ...props
}: SidebarItemProps): ReactNode {
  const color = isActive ? "default" : "muted";
  return (
    <Touchable {...props} style={[styles.item, isActive && styles.activeItem]}>
      <Icon icon={icon} size={18} color={color} />
      <Text weight="medium" color={color} numberOfLines={1} style={styles.itemLabel}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: theme.sizes.control,
    paddingHorizontal: theme.spacing[2],
    borderRadius: theme.radius.md,
  },
  activeItem: { backgroundColor: theme.colors.hover },
  itemLabel: { flex: 1 },
}));
