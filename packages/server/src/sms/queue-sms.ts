import { z } from "zod";
import { defineJob } from "../jobs/job.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import type { SmsMessage } from "./sms-sender.ts";

const payloadSchema = z.object({ to: z.string(), encryptedText: z.string() });

// Every text holds a code, and seven attempts span its ten minutes.
export const sendSmsJob = defineJob({ name: "send-sms", payload: payloadSchema, maxAttempts: 7 });

export function queueSms(write: Write, { to, text }: SmsMessage): void {
  write.queueJob(sendSmsJob, { to, encryptedText: write.cipher.encrypt(text) });
}

export async function sendQueuedSms(
  { smsSender, cipher }: Services,
  { to, encryptedText }: z.infer<typeof payloadSchema>,
): Promise<void> {
  if (!smsSender) throw new Error("SMS_GATEWAY is not set for this worker");
  await smsSender.send({ to, text: cipher.decrypt(encryptedText) });
}
