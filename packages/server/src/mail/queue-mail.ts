import { randomUUID } from "node:crypto";
import { z } from "zod";
import { defineJob } from "../jobs/job.ts";
import type { Write } from "../writes/write.ts";
import type { MailImage } from "./blocks.ts";
import type { MailMessage } from "./mail-sender.ts";

export interface QueuedMail extends MailMessage {
  image?: MailImage;
}

export const sendMailJob = defineJob({
  name: "send-mail",
  payload: z.object({ mailId: z.string() }),
  maxAttempts: 25,
  // Someone may be waiting for a sign-in code behind a backlog of events.
  priority: -1,
});

/** Sends `message` once `write` commits. Returns the id of its `outgoingMails` row. */
export async function queueMail(write: Write, message: QueuedMail): Promise<string> {
  const mailId = randomUUID();
  const encryptedMessage = write.cipher.encrypt(JSON.stringify(message));
  await write.database("outgoingMails").insert({ id: mailId, encryptedMessage });
  write.queueJob(sendMailJob, { mailId });
  return mailId;
}
