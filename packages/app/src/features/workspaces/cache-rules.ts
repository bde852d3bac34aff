import type { CacheRule } from "@/data/cache-updater";
import { getRouteKey } from "@/data/query-keys";

/** A workspace carries the user's role, so a change of members makes it stale too. */
export const WORKSPACE_KEYS = [
  getRouteKey("listWorkspaces"),
  getRouteKey("getWorkspace"),
  getRouteKey("listMembers"),
  getRouteKey("listMemberInvitations"),
  getRouteKey("listOwnInvitations"),
];

export const workspacesCacheRules: CacheRule[] = [
  {
    types: [
      "workspace.updated",
      "member.invited",
      "member.uninvited",
      "member.joined",
      "member.updated",
      "member.removed",
    ],
    getStaleKeys: () => WORKSPACE_KEYS,
  },
  {
    types: ["stage.created", "stage.updated", "stage.deleted"],
    getStaleKeys: ({ workspaceId }) => [getRouteKey("listStages", workspaceId)],
  },
];
