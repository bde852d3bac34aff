// Follows Adobe's published "Photoshop File Formats Specification". The layers are skipped unread.
import type { FileHandle } from "node:fs/promises";
import { RenderError } from "../../render-error.ts";
import { readFileRange } from "../read-file-range.ts";
import type { Size } from "../reader.ts";
import { parseImageResources, type ImageResources } from "./image-resources.ts";

export interface PsdHeader extends Size {
  /** A PSB widens some length fields. */
  isLargeDocument: boolean;
  channelCount: number;
  bitDepth: number;
  colorMode: number;
}

export interface PsdSections {
  header: PsdHeader;
  /** For indexed colour: 256 reds, then 256 greens, then 256 blues. */
  palette: Buffer;
  resources: ImageResources;
  /** Negative when the composite's first extra channel is its transparency. */
  layerCount: number;
  /** The compression method, followed by the composite's channels. */
  imageData: Buffer;
}

const HEADER_BYTES = 26;

function parseHeader(bytes: Buffer): PsdHeader {
  return {
    isLargeDocument: bytes.readUInt16BE(4) === 2,
    channelCount: bytes.readUInt16BE(12),
    height: bytes.readUInt32BE(14),
    width: bytes.readUInt32BE(18),
    bitDepth: bytes.readUInt16BE(22),
    colorMode: bytes.readUInt16BE(24),
  };
}

export async function readPsdSections(file: FileHandle): Promise<PsdSections> {
  const { size: fileSize } = await file.stat();
  let position = 0;

  async function readBytes(length: number): Promise<Buffer> {
    if (length < 0 || position + length > fileSize) {
      throw new RenderError("damaged", `The PSD ends at byte ${fileSize}, inside a section`);
    }
    const bytes = await readFileRange(file, { position, length });
    position += length;
    return bytes;
  }

  async function readLength(byteCount: 4 | 8): Promise<number> {
    const bytes = await readBytes(byteCount);
    return byteCount === 8 ? Number(bytes.readBigUInt64BE()) : bytes.readUInt32BE();
  }

  const header = parseHeader(await readBytes(HEADER_BYTES));
  const palette = await readBytes(await readLength(4));
  const resources = parseImageResources(await readBytes(await readLength(4)));

  const lengthBytes = header.isLargeDocument ? 8 : 4;
  const layerSectionLength = await readLength(lengthBytes);
  const imageDataPosition = position + layerSectionLength;
  const hasLayers = layerSectionLength > 0 && (await readLength(lengthBytes)) > 0;
  const layerCount = hasLayers ? (await readBytes(2)).readInt16BE() : 0;

  position = imageDataPosition;
  const imageData = await readBytes(fileSize - position);
  return { header, palette, resources, layerCount, imageData };
}
