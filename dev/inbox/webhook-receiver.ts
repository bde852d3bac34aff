import { json, Router } from "express";
import type { Inbox } from "./inbox.ts";

export const WEBHOOK_RECEIVER_PATH = "/dev/webhooks";

/** Stands in for a chat service or an automation's receiver, and stores each body in the inbox. */
export function createWebhookReceiver(inbox: Inbox): Router {
  return Router().post(`${WEBHOOK_RECEIVER_PATH}/:name`, json(), async (request, response) => {
    const { name } = request.params;
    const text = JSON.stringify(request.body ?? null, null, 2);
    await inbox.mailSender.send({ to: request.path, subject: `Webhook: ${name}`, text });
    response.send("ok");
  });
}
