import { createTransport } from "nodemailer";
import { z } from "zod";
import type { Settings } from "../settings.ts";
import { MailRejectedError, type MailMessage, type MailSender } from "./mail-sender.ts";

const DEFAULT_TIMEOUTS_MS = {
  connectionTimeout: 15_000,
  greetingTimeout: 15_000,
  socketTimeout: 60_000,
};

// A 5xx reply to STARTTLS, AUTH or MAIL FROM means wrong settings, so that mail stays queued.
const permanentRefusalSchema = z.object({
  command: z.enum(["RCPT TO", "DATA"]),
  responseCode: z.number().min(500),
  response: z.string(),
});

function addDefaultTimeouts(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  for (const [name, timeoutMs] of Object.entries(DEFAULT_TIMEOUTS_MS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(timeoutMs));
  }
  return url.href;
}

function buildHeaders({ unsubscribeUrl }: MailMessage): Record<string, string> {
  const headers = { "Auto-Submitted": "auto-generated" };
  if (unsubscribeUrl === undefined) return headers;
  return {
    ...headers,
    "List-Unsubscribe": `<${unsubscribeUrl}>`,
    "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
  };
}

export function createSmtpSender(settings: Pick<Settings, "smtpUrl" | "mailFrom">): MailSender {
  const transport = createTransport(addDefaultTimeouts(settings.smtpUrl));

  async function send(message: MailMessage): Promise<void> {
    const { to, replyTo, subject, text, html } = message;
    try {
      await transport.sendMail({
        from: settings.mailFrom,
        // The object form keeps nodemailer from parsing the address as a list.
        to: { name: "", address: to },
        replyTo,
        subject,
        text,
        html,
        // Mail clients show inline attachments, but most ignore `data:` URLs.
        attachDataUrls: true,
        headers: buildHeaders(message),
      });
    } catch (error) {
      const refusal = permanentRefusalSchema.safeParse(error);
      if (!refusal.success) throw error;
      throw new MailRejectedError(refusal.data.response, { cause: error });
    }
  }

  return { send };
}
