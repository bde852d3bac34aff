import { type CanvasMark, type CanvasTap, getPageMarks } from "@/features/canvas/marks/canvas-mark";
import { findTappedMarks } from "@/features/canvas/marks/find-tapped-marks";
import { CHANGE_COLOR } from "../change-color";
import { type Side, useCompare } from "../state/compare-context";

interface PaneMarks {
  marks: CanvasMark[];
  handleTap: (tap: CanvasTap) => void;
}

/** The changed regions on one side's page and, on the older side, its annotations. */
export function usePaneMarks(side: Side): PaneMarks {
  const { annotations, pair, comparisonQuery, selection, setSelection } = useCompare();
  const selectedId = selection?.kind === "annotation" ? selection.id : undefined;
  const selectedIndex = selection?.kind === "region" ? selection.index : undefined;
  const regionMarks = (comparisonQuery.data?.regions ?? []).map((region, index): CanvasMark => ({
    id: String(index),
    shape: "rect",
    geometry: region[side],
    color: CHANGE_COLOR,
    label: null,
    emphasis: index === selectedIndex ? "selected" : "normal",
  }));
  const annotationMarks =
    side === "older" && pair.older
      ? getPageMarks(annotations, { pageNumber: pair.older, selectedId })
      : [];
  const marks = [...regionMarks, ...annotationMarks];

  function handleTap(tap: CanvasTap): void {
    const [mark] = findTappedMarks(marks, tap);
    if (!mark) return setSelection(null);
    const index = regionMarks.indexOf(mark);
    setSelection(index === -1 ? { kind: "annotation", id: mark.id } : { kind: "region", index });
  }

  return { marks, handleTap };
}
