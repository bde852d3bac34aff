import { attempt } from "es-toolkit";
import { z } from "zod";
import type { ChatService } from "./chat-service.ts";
import { escapeMarkdown, escapeWithinLimit, splitControlSequences } from "./escape-text.ts";

const rateLimitSchema = z.object({ retry_after: z.number() });

function escapeText(text: string, maxLength: number): string {
  return escapeWithinLimit(text, {
    escape: (part) => escapeMarkdown(splitControlSequences(part)),
    maxLength,
  });
}

export const discord: ChatService = {
  intervalMs: 500,
  // Without it, Discord answers 204 even when it has not saved the message.
  query: { wait: "true" },
  formatBody: ({ title, summary, quote, footer, url, color }) => ({
    content: escapeText(summary, 2000),
    embeds: [
      {
        title: escapeText(title, 256),
        url,
        color,
        description: quote ? escapeText(quote, 4096) : undefined,
        footer: { text: splitControlSequences(footer) },
      },
    ],
    allowed_mentions: { parse: [] },
  }),
  readRetryAfterSeconds({ text }) {
    const [, rateLimit] = attempt(() => rateLimitSchema.parse(JSON.parse(text)));
    return rateLimit?.retry_after;
  },
};
