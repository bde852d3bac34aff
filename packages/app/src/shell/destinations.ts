import { getBoardPath, getSettingsPath } from "@cropmark/contract/app-paths";
import { router, usePathname } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import Settings from "lucide-react-native/icons/settings";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import { useTranslation } from "react-i18next";
import type { TouchableProps } from "@/components/ui/touchable";
import { useUnreadNotificationCount } from "@/features/notifications/use-unread-count";
import { useCurrentWorkspace, useLastWorkspaceId } from "./use-current-workspace";

const NOTIFICATIONS_PATH = "/notifications";

export interface Destination {
  label: string;
  icon: LucideIcon;
  badgeCount: number;
  isActive: boolean;
  linkProps: TouchableProps;
}

/** Returns to `path` if it is in the stack, so that switching destinations never grows the stack. */
export function openDestination(path: string): void {
  router.dismissTo(path);
}

function getActiveName(pathname: string): "board" | "notifications" | "settings" {
  if (pathname === NOTIFICATIONS_PATH) return "notifications";
  return pathname.includes("/settings") ? "settings" : "board";
}

/** The top-level destinations of the tab bar and the sidebar. */
export function useDestinations(): Destination[] {
  const { t } = useTranslation();
  const activeName = getActiveName(usePathname());
  const lastWorkspaceId = useLastWorkspaceId();
  const workspaceId = useCurrentWorkspace()?.id ?? lastWorkspaceId;
  const unreadCount = useUnreadNotificationCount();
  const definitions = [
    { name: "board", icon: SquareKanban, path: workspaceId && getBoardPath(workspaceId), count: 0 },
    { name: "notifications", icon: Bell, path: NOTIFICATIONS_PATH, count: unreadCount },
    {
      name: "settings",
      icon: Settings,
      path: workspaceId && getSettingsPath(workspaceId),
      count: 0,
    },
  ] as const;

  return definitions.map(({ name, icon, path, count }) => {
    const label = t(`shell.${name}`);
    const isActive = name === activeName;
    // The board stays below the other destinations, so that going back returns to it.
    const navigate = activeName === "board" && !isActive ? router.push : openDestination;
    return {
      label,
      icon,
      isActive,
      badgeCount: count,
      linkProps: {
        role: "link",
        "aria-label": count > 0 ? t("shell.unreadLabel", { label, count }) : label,
        "aria-current": isActive ? "page" : undefined,

        onPress: () => navigate(path ?? "/workspaces"),
      },
    };
  });
}
