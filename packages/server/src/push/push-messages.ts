import { z } from "zod";
import { defineJob } from "../jobs/job.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import type { PushMessage } from "./push-sender.ts";
import { getPushSenders } from "./senders.ts";

/** Both providers refuse a payload above 4 kB. */
const MAX_TEXT_CODE_POINTS = 240;

const payloadSchema = z.object({
  sessionId: z.string(),
  message: z.object({ title: z.string(), body: z.string(), path: z.string() }),
});

export const sendPushJob = defineJob({
  name: "send-push",
  payload: payloadSchema,
  pool: "delivery",
  maxAttempts: 5,
});

function truncateText(text: string): string {
  return Array.from(text).slice(0, MAX_TEXT_CODE_POINTS).join("");
}

/** Queues each message for every device of its user. Does nothing without push credentials. */
export async function queuePushMessages(
  write: Write,
  messages: (PushMessage & { userId: string })[],
): Promise<void> {
  const platforms = [...getPushSenders(write.settings.phoneApp).keys()];
  if (platforms.length === 0) return;
  const devices = await write
    .database("pushDevices")
    .join("sessions", "sessions.id", "pushDevices.sessionId")
    .whereIn("platform", platforms)
    .whereIn(
      "userId",
      messages.map(({ userId }) => userId),
    )
    .select("sessionId", "userId");

  for (const { sessionId, userId } of devices) {
    for (const { title, body, path } of messages.filter((message) => message.userId === userId)) {
      write.queueJob(sendPushJob, {
        sessionId,
        message: { title: truncateText(title), body: truncateText(body), path },
      });
    }
  }
}

export async function sendPushMessage(
  { database, settings }: Services,
  { sessionId, message }: z.infer<typeof payloadSchema>,
): Promise<void> {
  const device = await database("pushDevices").where({ sessionId }).first();
  if (!device) return;
  const { platform, deviceToken } = device;
  const result = await getPushSenders(settings.phoneApp).get(platform)?.send(deviceToken, message);
  if (result === "unregistered") await database("pushDevices").where({ deviceToken }).delete();
}
