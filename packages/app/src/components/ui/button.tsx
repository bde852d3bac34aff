import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./icon";
import { Spinner } from "./status/spinner";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const LABEL_COLORS = {
  primary: "onAccent",
  secondary: "default",
  ghost: "default",
  link: "accent",
  danger: "onAccent",
} as const;

interface ButtonProps extends Omit<TouchableProps, "children" | "feedback"> {
  label: string;
  /** Use "primary" once per screen, and "danger" only in a confirmation. */
  variant?: keyof typeof LABEL_COLORS;
  /** "large" keeps the touch height on desktop too. */
  size?: "regular" | "large";
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps keyboard focus. */
  loading?: boolean;
}

export function Button({
  label,
  variant = "secondary",
  size = "regular",
  icon,
  trailingIcon,
  loading = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      feedback={color === "onAccent" ? "fade" : "highlight"}
      style={[styles.button, styles[variant], size === "large" && styles.large, style]}
    >
      {loading ? <Spinner color={color} decorative /> : icon && <Icon icon={icon} color={color} />}
      <Text weight="medium" color={color} align="center" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing[1.5],
    minHeight: theme.sizes.control,
    minWidth: theme.sizes.control,
    maxWidth: "100%",
    paddingHorizontal: theme.spacing[3],
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: "transparent",
    _web: { outlineOffset: 1, userSelect: "none" },
  },
  large: { minHeight: { xs: theme.sizes.touchTarget, md: theme.sizes.touchTarget } },
  primary: { backgroundColor: theme.colors.accent },
  secondary: { borderColor: theme.colors.borderStrong },
  ghost: { paddingHorizontal: theme.spacing[2] },
  link: { paddingHorizontal: theme.spacing[2] },
  danger: { backgroundColor: theme.colors.dangerFill },
  label: { flexShrink: 1 },
}));
