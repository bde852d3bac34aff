import { hasPermission, type Role } from "@cropmark/contract/access/permissions";
import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
} from "@cropmark/contract/http/errors";
import type { ResourceAccess } from "@cropmark/contract/http/route";
import type { Knex } from "knex";
import type { Caller } from "./callers.ts";
import { findResourceScope, type ResourceScope } from "./resources.ts";

/** Proof that the policy admitted a caller, with where the record belongs. */
export interface Grant {
  workspaceId: string;
  projectId: string | null;
  role: Role;
}

export interface ProjectGrant extends Grant {
  projectId: string;
}

/** `lockingWrite` also holds the project's row lock until the transaction ends. */
export type AccessMode = "read" | "write" | "lockingWrite";

interface AccessRequest {
  caller: Caller;
  access: ResourceAccess;
  id: string;
  mode: AccessMode;
}

function findRole(caller: Caller, scope: ResourceScope): Role | null {
  switch (caller.kind) {
    case "user":
      return scope.memberRole;
    case "guest":
      if (scope.projectId !== caller.projectId || scope.isTeamOnly) return null;
      return caller.permission === "comment" ? "guest_comment" : "guest_view";
    case "integration":
      if (scope.workspaceId !== caller.workspaceId) return null;
      return caller.canWrite ? "key_write" : "key_read";
  }
}

/**
 * The access policy for REST, sockets and signed URLs. A record that the caller may not see
 * answers 404, so that its existence is not revealed.
 */
export async function authorizeCaller(
  database: Knex,
  { caller, access, id, mode }: AccessRequest,
): Promise<Grant> {
  const scope = await findResourceScope(database, {
    resource: access.resource,
    id,
    userId: caller.kind === "user" ? caller.id : null,
    lockProject: mode === "lockingWrite",
  });
  const role = scope && findRole(caller, scope);
  if (!scope || !role) throw createNotFoundError();
  if (!hasPermission(role, access.permission)) throw createForbiddenError();
  if (mode !== "read" && scope.isArchived && !access.allowArchived) {
    throw new ApiError({
      code: "project_archived",
      message: "This project is archived. Restore it to make changes.",
    });
  }
  return { workspaceId: scope.workspaceId, projectId: scope.projectId, role };
}
