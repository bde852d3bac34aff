import { subscribeToEvents } from "../writes/subscribers.ts";

/** Someone who joins the workspace decides from their account from then on. */
export const linkReviewersToNewMember = subscribeToEvents(
  ["member.joined"],
  async ({ database }, { workspaceId, payload: { userId } }) => {
    await database("reviewers")
      .whereIn("email", database("users").where({ id: userId }).select("email"))
      .whereIn("projectId", database("projects").where({ workspaceId }).select("id"))
      .update({ userId });
  },
);

/** A former member stays a required reviewer, so that leaving approves nothing, but loses access. */
export const revokeLinksOfFormerMember = subscribeToEvents(
  ["member.removed"],
  async ({ database }, { workspaceId, payload: { userId } }) => {
    const reviewers = database("reviewers")
      .where({ userId })
      .whereIn("projectId", database("projects").where({ workspaceId }).select("id"));
    await database("shareLinks")
      .whereIn("reviewerId", reviewers.clone().select("id"))
      .update({ revoked: true });
    await reviewers.update({ userId: null });
  },
);
