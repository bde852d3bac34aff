import { LINK_LABEL, type ChatService } from "./chat-service.ts";
import { escapeEntities, escapeWithinLimit } from "./escape-text.ts";

const MAX_SECTION_LENGTH = 3000;

function escapeText(text: string): string {
  return escapeWithinLimit(text, { escape: escapeEntities, maxLength: MAX_SECTION_LENGTH });
}

function createPlainText(text: string): object {
  return { type: "plain_text", text: escapeText(text), emoji: false };
}

export const slack: ChatService = {
  intervalMs: 1000,
  formatBody: ({ title, summary, quote, footer, url }) => ({
    text: escapeText(`${title}: ${summary}`),
    mrkdwn: false,
    unfurl_links: false,
    unfurl_media: false,
    blocks: [
      { type: "section", text: createPlainText(`${title}\n${summary}`) },
      ...(quote ? [{ type: "section", text: createPlainText(`“${quote}”`) }] : []),
      {
        type: "context",
        elements: [
          createPlainText(footer),
          { type: "mrkdwn", text: `<${escapeEntities(url)}|${LINK_LABEL}>`, verbatim: true },
        ],
      },
    ],
  }),
};
