import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import Building from "lucide-react-native/icons/building";
import Columns3 from "lucide-react-native/icons/columns-3";
import PenTool from "lucide-react-native/icons/pen-tool";
import Plug from "lucide-react-native/icons/plug";
import UserRound from "lucide-react-native/icons/user-round";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ComponentType } from "react";
import { ProfileSection } from "@/features/accounts/profile/profile-section";
import { DesignToolsSection } from "@/features/design-tools/design-tools-section";
import { IntegrationsSection } from "@/features/integrations/integrations-section";
import { NotificationsSection } from "@/features/notifications/notifications-section";
import { MembersSection } from "@/features/workspaces/members/members-section";
import { canManageWorkspace } from "@/features/workspaces/permissions";
import { StagesSection } from "@/features/workspaces/stages/stages-section";
import { WorkspaceSection } from "@/features/workspaces/workspace-section";
import type { settings } from "@/i18n/en/settings";

export const SECTION_GROUPS = ["account", "workspace"] as const;

export interface SettingsSection {
  /** The last segment of the section's path. */
  name: keyof typeof settings.sections;
  group: (typeof SECTION_GROUPS)[number];
  icon: LucideIcon;
  adminOnly?: true;
  /** Fills the space under the header, and scrolls by itself. */
  Content: ComponentType<{ workspace: Workspace }>;
}

export const SECTIONS: SettingsSection[] = [
  { name: "profile", group: "account", icon: UserRound, Content: ProfileSection },
  { name: "notifications", group: "account", icon: Bell, Content: NotificationsSection },
  { name: "design-tools", group: "account", icon: PenTool, Content: DesignToolsSection },
  { name: "workspace", group: "workspace", icon: Building, Content: WorkspaceSection },
  { name: "stages", group: "workspace", icon: Columns3, adminOnly: true, Content: StagesSection },
  { name: "members", group: "workspace", icon: UsersRound, Content: MembersSection },
  {
    name: "integrations",
    group: "workspace",
    icon: Plug,
    adminOnly: true,
    Content: IntegrationsSection,
  },
];

export function canOpenSection({ adminOnly }: SettingsSection, workspace: Workspace): boolean {
  return !adminOnly || canManageWorkspace(workspace);
}
