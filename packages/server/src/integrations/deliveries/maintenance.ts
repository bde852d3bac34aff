import { z } from "zod";
import { defineJob } from "../../jobs/job.ts";
import type { Services } from "../../services.ts";
import { scheduleDrain, type DeliveryQueue } from "./queue-delivery.ts";

export const resumeDeliveriesJob = defineJob({ name: "resume-deliveries", payload: z.object({}) });

export const deleteOldDeliveriesJob = defineJob({
  name: "delete-old-deliveries",
  payload: z.object({}),
});

/** Covers a process that died between storing a delivery and scheduling its drain. */
export async function resumeDeliveries(services: Services): Promise<void> {
  const queues: DeliveryQueue[] = await services
    .database("deliveries")
    .where({ state: "queued" })
    .whereRaw("next_attempt_at <= now()")
    .distinct("integrationId", "direction");
  for (const queue of queues) await scheduleDrain(services, queue);
}

export async function deleteOldDeliveries({ database }: Services): Promise<void> {
  for (const table of ["deliveries", "urlUploads"]) {
    await database(table).whereRaw("created_at < now() - interval '30 days'").delete();
  }
}
