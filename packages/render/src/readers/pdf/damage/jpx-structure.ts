// JPEG 2000 has no checksum, so damage shows only in its structure (ITU-T T.800, annex A).
const CODESTREAM_START = Buffer.from("ff4fff51", "hex");
const CODING_STYLE_START = Buffer.from("ff5200", "hex");
const MARKERS = {
  tileStart: 0xff90,
  packetStart: 0xff91,
  headerEnd: 0xff92,
  dataStart: 0xff93,
  end: 0xffd9,
};

const MARKER_BYTES = 2;
const PACKET_START_BYTES = 6;
const TILE_LENGTH_OFFSET = 6;
const LEVEL_COUNT_OFFSET = 9;

/** Gives the position of `marker`, by following the lengths of the segments before it. */
function skipSegments(data: Buffer, { start, marker }: { start: number; marker: number }): number {
  let position = start;
  while (data.readUInt16BE(position) !== marker) {
    if (data[position] !== 0xff) throw new Error(`The JPEG 2000 has no marker at ${position}`);
    position += MARKER_BYTES + data.readUInt16BE(position + MARKER_BYTES);
  }
  return position;
}

/** An encoder keeps 0xFF90 and above out of its data, where foreign bytes hold one in 600. */
function checkPackets(packets: Buffer): void {
  let position = packets.indexOf(0xff);
  while (position >= 0 && position + 1 < packets.length) {
    const code = packets.readUInt16BE(position);
    const isPacketStart = code === MARKERS.packetStart;
    if (code >= MARKERS.tileStart && !isPacketStart && code !== MARKERS.headerEnd) {
      throw new Error(`The JPEG 2000 has the marker ${code.toString(16)} inside a tile`);
    }
    position = packets.indexOf(0xff, position + (isPacketStart ? PACKET_START_BYTES : 1));
  }
}

export function checkJpxStructure(data: Buffer): void {
  const start = data.indexOf(CODESTREAM_START);
  if (start < 0) throw new Error("The JPEG 2000 has no start marker");
  let position = skipSegments(data, { start: start + MARKER_BYTES, marker: MARKERS.tileStart });
  while (data.readUInt16BE(position) === MARKERS.tileStart) {
    const length = data.readUInt32BE(position + TILE_LENGTH_OFFSET);
    // The last tile may leave its length out.
    const end = length > 0 ? position + length : data.lastIndexOf("ffd9", undefined, "hex");
    if (end <= position || end + MARKER_BYTES > data.length) {
      throw new Error(`The JPEG 2000 is cut off in the tile at ${position}`);
    }
    const dataStart = skipSegments(data, { start: position, marker: MARKERS.dataStart });
    checkPackets(data.subarray(dataStart + MARKER_BYTES, end));
    position = end;
  }
  if (data.readUInt16BE(position) !== MARKERS.end) {
    throw new Error(`The JPEG 2000 has neither a tile nor its end marker at ${position}`);
  }
}

/** How many times a decoder can halve the image. Gives 0 for data that does not say. */
export function readJpxLevelCount(data: Buffer): number {
  const position = data.indexOf(CODING_STYLE_START, data.indexOf(CODESTREAM_START));
  return position < 0 ? 0 : (data[position + LEVEL_COUNT_OFFSET] ?? 0);
}
