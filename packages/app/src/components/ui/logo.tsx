import { logoPaths } from "@cropmark/contract/logo-paths";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet, withUnistyles } from "react-native-unistyles";
import { Text } from "./text";

interface MarkProps {
  size: number;
  cornerColor: string;
  tickColor: string;
}

function Mark({ size, cornerColor, tickColor }: MarkProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" fill="none">
      <Path {...logoPaths.cropMarks} stroke={cornerColor} />
      <Path {...logoPaths.tick} stroke={tickColor} />
    </Svg>
  );
}

const ThemedMark = withUnistyles(Mark);

interface LogoProps {
  size?: number;
  withName?: boolean;
}

export function Logo({ size = 28, withName = false }: LogoProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("common.appName")} style={styles.logo}>
      <ThemedMark
        size={size}
        uniProps={(theme) => ({
          cornerColor: theme.colors.text,
          tickColor: theme.colors.accentText,
        })}
      />
      {withName && <Text variant={size < 28 ? "heading" : "title"}>{t("common.appName")}</Text>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  logo: { flexDirection: "row", alignItems: "center", gap: theme.spacing[2] },
}));
