import { memoize } from "es-toolkit";
import type { RecordedEvent, Write } from "../../writes/write.ts";
import { findConnections, toCaller, type Connection } from "../connections/connection.ts";
import { queueDelivery } from "../deliveries/queue-delivery.ts";
import { queueWriteBack } from "../stores/write-back.ts";
import { buildWebhookEvent } from "./webhook-event.ts";

function isSubscribed({ kind, config }: Connection, { type, payload }: RecordedEvent): boolean {
  if (kind === "chat") {
    // A deleted stage can hold thousands of projects, and a channel takes about one post a second.
    const isBulkMove = type === "project.moved" && payload.isStageDeleted;
    return !isBulkMove && config.events.some((candidate) => candidate === type);
  }
  return (
    kind === "automation" && config.direction === "out" && (config.events?.includes(type) ?? true)
  );
}

async function publishEvent(
  write: Write,
  { recordedEvent, connections }: { recordedEvent: RecordedEvent; connections: Connection[] },
): Promise<void> {
  const { projectId, type, createdAt } = recordedEvent;
  if (projectId === null) return;
  const event = { ...recordedEvent, projectId };
  for (const connection of connections) {
    if (connection.kind === "store") await queueWriteBack(write, { connection, event });
    if (!isSubscribed(connection, event) || createdAt < connection.createdAt) continue;
    const webhookEvent = await buildWebhookEvent(write, { event, caller: toCaller(connection) });
    await queueDelivery(write, {
      integrationId: connection.id,
      direction: "out",
      topic: type,
      summary: `${webhookEvent.data.project.name}: ${webhookEvent.data.summary}`,
      payload: JSON.stringify(webhookEvent),
    });
  }
}

/** Queues a delivery of each project event for each integration that asked for it. */
export async function publishEvents(write: Write, events: RecordedEvent[]): Promise<void> {
  const findActiveConnections = memoize((workspaceId: string) =>
    findConnections(write, { workspaceId, active: true }),
  );
  for (const recordedEvent of events) {
    const connections = await findActiveConnections(recordedEvent.workspaceId);
    await publishEvent(write, { recordedEvent, connections });
  }
}
