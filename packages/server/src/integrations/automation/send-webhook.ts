import { Webhook } from "standardwebhooks";
import { requireSuccess, sendRequest } from "../../outbound/send-request.ts";
import type { Services } from "../../services.ts";
import type { DeliveryAttempt, DeliveryResult } from "../deliveries/delivery-attempt.ts";
import { runTemplate } from "./template-process.ts";

/** Sends an event as a Standard Webhook: only 2xx succeeds, and only 410 stops the retries. */
export async function sendWebhook(
  { settings }: Services,
  { id, payload, connection }: DeliveryAttempt<"automation">,
): Promise<DeliveryResult> {
  const { url, template, headerName, headerValue } = connection.config;
  if (!url || !connection.signingSecret)
    throw new Error(`Integration ${connection.id} is not an outgoing automation`);
  const { workspaceId } = connection;
  const body = template
    ? JSON.stringify(await runTemplate({ workspaceId, template, variables: JSON.parse(payload) }))
    : payload;
  const sentAt = new Date();
  const headers = {
    ...(headerName && headerValue && { [headerName.toLowerCase()]: headerValue }),
    "webhook-id": id,
    "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
    "webhook-signature": new Webhook(connection.signingSecret).sign(id, sentAt, body),
  };
  const reply = await sendRequest(settings, { url, headers, body });
  requireSuccess(reply, (statusCode) => (statusCode === 410 ? "gone" : "temporary"));
  return {};
}
