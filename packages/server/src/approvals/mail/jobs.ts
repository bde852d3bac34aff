import { z } from "zod";
import { defineJob } from "../../jobs/job.ts";

const projectPayload = z.object({ projectId: z.string() });

export const sendInvitationsJob = defineJob({ name: "send-invitations", payload: projectPayload });

export const sendNoticesJob = defineJob({ name: "send-review-notices", payload: projectPayload });

export const findDueRemindersJob = defineJob({ name: "find-due-reminders", payload: z.object({}) });

export const sendRemindersJob = defineJob({ name: "send-reminders", payload: projectPayload });
