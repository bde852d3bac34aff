import { truncateText } from "@cropmark/contract/truncate-text";
import { z } from "zod";
import { defineJob } from "../jobs/job.ts";
import {
  type SelectedNotification,
  selectNotifications,
  toNotification,
} from "../notifications/notification-query.ts";
import { formatHeadline, formatLocation } from "../notifications/wording.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import type { PushMessage } from "./push-sender.ts";
import { getPushSenders } from "./senders.ts";

/** Both providers refuse a payload above 4 kB. */
const MAX_TEXT_CODE_POINTS = 240;

const payloadSchema = z.object({ sessionId: z.string(), notificationId: z.string() });

export const sendPushJob = defineJob({
  name: "send-push",
  payload: payloadSchema,
  pool: "delivery",
  maxAttempts: 5,
});

/** Queues each notification for every device of its recipient. Does nothing without credentials. */
export async function queuePushMessages(write: Write, notificationIds: string[]): Promise<void> {
  const platforms = [...getPushSenders(write.settings.phoneApp).keys()];
  if (platforms.length === 0) return;
  const deliveries = await write
    .database("notifications")
    .join("sessions", "sessions.userId", "notifications.recipientId")
    .join("pushDevices", "pushDevices.sessionId", "sessions.id")
    .whereIn("notifications.id", notificationIds)
    .whereIn("platform", platforms)
    .select("sessionId", "notifications.id as notificationId");
  for (const delivery of deliveries) write.queueJob(sendPushJob, delivery);
}

/** Returns null once the notification is read or deleted, or its recipient has lost access. */
async function findPushMessage(
  services: Services,
  notificationId: string,
): Promise<PushMessage | null> {
  const row: SelectedNotification | undefined = await selectNotifications(services.database)
    .where({ "notifications.id": notificationId, read: false })
    .first();
  if (!row) return null;
  const notification = toNotification(services, row);
  return {
    title: truncateText(formatHeadline(notification), MAX_TEXT_CODE_POINTS),
    body: truncateText(
      `${notification.projectName}: ${notification.body ?? formatLocation(notification)}`,
      MAX_TEXT_CODE_POINTS,
    ),
    data: { notificationId, path: notification.path },
  };
}

export async function sendPushMessage(
  services: Services,
  { sessionId, notificationId }: z.infer<typeof payloadSchema>,
): Promise<void> {
  const { database, settings } = services;
  const device = await database("pushDevices").where({ sessionId }).first();
  const message = await findPushMessage(services, notificationId);
  if (!device || !message) return;
  const { platform, deviceToken } = device;
  const result = await getPushSenders(settings.phoneApp).get(platform)?.send(deviceToken, message);
  if (result === "unregistered") await database("pushDevices").where({ deviceToken }).delete();
}
