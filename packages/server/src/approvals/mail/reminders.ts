import { evaluateReview, isUnansweredRequest } from "@cropmark/contract/approvals/status";
import { uniq } from "es-toolkit";
import type { Knex } from "knex";
import type { Write } from "../../writes/write.ts";
import { loadReview } from "../load-review.ts";
import { sendRemindersJob } from "./jobs.ts";
import { notifyReviewer } from "./notify-reviewer.ts";
import { getNextReminderTime, MAX_REMINDER_COUNT, MIN_SILENCE_MS } from "./reminder-schedule.ts";

interface SilentReviewer {
  id: string;
  projectId: string;
  silentSince: string;
  reminderCount: number;
  dueDate: string | null;
}

async function findOverdueReviewers(
  database: Knex,
  filter: { projectId?: string },
): Promise<SilentReviewer[]> {
  const now = Date.now();
  const reviewers = await database("reviewers")
    .join("projects", "projects.id", "reviewers.projectId")
    .join("workspaces", "workspaces.id", "projects.workspaceId")
    .where({ ...filter, isAwaited: true, isHeld: false, remindersEnabled: true })
    .whereNot({ status: "archived" })
    .where("reminderCount", "<", MAX_REMINDER_COUNT)
    .where("silentSince", "<=", new Date(now - MIN_SILENCE_MS))
    .select<SilentReviewer[]>(
      "reviewers.id",
      "projectId",
      "silentSince",
      "reminderCount",
      "dueDate",
    );
  return reviewers.filter((reviewer) => getNextReminderTime(reviewer) <= now);
}

export async function queueDueReminders(write: Write): Promise<void> {
  const reviewers = await findOverdueReviewers(write.database, {});
  for (const projectId of uniq(reviewers.map((reviewer) => reviewer.projectId))) {
    write.queueJob(sendRemindersJob, { projectId }, { jobKey: `reminders:${projectId}` });
  }
}

/** Skips a reviewer who has requested changes since the latest upload. */
export async function sendDueReminders(
  write: Write,
  { projectId }: { projectId: string },
): Promise<void> {
  const overdueReviewers = await findOverdueReviewers(write.database, { projectId });
  const overdueIds = new Set(overdueReviewers.map(({ id }) => id));
  const review = await loadReview(write.database, projectId);
  // A skipped reminder counts too, or its reviewer would be found again every hour.
  await write
    .database("reviewers")
    .whereIn("id", [...overdueIds])
    .update({ silentSince: new Date().toISOString() })
    .increment("reminderCount");
  const { reviewers, standingDecisions } = evaluateReview(review);
  const requesterIds = new Set(
    standingDecisions
      .filter((decision) => isUnansweredRequest(decision, review))
      .map(({ reviewerId }) => reviewerId),
  );
  for (const reviewer of reviewers) {
    if (overdueIds.has(reviewer.id) && reviewer.isStepOpen && !requesterIds.has(reviewer.id)) {
      await notifyReviewer(write, { review, reviewer, purpose: "reminder" });
    }
  }
}
