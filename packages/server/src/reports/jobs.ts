import { idSchema } from "@cropmark/contract/http/fields";
import { z } from "zod";
import { defineJob } from "../jobs/job.ts";

export const buildReportJob = defineJob({
  name: "build-report",
  payload: z.object({ reportId: idSchema }),
  pool: "report",
  maxAttempts: 15,
});
