import { usePathname } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useLayoutSize } from "@/styles/use-layout-size";
import { Sidebar } from "./navigation/sidebar";
import { TabBar } from "./navigation/tab-bar";
import { ScreenStack } from "./screen-stack";

const TOP_LEVEL_ROUTES = [
  "notifications",
  "workspaces/[workspaceId]/index",
  "workspaces/[workspaceId]/settings/index",
];
const TOP_LEVEL_PATH = /^\/(notifications|workspaces\/[^/]+(\/settings)?)$/;
/** Top-level on a tablet, which shows each section beside the list of sections. */
const SETTINGS_SECTION_PATH = /^\/workspaces\/[^/]+\/settings\//;

/** Frames its screens with a sidebar on desktop, and a tab bar on top-level screens otherwise. */
export function ShellLayout(): ReactNode {
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const layoutSize = useLayoutSize();
  const hasSidebar = layoutSize === "desktop";
  const isTopLevel =
    TOP_LEVEL_PATH.test(pathname) ||
    (layoutSize === "tablet" && SETTINGS_SECTION_PATH.test(pathname));
  const hasTabBar = !hasSidebar && isTopLevel;
  const remainingInsets = {
    ...insets,
    left: hasSidebar ? 0 : insets.left,
    bottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, hasSidebar && styles.row]}>
      {hasSidebar && <Sidebar />}
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={remainingInsets}>
          <ScreenStack instantRoutes={TOP_LEVEL_ROUTES} />
        </SafeAreaInsetsContext>
      </View>
      {hasTabBar && <TabBar bottomInset={insets.bottom} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: "row" } });
