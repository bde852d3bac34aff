import type { ViewerTarget } from "@cropmark/contract/app-paths";
import { clamp } from "es-toolkit/math";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { MARK_COLORS } from "@/features/canvas/marks/mark-colors";
import { usePage } from "@/features/canvas/page/use-page";
import { useAnnotations } from "@/features/feedback/data/use-annotations";
import { useCanComment } from "@/features/feedback/data/use-can-comment";
import { useLayoutSize } from "@/styles/use-layout-size";
import { getAdjacentItem } from "../get-adjacent-item";
import type { Proof } from "../use-proof";
import type { ViewerNavigation } from "../viewer-navigation";
import { type MarkFilter, matchesFilter } from "./mark-filters";
import { type Review, ReviewContext } from "./review-context";
import { useMarkDraft } from "./use-mark-draft";

interface ReviewProviderProps {
  proof: Proof;
  target: Partial<ViewerTarget>;
  navigation: ViewerNavigation;
  children: ReactNode;
}

/** Holds the review of one version. The page and the selection live in the route's `target`. */
export function ReviewProvider(props: ReviewProviderProps): ReactNode {
  const { proof, target, navigation, children } = props;
  const { version } = proof;
  const isDesktop = useLayoutSize() === "desktop";
  const canComment = useCanComment(version.projectId) && !proof.asset.withdrawnAt;
  const { annotations, query: annotationsQuery } = useAnnotations(version);
  const { draft: storedDraft, setDraft } = useMarkDraft(version.id);
  const [filter, setFilter] = useState<MarkFilter>("all");
  const [isListOpen, setIsListOpen] = useState(isDesktop);
  const [isPageStripOpen, setIsPageStripOpen] = useState(isDesktop);
  const [areMarksHidden, setAreMarksHidden] = useState(false);
  const [toolColor, setToolColor] = useState<string>(MARK_COLORS[0].value);
  const [recentId, setRecentId] = useState<string>();
  const [stackedIds, setStackedIds] = useState<string[]>([]);

  const draft = canComment ? storedDraft : null;
  const color = draft?.color ?? toolColor;
  const selected = annotations.find(({ id }) => id === target.annotationId);
  const requestedPage = selected?.page ?? target.page ?? draft?.page ?? 1;
  const pageNumber = clamp(Math.trunc(requestedPage) || 1, 1, Math.max(version.pageCount, 1));
  const pageQuery = usePage(version, pageNumber);
  const listed = annotations.filter(
    (annotation) => annotation === selected || matchesFilter(annotation, { filter, pageNumber }),
  );

  // With the version in the route, an upload cannot replace the proof that someone is looking at.
  const pinVersion = useEffectEvent(() =>
    navigation.setTarget({ ...target, versionId: version.id }),
  );
  useEffect(() => {
    if (target.versionId === undefined) pinVersion();
  }, [target.versionId]);

  function selectAnnotation(annotationId: string | undefined): void {
    const page = annotations.find(({ id }) => id === annotationId)?.page ?? pageNumber;
    setRecentId(annotationId ?? selected?.id);
    navigation.setTarget({ versionId: version.id, page, annotationId });
  }

  const review: Review = {
    proof,
    navigation,
    canComment,
    pageNumber,
    pageQuery,
    openPage: (page) => {
      if (page < 1 || page > version.pageCount) return;
      navigation.setTarget({ versionId: version.id, page });
    },
    isPageStripOpen: isPageStripOpen && version.pageCount > 1,
    setIsPageStripOpen,
    annotations,
    annotationsQuery,
    listed,
    filter,
    setFilter,
    isListOpen,
    setIsListOpen,
    areMarksHidden,
    setAreMarksHidden,
    selected,
    recentId: selected?.id ?? recentId,
    selectAnnotation,
    stepSelection: (step) =>
      selectAnnotation(getAdjacentItem(listed, { current: selected, step })?.id),
    stackedIds,
    setStackedIds,
    draft,
    setDraft,
    color,
    setColor: (nextColor) => {
      setToolColor(nextColor);
      if (draft) setDraft({ ...draft, color: nextColor });
    },
    placeMark: (mark) => {
      setDraft({ mark, page: pageNumber, color, teamOnly: draft?.teamOnly ?? false });
      if (selected) selectAnnotation(undefined);
    },
    closeDraft: (annotationId) => {
      setDraft(null);
      // A restored draft may be all that has selected this page.
      if (target.page === undefined && pageNumber > 1) selectAnnotation(undefined);
      if (!annotationId) return;
      setRecentId(annotationId);
      setFilter("all");
      setAreMarksHidden(false);
    },
  };
  return <ReviewContext value={review}>{children}</ReviewContext>;
}
