import { clamp } from "es-toolkit";
import { DAY_MS, MINUTE_MS } from "../durations.ts";
import type { Services } from "../services.ts";
import { runJobWrite } from "../writes/run-write.ts";
import type { Write } from "../writes/write.ts";
import { embedImage } from "./embed-image.ts";
import { MailRejectedError } from "./mail-sender.ts";
import { type QueuedMail, sendMailJob } from "./queue-mail.ts";
import type { OutgoingMailRow } from "./tables.ts";

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
// RFC 5321 asks a sender to keep trying for at least four days.
const MAX_QUEUE_AGE_MS = 4 * DAY_MS;

// The queue's own back-off grows to six hours, which would hold mail long after an outage ends.
async function recordFailure(
  write: Write,
  failure: { mail: OutgoingMailRow; error: Error },
): Promise<void> {
  const { mail, error } = failure;
  const ageMs = Date.now() - Date.parse(mail.createdAt);
  const mailRow = write.database("outgoingMails").where({ id: mail.id });
  if (error instanceof MailRejectedError || ageMs > MAX_QUEUE_AGE_MS) {
    await mailRow.update({ state: "failed", lastError: error.message, encryptedMessage: null });
    return;
  }
  await mailRow.update({ lastError: error.message });
  const delayMs = clamp(ageMs / 2, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
  write.queueJob(
    sendMailJob,
    { mailId: mail.id },
    { runAt: new Date(Date.now() + delayMs), priority: 1 },
  );
}

export async function sendQueuedMail(
  services: Services,
  { mailId }: { mailId: string },
): Promise<void> {
  const { database, cipher, mailSender, logger } = services;
  const mail = await database("outgoingMails").where({ id: mailId }).first();
  if (!mail?.encryptedMessage) return;
  try {
    const queuedMail: QueuedMail = JSON.parse(cipher.decrypt(mail.encryptedMessage));
    await mailSender.send(await embedImage(services, queuedMail));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    logger.warn({ mailId, reason: error.message }, "sending mail failed");
    await runJobWrite(services, (write) => recordFailure(write, { mail, error }));
    return;
  }
  await database("outgoingMails").where({ id: mailId }).update({
    state: "sent",
    sentAt: new Date().toISOString(),
    lastError: null,
    encryptedMessage: null,
  });
}
