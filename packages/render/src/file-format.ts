import { decodeBuffer } from "encoding-sniffer";
import { fileTypeFromBuffer } from "file-type";

/** How much of a file's start `detectMimeType` needs. An SVG's root can follow a long DOCTYPE. */
export const DETECTION_BYTE_COUNT = 64 * 1024;

const MIME_TYPES_BY_EXTENSION = {
  jpg: "image/jpeg",
  png: "image/png",
  apng: "image/png",
  webp: "image/webp",
  gif: "image/gif",
  avif: "image/avif",
  heic: "image/heic",
  tif: "image/tiff",
  psd: "image/vnd.adobe.photoshop",
  pdf: "application/pdf",
} as const;

type BinaryExtension = keyof typeof MIME_TYPES_BY_EXTENSION;

export type MimeType =
  | (typeof MIME_TYPES_BY_EXTENSION)[BinaryExtension]
  | "image/svg+xml"
  | "application/illustrator";

const POSTSCRIPT_ILLUSTRATOR_PATTERN = /^%%Creator: Adobe Illustrator/m;
const XML_COMMENT_OR_ENTITY_PATTERN = /<!--.*?(?:-->|$)|<!ENTITY\s[^"'<]*(?:"[^"]*"|'[^']*')/gs;
const FIRST_ELEMENT_PATTERN = /<(?:[\w.-]+:)?([A-Za-z][\w.-]*)/;

/** file-type misses a TIFF or PNG whose metadata runs past `head`, and a PDF with a prefix. */
const SIGNATURES: [RegExp, MimeType][] = [
  [/^(?:II\*\p{Cc}|MM\p{Cc}\*)/u, "image/tiff"],
  [/^\x89PNG\r\n/, "image/png"],
  [/^.{0,1024}%PDF-\d/s, "application/pdf"],
];

function isBinaryExtension(extension: string): extension is BinaryExtension {
  return extension in MIME_TYPES_BY_EXTENSION;
}

export function decodeXml(bytes: Buffer): string {
  return decodeBuffer(bytes, { defaultEncoding: "utf-8" });
}

function isSvg(head: Buffer): boolean {
  const markup = decodeXml(head).replaceAll(XML_COMMENT_OR_ENTITY_PATTERN, "");
  return /^\s*</.test(markup) && FIRST_ELEMENT_PATTERN.exec(markup)?.[1] === "svg";
}

/** The type of the file that starts with `head`, or null when it is not supported. */
export async function detectMimeType(head: Buffer): Promise<MimeType | null> {
  const extension = (await fileTypeFromBuffer(head))?.ext;
  if (extension !== undefined && isBinaryExtension(extension)) {
    return MIME_TYPES_BY_EXTENSION[extension];
  }
  if (extension === "ps" && POSTSCRIPT_ILLUSTRATOR_PATTERN.test(head.toString("latin1"))) {
    return "application/illustrator";
  }
  if (isSvg(head)) return "image/svg+xml";
  if (extension !== undefined) return null;
  return SIGNATURES.find(([pattern]) => pattern.test(head.toString("latin1")))?.[1] ?? null;
}
