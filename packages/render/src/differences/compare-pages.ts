import { extractPixels, hasTransparency, loadPixels } from "../images/pixels.ts";
import { openPage } from "../readers/open-page.ts";
import { getWholePageRegion } from "../readers/page-geometry.ts";
import type { PageAddress, PageReader, Pixels } from "../readers/reader.ts";
import { compareImages, intersectBoxes } from "./compare-images.ts";
import type { Box, RgbImage } from "./pixels.ts";
import { listScalePlans, type ScalePlan } from "./scale-plans.ts";
import { findTextChanges, type TextChange } from "./text-changes.ts";

/** A tinted mid tone, on which edits to white, black and grey artwork all show. */
const TRANSPARENCY_BACKDROP = "#5f9a86";

/** Boxes run from 0 to 1 across a page. */
interface VisualChanges {
  regions: { older: Box; newer: Box }[];
  /** The box that the newer page fills on the older page. */
  alignment: Box;
}

interface PageComparison extends VisualChanges {
  textChanges: TextChange[] | null;
}

interface PagePair {
  older: PageReader;
  newer: PageReader;
}

async function flattenPixels(pixels: Pixels, background: string): Promise<RgbImage> {
  return pixels.channels === 3 ? pixels : extractPixels(loadPixels(pixels).flatten({ background }));
}

function normalizeBox(box: Box, frame: Box): Box {
  return {
    x: (box.x - frame.x) / frame.width,
    y: (box.y - frame.y) / frame.height,
    width: box.width / frame.width,
    height: box.height / frame.height,
  };
}

async function findVisualChanges(pages: PagePair, plan: ScalePlan): Promise<VisualChanges> {
  const olderPixels = await pages.older.renderRegion(getWholePageRegion(plan.older));
  const newerPixels = await pages.newer.renderRegion(getWholePageRegion(plan.newer));
  // An opaque export of transparent artwork has a white background.
  const areBothTransparent = hasTransparency(olderPixels) && hasTransparency(newerPixels);
  const background = areBothTransparent ? TRANSPARENCY_BACKDROP : "#ffffff";
  const [older, newer] = await Promise.all([
    flattenPixels(olderPixels, background),
    flattenPixels(newerPixels, background),
  ]);

  const { newerFrame, regions } = compareImages(older, newer);
  const olderFrame = { x: 0, y: 0, ...plan.older };
  return {
    alignment: normalizeBox(newerFrame, olderFrame),
    regions: regions.map((region) => ({
      older: normalizeBox(intersectBoxes(region, olderFrame), olderFrame),
      newer: normalizeBox(intersectBoxes(region, newerFrame), newerFrame),
    })),
  };
}

function measureChangedArea({ regions }: VisualChanges): number {
  const boxes = regions.flatMap(({ older, newer }) => [older, newer]);
  return boxes.reduce((area, box) => area + box.width * box.height, 0);
}

/** Compares the addressed page with `older`, under the scale that explains the most of it. */
export async function comparePages(
  input: PageAddress & { older: PageAddress },
): Promise<PageComparison> {
  const pages = { older: await openPage(input.older), newer: await openPage(input) };
  const [firstPlan, ...otherPlans] = listScalePlans(pages.older.info, pages.newer.info);
  let smallestChanges = await findVisualChanges(pages, firstPlan);
  for (const plan of otherPlans) {
    if (smallestChanges.regions.length === 0) break;
    const changes = await findVisualChanges(pages, plan);
    if (measureChangedArea(changes) < measureChangedArea(smallestChanges))
      smallestChanges = changes;
  }
  const textChanges = findTextChanges(
    pages.older.readWords?.() ?? [],
    pages.newer.readWords?.() ?? [],
  );
  return { ...smallestChanges, textChanges };
}
