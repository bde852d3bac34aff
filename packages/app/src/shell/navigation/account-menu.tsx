import { getSettingsPath } from "@cropmark/contract/app-paths";
import Keyboard from "lucide-react-native/icons/keyboard";
import LogOut from "lucide-react-native/icons/log-out";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "@/components/ui/avatar";
import { Menu, type MenuItem } from "@/components/ui/overlays/menu";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useUser } from "@/data/session-store";
import { hasFinePointer } from "@/device/pointer";
import { useSignOut } from "@/features/accounts/use-sign-out";
import { openShortcutHelp } from "@/keyboard/shortcut-help";
import { openDestination } from "../destinations";
import { useCurrentWorkspace } from "../use-current-workspace";

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const workspace = useCurrentWorkspace();
  const signOut = useSignOut();
  if (!user) return null;

  const items: MenuItem[] = [];
  if (workspace) {
    const onSelect = (): void => openDestination(getSettingsPath(workspace.id, "profile"));
    items.push({ label: t("shell.profile"), icon: UserRound, onSelect });
  }
  if (hasFinePointer) {
    items.push({ label: t("shell.shortcuts.title"), icon: Keyboard, onSelect: openShortcutHelp });
  }
  items.push({ label: t("shell.signOut"), icon: LogOut, startsGroup: true, onSelect: signOut });

  return (
    <Menu
      label={t("shell.account")}
      items={items}
      placement="top-start"
      renderTrigger={(props) => (
        <Touchable
          {...props}
          aria-label={`${t("shell.account")}: ${user.displayName}`}
          style={styles.trigger}
        >
          <Avatar name={user.displayName} imageUrl={user.avatarUrl} />
          <View style={styles.text}>
            <Text variant="label" numberOfLines={1}>
              {user.displayName}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {user.email}
            </Text>
          </View>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  trigger: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[2],
    padding: theme.spacing[1.5],
    borderRadius: theme.radius.md,
  },
  text: { flex: 1 },
}));
