import { containsPoint, expandBox, getBoundingBox } from "@cropmark/contract/geometry/boxes";
import {
  getLabelCenter,
  getLabelPlacement,
  type LabelPlacement,
} from "@cropmark/contract/geometry/labels";
import type { Point, Size } from "@cropmark/contract/geometry/schemas";
import { partition } from "es-toolkit/array";
import { type CanvasMark, type CanvasTap, isCrowded, LABEL_SIZE } from "./canvas-mark";

/** Labels whose centres are nearer than this would hide each other's number. */
const SPACING = { width: 18, height: 18 };
/** Leaves most of a crowded page's artwork visible between its labels. */
const CROWDED_SPACING = { width: 76, height: 48 };
/** What a count such as "+12" adds to a label's width. */
const COUNT_WIDTH = 28;
const ADJACENT_CELL_OFFSETS = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => ({ x, y })));

/** One label, which shows the number of `mark` and how many `mergedMarks` it also stands for. */
export interface LabelCluster extends LabelPlacement {
  mark: CanvasMark;
  mergedMarks: CanvasMark[];
  /** In viewport units, from the page's top left corner. */
  center: Point;
}

/** Merges each label into an earlier one within `spacing`. A grid of that size keeps it linear. */
function mergeLabels(labels: LabelCluster[], spacing: Size): LabelCluster[] {
  const clustersByCell = new Map<string, LabelCluster>();
  for (const label of labels) {
    const { x, y } = label.center;
    const column = Math.floor(x / spacing.width);
    const row = Math.floor(y / spacing.height);
    const nearbyCluster = ADJACENT_CELL_OFFSETS.map((offset) =>
      clustersByCell.get(`${column + offset.x} ${row + offset.y}`),
    ).find(
      (cluster) =>
        cluster &&
        Math.abs(cluster.center.x - x) <= spacing.width &&
        Math.abs(cluster.center.y - y) <= spacing.height,
    );
    if (nearbyCluster) nearbyCluster.mergedMarks.push(label.mark);
    else clustersByCell.set(`${column} ${row}`, label);
  }
  return [...clustersByCell.values()];
}

/**
 * Returns the labels to draw on a page of `pageSize`. A selected mark keeps a label of its own, and
 * an open mark is never merged into a resolved one.
 */
export function clusterLabels(marks: readonly CanvasMark[], pageSize: Size): LabelCluster[] {
  const frame = { ...pageSize, x: 0, y: 0 };
  const labels = marks
    .filter((mark) => mark.label !== null)
    .map((mark): LabelCluster => {
      const placement = getLabelPlacement(mark);
      const center = getLabelCenter(placement, { frame, labelSize: LABEL_SIZE });
      return {
        anchor: placement.anchor,
        direction: placement.direction,
        center,
        mark,
        mergedMarks: [],
      };
    });
  const [selected, others] = partition(labels, ({ mark }) => mark.emphasis === "selected");
  const [open, resolved] = partition(others, ({ mark }) => mark.emphasis === "normal");
  const spacing = isCrowded(marks) ? CROWDED_SPACING : SPACING;
  return [...mergeLabels([...open, ...resolved], spacing), ...selected];
}

/** Finds a label that stands for several marks within `tolerance` of `point`. */
export function findClusterAtPoint(
  clusters: readonly LabelCluster[],
  { point, frame, tolerance }: CanvasTap & { tolerance: number },
): LabelCluster | undefined {
  const offset = { x: point.x - frame.x, y: point.y - frame.y };
  return clusters.find(({ center, direction, mergedMarks }) => {
    const countCenter = { x: center.x + direction.x * COUNT_WIDTH, y: center.y };
    const box = expandBox(getBoundingBox([center, countCenter]), LABEL_SIZE / 2 + tolerance);
    return mergedMarks.length > 0 && containsPoint(box, offset);
  });
}
