import type { ChatConfig } from "@cropmark/contract/integrations/configs";
import { z } from "zod";
import { startHttpStandIn } from "./http-stand-in.ts";

const MAX_TEAMS_BYTES = 20_000;

const slackTextSchema = z.object({
  type: z.enum(["plain_text", "mrkdwn"]),
  text: z.string().min(1).max(3000),
});

const slackBlockSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("section"), text: slackTextSchema }),
  z.object({ type: z.literal("context"), elements: z.array(slackTextSchema).max(10) }),
]);

const discordEmbedSchema = z
  .object({
    title: z.string().max(256),
    url: z.url(),
    description: z.string().max(4096).default(""),
    footer: z.object({ text: z.string().max(2048) }),
  })
  .refine(({ title, description, footer }) => (title + description + footer.text).length <= 6000);

const teamsAttachmentSchema = z.object({
  contentType: z.literal("application/vnd.microsoft.card.adaptive"),
  content: z.object({
    type: z.literal("AdaptiveCard"),
    version: z.literal("1.4"),
    body: z.array(z.object({})).min(1),
  }),
});

/** The shape and the limits that each service documents for an incoming webhook. */
export const CHAT_BODY_SCHEMAS = {
  slack: z.object({ text: z.string().min(1), blocks: z.array(slackBlockSchema).max(50) }),
  mattermost: z.object({ text: z.string().min(1).max(16_383) }),
  discord: z.object({
    content: z.string().max(2000),
    embeds: z.array(discordEmbedSchema).max(10),
    allowed_mentions: z.object({ parse: z.tuple([]) }),
  }),
  teams: z
    .unknown()
    .refine((body) => Buffer.byteLength(JSON.stringify(body)) <= MAX_TEAMS_BYTES)
    .pipe(z.object({ type: z.literal("message"), attachments: z.tuple([teamsAttachmentSchema]) })),
};

export async function startChatChannel(service: ChatConfig["service"]) {
  const posts: string[] = [];
  const host = await startHttpStandIn(({ text }) => {
    if (!CHAT_BODY_SCHEMAS[service].safeParse(JSON.parse(text)).success)
      return { status: 400, body: "invalid_payload" };
    posts.push(text);
    return service === "teams" ? { status: 202 } : { body: "ok" };
  });
  return { ...host, service, posts };
}
