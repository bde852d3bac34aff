import { buffer } from "node:stream/consumers";
import type { Services } from "../services.ts";
import { StorageUnavailableError } from "../storage/storage.ts";
import { insertImage } from "./html-layout.ts";
import type { MailMessage } from "./mail-sender.ts";
import type { QueuedMail } from "./queue-mail.ts";

/**
 * Puts the mail's image into the message itself. Unlike a URL, it gives a mail provider's image
 * proxy no credential, and shows where remote images are blocked.
 */
export async function embedImage(
  { storage, logger }: Services,
  { image, ...message }: QueuedMail,
): Promise<MailMessage> {
  if (!image || !message.html) return message;
  try {
    const file = await storage.read(image.storageKey);
    if (!file) return message;
    const jpeg = await buffer(file.stream);
    return { ...message, html: insertImage(message.html, { ...image, jpeg }) };
  } catch (error) {
    if (!(error instanceof StorageUnavailableError)) throw error;
    logger.warn({ err: error, key: image.storageKey }, "sending mail without its image");
    return message;
  }
}
