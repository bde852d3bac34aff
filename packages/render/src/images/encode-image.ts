import type { Pixels } from "../readers/reader.ts";
import { hasTransparency, loadPixels } from "./pixels.ts";

export const JPEG_OPTIONS = {
  quality: 92,
  // Chroma subsampling would smear small coloured text.
  chromaSubsampling: "4:4:4",
  // Optimised Huffman tables cost more time than their slightly smaller file saves.
  optimiseCoding: false,
} as const;

const FLAT_ART_REPEAT_FRACTION = 0.8;

/** A prime, so that the samples do not fall into columns. */
const SAMPLE_STRIDE_PIXELS = 31;

/** In flat art most pixels repeat their neighbour, so lossless encoding is also the smaller. */
function isFlatArt({ data, channels }: Pixels): boolean {
  let sampleCount = 0;
  let repeatCount = 0;
  for (let offset = channels; offset < data.length; offset += channels * SAMPLE_STRIDE_PIXELS) {
    const previous = offset - channels;
    sampleCount++;
    if (
      data[offset] === data[previous] &&
      data[offset + 1] === data[previous + 1] &&
      data[offset + 2] === data[previous + 2]
    ) {
      repeatCount++;
    }
  }
  return repeatCount >= sampleCount * FLAT_ART_REPEAT_FRACTION;
}

/** Gives PNG for flat or transparent art and JPEG for photographs, without metadata. */
export function encodeImage(pixels: Pixels): Promise<Buffer> {
  const isFlat = isFlatArt(pixels);
  const isOpaque = !hasTransparency(pixels);
  const image = isOpaque ? loadPixels(pixels).removeAlpha() : loadPixels(pixels);
  if (isOpaque && !isFlat) return image.jpeg(JPEG_OPTIONS).toBuffer();
  return image.png({ compressionLevel: 3, adaptiveFiltering: !isFlat }).toBuffer();
}
