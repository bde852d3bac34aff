import type { Decision, OutdatedReason } from "@cropmark/contract/approvals/schemas";
import { evaluateReview } from "@cropmark/contract/approvals/status";
import type { List } from "@cropmark/contract/http/pagination";
import type { Knex } from "knex";
import type { Caller } from "../access/callers.ts";
import { paginateQuery } from "../database/pagination.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { loadReview, type ProjectReview } from "./load-review.ts";
import type { DecisionRow } from "./tables.ts";

interface ListedDecision extends DecisionRow {
  withdrawnAt: string | null;
}

export function toStandingDecision(decision: DecisionRow): Decision {
  return { ...decision, outdated: false, outdatedReason: null };
}

/** Guests see decisions by name alone. */
export function redactDecisions(decisions: Decision[], caller: Caller): Decision[] {
  if (caller.kind !== "guest") return decisions;
  return decisions.map((decision) => ({ ...decision, reviewerEmail: undefined }));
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

function selectDecisions(database: Knex, projectId: string): Knex.QueryBuilder {
  return database("decisions")
    .join("versions", "versions.id", "decisions.versionId")
    .join("assets", "assets.id", "versions.assetId")
    .where("decisions.projectId", projectId)
    .select("decisions.*", "assets.withdrawnAt");
}

function addOutdatedReasons(decisions: ListedDecision[], review: ProjectReview): Decision[] {
  const standingIds = new Set(evaluateReview(review).standingDecisions.map(({ id }) => id));
  return decisions.map((decision) =>
    standingIds.has(decision.id)
      ? toStandingDecision(decision)
      : { ...decision, outdated: true, outdatedReason: getOutdatedReason(decision, review) },
  );
}

/** All of a project's decisions, oldest first, with their deciders' addresses. */
export async function loadDecisions(database: Knex, projectId: string): Promise<Decision[]> {
  const decisions = await selectDecisions(database, projectId).orderBy("decisions.sequence");
  return addOutdatedReasons(decisions, await loadReview(database, projectId));
}

export async function listDecisions(
  { database }: Services,
  { caller, grant: { projectId }, query }: ApiRequest<"listDecisions">,
): Promise<List<Decision>> {
  const visibleDecisions = selectDecisions(database, projectId);
  if (caller.kind === "guest") visibleDecisions.whereNull("assets.withdrawnAt");
  const page = await paginateQuery<ListedDecision>(visibleDecisions, {
    ...query,
    orderBy: ["decisions.sequence"],
  });
  const decisions = addOutdatedReasons(page.items, await loadReview(database, projectId));
  return { ...page, items: redactDecisions(decisions, caller) };
}
