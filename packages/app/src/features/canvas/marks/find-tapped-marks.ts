import { findMarksAtPoint } from "@cropmark/contract/geometry/hit-testing";
import { uniq } from "es-toolkit/array";
import { hasFinePointer } from "@/device/pointer";
import { type CanvasMark, type CanvasTap, LABEL_SIZE } from "./canvas-mark";
import { clusterLabels, findClusterAtPoint } from "./label-clusters";

const HIT_TOLERANCE = hasFinePointer ? 4 : 10;

/** Returns the marks under `tap`, best match first. A shared label stands for all its marks. */
export function findTappedMarks(marks: readonly CanvasMark[], tap: CanvasTap): CanvasMark[] {
  const options = { ...tap, tolerance: HIT_TOLERANCE, labelSize: LABEL_SIZE };
  const cluster = findClusterAtPoint(clusterLabels(marks, tap.frame), options);
  const clusteredMarks = cluster ? [cluster.mark, ...cluster.mergedMarks] : [];
  return uniq([...clusteredMarks, ...findMarksAtPoint(marks, options)]);
}
