import { appendFileSync, readFileSync } from "node:fs";
import type { MailMessage, MailSender } from "@cropmark/server/mail/mail-sender";
import type { SmsSender } from "@cropmark/server/sms/sms-sender";

export interface InboxMessage extends MailMessage {
  receivedAt: string;
}

export interface Inbox {
  messages: InboxMessage[];
  mailSender: MailSender;
  smsSender: SmsSender;
}

/** Stand-ins for mail and SMS. They send nothing, and append each message to `filePath`. */
export function createInbox(filePath: string): Inbox {
  const messages: InboxMessage[] = readFileSync(filePath, { encoding: "utf8", flag: "a+" })
    .split("\n")
    .filter((line) => line !== "")
    .map((line) => JSON.parse(line));

  async function storeMessage(content: MailMessage): Promise<void> {
    const message = { ...content, receivedAt: new Date().toISOString() };
    appendFileSync(filePath, `${JSON.stringify(message)}\n`);
    messages.push(message);
  }

  return {
    messages,
    mailSender: { send: storeMessage },
    smsSender: { send: ({ to, text }) => storeMessage({ to, subject: `SMS: ${text}`, text }) },
  };
}
