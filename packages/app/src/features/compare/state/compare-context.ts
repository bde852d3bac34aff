import type { Comparison } from "@cropmark/contract/comparisons/schemas";
import type { Annotation } from "@cropmark/contract/feedback/schemas";
import type { Version } from "@cropmark/contract/files/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import { createContext } from "react";
import { useRequiredContext } from "@/components/use-required-context";
import type { LocalAnnotation } from "@/features/feedback/data/pending-messages";
import type { PageLink, PagePair } from "../pages/page-pairs";

export const SIDES = ["older", "newer"] as const;

export type Side = (typeof SIDES)[number];

export type CompareMode = "sideBySide" | "slider";

/** What the camera shows. An index refers to the current pair's comparison. */
export type CompareSelection =
  | { kind: "annotation"; id: string }
  | { kind: "region"; index: number }
  | { kind: "text"; index: number };

export interface CompareState {
  versions: Record<Side, Version>;
  /** The older version's annotations that appear on its pages. */
  annotations: LocalAnnotation[];
  annotationsQuery: UseQueryResult<Annotation[]>;
  pairs: PagePair[];
  pair: PagePair;
  /** Moves to the next (1) or previous (-1) pair, if there is one. */
  stepPair: (step: number) => void;
  linkPages: (link: PageLink) => void;
  comparisonQuery: UseQueryResult<Comparison>;
  selection: CompareSelection | null;
  /** Selecting an annotation also opens its page's pair. */
  setSelection: (selection: CompareSelection | null) => void;
}

export const CompareContext = createContext<CompareState | null>(null);

export function useCompare(): CompareState {
  return useRequiredContext(CompareContext, "CompareProvider");
}
