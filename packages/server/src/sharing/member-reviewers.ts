import type { Knex } from "knex";

interface Member {
  workspaceId: string;
  userId: string;
  email: string;
}

function selectReviewers(database: Knex, { workspaceId, email }: Member): Knex.QueryBuilder {
  const projectIds = database("projects").where({ workspaceId }).select("id");
  return database("reviewers").where({ email }).whereIn("projectId", projectIds);
}

/** Someone who joins the workspace decides from their account from then on. */
export async function linkReviewersToMember(database: Knex, member: Member): Promise<void> {
  await selectReviewers(database, member).update({ userId: member.userId });
}

/** A former member stays a required reviewer, so that leaving approves nothing, but loses access. */
export async function revokePersonalLinks(database: Knex, member: Member): Promise<void> {
  await database("shareLinks")
    .whereIn("reviewerId", selectReviewers(database, member).select("id"))
    .update({ revoked: true });
  await selectReviewers(database, member).update({ userId: null });
}
