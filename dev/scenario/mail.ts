import type { MailMessage } from "@cropmark/server/mail/mail-sender";
import { waitUntil } from "./wait-until.ts";

/** A server whose outgoing mail can be read: the dev server, or one that a test started. */
export interface RunningServer {
  url: string;
  sentMail: MailMessage[];
}

interface MailFilter {
  to: string;
  /** Tested against the subject and the text part. */
  matching?: RegExp;
  /** Skips earlier mail. Pass `sentMail.length` from before the action that sends this one. */
  fromIndex?: number;
}

/** Gives the newest mail that passes the filter. */
export function waitForMail(
  server: RunningServer,
  { to, matching = /^/, fromIndex = 0 }: MailFilter,
): Promise<MailMessage> {
  return waitUntil(`mail to ${to} matching ${matching}`, () =>
    server.sentMail
      .slice(fromIndex)
      .findLast((mail) => mail.to === to && matching.test(`${mail.subject}\n${mail.text}`)),
  );
}

export const CODE_PATTERN = /(?<=^|\s)\d{8}(?=\s|$)/;

function extractMatch(mail: MailMessage, pattern: RegExp): string {
  const match = pattern.exec(mail.text);
  if (!match) throw new Error(`Mail "${mail.subject}" does not match ${pattern}`);
  return match[0];
}

export function extractCode(mail: MailMessage): string {
  return extractMatch(mail, CODE_PATTERN);
}

/** Gives the first URL in the text part whose path starts with `pathPrefix`. */
export function extractLink(mail: MailMessage, pathPrefix = "/"): string {
  return extractMatch(mail, new RegExp(`https?://[^/\\s]+${pathPrefix}\\S*`));
}

export function extractReviewToken(mail: MailMessage): string {
  return new URL(extractLink(mail, "/review/")).pathname.replace("/review/", "");
}
