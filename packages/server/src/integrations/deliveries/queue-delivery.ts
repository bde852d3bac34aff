import { randomUUID } from "node:crypto";
import { directionSchema } from "@cropmark/contract/integrations/configs";
import { z } from "zod";
import { runPrepared } from "../../database/rows.ts";
import { addJob } from "../../jobs/add-jobs.ts";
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
  await addJob(database, job);
}

// A drain that is far behind will reach the new row anyway, so a burst adds no job for each row.
const INSERT_DELIVERY_SQL = `
  insert into deliveries as inserted
    (id, integration_id, direction, topic, summary, deduplication_key, encrypted_payload)
  values (?, ?, ?, ?, ?, ?, ?)
  on conflict do nothing
  returning exists (
    select from deliveries
    where integration_id = inserted.integration_id and direction = inserted.direction
      and state = 'queued' and next_attempt_at <= now()
    order by sequence desc offset 20
  ) as has_backlog`;

export async function queueDelivery(services: Services, delivery: NewDelivery): Promise<void> {
  const { integrationId, direction, topic, summary = null, deduplicationKey = null } = delivery;
  const encryptedPayload = services.cipher.encrypt(delivery.payload);
  const values = [integrationId, direction, topic, summary, deduplicationKey, encryptedPayload];
  const insert = services.database.raw(INSERT_DELIVERY_SQL, [randomUUID(), ...values]);
  const [inserted] = await runPrepared<{ hasBacklog: boolean }>("insertDelivery", insert);
  if (inserted && !inserted.hasBacklog) await scheduleDrain(services, delivery);
}
