export interface MailMessage {
  /** One address: an SMTP server can refuse some of several recipients without an error. */
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
  /** Accepts the one-click unsubscribe POST of RFC 8058. */
  unsubscribeUrl?: string;
}

export interface MailSender {
  /** Throws MailRejectedError for a permanent refusal. Any other error is worth a retry. */
  send(message: MailMessage): Promise<void>;
}

export class MailRejectedError extends Error {
  override name = "MailRejectedError";
}
