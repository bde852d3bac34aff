import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { withUnistyles } from "react-native-unistyles";
import type { ForegroundColor } from "@/styles/themes";

interface IconProps {
  /** Import each icon from its own module, such as `lucide-react-native/icons/check`. */
  icon: LucideIcon;
  size?: number;
  color?: ForegroundColor;
  strokeWidth?: number;
}

interface GlyphProps extends Omit<IconProps, "color"> {
  stroke: string;
}

function Glyph({ icon: Component, size, stroke, strokeWidth }: GlyphProps): ReactNode {
  return <Component size={size} color={stroke} strokeWidth={strokeWidth} />;
}

const ThemedGlyph = withUnistyles(Glyph);

/** A decorative icon. The surrounding control provides the accessible name. */
export function Icon({
  icon,
  size = 16,
  color = "muted",
  strokeWidth = 1.9,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <ThemedGlyph
        icon={icon}
        size={size}
        strokeWidth={strokeWidth}
        uniProps={(theme) => ({ stroke: theme.foreground[color] })}
      />
    </View>
  );
}
