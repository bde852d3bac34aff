import type { MemberRole } from "@cropmark/contract/access/permissions";
import type { ResourceKind } from "@cropmark/contract/http/route";
import type { Knex } from "knex";
import { runBatched } from "../database/batched-query.ts";

const WORKSPACE_ID_QUERIES = {
  workspace: "select id as workspace_id from workspaces where id = key.id",
  stage: "select workspace_id from stages where id = key.id",
  integration: "select workspace_id from integrations where id = key.id",
};

export type WorkspaceResourceKind = keyof typeof WORKSPACE_ID_QUERIES;

/** Each query yields the record's project, and whether the record is for the team alone. */
const PROJECT_ID_QUERIES: Record<Exclude<ResourceKind, WorkspaceResourceKind>, string> = {
  project: "select key.id, false",
  asset: "select project_id, withdrawn_at is not null from assets where id = key.id",
  version: `
    select assets.project_id, assets.withdrawn_at is not null
    from versions join assets on assets.id = versions.asset_id where versions.id = key.id`,
  annotation: `
    select assets.project_id, annotations.team_only or assets.withdrawn_at is not null
    from annotations
    join versions on versions.id = annotations.version_id
    join assets on assets.id = versions.asset_id
    where annotations.id = key.id`,
  comment: `
    select comments.project_id,
      annotations.id is null or annotations.team_only or assets.withdrawn_at is not null
    from comments
    left join annotations on annotations.id = comments.annotation_id
    left join versions on versions.id = annotations.version_id
    left join assets on assets.id = versions.asset_id
    where comments.id = key.id`,
  reviewer: "select project_id, true from reviewers where id = key.id",
  shareLink: "select project_id, true from share_links where id = key.id and reviewer_id is null",
  report: "select project_id, true from reports where id = key.id",
};

export interface ResourceScope {
  workspaceId: string;
  projectId: string | null;
  isArchived: boolean;
  isTeamOnly: boolean;
  memberRole: MemberRole | null;
}

interface ScopeLookup {
  resource: ResourceKind;
  id: string;
  userId: string | null;
  lockProject: boolean;
}

function isWorkspaceResource(resource: ResourceKind): resource is WorkspaceResourceKind {
  return resource in WORKSPACE_ID_QUERIES;
}

function buildScopeSql({ resource, lockProject }: ScopeLookup): string {
  if (isWorkspaceResource(resource)) {
    return `
      select workspace_id, null as project_id, false as is_archived, true as is_team_only
      from (${WORKSPACE_ID_QUERIES[resource]}) as resource`;
  }
  return `
    select projects.workspace_id, project_id, status = 'archived' as is_archived, is_team_only
    from (${PROJECT_ID_QUERIES[resource]}) as resource (project_id, is_team_only)
    join projects on projects.id = resource.project_id
    ${lockProject ? "for no key update of projects" : ""}`;
}

/** Finds where a record belongs, and the user's role there, in one round trip. */
export async function findResourceScope(
  database: Knex,
  lookup: ScopeLookup,
): Promise<ResourceScope | undefined> {
  const sql = `
    select scope.*, memberships.role as member_role
    from (${buildScopeSql(lookup)}) as scope
    left join memberships
      on memberships.workspace_id = scope.workspace_id and memberships.user_id = key."userId"`;
  const [scope] = await runBatched<ResourceScope>(database, {
    name: `scope:${lookup.resource}:${lookup.lockProject}`,
    keyColumns: 'id uuid, "userId" uuid',
    sql,
    key: { id: lookup.id, userId: lookup.userId },
  });
  return scope;
}
