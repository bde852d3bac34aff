import { LINK_LABEL, type ChatService } from "./chat-service.ts";
import { escapeEntities, escapeMarkdown, escapeWithinLimit } from "./escape-text.ts";

// Mattermost splits a post beyond 16,383 characters, which could cut an escape sequence.
const MAX_QUOTE_LENGTH = 12_000;
const MAX_LINE_LENGTH = 1000;

function escapeText(text: string, maxLength = MAX_LINE_LENGTH): string {
  return escapeWithinLimit(text, {
    escape: (part) => escapeMarkdown(escapeEntities(part)),
    maxLength,
  });
}

export const mattermost: ChatService = {
  intervalMs: 100,
  formatBody({ title, summary, quote, footer, url }) {
    // A block quote continues until the next blank line.
    const quoteLines = quote
      ? [`> ${escapeText(quote.replaceAll(/[\r\n]\s*/g, "\n"), MAX_QUOTE_LENGTH)}`, ""]
      : [];
    const lines = [
      `**${escapeText(title)}**`,
      escapeText(summary),
      ...quoteLines,
      `${escapeText(footer)} · [${LINK_LABEL}](${url})`,
    ];
    return { text: lines.join("\n") };
  },
};
