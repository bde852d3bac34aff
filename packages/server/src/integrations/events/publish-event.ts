import type { EventType } from "@cropmark/contract/event-table";
import type { RecordedEvent, Write } from "../../writes/write.ts";
import { findConnections, toCaller, type Connection } from "../connections/connection.ts";
import { queueDelivery } from "../deliveries/queue-delivery.ts";
import { queueWriteBack } from "../stores/write-back.ts";
import { buildWebhookEvent } from "./webhook-event.ts";

function isSubscribed({ kind, config }: Connection, type: EventType): boolean {
  if (kind === "chat") return config.events.some((candidate) => candidate === type);
  return (
    kind === "automation" && config.direction === "out" && (config.events?.includes(type) ?? true)
  );
}

/** Queues a delivery of a project's event for each integration that asked for it. */
export async function publishEvent(write: Write, recordedEvent: RecordedEvent): Promise<void> {
  const { workspaceId, projectId, type, createdAt } = recordedEvent;
  if (projectId === null) return;
  const event = { ...recordedEvent, projectId };
  for (const connection of await findConnections(write, { workspaceId, active: true })) {
    if (connection.kind === "store") await queueWriteBack(write, { connection, event });
    if (!isSubscribed(connection, type) || createdAt < connection.createdAt) continue;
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
