import type { MemberRole } from "@cropmark/contract/access/permissions";
import type { Stage, Workspace } from "@cropmark/contract/workspaces/schemas";

export interface MembershipRow {
  workspaceId: string;
  userId: string;
  role: MemberRole;
  joinedAt: string;
}

declare module "knex/types/tables" {
  interface Tables {
    workspaces: Workspace;
    memberships: MembershipRow;
    stages: Stage;
  }
}
