import type { Shape } from "@cropmark/contract/geometry/schemas";
import Circle from "lucide-react-native/icons/circle";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MoveUpRight from "lucide-react-native/icons/move-up-right";
import Pencil from "lucide-react-native/icons/pencil";
import Square from "lucide-react-native/icons/square";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { FloatingBar } from "@/features/canvas/controls/floating-bar";
import { MARK_COLORS } from "@/features/canvas/marks/mark-colors";
import { useDismissKey } from "@/keyboard/use-dismiss-key";
import { useShortcuts } from "@/keyboard/use-shortcuts";
import { useReview } from "../review/review-context";

const TOOLS = [
  { shape: "pin", icon: MessageCircle, shortcut: "p" },
  { shape: "rect", icon: Square, shortcut: "r" },
  { shape: "circle", icon: Circle, shortcut: "o" },
  { shape: "arrow", icon: MoveUpRight, shortcut: "a" },
  { shape: "freehand", icon: Pencil, shortcut: "f" },
] as const;

interface ToolbarProps {
  activeShape: Shape | null;
  onChange: (shape: Shape | null) => void;
}

/** The drawing tools. Pressing the active one deselects it, and the swatch swaps them for colours. */
export function Toolbar({ activeShape, onChange }: ToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { color, setColor } = useReview();
  const [isChoosingColor, setIsChoosingColor] = useState(false);

  function toggleTool(shape: Shape): void {
    setIsChoosingColor(false);
    onChange(shape === activeShape ? null : shape);
  }

  function chooseColor(value: string): void {
    setColor(value);
    setIsChoosingColor(false);
  }

  useDismissKey(() => onChange(null), activeShape !== null);
  useShortcuts(
    t("viewer.tools.title"),
    TOOLS.map(({ shape, shortcut }) => ({
      keys: shortcut,
      description: t(`viewer.shapes.${shape}`),
      run: () => toggleTool(shape),
    })),
  );

  return (
    <FloatingBar role="toolbar" aria-label={t("viewer.tools.title")}>
      {isChoosingColor
        ? MARK_COLORS.map(({ name, value }) => (
            <Touchable
              key={name}
              aria-label={t(`viewer.colors.${name}`)}
              aria-pressed={value === color}
              accessibilityState={{ selected: value === color }}
              onPress={() => chooseColor(value)}
              style={[styles.swatch, value === color && styles.selected]}
            >
              <View style={styles.dot(value)} />
            </Touchable>
          ))
        : TOOLS.map(({ shape, icon, shortcut }) => (
            <IconButton
              key={shape}
              icon={icon}
              label={t(`viewer.shapes.${shape}`)}
              shortcut={shortcut}
              selected={shape === activeShape}
              onPress={() => toggleTool(shape)}
            />
          ))}
      <View style={styles.divider} />
      <Touchable
        aria-label={t("viewer.tools.color")}
        aria-expanded={isChoosingColor}
        onPress={() => setIsChoosingColor(!isChoosingColor)}
        style={styles.swatch}
      >
        {isChoosingColor ? <Icon icon={X} size={18} /> : <View style={styles.dot(color)} />}
      </Touchable>
    </FloatingBar>
  );
}

const styles = StyleSheet.create((theme) => ({
  divider: {
    width: 1,
    height: 20,
    marginHorizontal: theme.spacing[0.5],
    backgroundColor: theme.colors.borderStrong,
  },
  swatch: {
    width: theme.sizes.control,
    height: theme.sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.md,
  },
  selected: { backgroundColor: theme.tones.accent.fill },
  dot: (backgroundColor: string) => ({
    width: 20,
    height: 20,
    borderRadius: theme.radius.full,
    borderWidth: 1,
    borderColor: theme.tones.neutral.outline,
    backgroundColor,
  }),
}));
