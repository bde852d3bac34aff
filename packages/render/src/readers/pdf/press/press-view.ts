import { rmSync } from "node:fs";
import { RenderError } from "../../../render-error.ts";
import type { PageAddress, PageView, Pixels, Region, Size } from "../../reader.ts";
import { writeEditedCopy } from "../structure/edited-copy.ts";
import type { PageContent } from "../structure/pdf-objects.ts";
import { streamSeparations, type GhostscriptPage } from "./ghostscript.ts";
import { createConditionLookup, type PressCondition } from "./press-condition.ts";
import { declareSpotInks, selectSpotHandling } from "./spot-inks.ts";

interface PressPage extends PageAddress {
  content: PageContent;
  size: Size;
  /** The CMYK profile of the output intent. */
  profile: Uint8Array | undefined;
}

const BLOCK_SIZE = 1024;
const PAM_HEADER_END = "ENDHDR\n";
const CMYK_PIXEL_BYTES = 4;

/** Output rows that are converted at a time, while Ghostscript renders the next ones. */
const BAND_HEIGHT = 16;

/** Selects two of a pixel's four bytes, which leaves each room for a sum of four. */
const LANE_MASK = 0x00ff00ff;
const LANE_ROUNDING = 0x00020002;

/** Averages each 2 × 2 square of CMYK pixels. `outputWidth` is half the input's. */
function downsampleBand(input: Int32Array, outputWidth: number): Uint8Array {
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
async function* readBands(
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

function doubleRegion(region: Region): Region {
  return {
    left: 2 * region.left,
    top: 2 * region.top,
    width: 2 * region.width,
    height: 2 * region.height,
    pageWidth: 2 * region.pageWidth,
    pageHeight: 2 * region.pageHeight,
  };
}

/**
 * Renders `region` as it will print. Ghostscript's own anti-aliasing breaks white overprint, so
 * the page is drawn at twice the size and averaged.
 */
async function renderPressView(
  page: GhostscriptPage & PressCondition,
  region: Region,
): Promise<Pixels> {
  const { width, height } = region;
  const data = new Uint8Array(width * height * 3);
  const separations = streamSeparations(page, doubleRegion(region));
  let byteCount = 0;
  for await (const band of readBands(separations, 4 * width * BAND_HEIGHT)) {
    const rows = page.converter.convertToSrgb(downsampleBand(band, width));
    data.set(rows, byteCount);
    byteCount += rows.length;
  }
  if (byteCount !== data.length) {
    throw new RenderError("damaged", `Ghostscript gave ${byteCount} of ${data.length} bytes`);
  }
  return { data, width, height, channels: 3 };
}

export async function openPressView(page: PressPage): Promise<PageView> {
  const spotHandling = selectSpotHandling(page.content);
  const copyPath =
    spotHandling === "declare" ? await writeEditedCopy(page, [declareSpotInks]) : undefined;
  const source = {
    ...page,
    filePath: copyPath ?? page.filePath,
    hasSpotPlates: spotHandling !== "convert",
  };
  const getCondition = createConditionLookup(page.profile);
  return {
    blockSize: BLOCK_SIZE,
    renderRegion: (region) => renderPressView({ ...source, ...getCondition() }, region),
    close: () => {
      if (copyPath) rmSync(copyPath);
    },
  };
}
