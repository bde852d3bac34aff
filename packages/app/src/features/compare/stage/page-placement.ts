import type { Page } from "@cropmark/contract/files/schemas";
import { getUnionBox } from "@cropmark/contract/geometry/boxes";
import { toFrameBox } from "@cropmark/contract/geometry/frames";
import type { Box, Size } from "@cropmark/contract/geometry/schemas";
import { type CanvasContent, getContainScale } from "@/features/canvas/camera/camera-layout";
import type { Side } from "../state/compare-context";

export interface SidedPage {
  side: Side;
  page: Page;
}

export interface PlacedPage extends SidedPage {
  /** The page's box in content units. */
  bounds: Box;
}

function centerWithin(size: Size, container: Size): Box {
  const scale = getContainScale(size, container);
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

/**
 * Lays one or two pages over each other in the units of the first, so that one camera shows the
 * same spot on both. `alignment` is the second page's box in the first page's coordinates. Until
 * it is known, the second page is fitted into the first.
 */
export function placePages(
  [first, second]: [SidedPage, SidedPage?],
  alignment: Box | undefined,
): { content: CanvasContent; pages: PlacedPage[] } {
  const reference = { x: 0, y: 0, width: first.page.width, height: first.page.height };
  const pages = [{ ...first, bounds: reference }];
  if (second) {
    const bounds = alignment
      ? toFrameBox(alignment, reference)
      : centerWithin(second.page, reference);
    pages.push({ ...second, bounds });
  }
  const { x, y, width, height } = getUnionBox(pages.map((page) => page.bounds));
  const resolution = Math.max(
    ...pages.map(({ page, bounds }) => page.fullSize.width / bounds.width),
  );
  return {
    content: { width, height, resolution },
    pages: pages.map(({ bounds, ...sided }) => ({
      ...sided,
      bounds: { ...bounds, x: bounds.x - x, y: bounds.y - y },
    })),
  };
}

export const PANE_GAP = 2;

/** Splits `stage` into two panes, beside or above each other, whichever shows `content` larger. */
export function splitStage(stage: Size, content: Size): { pane: Size; isStacked: boolean } {
  const beside = { width: (stage.width - PANE_GAP) / 2, height: stage.height };
  const stacked = { width: stage.width, height: (stage.height - PANE_GAP) / 2 };
  const isStacked = getContainScale(content, stacked) > getContainScale(content, beside);
  return { pane: isStacked ? stacked : beside, isStacked };
}
