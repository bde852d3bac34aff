import type { MailBlock, MailLink } from "./blocks.ts";
import { renderHtmlDocument } from "./html-layout.ts";
import type { MailMessage } from "./mail-sender.ts";
import type { QueuedMail } from "./queue-mail.ts";

interface MailContent extends Omit<MailMessage, "text" | "html"> {
  blocks: MailBlock[];
}

function renderLinkLines(link: MailLink | undefined): string[] {
  return link ? [`${link.label}:`, link.url] : [];
}

function renderTextLines(block: MailBlock): string[] {
  switch (block.type) {
    case "heading":
    case "paragraph":
    case "code":
      return [block.text];
    case "quote":
      return [
        ...(block.author === undefined ? [] : [`${block.author}:`]),
        ...block.text.split(/\r?\n/).map((line) => `> ${line}`),
        ...renderLinkLines(block.link),
      ];
    case "facts":
      return block.facts.map(({ label, value }) => `${label}: ${value}`);
    case "image":
      return [];
    case "button":
      return renderLinkLines(block);
    case "footer":
      return [block.text, ...renderLinkLines(block.link)];
  }
}

/** Lays `blocks` out as the HTML part and the text part of one message. */
export function composeMail({ blocks, ...envelope }: MailContent): QueuedMail {
  const subject = envelope.subject.replaceAll(/\s+/g, " ");
  const paragraphs = blocks.map(renderTextLines).filter((lines) => lines.length > 0);
  return {
    ...envelope,
    subject,
    text: `${paragraphs.map((lines) => lines.join("\n")).join("\n\n")}\n`,
    html: renderHtmlDocument(subject, blocks),
    image: blocks.find((block) => block.type === "image"),
  };
}
