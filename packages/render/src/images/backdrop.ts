import type { Pixels } from "../readers/reader.ts";
import { hasTransparency } from "./pixels.ts";

export type Backdrop = "light" | "dark";

/** The dark one is a mid grey, so that black parts of a white logo stay visible too. */
export const BACKDROP_COLORS: Record<Backdrop, string> = { light: "#ffffff", dark: "#5c5c5c" };

const MIN_VISIBLE_ALPHA = 64;
const MIN_PALE_LUMA = 225;
const PALE_EDGE_FRACTION = 0.25;

/** Chooses `dark` when much of the artwork's outline would disappear on white. */
export function selectBackdrop(pixels: Pixels): Backdrop | null {
  if (!hasTransparency(pixels)) return null;
  const { data } = pixels;
  let edgeCount = 0;
  let paleEdgeCount = 0;
  let wasVisible = false;
  for (let offset = 0; offset < data.length; offset += 4) {
    const isVisible = (data[offset + 3] ?? 0) >= MIN_VISIBLE_ALPHA;
    if (isVisible && !wasVisible) {
      const [red = 0, green = 0, blue = 0] = data.subarray(offset, offset + 3);
      edgeCount++;
      if (0.299 * red + 0.587 * green + 0.114 * blue >= MIN_PALE_LUMA) paleEdgeCount++;
    }
    wasVisible = isVisible;
  }
  return paleEdgeCount > edgeCount * PALE_EDGE_FRACTION ? "dark" : "light";
}
