import { createHmac } from "node:crypto";
import type { WebhookEvent } from "@cropmark/contract/integrations/webhook-event";
import { startHttpStandIn, type ReceivedRequest } from "./http-stand-in.ts";

const TIMESTAMP_TOLERANCE_SECONDS = 300;

// Written from the Standard Webhooks specification, independently of the library that signs.
function isAuthentic({ headers, text }: ReceivedRequest, secret: string) {
  const { "webhook-id": id = ".", "webhook-timestamp": timestamp } = headers;
  const key = Buffer.from(secret.replace("whsec_", ""), "base64");
  const signature = createHmac("sha256", key).update(`${id}.${timestamp}.${text}`).digest("base64");
  return (
    key.length >= 24 &&
    !id.includes(".") &&
    Math.abs(Date.now() / 1000 - Number(timestamp)) < TIMESTAMP_TOLERANCE_SECONDS &&
    headers["webhook-signature"]?.split(" ").includes(`v1,${signature}`)
  );
}

/** Accepts only webhooks that are signed with the secret given to `trustSecret`. */
export async function startWebhookReceiver() {
  const events: WebhookEvent[] = [];
  let trustedSecret = "";
  const host = await startHttpStandIn((request) => {
    if (!isAuthentic(request, trustedSecret)) return { status: 401 };
    events.push(JSON.parse(request.text));
    return {};
  });
  return { ...host, events, trustSecret: (secret: string) => void (trustedSecret = secret) };
}
