import { constants, inflateRawSync, inflateSync } from "node:zlib";
import { PdfArray, PdfDict, PdfName, PdfStream } from "@libpdf/core";
import { decodeLzw } from "./lzw.ts";
import { listValues, readName, type Resolver } from "./pdf-objects.ts";

export interface StreamFilter {
  name: string;
  parameters: PdfDict;
}

const FILTER_NAMES_BY_ABBREVIATION: Record<string, string> = {
  AHx: "ASCIIHexDecode",
  A85: "ASCII85Decode",
  LZW: "LZWDecode",
  Fl: "FlateDecode",
  RL: "RunLengthDecode",
  CCF: "CCITTFaxDecode",
  DCT: "DCTDecode",
};

const ZLIB_HEADER_BYTES = 2;
const SYNC_FLUSH_MARKER = Buffer.from("0000ffff", "hex");

/** In the order of decoding. `Crypt` is left out, because the parser has already applied it. */
export function listFilters(stream: PdfDict, resolve: Resolver): StreamFilter[] {
  const [names = [], parameterSets = []] = ["Filter", "DecodeParms"].map((key) => {
    const entry = stream.get(key, resolve);
    return entry instanceof PdfArray ? listValues(entry, resolve) : [entry];
  });
  return names
    .map(readName)
    .map((name, index) => ({
      name: FILTER_NAMES_BY_ABBREVIATION[name] ?? name,
      parameters: parameterSets[index] instanceof PdfDict ? parameterSets[index] : new PdfDict(),
    }))
    .filter(({ name }) => name !== "" && name !== "Crypt");
}

/** The parser's own inflater is slower, and hides errors. */
function inflateCompletely(data: Buffer): Buffer {
  try {
    return inflateSync(data);
  } catch (error) {
    const isCutOff = error instanceof Error && "code" in error && error.code === "Z_BUF_ERROR";
    if (!isCutOff) throw error;
    // Some writers end complete data without its checksum, or flush it without a last block.
    const isFlushed = data.length === 0 || data.includes(SYNC_FLUSH_MARKER, -8);
    const finishFlush = isFlushed ? constants.Z_SYNC_FLUSH : constants.Z_FINISH;
    return inflateRawSync(data.subarray(ZLIB_HEADER_BYTES), { finishFlush });
  }
}

function createBufferView({ buffer, byteOffset, length }: Uint8Array): Buffer {
  return Buffer.from(buffer, byteOffset, length);
}

function applyFilter(data: Buffer, { name, parameters }: StreamFilter): Buffer {
  if (name === "FlateDecode" && !parameters.has("Predictor")) return inflateCompletely(data);
  if (name === "LZWDecode") return decodeLzw(data, parameters.getNumber("EarlyChange")?.value ?? 1);
  const stream = PdfStream.fromDict({ Filter: PdfName.of(name), DecodeParms: parameters }, data);
  return createBufferView(stream.getDecodedData());
}

/** Throws for an unknown filter, and for data that is corrupt or cut off. */
export function applyFilters(data: Uint8Array, filters: StreamFilter[]): Buffer {
  return filters.reduce(applyFilter, createBufferView(data));
}
