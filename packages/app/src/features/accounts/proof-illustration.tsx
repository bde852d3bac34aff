import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { StyleSheet, withUnistyles } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/styles/use-layout-size";

interface PosterProps {
  cropMarkColor: string;
  annotationColor: string;
}

/** A poster between crop marks, with a rectangle, an arrow and a tick drawn on it. */
function Poster({ cropMarkColor, annotationColor }: PosterProps): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 380 480" fill="none">
      <Path
        d="M40 0v28M0 40h28M340 0v28M352 40h28M40 452v28M0 440h28M340 452v28M352 440h28"
        stroke={cropMarkColor}
      />
      <Rect x={40} y={40} width={300} height={400} fill="#f7f1e5" />
      <Circle cx={240} cy={168} r={62} fill="#f0a63a" />
      <Path d="M40 226c60-52 108-48 156-10s96 42 144 8v116H40z" fill="#2f8f83" />
      <Path d="M40 290c56 22 104 14 150-14s98-32 150-4v68H40z" fill="#173f4f" />
      <Path d="M68 370h150v16H68zM68 398h104v7H68zM68 412h72v7H68z" fill="#173f4f" />
      <Circle cx={296} cy={394} r={16} fill="#e2553b" />
      <Rect
        x={266}
        y={364}
        width={60}
        height={60}
        rx={3}
        stroke={annotationColor}
        strokeWidth={3}
      />
      <Path
        d="m92 92 74 42m-20 1 20-1-9-18"
        stroke={annotationColor}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={266} cy={364} r={14} fill={annotationColor} stroke="#ffffff" strokeWidth={2} />
      <Path d="m260 364 4 4.5 8-9" stroke="#ffffff" strokeWidth={2.5} />
    </Svg>
  );
}

const ThemedPoster = withUnistyles(Poster, (theme) => ({
  cropMarkColor: theme.colors.text,
  annotationColor: theme.colors.accent,
}));

/** Fills the pane beside the form on desktop, and is a strip above the form otherwise. */
export function ProofIllustration(): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useLayoutSize() === "desktop";
  return (
    <View style={[styles.canvas, isDesktop ? styles.pane : styles.strip]}>
      <View aria-hidden style={isDesktop ? styles.largePoster : styles.smallPoster}>
        <ThemedPoster />
      </View>
      <Text weight="medium" style={styles.tagline}>
        {t("accounts.tagline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  canvas: { alignItems: "center", gap: theme.spacing[4] },
  pane: { flex: 1, justifyContent: "center", backgroundColor: theme.colors.canvas },
  strip: {
    flexDirection: "row",
    padding: theme.spacing[3],
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.border,
  },
  largePoster: { width: "70%", height: "62%", maxHeight: 640 },
  smallPoster: { width: 95, height: 120 },
  tagline: { flexShrink: 1 },
}));
