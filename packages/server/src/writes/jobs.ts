import { z } from "zod";
import { defineJob } from "../jobs/job.ts";

export const dispatchPendingEventsJob = defineJob({
  name: "dispatch-pending-events",
  payload: z.object({}),
});

export const dispatchEventsJob = defineJob({
  name: "dispatch-events",
  payload: z.object({ key: z.string(), eventIds: z.array(z.string()) }),
  maxAttempts: 25,
});

export const deleteExpiredReceiptsJob = defineJob({
  name: "delete-expired-receipts",
  payload: z.object({}),
});
