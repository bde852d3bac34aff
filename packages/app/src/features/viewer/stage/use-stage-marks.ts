import { containsPoint } from "@cropmark/contract/geometry/boxes";
import { toPagePoint } from "@cropmark/contract/geometry/frames";
import type { Mark } from "@cropmark/contract/geometry/schemas";
import { type CanvasMark, type CanvasTap, getPageMarks } from "@/features/canvas/marks/canvas-mark";
import { findTappedMarks } from "@/features/canvas/marks/find-tapped-marks";
import { useReview } from "../review/review-context";
import { DRAFT_LABEL, type MarkDraft } from "../review/use-mark-draft";
import { useHasSidePanel } from "../use-has-side-panel";

interface StageMarks {
  marks: CanvasMark[];
  /** The selected mark, or else the draft, which the camera keeps in view. */
  focusedMark: Mark | null;
  handleTap: (tap: CanvasTap) => void;
}

function toDraftMark({ mark, color }: MarkDraft): CanvasMark {
  return { ...mark, id: "draft", color, label: DRAFT_LABEL, emphasis: "selected" };
}

/** The marks on the current page, and what a tap does among them. */
export function useStageMarks(): StageMarks {
  const review = useReview();
  const { listed, pageNumber, selected, draft, areMarksHidden } = review;
  const hasSidePanel = useHasSidePanel();
  const savedMarks = getPageMarks(listed, { pageNumber, selectedId: selected?.id }).filter(
    (mark) => !areMarksHidden || mark.emphasis === "selected",
  );
  const draftMark = draft?.page === pageNumber ? toDraftMark(draft) : null;

  function placePin({ point, frame }: CanvasTap): void {
    if (!review.canComment || !containsPoint(frame, point)) return;
    review.placeMark({ shape: "pin", geometry: toPagePoint(point, frame) });
  }

  function handleTap(tap: CanvasTap): void {
    if (draft && !selected) {
      if (draft.mark.shape === "pin") placePin(tap);
      return;
    }
    const tappedIds = findTappedMarks(savedMarks, tap).map((mark) => mark.id);
    if (tappedIds.length > 0 || selected) {
      review.setStackedIds(tappedIds);
      review.selectAnnotation(tappedIds[0]);
    } else if (review.isListOpen && !hasSidePanel) {
      review.setIsListOpen(false);
    } else {
      placePin(tap);
    }
  }

  return {
    marks: draftMark ? [...savedMarks, draftMark] : savedMarks,
    focusedMark: selected ?? draftMark,
    handleTap,
  };
}
