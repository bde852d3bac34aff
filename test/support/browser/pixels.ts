import type { Box, Point } from "@cropmark/contract/geometry/schemas";
import type { Page } from "@playwright/test";
import sharp from "sharp";

/** Returns the grey level, from 0 to 255, of each device pixel in the window's box `clip`. */
export async function readGreyLevels(page: Page, clip: Box) {
  const screenshot = await page.screenshot({ clip });
  return [...(await sharp(screenshot).greyscale().raw().toBuffer())];
}

export async function readGreyLevel(page: Page, point: Point) {
  const [level] = await readGreyLevels(page, { ...point, width: 1, height: 1 });
  return level;
}
