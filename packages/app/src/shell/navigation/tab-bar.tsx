import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Badge } from "@/components/ui/status/badge";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useDestinations } from "../destinations";

export function TabBar({ bottomInset }: { bottomInset: number }): ReactNode {
  const { t } = useTranslation();
  const destinations = useDestinations();
  return (
    <View role="navigation" aria-label={t("shell.navigation")} style={styles.bar(bottomInset)}>
      {destinations.map(({ label, icon, badgeCount, isActive, linkProps }) => (
        <Touchable key={label} {...linkProps} feedback="fade" style={styles.tab}>
          <View>
            <Icon icon={icon} size={22} color={isActive ? "accent" : "muted"} />
            <View style={styles.badge}>
              <Badge count={badgeCount} />
            </View>
          </View>
          <Text
            variant="caption"
            weight="medium"
            color={isActive ? "accent" : "muted"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (paddingBottom: number) => ({
    flexDirection: "row",
    justifyContent: "center",
    paddingBottom,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  }),
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing[0.5],
    maxWidth: 180,
    minHeight: 54,
  },
  badge: { position: "absolute", top: -5, left: 13, width: 44, alignItems: "flex-start" },
}));
