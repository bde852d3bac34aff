import { setTimeout as sleep } from "node:timers/promises";
import type { Services } from "../../services.ts";
import { runJobWrite } from "../../writes/run-write.ts";
import { applyImport } from "../automation/apply-import.ts";
import { sendWebhook } from "../automation/send-webhook.ts";
import { postToChat } from "../chat/post-to-chat.ts";
import { findConnections, type Connection } from "../connections/connection.ts";
import { processOrderDelivery } from "../stores/process-order.ts";
import { writeBackResult } from "../stores/write-back.ts";
import type { DeliveryRow } from "../tables.ts";
import type { DeliveryResult } from "./delivery-attempt.ts";
import { toFailure } from "./failures.ts";
import { scheduleDrain, type DeliveryQueue } from "./queue-delivery.ts";
import { recordFailure, recordSuccess } from "./record-outcome.ts";

// A long queue yields its worker this often, which also lets the server shut down.
const TIME_SLICE_MS = 2000;

function runHandler(
  services: Services,
  { delivery, connection }: { delivery: DeliveryRow; connection: Connection },
): Promise<DeliveryResult> {
  const attempt = { ...delivery, payload: services.cipher.decrypt(delivery.encryptedPayload) };
  const isIncoming = delivery.direction === "in";
  switch (connection.kind) {
    case "chat":
      return postToChat(services, { ...attempt, connection });
    case "automation":
      return (isIncoming ? applyImport : sendWebhook)(services, { ...attempt, connection });
    case "store":
      return (isIncoming ? processOrderDelivery : writeBackResult)(services, {
        ...attempt,
        connection,
      });
    case "api_key":
      throw new Error(`Delivery ${delivery.id} belongs to an API key, which has no handler`);
  }
}

function findDueDelivery(
  { database }: Services,
  queue: DeliveryQueue,
): Promise<DeliveryRow | undefined> {
  return database("deliveries")
    .where({ ...queue, state: "queued" })
    .where("nextAttemptAt", "<=", database.fn.now())
    .orderBy("sequence")
    .first();
}

/** Attempts a queue's due deliveries in order. One that awaits a retry does not block the rest. */
export async function drainDeliveries(services: Services, queue: DeliveryQueue): Promise<void> {
  const deadline = Date.now() + TIME_SLICE_MS;
  while (Date.now() < deadline) {
    const delivery = await findDueDelivery(services, queue);
    if (!delivery) return;
    const [connection] = await findConnections(services, { id: queue.integrationId, active: true });
    if (!connection) return;

    const resumeAt = new Date((queue.direction === "out" && connection.pausedUntil) || 0);
    const pauseMs = resumeAt.getTime() - Date.now();
    if (pauseMs > TIME_SLICE_MS) return scheduleDrain(services, { ...queue, runAt: resumeAt });
    if (pauseMs > 0) await sleep(pauseMs);

    try {
      const result = await runHandler(services, { delivery, connection });
      await recordSuccess(services, { ...result, delivery });
    } catch (error) {
      const failure = toFailure(services, error);
      await runJobWrite(services, (write) =>
        recordFailure(write, { delivery, integration: connection, failure }),
      );
    }
  }
  await scheduleDrain(services, queue);
}
