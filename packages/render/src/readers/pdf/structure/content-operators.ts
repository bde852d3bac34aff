import { constants, inflateRawSync } from "node:zlib";
import { PdfStream } from "@libpdf/core";
import { getContentStreams, listValues, type PageContent } from "./pdf-objects.ts";

const ZLIB_HEADER_BYTES = 2;

/** Inline images, strings and comments, whose content is not operators. */
const SKIPPED_TOKEN_PATTERNS = [
  String.raw`\bID\s.*?\sEI\b`,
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

/** Native zlib is faster than the parser's, and keeps all of a stream that lacks its checksum. */
function decodeStream(stream: PdfStream): Buffer {
  if (stream.getName("Filter")?.value !== "FlateDecode" || stream.has("DecodeParms")) {
    return Buffer.from(stream.getDecodedData());
  }
  const blocks = stream.data.subarray(ZLIB_HEADER_BYTES);
  return inflateRawSync(blocks, { finishFlush: constants.Z_SYNC_FLUSH });
}

export function readOperators(streams: PdfStream[]): string {
  return streams.map((stream) => decodeStream(stream).toString("latin1")).join("\n");
}

export function writePageOperators({ document, page }: PageContent, operators: string): void {
  page.dict.set("Contents", document.createStream({}, Buffer.from(operators, "latin1")));
}
