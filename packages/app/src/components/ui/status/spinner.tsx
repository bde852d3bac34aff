import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { StyleSheet, withUnistyles } from "react-native-unistyles";
import type { ForegroundColor } from "@/styles/themes";

const ThemedIndicator = withUnistyles(ActivityIndicator);

interface SpinnerProps {
  /** The accessible name. Defaults to "Loading". */
  label?: string;
  size?: "small" | "large";
  color?: ForegroundColor;
  /** Centres the spinner in the remaining space. */
  fill?: boolean;
  /** Hides the spinner from screen readers, inside a control that reports its own busy state. */
  decorative?: boolean;
}

export function Spinner({
  label,
  size = "small",
  color = "muted",
  fill,
  decorative,
}: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden={decorative} style={fill && styles.fill}>
      <ThemedIndicator
        aria-label={label ?? t("common.loading")}
        size={size}
        uniProps={(theme) => ({ color: theme.foreground[color] })}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fill: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: theme.spacing[8] },
}));
