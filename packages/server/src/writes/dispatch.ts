import { randomUUID } from "node:crypto";
import { chunk } from "es-toolkit";
import { runPrepared } from "../database/rows.ts";
import type { Services } from "../services.ts";
import { dispatchEventsJob } from "./jobs.ts";
import { runJobWrite } from "./run-write.ts";
import type { EventSubscriber } from "./subscribers.ts";
import type { RecordedEvent, Write } from "./write.ts";

const BATCH_SIZE = 500;

const TAKE_PENDING_SQL = `
  delete from pending_events where sequence = any(array(
    select sequence from pending_events order by sequence limit ${BATCH_SIZE} for update skip locked
  ))
  returning event_id`;

interface Dispatch {
  eventIds: string[];
  subscribers: EventSubscriber[];
}

async function notifySubscribers(write: Write, { eventIds, subscribers }: Dispatch): Promise<void> {
  const events = await write
    .database("activityEvents")
    .whereRaw("id = any(?)", [eventIds])
    .orderBy("sequence")
    .select<RecordedEvent[]>();
  for (const subscriber of subscribers) await subscriber(write, events);
}

/** Removes one batch from `pending_events` if `consume` succeeds, and returns the batch's size. */
function consumeBatch(
  services: Services,
  consume: (write: Write, eventIds: string[]) => Promise<void> | void,
): Promise<number> {
  return runJobWrite(services, async (write) => {
    const query = write.database.raw(TAKE_PENDING_SQL);
    const rows = await runPrepared<{ eventId: string }>("takePendingEvents", query);
    const eventIds = rows.map((row) => row.eventId);
    if (eventIds.length > 0) await consume(write, eventIds);
    return eventIds.length;
  });
}

function queueSeparateDispatches(write: Write, eventIds: string[]): void {
  for (const id of eventIds)
    write.queueJob(dispatchEventsJob, { key: randomUUID(), eventIds: [id] });
}

/** A batch that fails is split into one job per event, so that one bad event delays no other. */
export async function dispatchPendingEvents(
  services: Services,
  subscribers: EventSubscriber[],
): Promise<void> {
  let eventCount = BATCH_SIZE;
  while (eventCount === BATCH_SIZE) {
    try {
      eventCount = await consumeBatch(services, (write, eventIds) =>
        notifySubscribers(write, { eventIds, subscribers }),
      );
    } catch (error) {
      services.logger.warn({ err: error }, "event batch failed; dispatching its events separately");
      eventCount = await consumeBatch(services, queueSeparateDispatches);
    }
  }
}

/**
 * For events that a write inserted in bulk, without `recordEvent`. Their batches run one at a time
 * beside `pending_events`, so that they delay no other event.
 */
export function queueBulkDispatch(
  write: Write,
  { workspaceId, eventIds }: { workspaceId: string; eventIds: string[] },
): void {
  const queueName = `${dispatchEventsJob.name}:${workspaceId}`;
  for (const batch of chunk(eventIds, BATCH_SIZE))
    write.queueJob(dispatchEventsJob, { key: randomUUID(), eventIds: batch }, { queueName });
}

export function dispatchEvents(
  services: Services,
  { key, ...dispatch }: Dispatch & { key: string },
): Promise<void> {
  return runJobWrite(services, (write) => notifySubscribers(write, dispatch), { key });
}
