import { randomUUID } from "node:crypto";
import { directionSchema } from "@cropmark/contract/integrations/configs";
import { z } from "zod";
import { runPrepared } from "../../database/rows.ts";
import { buildAddJobsQuery } from "../../jobs/add-jobs.ts";
import { createQueuedJob, defineJob } from "../../jobs/job.ts";
import type { Services } from "../../services.ts";

export const TEST_TOPIC = "test";

/** One integration's deliveries in one direction. They are processed one at a time, oldest first. */
const deliveryQueueSchema = z.object({ integrationId: z.string(), direction: directionSchema });

export type DeliveryQueue = z.infer<typeof deliveryQueueSchema>;

export interface NewDelivery extends DeliveryQueue {
  topic: string;
  payload: string;
  summary?: string;
  /** A second delivery with the same key is dropped. */
  deduplicationKey?: string;
}

export const drainDeliveriesJob = defineJob({
  name: "drain-deliveries",
  payload: deliveryQueueSchema,
  pool: "delivery",
});

/** The queue name gives a slow receiver at most one worker. */
export async function scheduleDrain(
  { database }: Services,
  { integrationId, direction, runAt }: DeliveryQueue & { runAt?: Date },
): Promise<void> {
  const queueName = `deliveries:${integrationId}:${direction}`;
  const job = createQueuedJob(
    drainDeliveriesJob,
    { integrationId, direction },
    { queueName, runAt },
  );
  await runPrepared("addJobs", buildAddJobsQuery(database, [job]));
}

/** Gives the delivery's id, or undefined for a duplicate. Follow it with `scheduleDrain`. */
export async function insertDelivery(
  { database, cipher }: Services,
  delivery: NewDelivery,
): Promise<string | undefined> {
  const {
    integrationId,
    direction,
    topic,
    payload,
    summary = null,
    deduplicationKey = null,
  } = delivery;
  const query = database.raw(
    `insert into deliveries
       (id, integration_id, direction, topic, summary, deduplication_key, encrypted_payload)
     values (?, ?, ?, ?, ?, ?, ?) on conflict do nothing returning id`,
    [
      randomUUID(),
      integrationId,
      direction,
      topic,
      summary,
      deduplicationKey,
      cipher.encrypt(payload),
    ],
  );
  const [row] = await runPrepared<{ id: string }>("insertDelivery", query);
  return row?.id;
}

export async function queueDelivery(services: Services, delivery: NewDelivery): Promise<void> {
  if (await insertDelivery(services, delivery)) await scheduleDrain(services, delivery);
}
