import { evaluateReview, type ReviewOutcome } from "@cropmark/contract/approvals/status";
import type { Knex } from "knex";
import { updateProjectRow } from "../projects/project-rows.ts";
import { requestApprovalReport } from "../reports/request-report.ts";
import type { Write } from "../writes/write.ts";
import { loadReview, type ProjectReview } from "./load-review.ts";
import { scheduleDueMail } from "./mail/due-mail.ts";
import { moveToFinalStage, returnToPreviousStage } from "./move-card.ts";

type Outcome = ReviewOutcome<ProjectReview>;

interface Evaluation {
  review: ProjectReview;
  outcome: Outcome;
}

// Reminders start afresh whenever a reviewer becomes awaited.
const STORE_PROGRESS_SQL = `
  with updated_assets as (
    update assets set status = file.status
    from json_to_recordset(:files) as file ("assetId" uuid, status text)
    where assets.id = file."assetId" and assets.status <> file.status
  )
  update reviewers
  set is_awaited = reviewer."isAwaited", reminder_count = 0, silent_since = clock_timestamp()
  from json_to_recordset(:reviewers) as reviewer (id uuid, "isAwaited" boolean)
  where reviewers.id = reviewer.id and reviewers.is_awaited <> reviewer."isAwaited"`;

async function storeOutcome(database: Knex, { review, outcome }: Evaluation): Promise<void> {
  const requiredReviewers = outcome.reviewers.filter((reviewer) => reviewer.isRequired);
  await updateProjectRow(database, {
    id: review.project.id,
    status: outcome.status,
    requiredReviewerCount: requiredReviewers.length,
    approvedReviewerCount: requiredReviewers.filter(({ state }) => state === "approved").length,
  });
  await database.raw(STORE_PROGRESS_SQL, {
    files: JSON.stringify(outcome.files, ["assetId", "status"]),
    reviewers: JSON.stringify(outcome.reviewers, ["id", "isAwaited"]),
  });
}

function recordApproval(write: Write, { review, outcome }: Evaluation): void {
  write.recordEvent(review.scope, {
    type: "project.approved",
    payload: {
      versions: review.files,
      reviewers: outcome.reviewers
        .filter((reviewer) => reviewer.isRequired)
        .map((reviewer) => ({ reviewerId: reviewer.id, reviewerName: reviewer.name })),
      decisionIds: outcome.standingDecisions.map((decision) => decision.id),
    },
  });
}

export interface RefreshOptions {
  /** Leaves the card where it is when approval is lost, because a person has just moved it. */
  keepStage?: boolean;
}

/**
 * Stores the status that follows from the project's files, reviewers and decisions, and moves its
 * card when approval is gained or lost. Hold the project's row lock.
 */
export async function refreshProjectStatus(
  write: Write,
  projectId: string,
  { keepStage = false }: RefreshOptions = {},
): Promise<void> {
  const review = await loadReview(write.database, projectId);
  const { project, scope } = review;
  if (project.status === "archived") return;

  const outcome = evaluateReview(review);
  await storeOutcome(write.database, { review, outcome });
  scheduleDueMail(write, { review, reviewers: outcome.reviewers });

  const { status } = outcome;
  if (status === project.status) return;
  if (status === "approved") {
    recordApproval(write, { review, outcome });
    await moveToFinalStage(write, project);
    await requestApprovalReport(write, projectId);
    return;
  }
  if (status === "changes_requested") {
    write.recordEvent(scope, { type: "project.changes_requested", payload: {} });
  }
  if (project.status === "approved") {
    write.recordEvent(scope, { type: "project.approval_lost", payload: { status } });
    if (!keepStage) await returnToPreviousStage(write, project);
  }
}
