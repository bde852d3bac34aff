const PAM_HEADER_END = "ENDHDR\n";
const CMYK_PIXEL_BYTES = 4;

/** Selects two of a pixel's four bytes, which leaves each room for a sum of four. */
const LANE_MASK = 0x00ff00ff;
const LANE_ROUNDING = 0x00020002;

/** Averages each 2 × 2 square of CMYK pixels. `outputWidth` is half the input's. */
export function downsampleBand(input: Int32Array, outputWidth: number): Uint8Array {
  const output = new Int32Array(input.length / 4);
  const inputWidth = 2 * outputWidth;
  for (let to = 0, from = 0; to < output.length; from += inputWidth) {
    for (const rowEnd = to + outputWidth; to < rowEnd; to++, from += 2) {
      const a = input[from] ?? 0;
      const b = input[from + 1] ?? 0;
      const c = input[from + inputWidth] ?? 0;
      const d = input[from + inputWidth + 1] ?? 0;
      const evenSum = (a & LANE_MASK) + (b & LANE_MASK) + (c & LANE_MASK) + (d & LANE_MASK);
      const oddSum =
        ((a >> 8) & LANE_MASK) +
        ((b >> 8) & LANE_MASK) +
        ((c >> 8) & LANE_MASK) +
        ((d >> 8) & LANE_MASK);
      output[to] =
        (((evenSum + LANE_ROUNDING) >> 2) & LANE_MASK) |
        ((((oddSum + LANE_ROUNDING) >> 2) & LANE_MASK) << 8);
    }
  }
  return new Uint8Array(output.buffer);
}

/** Regroups a PAM stream's pixels into bands. Each band is valid until the next is requested. */
export async function* readBands(
  pamChunks: AsyncIterable<Buffer>,
  bandPixelCount: number,
): AsyncGenerator<Int32Array> {
  const band = new Int32Array(bandPixelCount);
  const bandBytes = Buffer.from(band.buffer);
  let filledByteCount = 0;
  let isFirstChunk = true;
  for await (const chunk of pamChunks) {
    let offset = isFirstChunk ? chunk.indexOf(PAM_HEADER_END) + PAM_HEADER_END.length : 0;
    isFirstChunk = false;
    while (offset < chunk.length) {
      const copiedByteCount = chunk.copy(bandBytes, filledByteCount, offset);
      offset += copiedByteCount;
      filledByteCount = (filledByteCount + copiedByteCount) % bandBytes.length;
      if (filledByteCount === 0) yield band;
    }
  }
  if (filledByteCount > 0) yield band.subarray(0, filledByteCount / CMYK_PIXEL_BYTES);
}
