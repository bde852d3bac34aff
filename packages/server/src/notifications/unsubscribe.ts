import { getUnsubscribePath } from "@cropmark/contract/app-paths";
import { createNotFoundError } from "@cropmark/contract/http/errors";
import { MAIL_TOPICS } from "@cropmark/contract/notifications/schemas";
import { attempt } from "es-toolkit";
import { Router } from "express";
import type { MailBlock } from "../mail/blocks.ts";
import type { Services } from "../services.ts";
import { runJobWrite } from "../writes/run-write.ts";
import { saveMailPreferences } from "./mail-preferences.ts";

/** Keeps a ciphertext that was made for another purpose from working as a token. */
const TOKEN_PREFIX = "unsubscribe:";

interface UnsubscribeParts {
  unsubscribeUrl: string;
  footer: MailBlock;
}

/** The token is the encrypted address, so the link needs no row and reveals nothing in a log. */
export function createUnsubscribeParts(
  { settings, cipher }: Services,
  email: string,
): UnsubscribeParts {
  const url = settings.publicUrl + getUnsubscribePath(cipher.encrypt(TOKEN_PREFIX + email));
  const link = { label: "Unsubscribe or choose what you get", url };
  return { unsubscribeUrl: url, footer: { type: "footer", text: `Sent to ${email}.`, link } };
}

/** Returns the address in an unsubscribe link's token, or throws a 404. */
export function decodeUnsubscribeToken({ cipher }: Services, token: string): string {
  const [, plaintext] = attempt(() => cipher.decrypt(token));
  if (!plaintext?.startsWith(TOKEN_PREFIX)) throw createNotFoundError();
  return plaintext.slice(TOKEN_PREFIX.length);
}

/** Accepts the one-click POST of RFC 8058. A GET of the same URL opens the app's page. */
export function createUnsubscribeRouter(services: Services): Router {
  return Router().post(getUnsubscribePath(":token"), async (request, response) => {
    const email = decodeUnsubscribeToken(services, String(request.params.token));
    await runJobWrite(services, (write) =>
      saveMailPreferences(write, { email, mutedTopics: [...MAIL_TOPICS] }),
    );
    response.type("text").send("You are unsubscribed.");
  });
}
