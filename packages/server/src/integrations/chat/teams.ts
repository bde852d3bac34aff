import { LINK_LABEL, type ChatService } from "./chat-service.ts";
import { escapeWithinLimit, splitControlSequences } from "./escape-text.ts";

// A character takes up to six bytes of JSON, and the card must stay under 20 KB.
const MAX_QUOTE_LENGTH = 2000;
const MAX_LINE_LENGTH = 400;

// Unlike a TextBlock, a TextRun does not interpret Markdown.
function createTextBlock(
  text: string,
  {
    maxLength = MAX_LINE_LENGTH,
    ...style
  }: { maxLength?: number; weight?: string; italic?: true; isSubtle?: true } = {},
): object {
  const escapedText = escapeWithinLimit(text, { escape: splitControlSequences, maxLength });
  return { type: "RichTextBlock", inlines: [{ type: "TextRun", text: escapedText, ...style }] };
}

export const teams: ChatService = {
  intervalMs: 250,
  formatBody({ title, summary, quote, footer, url }) {
    const content = {
      type: "AdaptiveCard",
      version: "1.4",
      body: [
        createTextBlock(title, { weight: "Bolder" }),
        createTextBlock(summary),
        ...(quote ? [createTextBlock(quote, { italic: true, maxLength: MAX_QUOTE_LENGTH })] : []),
        createTextBlock(footer, { isSubtle: true }),
      ],
      actions: [{ type: "Action.OpenUrl", title: LINK_LABEL, url }],
    };
    return {
      type: "message",
      attachments: [{ contentType: "application/vnd.microsoft.card.adaptive", content }],
    };
  },
};
