import type { MemberRole } from "@cropmark/contract/access/permissions";
import type { AssignableRole, Stage, Workspace } from "@cropmark/contract/workspaces/schemas";

export type WorkspaceRow = Omit<Workspace, "role">;

interface MembershipRow {
  workspaceId: string;
  userId: string;
  role: MemberRole;
  joinedAt: string;
}

interface MemberInvitationRow {
  id: string;
  workspaceId: string;
  email: string;
  role: AssignableRole;
  inviterName: string;
  mailId: string | null;
  expiresAt: string;
}

declare module "knex/types/tables" {
  interface Tables {
    workspaces: WorkspaceRow;
    memberships: MembershipRow;
    memberInvitations: MemberInvitationRow;
    stages: Stage;
  }
}
