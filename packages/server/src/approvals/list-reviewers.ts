import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import { evaluateReview } from "@cropmark/contract/approvals/status";
import type { List } from "@cropmark/contract/http/pagination";
import { compact, groupBy, keyBy } from "es-toolkit";
import type { Knex } from "knex";
import { paginateQuery } from "../database/pagination.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { loadReview } from "./load-review.ts";

/** Gives the reviewers with their progress and mail state, in the order of `reviewerIds`. */
export async function loadReviewers(
  database: Knex,
  { projectId, reviewerIds }: { projectId: string; reviewerIds: string[] },
): Promise<Reviewer[]> {
  const outcome = evaluateReview(await loadReview(database, projectId));
  const reviewersById = keyBy(outcome.reviewers, (reviewer) => reviewer.id);
  const reviewers = compact(reviewerIds.map((id) => reviewersById[id]));
  const decisionsByReviewer = groupBy(outcome.standingDecisions, ({ reviewerId }) => reviewerId);
  const mails = await database("outgoingMails")
    .whereIn("id", compact(reviewers.map((reviewer) => reviewer.lastMailId)))
    .select("id", "state", "lastError", "createdAt");
  const mailsById = keyBy(mails, (mail) => mail.id);

  return reviewers.map((reviewer) => {
    const decisions = decisionsByReviewer[reviewer.id] ?? [];
    const mail = reviewer.lastMailId && mailsById[reviewer.lastMailId];
    const purpose = reviewer.lastMailPurpose;
    return {
      ...reviewer,
      isConfirmed:
        reviewer.confirmedAt !== null &&
        decisions.every((decision) => decision.confirmation !== "none"),
      lastMail:
        mail && purpose
          ? {
              purpose,
              state: mail.state === "queued" && mail.lastError ? "retrying" : mail.state,
              createdAt: mail.createdAt,
            }
          : null,
      decidedAt: decisions.at(-1)?.createdAt ?? null,
      note: decisions.findLast((decision) => decision.note !== null)?.note ?? null,
    };
  });
}

export async function listReviewers(
  { database }: Services,
  { grant: { projectId }, query }: ApiRequest<"listReviewers">,
): Promise<List<Reviewer>> {
  const orderBy = ["step", "createdAt", "id"];
  const page = await paginateQuery<{ id: string }>(
    database("reviewers").where({ projectId, removedAt: null }).select(orderBy),
    { ...query, orderBy },
  );
  const reviewerIds = page.items.map(({ id }) => id);
  return { ...page, items: await loadReviewers(database, { projectId, reviewerIds }) };
}
