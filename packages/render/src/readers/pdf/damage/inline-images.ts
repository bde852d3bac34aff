import { PdfArray, PdfBool, PdfDict, PdfName, PdfNumber, PdfStream } from "@libpdf/core";
import { INLINE_IMAGE_END_PATTERN } from "../structure/content-operators.ts";

/** Captures the entries and the data. An image that is cut off runs to the end of the operators. */
export const INLINE_IMAGE_PATTERN = String.raw`(?<![/\w])BI\s*(/.{0,4096}?)\bID\s(.*?)(?:${INLINE_IMAGE_END_PATTERN}|$)`;

/** A key with an array, name, number or boolean. The entries of a nested dictionary match too. */
const ENTRY_PATTERN = /\/(\w+)\b\s*(\[[^[\]<(]*|\/[^\s/[<>]+|[-\w.]+)/g;

const KEYS_BY_ABBREVIATION: Record<string, string> = {
  W: "Width",
  H: "Height",
  BPC: "BitsPerComponent",
  CS: "ColorSpace",
  F: "Filter",
  IM: "ImageMask",
};

/** An array keeps only its leading names, which is all that the checks read of one. */
function parseValue(text: string): PdfArray | PdfName | PdfBool | PdfNumber {
  if (text.startsWith("[")) return new PdfArray((text.match(/\/\w+/g) ?? []).map(parseValue));
  if (text.startsWith("/")) return PdfName.of(text.slice(1));
  if (text === "true" || text === "false") return PdfBool.of(text === "true");
  return PdfNumber.of(Number(text));
}

/** Gives an inline image in the form of an image object. */
export function parseInlineImage(entries: string, data: string): PdfStream {
  const dictionary = new PdfDict();
  for (const [, key = "", value = ""] of entries.matchAll(ENTRY_PATTERN)) {
    const fullKey = KEYS_BY_ABBREVIATION[key];
    // An abbreviated key takes precedence.
    if (fullKey || !dictionary.has(key)) dictionary.set(fullKey ?? key, parseValue(value));
  }
  const image = new PdfStream(dictionary, Buffer.from(data, "latin1"));
  // The filters' parameters were read as entries of the image itself.
  const filterCount = dictionary.getArray("Filter")?.length ?? 1;
  image.set("DecodeParms", new PdfArray(Array.from({ length: filterCount }, () => dictionary)));
  return image;
}
