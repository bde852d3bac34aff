import type { Decision, OutdatedReason } from "@cropmark/contract/approvals/schemas";
import { evaluateReview } from "@cropmark/contract/approvals/status";
import type { List } from "@cropmark/contract/http/pagination";
import type { Caller } from "../access/callers.ts";
import { paginateQuery } from "../database/pagination.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { loadReview, type ProjectReview } from "./load-review.ts";
import type { DecisionRow } from "./tables.ts";

interface ListedDecision extends DecisionRow {
  withdrawnAt: string | null;
}

/** Leaves out the address for a guest. Without `outdatedReason`, the decision stands. */
export function toDecision(
  caller: Pick<Caller, "kind">,
  { outdatedReason = null, ...decision }: DecisionRow & Partial<Pick<Decision, "outdatedReason">>,
): Decision {
  return {
    ...decision,
    reviewerEmail: caller.kind === "guest" ? undefined : decision.reviewerEmail,
    outdated: outdatedReason !== null,
    outdatedReason,
  };
}

function getOutdatedReason(decision: ListedDecision, review: ProjectReview): OutdatedReason {
  if (decision.withdrawnAt !== null) return "file_withdrawn";
  if (!review.files.some(({ versionId }) => versionId === decision.versionId)) {
    return "version_replaced";
  }
  const reviewer = review.reviewers.find(({ id }) => id === decision.reviewerId);
  if (!reviewer) return "reviewer_removed";
  if (decision.sequence < review.reopenedSequence) return "project_reopened";
  if (reviewer.invitedAt !== null && decision.confirmation === "none") return "unconfirmed";
  return "changed";
}

export async function listDecisions(
  { database }: Services,
  { caller, grant: { projectId }, query }: ApiRequest<"listDecisions">,
): Promise<List<Decision>> {
  const decisions = database("decisions")
    .join("versions", "versions.id", "decisions.versionId")
    .join("assets", "assets.id", "versions.assetId")
    .where("decisions.projectId", projectId)
    .select("decisions.*", "assets.withdrawnAt");
  if (caller.kind === "guest") decisions.whereNull("assets.withdrawnAt");
  const page = await paginateQuery<ListedDecision>(decisions, {
    ...query,
    orderBy: ["decisions.sequence"],
  });

  const review = await loadReview(database, projectId);
  const standingIds = new Set(evaluateReview(review).standingDecisions.map(({ id }) => id));
  const items = page.items.map((decision) => {
    const outdatedReason = standingIds.has(decision.id)
      ? null
      : getOutdatedReason(decision, review);
    return toDecision(caller, { ...decision, outdatedReason });
  });
  return { ...page, items };
}
