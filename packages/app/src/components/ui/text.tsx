import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ForegroundColor, Theme } from "@/styles/themes";
import { selectByDensity } from "@/styles/tokens";

type FontWeight = keyof Theme["fontWeight"];

interface TextProps extends NativeTextProps {
  variant?: "display" | "title" | "heading" | "body" | "label" | "small" | "caption";
  color?: ForegroundColor;
  weight?: FontWeight;
  align?: "center" | "right";
  /** Exposes the text as a heading of this level. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = "body",
  color = "default",
  weight,
  align,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      role={headingLevel && "heading"}
      aria-level={headingLevel}
      {...props}
      style={[
        styles[variant],
        styles.color(color),
        weight && styles.weight(weight),
        align && styles[align],
        props.numberOfLines !== undefined && styles.truncated,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  display: {
    fontSize: theme.fontSize.xxl,
    lineHeight: 32,
    fontWeight: theme.fontWeight.semibold,
    letterSpacing: -0.4,
  },
  title: {
    fontSize: theme.fontSize.xl,
    lineHeight: 26,
    fontWeight: theme.fontWeight.semibold,
    letterSpacing: -0.2,
  },
  heading: { fontSize: theme.fontSize.md, lineHeight: 22, fontWeight: theme.fontWeight.semibold },
  body: { fontSize: theme.fontSize.body, lineHeight: selectByDensity(22, 20) },
  label: { fontSize: theme.fontSize.sm, lineHeight: 20, fontWeight: theme.fontWeight.medium },
  small: { fontSize: theme.fontSize.sm, lineHeight: 20 },
  caption: { fontSize: theme.fontSize.xs, lineHeight: 16 },
  color: (color: ForegroundColor) => ({ color: theme.foreground[color] }),
  weight: (weight: FontWeight) => ({ fontWeight: theme.fontWeight[weight] }),
  // In a browser, a row would otherwise keep the text as wide as its longest word.
  truncated: { minWidth: 0 },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
}));
