import { getBoardPath } from "@cropmark/contract/app-paths";
import { router } from "expo-router";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Logo } from "@/components/ui/logo";
import { Menu, type MenuItem, type MenuTriggerProps } from "@/components/ui/overlays/menu";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWholeList } from "@/data/queries";
import { openDestination } from "./destinations";
import { useCurrentWorkspace } from "./use-current-workspace";

export function WorkspaceSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { data: workspaces = [] } = useWholeList("listWorkspaces", {});
  const currentWorkspace = useCurrentWorkspace();
  const name = currentWorkspace?.name ?? t("common.appName");
  const items: MenuItem[] = [
    ...workspaces.map((workspace) => ({
      key: workspace.id,
      label: workspace.name,
      checked: workspace.id === currentWorkspace?.id,
      onSelect: () => openDestination(getBoardPath(workspace.id)),
    })),
    {
      label: t("shell.allWorkspaces"),
      startsGroup: true,
      onSelect: () => router.push("/workspaces"),
    },
  ];

  function renderTrigger(props: MenuTriggerProps): ReactNode {
    return (
      <Touchable
        {...props}
        aria-label={`${t("shell.switchWorkspace")}: ${name}`}
        style={styles.trigger}
      >
        <Logo size={22} />
        <Text weight="semibold" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon icon={ChevronsUpDown} size={14} />
      </Touchable>
    );
  }

  return (
    <Menu
      label={t("shell.switchWorkspace")}
      items={items}
      placement="bottom-start"
      renderTrigger={renderTrigger}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  trigger: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing[2],
    minHeight: theme.sizes.control,
    paddingHorizontal: { xs: 0, lg: theme.spacing[1.5] },
    borderRadius: theme.radius.md,
  },
  name: { flexShrink: 1 },
}));
