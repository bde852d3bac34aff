// JBIG2 has no checksum, so lost bytes show only in its segments' lengths (ITU-T T.88, 7.2).
const MIN_HEADER_BYTES = 11;
const FLAGS_OFFSET = 4;
const REFERENCES_OFFSET = 5;
const LONG_PAGE_NUMBER_FLAG = 0x40;
const LONG_COUNT_PREFIX = 7;
const UNKNOWN_LENGTH = 0xffffffff;

/** Gives the position of the data length, which ends the segment header at `start`. */
function findLengthField(data: Buffer, start: number): number {
  const segmentNumber = data.readUInt32BE(start);
  const countField = data.readUInt32BE(start + REFERENCES_OFFSET);
  const isLongCount = countField >>> 29 === LONG_COUNT_PREFIX;
  const referenceCount = isLongCount ? countField % 2 ** 29 : countField >>> 29;
  const countBytes = isLongCount ? 4 + Math.ceil((referenceCount + 1) / 8) : 1;
  const referenceBytes = [1, 2].find((byteCount) => segmentNumber <= 256 ** byteCount) ?? 4;
  const pageBytes = data.readUInt8(start + FLAGS_OFFSET) & LONG_PAGE_NUMBER_FLAG ? 4 : 1;
  return start + REFERENCES_OFFSET + countBytes + referenceCount * referenceBytes + pageBytes;
}

export function checkJbig2Structure(data: Buffer): void {
  let position = 0;
  while (position + MIN_HEADER_BYTES <= data.length) {
    const lengthPosition = findLengthField(data, position);
    const length = data.readUInt32BE(lengthPosition);
    if (length === UNKNOWN_LENGTH) return;
    position = lengthPosition + 4 + length;
  }
  if (position === 0 || position > data.length) throw new Error("The JBIG2 data is cut off");
}
