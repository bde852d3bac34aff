import { requireRow } from "../database/rows.ts";
import { type Feature, handleJob } from "../feature.ts";
import { handleRead, handleWrite } from "../http/handlers.ts";
import { lockProject } from "../projects/project-rows.ts";
import type { Services } from "../services.ts";
import { runJobWrite } from "../writes/run-write.ts";
import type { Write } from "../writes/write.ts";
import { createDecisions } from "./create-decisions.ts";
import { getDecisionSummary } from "./decision-summary.ts";
import { listDecisions } from "./list-decisions.ts";
import { listReviewers } from "./list-reviewers.ts";
import {
  findDueRemindersJob,
  sendInvitationsJob,
  sendNoticesJob,
  sendRemindersJob,
} from "./mail/jobs.ts";
import { queueDueReminders, sendDueReminders } from "./mail/reminders.ts";
import { sendDueInvitations, sendDueNotices } from "./mail/send-due-mail.ts";
import {
  remindReviewer,
  removeReviewer,
  resendInvitation,
  updateReviewer,
} from "./manage-reviewers.ts";
import { assertRemovalAllowed } from "./removal-guard.ts";

type ProjectTask<Context> = (context: Context, payload: { projectId: string }) => Promise<void>;

/** Runs `sendMail` under the project's row lock, unless the project was archived meanwhile. */
function createMailJobHandler(sendMail: ProjectTask<Write>): ProjectTask<Services> {
  return (services, payload) =>
    runJobWrite(services, async (write) => {
      const project = await lockProject(write, payload.projectId);
      if (project.status !== "archived") await sendMail(write, payload);
    });
}

export const approvalsFeature: Feature = {
  routes: [
    handleWrite("createDecision", async (write, request) => {
      const body = { ...request.body, versionIds: [request.body.versionId] };
      return requireRow(await createDecisions(write, { ...request, body }));
    }),
    handleWrite("createDecisionBatch", async (write, request) => ({
      items: await createDecisions(write, request),
      nextCursor: null,
    })),
    handleRead("listDecisions", listDecisions),
    handleRead("getDecisionSummary", getDecisionSummary),
    handleRead("listReviewers", listReviewers),
    handleWrite("updateReviewer", updateReviewer),
    handleWrite("remindReviewer", remindReviewer),
    handleWrite("resendInvitation", resendInvitation),
    handleWrite("removeReviewer", async (write, { grant, params, query, body }) => {
      await assertRemovalAllowed(write, { ...grant, ...query, withoutReviewerId: params.id });
      await removeReviewer(write, { ...grant, ...body, reviewerId: params.id });
    }),
  ],
  jobs: [
    handleJob(sendInvitationsJob, createMailJobHandler(sendDueInvitations)),
    handleJob(sendNoticesJob, createMailJobHandler(sendDueNotices)),
    handleJob(sendRemindersJob, createMailJobHandler(sendDueReminders)),
    handleJob(findDueRemindersJob, (services) => runJobWrite(services, queueDueReminders), {
      cron: "0 * * * *",
    }),
  ],
};
