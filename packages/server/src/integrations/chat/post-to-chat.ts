import type { ChatConfig } from "@cropmark/contract/integrations/configs";
import type { WebhookEvent } from "@cropmark/contract/integrations/webhook-event";
import { classifyStatus, requireSuccess, sendRequest } from "../../outbound/send-request.ts";
import type { Services } from "../../services.ts";
import type { DeliveryAttempt, DeliveryResult } from "../deliveries/delivery-attempt.ts";
import type { ChatMessage, ChatService } from "./chat-service.ts";
import { discord } from "./discord.ts";
import { mattermost } from "./mattermost.ts";
import { slack } from "./slack.ts";
import { teams } from "./teams.ts";

const CHAT_SERVICES: Record<ChatConfig["service"], ChatService> = {
  slack,
  mattermost,
  discord,
  teams,
};

const STATUS_STYLES = {
  active: { label: "Active", color: 0x1d5fc2 },
  changes_requested: { label: "Changes requested", color: 0xf2b45a },
  approved: { label: "Approved", color: 0x166f3d },
  archived: { label: "Archived", color: 0x62626b },
};

function joinLines(text: string): string {
  return text.replaceAll(/\s+/g, " ");
}

function composeMessage({ data }: WebhookEvent, { includeText }: ChatConfig): ChatMessage {
  const { name, orderNumber, status, stageName } = data.project;
  const { label, color } = STATUS_STYLES[status];
  return {
    title: joinLines(orderNumber ? `${name} · ${orderNumber}` : name),
    summary: joinLines(data.summary),
    quote: includeText ? data.text : null,
    footer: joinLines(`Status: ${label} · Stage: ${stageName}`),
    url: data.url,
    color,
  };
}

export async function postToChat(
  { settings }: Services,
  { connection: { config }, payload }: DeliveryAttempt<"chat">,
): Promise<DeliveryResult> {
  const service = CHAT_SERVICES[config.service];
  const url = new URL(config.url);
  for (const [name, value] of Object.entries(service.query ?? {}))
    url.searchParams.set(name, value);
  const body = JSON.stringify(service.formatBody(composeMessage(JSON.parse(payload), config)));

  const reply = await sendRequest(settings, { url: url.href, body });
  const retryAfter =
    service.readRetryAfterSeconds?.(reply)?.toString() ?? reply.headers["retry-after"];
  requireSuccess({ ...reply, headers: { "retry-after": retryAfter } }, (statusCode) =>
    statusCode === 404 || statusCode === 410 ? "gone" : classifyStatus(statusCode),
  );
  return { pauseMs: service.intervalMs };
}
