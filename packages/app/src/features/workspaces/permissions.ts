import { hasPermission } from "@cropmark/contract/access/permissions";
import type { Workspace } from "@cropmark/contract/workspaces/schemas";

export function canManageWorkspace({ role }: Workspace): boolean {
  return role !== null && hasPermission(role, "workspace.manage");
}
