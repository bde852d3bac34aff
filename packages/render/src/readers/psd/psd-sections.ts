// Follows Adobe's published "Photoshop File Formats Specification". The layers are skipped unread.
import type { Size } from "../reader.ts";
import type { FileCursor } from "./file-cursor.ts";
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
  /** At the compression method, which the composite's channels follow. */
  imageData: FileCursor;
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

export function readPsdSections(cursor: FileCursor): PsdSections {
  const { readBytes } = cursor;

  function readLength(byteCount: 4 | 8): number {
    const bytes = readBytes(byteCount);
    return byteCount === 8 ? Number(bytes.readBigUInt64BE()) : bytes.readUInt32BE();
  }

  const header = parseHeader(readBytes(HEADER_BYTES));
  const palette = readBytes(readLength(4));
  const resources = parseImageResources(readBytes(readLength(4)));

  const lengthBytes = header.isLargeDocument ? 8 : 4;
  const layerSectionLength = readLength(lengthBytes);
  const imageDataPosition = cursor.getPosition() + layerSectionLength;
  const hasLayers = layerSectionLength > 0 && readLength(lengthBytes) > 0;
  const layerCount = hasLayers ? readBytes(2).readInt16BE() : 0;

  cursor.skipBytes(imageDataPosition - cursor.getPosition());
  return { header, palette, resources, layerCount, imageData: cursor };
}
