import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { hasFinePointer } from "@/device/pointer";
import { Icon } from "./icon";
import { useTooltip } from "./overlays/tooltip";
import { Spinner } from "./status/spinner";
import { Touchable, type TouchableProps } from "./touchable";

const ICON_COLORS = { ghost: "muted", secondary: "default", primary: "onAccent" } as const;

interface IconButtonProps extends Omit<TouchableProps, "children" | "feedback" | "ref"> {
  icon: LucideIcon;
  /** The accessible name, also shown as a tooltip. */
  label: string;
  /** A key combination, such as "mod+z", shown in the tooltip. */
  shortcut?: string;
  variant?: keyof typeof ICON_COLORS;
  /** Makes the button a toggle. */
  selected?: boolean;
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  shortcut,
  variant = "ghost",
  selected,
  loading = false,
  onPress,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { anchorProps, tooltip } = useTooltip(label, shortcut);
  const color = selected ? "accent" : ICON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      aria-pressed={selected}

      {...anchorProps}
      {...props}
      onPress={loading ? undefined : onPress}
      feedback={variant === "primary" || selected ? "fade" : "highlight"}
      style={[
        styles.button,
        variant !== "ghost" && styles[variant],
        selected && styles.selected,
        style,
      ]}
    >
      {loading ? (
        <Spinner color={color} decorative />
      ) : (
        <Icon icon={icon} size={hasFinePointer ? 18 : 20} color={color} />
      )}
      {tooltip}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: theme.sizes.control,
    minHeight: theme.sizes.control,
    borderRadius: theme.radius.md,
  },
  secondary: { borderWidth: 1, borderColor: theme.colors.borderStrong },
  primary: { backgroundColor: theme.colors.accent, _web: { outlineOffset: 1 } },
  selected: { backgroundColor: theme.tones.accent.fill },
}));
