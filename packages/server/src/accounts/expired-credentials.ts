import { z } from "zod";
import { defineJob } from "../jobs/job.ts";
import type { Services } from "../services.ts";

export const deleteExpiredCredentialsJob = defineJob({
  name: "delete-expired-credentials",
  payload: z.object({}),
});

export async function deleteExpiredCredentials({ database }: Services): Promise<void> {
  for (const table of ["verificationCodes", "sessionTokens"] as const) {
    await database(table).where("expiresAt", "<", database.fn.now()).delete();
  }
  await database("sessions")
    .whereNotExists(database("sessionTokens").where("sessionId", database.ref("sessions.id")))
    .delete();
}
