import { PdfStream } from "@libpdf/core";
import { getContentStreams, listValues, type PageContent, type Resolver } from "./pdf-objects.ts";
import { applyFilters, listFilters } from "./stream-data.ts";

/** Image data can hold these letters too, but is then unlikely to go on as text. */
export const INLINE_IMAGE_END_PATTERN = String.raw`(?<=[\s>])EI(?!\S)(?=[\s!-~]{16}|[\s\0!-~]*$)`;

/** Inline images, strings and comments, whose content is not operators. */
const SKIPPED_TOKEN_PATTERNS = [
  String.raw`(?<![/\w])ID\s.*?${INLINE_IMAGE_END_PATTERN}`,
  String.raw`\((?:\\.|\([^()\\]*\)|[^\\)])*\)`,
  String.raw`<[^<>]*>|%[^\r\n]*`,
];

/** Captures a name without its slash. */
export const NAME_PATTERN = String.raw`/([^\s/[<(%]*)`;

/** Matches any of `patterns`. A skipped token matches too, with every capture group undefined. */
export function createOperationPattern(patterns: string[]): RegExp {
  return new RegExp([...SKIPPED_TOKEN_PATTERNS, ...patterns].join("|"), "gs");
}

export function listPageStreams(content: PageContent): PdfStream[] {
  const streams = listValues(getContentStreams(content), content.resolve);
  return streams.filter((stream) => stream instanceof PdfStream);
}

export function readOperators(streams: PdfStream[], resolve: Resolver): string {
  return streams
    .map((stream) => applyFilters(stream.data, listFilters(stream, resolve)).toString("latin1"))
    .join("\n");
}

export function writePageOperators({ document, page }: PageContent, operators: string): void {
  page.dict.set("Contents", document.createStream({}, Buffer.from(operators, "latin1")));
}
