import { type ReactNode, useState } from "react";
import { isDrawn } from "@/features/canvas/marks/canvas-mark";
import { useAnnotations } from "@/features/feedback/data/use-annotations";
import {
  addPageLink,
  findPairIndex,
  listPagePairs,
  type PageLink,
  type PagePair,
} from "../pages/page-pairs";
import { usePageLinks } from "../pages/use-page-links";
import { CompareContext, type CompareSelection, type CompareState } from "./compare-context";
import { useComparison } from "./use-comparison";

/** Applies while neither version has been rendered. */
const EMPTY_PAIR: PagePair = { older: null, newer: null };

interface CompareProviderProps {
  versions: CompareState["versions"];
  initialPage: number | undefined;
  children: ReactNode;
}

/** Holds the comparison of two versions. Remount it for other versions. */
export function CompareProvider({
  versions,
  initialPage,
  children,
}: CompareProviderProps): ReactNode {
  const { annotations: allAnnotations, query: annotationsQuery } = useAnnotations(versions.older);
  const annotations = allAnnotations.filter(isDrawn);
  const [links, setLinks] = usePageLinks(versions);
  const [requestedIndex, setRequestedIndex] = useState<number>();
  const [selection, setSelection] = useState<CompareSelection | null>(null);

  const pageCounts = { older: versions.older.pageCount, newer: versions.newer.pageCount };
  const pairs = listPagePairs(pageCounts, links);
  const pairIndex = requestedIndex ?? findPairIndex(pairs, initialPage);
  const pair = pairs[pairIndex] ?? EMPTY_PAIR;
  const comparisonQuery = useComparison(versions, pair);

  function openPair(index: number): void {
    if (!pairs[index]) return;
    setRequestedIndex(index);
    setSelection(null);
  }

  function linkPages(link: PageLink): void {
    const nextLinks = addPageLink(links, link);
    setLinks(nextLinks);
    setRequestedIndex(listPagePairs(pageCounts, nextLinks).indexOf(link));
    setSelection(null);
  }

  function changeSelection(next: CompareSelection | null): void {
    if (next?.kind === "annotation") {
      const annotation = annotations.find(({ id }) => id === next.id);
      openPair(pairs.findIndex(({ older }) => older === annotation?.page));
    }
    setSelection(next);
  }

  const state: CompareState = {
    versions,
    annotations,
    annotationsQuery,
    pairs,
    pair,
    stepPair: (step) => openPair(pairIndex + step),
    linkPages,
    comparisonQuery,
    selection,
    setSelection: changeSelection,
  };
  return <CompareContext value={state}>{children}</CompareContext>;
}
