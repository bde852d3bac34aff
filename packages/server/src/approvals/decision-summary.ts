import type { DecisionSummary } from "@cropmark/contract/approvals/schemas";
import { evaluateReview } from "@cropmark/contract/approvals/status";
import { partition } from "es-toolkit";
import type { Caller } from "../access/callers.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { redactDecisions, toStandingDecision } from "./list-decisions.ts";
import { loadReview } from "./load-review.ts";
import type { DecisionRow } from "./tables.ts";

/** A decision that someone else made under the caller's typed address is not the caller's. */
function isOwnDecision(caller: Caller, decision: DecisionRow): boolean {
  if (decision.deciderId === caller.id) return true;
  const hasProvenAddress =
    caller.kind === "user" || (caller.kind === "guest" && caller.confirmedAt !== null);
  return (
    hasProvenAddress && decision.confirmation !== "none" && decision.reviewerEmail === caller.email
  );
}

export async function getDecisionSummary(
  { database }: Services,
  { caller, grant }: ApiRequest<"getDecisionSummary">,
): Promise<DecisionSummary> {
  const review = await loadReview(database, grant.projectId);
  const [ownDecisions, otherDecisions] = partition(
    evaluateReview(review).standingDecisions,
    (decision) => isOwnDecision(caller, decision),
  );
  const versionIds = review.files.map((file) => file.versionId);
  const openMarks = database("annotations")
    .whereIn("versionId", versionIds)
    .where({ resolved: false, deletedAt: null })
    .groupBy("versionId");
  if (caller.kind === "guest") openMarks.where({ teamOnly: false });

  return {
    ownDecisions: redactDecisions(ownDecisions.map(toStandingDecision), caller),
    otherDecisions: redactDecisions(otherDecisions.map(toStandingDecision), caller),
    openMarkCounts: await openMarks.select("versionId").count<DecisionSummary["openMarkCounts"]>(),
  };
}
