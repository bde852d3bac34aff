/** Page numbers in the two versions. A page that was added or removed has null as its partner. */
export interface PagePair {
  older: number | null;
  newer: number | null;
}

/** Two pages that the user has paired. */
export interface PageLink {
  older: number;
  newer: number;
}

/** Adds `link` in page order, and drops the links that it contradicts. */
export function addPageLink(links: readonly PageLink[], link: PageLink): PageLink[] {
  return [
    ...links.filter(({ older, newer }) => older < link.older && newer < link.newer),
    link,
    ...links.filter(({ older, newer }) => older > link.older && newer > link.newer),
  ];
}

/** Pairs the pages strictly between `start` and `end` in order, leaving the surplus unpaired. */
function pairPagesBetween(start: PageLink, end: PageLink): PagePair[] {
  const length = Math.max(end.older - start.older, end.newer - start.newer) - 1;
  return Array.from({ length }, (_, index) => {
    const older = start.older + index + 1;
    const newer = start.newer + index + 1;
    return { older: older < end.older ? older : null, newer: newer < end.newer ? newer : null };
  });
}

/** Lists every page of both versions once. The pages after a link follow it in order. */
export function listPagePairs(pageCounts: PageLink, links: readonly PageLink[]): PagePair[] {
  const starts = [{ older: 0, newer: 0 }, ...links];
  const end = { older: pageCounts.older + 1, newer: pageCounts.newer + 1 };
  return starts
    .flatMap((start, index) => [start, ...pairPagesBetween(start, starts[index + 1] ?? end)])
    .slice(1);
}

/** The index of the pair with that page of the newer version, or else of the older, or else 0. */
export function findPairIndex(pairs: readonly PagePair[], pageNumber: number | undefined): number {
  const pair =
    pairs.find(({ newer }) => newer === pageNumber) ??
    pairs.find(({ older }) => older === pageNumber);
  return pair ? pairs.indexOf(pair) : 0;
}
