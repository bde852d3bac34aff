import { doBoxesOverlap, expandBox } from "@cropmark/contract/geometry/boxes";
import { toFrameBox } from "@cropmark/contract/geometry/frames";
import { getMarkBounds } from "@cropmark/contract/geometry/marks";
import {
  getEllipsePath,
  getOutlinePath,
  getRectanglePath,
} from "@cropmark/contract/geometry/outlines";
import type { Box } from "@cropmark/contract/geometry/schemas";
import { ARROW_HEAD_LENGTH, type CanvasMark } from "./canvas-mark";

/** Keeps a highlight's stroke off the detail that it surrounds. */
const HIGHLIGHT_PADDING = 5;
const DOT_RADIUS = 1.25;
const PAINT_ORDER = { dimmed: 0, normal: 1, selected: 2 };

interface OutlineGroup extends Pick<CanvasMark, "color" | "emphasis"> {
  key: string;
  path: string;
}

/** A pin, which is drawn here only when it has no label of its own, becomes a dot. */
function getPath(mark: CanvasMark, { frame, bounds }: { frame: Box; bounds: Box }): string {
  if (mark.label === null) return getRectanglePath(expandBox(bounds, HIGHLIGHT_PADDING));
  if (mark.shape === "pin") return getEllipsePath(expandBox(bounds, DOT_RADIUS));
  return getOutlinePath(mark, { frame, arrowHeadLength: ARROW_HEAD_LENGTH });
}

/** Merges the outlines that reach into `region` into one path per style, in painting order. */
export function groupOutlines(
  marks: readonly CanvasMark[],
  { frame, region }: { frame: Box; region: Box },
): OutlineGroup[] {
  const cullingBox = expandBox(region, ARROW_HEAD_LENGTH);
  const groups = new Map<string, OutlineGroup>();
  for (const mark of marks) {
    const bounds = toFrameBox(getMarkBounds(mark), frame);
    if (!doBoxesOverlap(bounds, cullingBox)) continue;
    const { color, emphasis } = mark;
    const key = emphasis + color;
    const group = groups.get(key) ?? { key, color, emphasis, path: "" };
    group.path += getPath(mark, { frame, bounds });
    groups.set(key, group);
  }
  const sortedGroups = [...groups.values()];
  sortedGroups.sort((first, second) => PAINT_ORDER[first.emphasis] - PAINT_ORDER[second.emphasis]);
  return sortedGroups;
}
