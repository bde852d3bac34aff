import { doBoxesOverlap, expandBox } from "@cropmark/contract/geometry/boxes";
import { toFrameBox } from "@cropmark/contract/geometry/frames";
import { getMarkBounds } from "@cropmark/contract/geometry/marks";
import { getOutlinePath, getRectanglePath } from "@cropmark/contract/geometry/outlines";
import type { Box } from "@cropmark/contract/geometry/schemas";
import { ARROW_HEAD_LENGTH, type CanvasMark } from "./canvas-mark";

/** Keeps a highlight's stroke off the detail that it surrounds. */
const HIGHLIGHT_PADDING = 5;
const PAINT_ORDER = { dimmed: 0, normal: 1, selected: 2 };

interface OutlineGroup extends Pick<CanvasMark, "color" | "emphasis"> {
  key: string;
  path: string;
}

/** Merges the outlines that reach into `region` into one path per style, in painting order. */
export function groupOutlines(
  marks: readonly CanvasMark[],
  { frame, region }: { frame: Box; region: Box },
): OutlineGroup[] {
  const cullingBox = expandBox(region, ARROW_HEAD_LENGTH);
  const groups = new Map<string, OutlineGroup>();
  for (const mark of marks) {
    if (mark.shape === "pin") continue;
    const bounds = toFrameBox(getMarkBounds(mark), frame);
    if (!doBoxesOverlap(bounds, cullingBox)) continue;
    const { color, emphasis } = mark;
    const key = emphasis + color;
    const group = groups.get(key) ?? { key, color, emphasis, path: "" };
    group.path +=
      mark.label === null
        ? getRectanglePath(expandBox(bounds, HIGHLIGHT_PADDING))
        : getOutlinePath(mark, { frame, arrowHeadLength: ARROW_HEAD_LENGTH });
    groups.set(key, group);
  }
  const sortedGroups = [...groups.values()];
  sortedGroups.sort((first, second) => PAINT_ORDER[first.emphasis] - PAINT_ORDER[second.emphasis]);
  return sortedGroups;
}
