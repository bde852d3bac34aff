import { rmSync } from "node:fs";
import { writeScratchFile } from "../../../processes/scratch-file.ts";
import { RenderError } from "../../../render-error.ts";
import type { PageAddress, PageView, Pixels, Region, Size } from "../../reader.ts";
import { createEditedCopy, type PageEdit } from "../structure/edited-copy.ts";
import type { PageContent } from "../structure/pdf-objects.ts";
import { downsampleBand, readBands } from "./cmyk-bands.ts";
import { streamSeparations, type GhostscriptPage } from "./ghostscript.ts";
import { createConditionLookup, type PressCondition } from "./press-condition.ts";
import { declareSpotInks, selectSpotHandling } from "./spot-inks.ts";
import {
  listExpressionMemberships,
  resolveVisibilityExpressions,
} from "./visibility-expressions.ts";

interface PressPage extends PageAddress {
  content: PageContent;
  edits: PageEdit[];
  size: Size;
  /** The CMYK profile of the output intent. */
  profile: Uint8Array | undefined;
}

const BLOCK_SIZE = 1024;

/** Output rows that are converted at a time, while Ghostscript renders the next ones. */
const BAND_HEIGHT = 16;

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
  const edits = [...page.edits];
  if (spotHandling === "declare") edits.push(declareSpotInks);
  if (listExpressionMemberships(page.content).length > 0) edits.push(resolveVisibilityExpressions);
  const copyPath =
    edits.length > 0 ? writeScratchFile(await createEditedCopy(page, edits)) : undefined;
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
