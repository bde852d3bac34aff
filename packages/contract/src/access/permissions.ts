export const MEMBER_ROLES = ["owner", "admin", "member"] as const;

export type MemberRole = (typeof MEMBER_ROLES)[number];

/** What a caller is to one workspace or, for a guest, to one project. */
export type Role = MemberRole | "guest_view" | "guest_comment" | "key_read" | "key_write";

interface PermissionRule {
  roles: readonly Role[];
}

const PERMISSION_RULES = {
  /** Files, versions, annotations with their replies, and decisions. */
  "proof.read": {
    roles: [...MEMBER_ROLES, "key_read", "key_write", "guest_view", "guest_comment"],
  },
  "proof.comment": { roles: [...MEMBER_ROLES, "key_write", "guest_comment"] },
  "proof.decide": { roles: [...MEMBER_ROLES, "guest_comment"] },
  /** Everything that guests never see: the board, discussion, activity, links and addresses. */
  "team.read": { roles: [...MEMBER_ROLES, "key_read", "key_write"] },
  "team.write": { roles: [...MEMBER_ROLES, "key_write"] },
  /** A member's own state, such as read marks or leaving the workspace. */
  "member.self": { roles: MEMBER_ROLES },
  "hooks.manage": { roles: ["key_read", "key_write"] },
  /** Stages, members, integrations and workspace settings. */
  "workspace.manage": { roles: ["owner", "admin"] },
  "workspace.own": { roles: ["owner"] },
} satisfies Record<string, PermissionRule>;

export type Permission = keyof typeof PERMISSION_RULES;

export function hasPermission(role: Role, permission: Permission): boolean {
  const rule: PermissionRule = PERMISSION_RULES[permission];
  return rule.roles.includes(role);
}
