import type { Comparison } from "@cropmark/contract/comparisons/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "@/data/queries";
import type { PagePair } from "../pages/page-pairs";
import type { CompareState } from "./compare-context";

/** Loads the changes in `pair`. The query is disabled for a page without a partner. */
export function useComparison(
  versions: CompareState["versions"],
  pair: PagePair | undefined,
): UseQueryResult<Comparison> {
  const olderPage = pair?.older ?? 0;
  const page = pair?.newer ?? 0;
  return useApiQuery(
    "getComparison",
    {
      params: { id: versions.newer.id },
      query: { page, olderVersionId: versions.older.id, olderPage },
    },
    // Versions are immutable, and so is their comparison.
    { enabled: olderPage > 0 && page > 0, staleTime: Infinity },
  );
}
