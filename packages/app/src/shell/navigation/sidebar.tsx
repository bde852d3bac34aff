import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Badge } from "@/components/ui/status/badge";
import { hasFinePointer } from "@/device/pointer";
import { openCommandPalette } from "@/features/command-palette/command-palette";
import { KeyCap } from "@/keyboard/key-cap";
import { useDestinations } from "../destinations";
import { SidebarItem } from "../sidebar-item";
import { WorkspaceSwitcher } from "../workspace-switcher";
import { AccountMenu } from "./account-menu";

export function Sidebar(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const destinations = useDestinations();
  return (
    <View role="navigation" aria-label={t("shell.navigation")} style={styles.sidebar(insets)}>
      <View style={styles.switcher}>
        <WorkspaceSwitcher />
      </View>
      <View style={styles.items}>
        <SidebarItem
          label={t("common.search")}
          aria-label={t("common.search")}
          icon={Search}
          onPress={() => openCommandPalette()}
        >
          {hasFinePointer && <KeyCap keys="mod+k" />}
        </SidebarItem>
        {destinations.map(({ label, icon, badgeCount, isActive, linkProps }) => (
          <SidebarItem key={label} {...linkProps} label={label} icon={icon} isActive={isActive}>
            <Badge count={badgeCount} />
          </SidebarItem>
        ))}
      </View>
      <View style={styles.account}>
        <AccountMenu />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sidebar: (insets: EdgeInsets) => ({
    width: theme.sizes.sidebar + insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    borderRightWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.sidebar,
  }),
  switcher: {
    justifyContent: "center",
    minHeight: theme.sizes.header,
    paddingHorizontal: theme.spacing[2],
  },
  items: { flex: 1, gap: theme.spacing[0.5], padding: theme.spacing[2] },
  account: { padding: theme.spacing[2], borderTopWidth: 1, borderColor: theme.colors.border },
}));
