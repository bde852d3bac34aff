import { findMentions } from "@cropmark/contract/feedback/mentions";
import type { Message } from "@cropmark/contract/feedback/schemas";
import { zipWith } from "es-toolkit/array";

/** Leaves out the punctuation that follows a URL in a sentence. */
const URL_PATTERN = /\bhttps?:\/\/[^\s<>"]*[^\s<>".,;:!?')\]]/g;

export interface BodySegment {
  kind: "text" | "mention" | "link";
  start: number;
  end: number;
}

/** Splits a body into consecutive segments that cover all of it. */
export function splitBody({
  body,
  mentions,
  mentionNames,
}: Pick<Message, "body" | "mentions" | "mentionNames">): BodySegment[] {
  const people = zipWith(mentions, mentionNames, (id, name) => ({ id, name }));
  const spans: BodySegment[] = [];
  for (const { start, end } of findMentions(body, people))
    spans.push({ kind: "mention", start, end });
  for (const { 0: url, index } of body.matchAll(URL_PATTERN)) {
    spans.push({ kind: "link", start: index, end: index + url.length });
  }
  spans.sort((first, second) => first.start - second.start);

  const segments: BodySegment[] = [];
  let offset = 0;
  for (const span of spans) {
    if (span.start < offset) continue;
    segments.push({ kind: "text", start: offset, end: span.start }, span);
    offset = span.end;
  }
  segments.push({ kind: "text", start: offset, end: body.length });
  return segments.filter(({ start, end }) => end > start);
}
