import { getUnionBox, hasArea } from "@cropmark/contract/geometry/boxes";
import { toFrameBox } from "@cropmark/contract/geometry/frames";
import { getMarkBounds } from "@cropmark/contract/geometry/marks";
import type { Box } from "@cropmark/contract/geometry/schemas";
import { pickBy } from "es-toolkit/object";
import type { RevealTarget } from "@/features/canvas/camera/camera-layout";
import { type CompareState, type Side, useCompare } from "../state/compare-context";
import type { PlacedPage } from "./page-placement";

/** A selected change that is smaller than this on screen, such as one digit, is zoomed in on. */
const MIN_CHANGE_SIZE = { longerSide: 56, shorterSide: 28 };

/** Returns the selection's box on each side where it has one, in page coordinates. */
function getSelectedBoxes(state: CompareState): Partial<Record<Side, Box>> {
  const { selection, annotations, comparisonQuery } = state;
  switch (selection?.kind) {
    case "annotation": {
      const annotation = annotations.find(({ id }) => id === selection.id);
      return { older: annotation && getMarkBounds(annotation) };
    }
    case "region": {
      const region = comparisonQuery.data?.regions[selection.index];
      return region ? pickBy(region, hasArea) : {};
    }
    case "text": {
      const change = comparisonQuery.data?.textChanges?.[selection.index];
      return { older: change?.removed?.box, newer: change?.added?.box };
    }
    default:
      return {};
  }
}

export function useSelectionTarget(pages: readonly PlacedPage[]): RevealTarget | null {
  const selectedBoxes = getSelectedBoxes(useCompare());
  const boxes = pages.flatMap(({ side, bounds }) => {
    const box = selectedBoxes[side];
    return box ? [toFrameBox(box, bounds)] : [];
  });
  if (boxes.length === 0) return null;
  const box = getUnionBox(boxes);
  const aspectRatio = hasArea(box) ? Math.max(box.width / box.height, box.height / box.width) : 1;
  const { longerSide, shorterSide } = MIN_CHANGE_SIZE;
  return { box, minLength: Math.max(longerSide, shorterSide * aspectRatio) };
}
