import { memoize } from "es-toolkit";
import type { RecordedEvent, Write } from "../../writes/write.ts";
import { findConnections, toCaller, type Connection } from "../connections/connection.ts";
import { queueDelivery } from "../deliveries/queue-delivery.ts";
import { queueWriteBack } from "../stores/write-back.ts";
import { buildWebhookEvent, loadWebhookProject } from "./webhook-event.ts";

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

function isProjectEvent(event: RecordedEvent): event is RecordedEvent & { projectId: string } {
  return event.projectId !== null;
}

/** Queues a delivery of each project event for each integration that asked for it. */
export async function publishEvents(write: Write, events: RecordedEvent[]): Promise<void> {
  const findActiveConnections = memoize((workspaceId: string) =>
    findConnections(write, { workspaceId, active: true }),
  );
  const loadProject = memoize((projectId: string) => loadWebhookProject(write, projectId));

  for (const event of events.filter(isProjectEvent)) {
    for (const connection of await findActiveConnections(event.workspaceId)) {
      if (connection.kind === "store") await queueWriteBack(write, { connection, event });
      if (!isSubscribed(connection, event) || event.createdAt < connection.createdAt) continue;
      const project = await loadProject(event.projectId);
      const webhookEvent = buildWebhookEvent(write, {
        event,
        project,
        caller: toCaller(connection),
      });
      await queueDelivery(write, {
        integrationId: connection.id,
        direction: "out",
        topic: event.type,
        summary: `${project.name}: ${webhookEvent.data.summary}`,
        payload: JSON.stringify(webhookEvent),
      });
    }
  }
}
