import type { Annotation } from "@cropmark/contract/feedback/schemas";
import type { Page } from "@cropmark/contract/files/schemas";
import type { Mark } from "@cropmark/contract/geometry/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import { createContext } from "react";
import { useRequiredContext } from "@/components/use-required-context";
import type { LocalAnnotation } from "@/features/feedback/data/pending-messages";
import type { Proof } from "../use-proof";
import type { ViewerNavigation } from "../viewer-navigation";
import type { MarkFilter } from "./mark-filters";
import type { MarkDraftControls } from "./use-mark-draft";

/** The state that the Viewer's header, canvas and list share. It holds nothing of the camera. */
export interface Review extends MarkDraftControls {
  proof: Proof;
  navigation: ViewerNavigation;
  canComment: boolean;

  pageNumber: number;
  pageQuery: UseQueryResult<Page>;
  /** Ignores a number outside the document. */
  openPage: (pageNumber: number) => void;
  isPageStripOpen: boolean;
  setIsPageStripOpen: (isOpen: boolean) => void;

  annotations: LocalAnnotation[];
  annotationsQuery: UseQueryResult<Annotation[]>;
  /** The annotations that match the filter, and the selected one. */
  listed: LocalAnnotation[];
  filter: MarkFilter;
  setFilter: (filter: MarkFilter) => void;
  isListOpen: boolean;
  setIsListOpen: (isOpen: boolean) => void;
  areMarksHidden: boolean;
  setAreMarksHidden: (areHidden: boolean) => void;

  selected: LocalAnnotation | undefined;
  /** The annotation last selected or created, which the list keeps in view. */
  recentId: string | undefined;
  selectAnnotation: (id: string | undefined) => void;
  /** Selects the next (1) or previous (-1) listed annotation, wrapping around. */
  stepSelection: (step: number) => void;
  /** The ids of all the marks under the last tap. */
  stackedIds: string[];
  setStackedIds: (ids: string[]) => void;

  color: string;
  setColor: (color: string) => void;
  /** Starts a draft on the current page, or replaces the open draft's mark. */
  placeMark: (mark: Mark) => void;
  /** `annotationId` is the annotation that the draft became, unless it was cancelled. */
  closeDraft: (annotationId?: string) => void;
}

export const ReviewContext = createContext<Review | null>(null);

export function useReview(): Review {
  return useRequiredContext(ReviewContext, "ReviewProvider");
}
